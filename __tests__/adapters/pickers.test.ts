import {pick} from '@react-native-documents/picker';
import {PermissionsAndroid, Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {documentPicker} from '../../src/platform/native/documentPicker';
import {imagePicker} from '../../src/platform/native/imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {xls: 'xls', xlsx: 'xlsx'},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));

const asset = {
  uri: 'file:///tmp/a.jpg',
  fileName: 'a.jpg',
  type: 'image/jpeg',
  fileSize: 2048,
};

function getFormPart(file) {
  const append = jest.fn();
  file.appendToFormData({append}, 'file');
  return Object.fromEntries(append.mock.calls).file;
}

describe('imagePicker', () => {
  it('requests JPEG and returns at most maxCount uploadable images', async () => {
    launchImageLibrary.mockResolvedValue({assets: [asset, asset, asset]});

    const {images} = await imagePicker.pickImages({
      source: 'library',
      maxCount: 2,
    });

    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({
        selectionLimit: 2,
        assetRepresentationMode: 'compatible',
      }),
    );
    expect(images).toHaveLength(2);
    expect(images[0]).toMatchObject({previewUri: asset.uri, sizeBytes: 2048});
    expect(getFormPart(images[0])).toEqual({
      uri: asset.uri,
      name: 'a.jpg',
      type: 'image/jpeg',
    });
  });

  it.each([
    [{didCancel: true}, 'cancelled'],
    [{errorCode: 'permission'}, 'denied'],
    [{errorCode: 'camera_unavailable'}, 'unavailable'],
  ])('maps the response %j to status %s', async (response, status) => {
    launchImageLibrary.mockResolvedValue(response);
    expect(
      await imagePicker.pickImages({source: 'library', maxCount: 1}),
    ).toEqual({status});
  });

  it('requests the CAMERA permission itself on Android only', async () => {
    const options = {source: 'camera', maxCount: 1};
    const requestPermission = jest.spyOn(PermissionsAndroid, 'request');
    launchCamera.mockResolvedValue({assets: [asset]});

    requestPermission.mockResolvedValue('never_ask_again');
    expect((await imagePicker.pickImages(options)).status).toBe(
      Platform.select({android: 'denied', ios: 'picked'}),
    );

    requestPermission.mockResolvedValue('granted');
    expect((await imagePicker.pickImages(options)).status).toBe('picked');
  });
});

describe('documentPicker', () => {
  it('supplies a name and a type when the provider reports none', async () => {
    pick.mockResolvedValue([
      {uri: 'content://drive/1', name: null, type: null},
    ]);
    expect(getFormPart(await documentPicker.pickSpreadsheet())).toEqual({
      uri: 'content://drive/1',
      name: 'file',
      type: 'application/octet-stream',
    });
  });

  it('returns null when cancelled and rethrows other errors', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
    expect(await documentPicker.pickSpreadsheet()).toBeNull();

    const error = {code: 'UNABLE_TO_OPEN_FILE_TYPE'};
    pick.mockRejectedValue(error);
    await expect(documentPicker.pickSpreadsheet()).rejects.toBe(error);
  });
});
