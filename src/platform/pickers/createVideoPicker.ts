import type * as ImagePicker from 'expo-image-picker';

import type { VideoPicker, VideoPickResult } from '../../services/VideoPicker';

type PickerLibrary = Pick<typeof ImagePicker, 'launchImageLibraryAsync' | 'getPendingResultAsync'>;

/** The library has no error code for either cause. Its message includes the OS error's text. */
function classifyFailure(error: unknown): VideoPickResult {
  const message = String(error);
  if (/ENOSPC|(no|enough|out of) space/i.test(message)) return { status: 'insufficientSpace' };
  if (/permission|SecurityException/i.test(message)) return { status: 'denied' };
  return { status: 'unreadable' };
}

function convertResult(
  result: ImagePicker.ImagePickerResult | ImagePicker.ImagePickerErrorResult,
): VideoPickResult {
  if ('code' in result) return classifyFailure(result.message);
  if (result.canceled) return { status: 'canceled' };
  const [{ uri, fileName, width, height }] = result.assets;
  return {
    status: 'picked',
    video: { uri, fileName: fileName ?? null, widthPx: width, heightPx: height },
  };
}

/** Requests no permission first, because the system picker needs none on either OS. */
export function createVideoPicker(
  imagePicker: PickerLibrary,
  waitForDismissal: () => Promise<void>,
): VideoPicker {
  return {
    pickVideo: () =>
      imagePicker
        .launchImageLibraryAsync({ mediaTypes: ['videos'] })
        .then(convertResult, classifyFailure)
        .finally(waitForDismissal),
    getPendingResult: () =>
      imagePicker
        .getPendingResultAsync()
        .then((result) => (result ? convertResult(result) : null), classifyFailure),
  };
}
