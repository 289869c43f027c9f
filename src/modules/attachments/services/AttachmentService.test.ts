import { rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { buildServerObject, JPEG_BYTES } from '../../../../tests/support/apiBuilders';
import { createServicesWithObjects } from '../../../../tests/support/testAccount';

test('downloads a photo again when its file is gone', async () => {
  const object = buildServerObject({ attachmentIds: ['photo-1'] });
  const { api, attachments } = await createServicesWithObjects([object]);
  const getAttachment = jest.spyOn(api, 'getAttachment').mockResolvedValue(JPEG_BYTES);
  rmSync(fileURLToPath(await attachments.loadUri('photo-1', object.serverId)));

  await attachments.loadUri('photo-1', object.serverId);

  expect(getAttachment).toHaveBeenCalledTimes(2);
});
