import type { SyncStep } from '../../../types/domain';

/** The steps of a run, in order. */
export const SYNC_STEPS: readonly SyncStep[] = [
  'schema',
  'attachments',
  'creations',
  'edits',
  'relations',
  'deletions',
  'pull',
];
