import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { CaptureView } from './contract';

export const captureView: CaptureView = async (view) => {
  // Without useRenderInContext, iOS returns a blank image for a very tall view.
  const location = await captureRef(view, { format: 'png', result: 'tmpfile', useRenderInContext: true });
  // iOS returns a path and Android a URI.
  return Platform.OS === 'ios' ? `file://${location}` : location;
};
