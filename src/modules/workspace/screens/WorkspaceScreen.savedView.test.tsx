import { Dimensions } from 'react-native';

import { PROJECT_ID } from '../../../../tests/support/apiBuilders';
import { moveCamera } from '../../../../tests/support/drawingScreen';
import { renderWorkspace } from '../../../../tests/support/renderWorkspace';
import { TEST_CENTER } from '../../../../tests/support/server/testLayers';
import { convertBoundsToRegion, convertRegionToViewport } from '../../map/utils/viewport';

const MAX_ZOOM = 20;

test('a saved view has the same zoom on a shorter map', async () => {
  const { services } = await renderWorkspace();
  const { width, height } = Dimensions.get('window');

  await moveCamera(TEST_CENTER);

  const region = convertBoundsToRegion(await services.keyValues.get(`mapView/${PROJECT_ID}`));
  const getZoom = (mapHeight) => convertRegionToViewport(region, { width, height: mapHeight }, MAX_ZOOM).zoom;
  expect(getZoom(height / 2)).toBe(getZoom(height));
});
