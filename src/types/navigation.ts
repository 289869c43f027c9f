import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { ObjectFormResults, ObjectFormSource, PlacedGeometry } from '../modules/objects/types/objectForm';
import type { Geometry } from './featureObject';

export type TabParamList = {
  Projects: undefined;
  Sync: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Download: { projectId: string };
  Workspace: { projectId: string };
  ObjectForm: ObjectFormSource | ObjectFormResults;
  GeometryEditor: { projectId: string; layerId: string; objectId: string } & PlacedGeometry;
  LinkPicker: { layerId: string; objectId: string; geometry: Geometry; linkedObjectIds: string[] };
  PhotoViewer: { objectId: string; attachmentIds: string[]; initialIndex: number; title: string };
  SyncCenter: undefined;
  PendingList: undefined;
  Team: undefined;
  Conflict: { objectId: string };
};

export type RootScreenProps<Route extends keyof RootStackParamList> = StackScreenProps<RootStackParamList, Route>;

export type TabScreenProps<Route extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Route>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
