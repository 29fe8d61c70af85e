import { act, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { AppState } from 'react-native';

import { createCamera } from '@/services/device/camera';

jest.mock('@/modules/frame-reader', () => ({
  FrameReader: {
    readPixels: async (_picture, width, height) => new Uint8Array(width * height * 3),
  },
}));

const createPicture = () => ({ width: 600, height: 1200, release: jest.fn() });
const getView = () => screen.UNSAFE_getByType(CameraView);

let takePicture;
let changeAppState;

beforeEach(() => {
  jest.useFakeTimers();
  takePicture = jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockImplementation(async () => createPicture());
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    changeAppState = (state) => act(() => listener(state));
    return { remove: jest.fn() };
  });
});

function renderPreview() {
  const camera = createCamera();
  const props = { facing: 'back', onReady: jest.fn(), onError: jest.fn() };
  render(<camera.Preview {...props} />);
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

async function captureUntilTimeout(camera) {
  const capture = camera.captureFrame().catch((error) => error);
  await act(() => jest.advanceTimersByTimeAsync(4000));
  return capture;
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

test('waits for a new view after a change of facing', async () => {
  const { camera, props } = renderReadyPreview();

  screen.rerender(<camera.Preview {...props} facing="front" />);

  await expect(camera.captureFrame()).rejects.toThrow('needs a mounted Preview');
});

test('releases the camera in the background', () => {
  renderReadyPreview();

  changeAppState('background');

  expect(screen.toJSON()).toBeNull();
});

test('mounts a new view on return from the background', () => {
  renderReadyPreview();
  const firstView = getView().instance;

  changeAppState('background');
  changeAppState('active');

  expect(getView().instance).not.toBe(firstView);
});

test('times out a capture that never resolves', async () => {
  takePicture.mockReturnValueOnce(new Promise(() => undefined));

  const error = await captureUntilTimeout(renderReadyPreview().camera);

  expect(error.name).toBe('TimeoutError');
});

test('captures again after a timeout, although the first view stays busy', async () => {
  const { camera } = renderReadyPreview();
  const busyView = getView().instance;
  takePicture.mockImplementation(function () {
    return this === busyView ? new Promise(() => undefined) : Promise.resolve(createPicture());
  });
  await captureUntilTimeout(camera);

  emitCameraReady();

  await expect(camera.captureFrame()).resolves.toMatchObject({ height: 480 });
});

test('releases a picture that arrives after the timeout', async () => {
  const picture = createPicture();
  takePicture.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 5000, picture)));
  await captureUntilTimeout(renderReadyPreview().camera);

  await jest.advanceTimersByTimeAsync(1000);

  expect(picture.release).toHaveBeenCalledTimes(1);
});
