import { ImageManipulator } from 'expo-image-manipulator';

import { encodePhoto } from './photoEncoder';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

function mockSourceImage(width: number, height: number) {
  const image = { width, height, saveAsync: jest.fn().mockResolvedValue({ uri: 'encoded' }), release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn().mockReturnThis(), release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, image };
}

test.each([
  [4000, 3000, { width: 2560 }],
  [3000, 4000, { height: 2560 }],
])('limits the long edge of a %i by %i photo', async (width, height, expected) => {
  const { context } = mockSourceImage(width, height);

  await encodePhoto('source');

  expect(context.resize).toHaveBeenCalledWith(expected);
});

test('does not enlarge a small photo', async () => {
  const { context } = mockSourceImage(800, 600);

  await encodePhoto('source');

  expect(context.resize).not.toHaveBeenCalled();
});

test('saves a JPEG at quality 0.7', async () => {
  const { image } = mockSourceImage(800, 600);

  await encodePhoto('source');

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});
