import type { CameraView } from 'expo-camera';
import { Dimensions, Platform } from 'react-native';

import { FrameReader } from '@/modules/frame-reader';
import { type Frame, FRAME_LONG_SIDE } from '@/recognition/types';

export type Size = { width: number; height: number };

/** Takes a picture in memory and returns the region of it that a preview of `previewSize` shows. */
export async function readFrame(view: CameraView, previewSize: Size): Promise<Frame> {
  // Without `pictureRef`, or with `skipProcessing`, expo-camera writes the picture to a file.
  const picture = await view.takePictureAsync({ pictureRef: true, shutterSound: false });
  // Its type hides this result, which a view without a native counterpart gives.
  if (!picture) throw new Error('takePictureAsync returned no picture.');

  try {
    const { width, height } = scaleToFrameSize(getVisibleShape(picture, previewSize));
    const pixels = await FrameReader.readPixels(picture, width, height);
    if (pixels.length !== width * height * 3) {
      throw new Error(
        `readPixels returned ${pixels.length} bytes for ${width} x ${height} pixels.`,
      );
    }
    return { width, height, pixels };
  } finally {
    picture.release();
  }
}

/** A size with the aspect ratio of the picture's visible region. */
function getVisibleShape(picture: Size, previewSize: Size): Size {
  // iOS has already cropped the picture to the preview.
  if (Platform.OS === 'ios') return picture;
  // The picture follows gravity, so it is rotated against the screen of a phone held sideways.
  const isRotated = isLandscape(picture) !== isLandscape(Dimensions.get('screen'));
  return isRotated ? { width: previewSize.height, height: previewSize.width } : previewSize;
}

function isLandscape({ width, height }: Size): boolean {
  return width > height;
}

function scaleToFrameSize({ width, height }: Size): Size {
  const scale = FRAME_LONG_SIDE / Math.max(width, height);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
