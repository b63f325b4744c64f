import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { allocateExportFile } from './exportFiles';

export const viewCapture = {
  async writePicture(viewRef, { name, width, height }) {
    // captureRef takes `width` and `height` in points on iOS, and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const base64 = await captureRef(viewRef, {
      format: 'png',
      result: 'base64',
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit,
    });
    const file = allocateExportFile(name);
    file.write(base64, { encoding: 'base64' });
    return file.uri;
  },
};
