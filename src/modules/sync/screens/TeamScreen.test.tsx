import { screen } from '@testing-library/react-native';

import { buildServerObject, PROJECT_ID } from '../../../../tests/support/apiBuilders';
import { createTestApp } from '../../../../tests/support/renderScreen';

async function createLeadApp() {
  const object = buildServerObject();
  const app = await createTestApp({ user: { role: 'lead' }, objects: [object] });
  const time = new Date().toISOString();
  const member = {
    userId: 'user-2',
    displayName: 'Marco Colleague',
    lastSyncAt: time,
    pendingCount: 4,
    failedCount: 2,
  };
  const members = [{ ...member, conflictObjectIds: [object.serverId] }];
  jest.spyOn(app.services.api, 'getTeamStatus').mockResolvedValue({ generatedAt: time, members });
  return app;
}

test('names the objects that a member has conflicts on', async () => {
  const app = await createLeadApp();

  await app.renderRoute('Team');

  expect(await screen.findByText('In conflict: H-1')).toBeOnTheScreen();
});

test('shows the last received status offline', async () => {
  const app = await createLeadApp();
  await app.services.teamStatus.refresh(PROJECT_ID);
  app.services.api.getTeamStatus.mockRejectedValue(new Error('Network Error'));
  app.store.setState({ isOnline: false });

  await app.renderRoute('Team');

  expect(await screen.findByText('2 failed')).toBeOnTheScreen();
});
