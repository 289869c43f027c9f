import { screen } from '@testing-library/react-native';

import { PROJECT_ID } from './apiBuilders';
import { createTestApp } from './renderScreen';

/** Renders the map screen. `prepareApp` runs first; `markerSpy` receives the test id of each marker that renders. */
export async function renderWorkspace(options = {}, prepareApp = async (_app) => {}) {
  const app = await createTestApp(options);
  const { Marker } = app.platform.map;
  const markerSpy = jest.fn();
  app.platform.map.Marker = function SpiedMarker(props) {
    markerSpy(props.testID);
    return <Marker {...props} nativeID={props.testID} />;
  };
  await prepareApp(app);
  await app.renderRoute('Workspace', { projectId: PROJECT_ID });
  await screen.findByTestId('map-view');
  return { ...app, markerSpy };
}

export function listMarkerIds(): string[] {
  return screen.queryAllByTestId('map-marker').map((marker) => marker.props.nativeID);
}
