export type * from './featureObject';
export type * from './project';
export type * from './sync';
