import {PermissionsAndroid, Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import type {ImagePicker, ImagePickerResult} from '../types';
import {createPickedFile} from './createPickedFile';

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2560,
  maxHeight: 2560,
  quality: 0.9,
  // The server cannot decode HEIC; this mode converts it to JPEG.
  assetRepresentationMode: 'compatible',
};

async function capturePhoto(): Promise<ImagePickerResponse> {
  // launchCamera does not request the CAMERA permission that the manifest declares.
  if (Platform.OS === 'android') {
    const result = await PermissionsAndroid.request(
      'android.permission.CAMERA',
    );
    if (result !== 'granted') {
      return {errorCode: 'permission'};
    }
  }
  return launchCamera(PHOTO_OPTIONS);
}

function convertResponse({
  errorCode,
  assets = [],
}: ImagePickerResponse): ImagePickerResult {
  if (errorCode) {
    return {status: errorCode === 'permission' ? 'denied' : 'unavailable'};
  }
  const images = assets.flatMap(({uri, fileName, type, fileSize}) =>
    uri
      ? {
          ...createPickedFile({uri, name: fileName, type, size: fileSize}),
          previewUri: uri,
        }
      : [],
  );
  return images.length > 0 ? {status: 'picked', images} : {status: 'cancelled'};
}

export const imagePicker: ImagePicker = {
  hasCamera: true,
  async pickImages({source, maxCount}) {
    const response =
      source === 'camera'
        ? await capturePhoto()
        : await launchImageLibrary({
            ...PHOTO_OPTIONS,
            selectionLimit: maxCount,
          });
    // Android's fallback picker, before Android 13, ignores selectionLimit.
    return convertResponse({
      ...response,
      assets: response.assets?.slice(0, maxCount),
    });
  },
};
