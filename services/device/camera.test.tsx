import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { View } from 'react-native';

import { createCamera } from '@/services/device/camera';

jest.mock('@/modules/frame-reader', () => ({
  FrameReader: {
    readPixels: async (_picture, width, height) => new Uint8Array(width * height * 3),
  },
}));

const createPicture = () => ({ width: 600, height: 1200, release: jest.fn() });
const getView = () => screen.UNSAFE_getByType(CameraView);

let takePicture;

beforeEach(() => {
  takePicture = jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockImplementation(async () => createPicture());
});

function renderPreview() {
  const camera = createCamera();
  const props = { facing: 'back', onReady: jest.fn(), onError: jest.fn() };
  render(<camera.Preview {...props} />, { wrapper: View });
  return { camera, props };
}

function emitCameraReady() {
  getView().props.onLayout({ nativeEvent: { layout: { width: 400, height: 800 } } });
  getView().props.onCameraReady();
}

function renderReadyPreview() {
  const result = renderPreview();
  emitCameraReady();
  return result;
}

test('captures a frame with a long side of 480 pixels', async () => {
  const { width, height, pixels } = await renderReadyPreview().camera.captureFrame();

  expect([width, height, pixels.length]).toEqual([240, 480, 345_600]);
});

test('calls onReady when the camera is ready', () => {
  expect(renderReadyPreview().props.onReady).toHaveBeenCalledTimes(1);
});

test('asks iOS for pictures that follow gravity under rotation lock', () => {
  renderPreview();

  expect(getView().props.responsiveOrientationWhenOrientationLocked).toBe(true);
});

test('passes a mount error on as an Error', () => {
  const { props } = renderPreview();

  getView().props.onMountError({ message: 'in use by another app' });

  expect(props.onError).toHaveBeenCalledWith(new Error('in use by another app'));
});

test('rejects a capture before the camera is ready', async () => {
  await expect(renderPreview().camera.captureFrame()).rejects.toThrow('needs a mounted Preview');
});

test('rejects a capture after the preview is unmounted', async () => {
  const { camera } = renderReadyPreview();

  screen.unmount();

  await expect(camera.captureFrame()).rejects.toThrow('needs a mounted Preview');
});

test('rejects a capture until a remounted preview is ready', async () => {
  const { camera, props } = renderReadyPreview();

  screen.rerender(<camera.Preview key="second" {...props} />);

  await expect(camera.captureFrame()).rejects.toThrow('needs a mounted Preview');
});

test('captures on a remounted preview while an earlier capture never resolves', async () => {
  const { camera, props } = renderReadyPreview();
  takePicture.mockReturnValueOnce(new Promise(() => undefined));
  void camera.captureFrame();

  screen.rerender(<camera.Preview key="second" {...props} />);
  emitCameraReady();

  await expect(camera.captureFrame()).resolves.toMatchObject({ height: 480 });
});

test('releases a picture that arrives after the preview is unmounted', async () => {
  const picture = createPicture();
  takePicture.mockResolvedValueOnce(picture);
  const capture = renderReadyPreview().camera.captureFrame();

  screen.unmount();
  await capture;

  expect(picture.release).toHaveBeenCalledTimes(1);
});
