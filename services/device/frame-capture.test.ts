import { Dimensions, Platform } from 'react-native';

import { FrameReader } from '@/modules/frame-reader';
import { readFrame } from '@/services/device/frame-capture';

jest.mock('@/modules/frame-reader', () => ({ FrameReader: { readPixels: jest.fn() } }));

const PORTRAIT = { width: 400, height: 800 };
const LANDSCAPE = { width: 800, height: 400 };

function createView(pictureSize = { width: 720, height: 1280 }) {
  const picture = { ...pictureSize, release: jest.fn() };
  return { picture, view: { takePictureAsync: jest.fn(async () => picture) } };
}

beforeEach(() => {
  FrameReader.readPixels.mockImplementation(
    async (_picture, width, height) => new Uint8Array(width * height * 3),
  );
});

afterEach(() => jest.restoreAllMocks());

test('captures with pictureRef: true and no option that writes a file', async () => {
  const { view } = createView();

  await readFrame(view, PORTRAIT);

  expect(view.takePictureAsync.mock.calls).toEqual([[{ pictureRef: true, shutterSound: false }]]);
});

test('releases the picture after reading it', async () => {
  const { view, picture } = createView();

  await readFrame(view, PORTRAIT);

  expect(picture.release).toHaveBeenCalledTimes(1);
});

test('releases the picture when reading fails', async () => {
  const { view, picture } = createView();
  FrameReader.readPixels.mockRejectedValue(new Error('out of memory'));

  await expect(readFrame(view, PORTRAIT)).rejects.toThrow('out of memory');
  expect(picture.release).toHaveBeenCalledTimes(1);
});

test('rejects pixels of another length', async () => {
  FrameReader.readPixels.mockResolvedValue(new Uint8Array(3));

  await expect(readFrame(createView().view, PORTRAIT)).rejects.toThrow(
    'readPixels returned 3 bytes',
  );
});

test('rejects when the view returns no picture', async () => {
  await expect(readFrame({ takePictureAsync: async () => undefined }, PORTRAIT)).rejects.toThrow(
    'no picture',
  );
});

test('keeps the shape of an iOS picture, which is already cropped', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  const { width, height } = await readFrame(
    createView({ width: 1280, height: 592 }).view,
    PORTRAIT,
  );

  expect([width, height]).toEqual([480, 222]);
});

test.each([
  ['an upright phone', PORTRAIT, PORTRAIT, { width: 720, height: 960 }, [240, 480]],
  ['a phone held sideways', PORTRAIT, PORTRAIT, { width: 960, height: 720 }, [480, 240]],
  ['a tablet in landscape', LANDSCAPE, LANDSCAPE, { width: 960, height: 720 }, [480, 240]],
  [
    'a wide preview on an upright phone',
    PORTRAIT,
    { width: 400, height: 300 },
    { width: 720, height: 960 },
    [480, 360],
  ],
])(
  'crops an Android picture to the preview of %s',
  async (_description, screenSize, previewSize, pictureSize, expectedSize) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Dimensions, 'get').mockReturnValue(screenSize);

    const { width, height } = await readFrame(createView(pictureSize).view, previewSize);

    expect([width, height]).toEqual(expectedSize);
  },
);
