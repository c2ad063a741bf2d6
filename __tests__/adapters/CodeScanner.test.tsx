import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {CodeScanner} from '../../src/platform/native/CodeScanner';
import {setAppState} from '../support/appState';

const mockCamera = {status: '', statusAfterRequest: '', devices: []};
const mockRequestPermission = jest.fn(async () => {
  mockCamera.status = mockCamera.statusAfterRequest;
});
jest.mock('react-native-vision-camera', () => {
  const {View} = require('react-native');
  return {
    Camera: props => <View testID="camera" {...props} />,
    getDefaultCameraDevice: async position =>
      mockCamera.devices.find(device => device.position === position),
    useCameraPermission: () => ({
      hasPermission: mockCamera.status === 'authorized',
      canRequestPermission: mockCamera.status === 'not-determined',
      requestPermission: mockRequestPermission,
    }),
  };
});
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

const backCamera = {id: '0', position: 'back', hasTorch: true};
const frontCamera = {id: '1', position: 'front', hasTorch: false};
const onCode = jest.fn();
const onStatusChange = jest.fn();

const buildScanner = props => (
  <CodeScanner
    kind="all"
    facing="back"
    isActive
    isTorchOn={false}
    onCode={onCode}
    onStatusChange={onStatusChange}
    {...props}
  />
);
const getCamera = () => screen.getByTestId('camera');

async function renderScanner(props = {}) {
  render(buildScanner(props));
  await act(async () => {});
}

beforeEach(() => {
  mockCamera.status = 'not-determined';
  mockCamera.statusAfterRequest = 'authorized';
  mockCamera.devices = [backCamera, frontCamera];
});

it('requests permission, then reports decoded QR codes and barcodes', async () => {
  await renderScanner();
  const [output] = getCamera().props.outputs;

  output.onBarcodeScanned([{rawValue: undefined}, {rawValue: '9780306406157'}]);

  expect(output.barcodeFormats).toEqual(['qr-code', 'ean-13']);
  expect(onCode.mock.calls).toEqual([['9780306406157']]);
  expect(onStatusChange.mock.calls.flat()).toEqual([
    {state: 'starting'},
    {state: 'ready', hasTorch: true, canSwitchCamera: true},
  ]);
});

it.each(['denied', 'not-determined'])(
  'reports denied after one request that leaves the status %s',
  async status => {
    mockCamera.statusAfterRequest = status;
    await renderScanner();

    expect(mockRequestPermission).toHaveBeenCalledTimes(1);
    expect(onStatusChange).toHaveBeenLastCalledWith({state: 'denied'});
    expect(screen.queryByTestId('camera')).toBeNull();
  },
);

it('does not request permission while inactive', async () => {
  await renderScanner({isActive: false});
  expect(mockRequestPermission).not.toHaveBeenCalled();
});

it('sets torchMode only on a running camera that has a torch', async () => {
  await renderScanner({isTorchOn: true});
  expect(getCamera().props.torchMode).toBeUndefined();
  fireEvent(getCamera(), 'started');
  expect(getCamera().props.torchMode).toBe('on');

  screen.rerender(buildScanner({isTorchOn: true, facing: 'front'}));
  fireEvent(getCamera(), 'started');
  expect(getCamera().props.device).toBe(frontCamera);
  expect(getCamera().props.torchMode).toBeUndefined();
});

it('uses the front camera of a tablet that has no other', async () => {
  mockCamera.devices = [frontCamera];
  await renderScanner();

  expect(getCamera().props.device).toBe(frontCamera);
  expect(onStatusChange).toHaveBeenLastCalledWith({
    state: 'ready',
    hasTorch: false,
    canSwitchCamera: false,
  });
});

it('reports unavailable without a camera', async () => {
  mockCamera.devices = [];
  await renderScanner();
  expect(onStatusChange).toHaveBeenLastCalledWith({state: 'unavailable'});
});

it('reports unavailable for an error before the session starts, but not after', async () => {
  await renderScanner();
  fireEvent(getCamera(), 'error', new Error('Camera is in use'));
  expect(onStatusChange).toHaveBeenLastCalledWith({state: 'unavailable'});

  fireEvent(getCamera(), 'started');
  fireEvent(getCamera(), 'error', new Error('Torch request superseded'));
  expect(onStatusChange.mock.lastCall[0].state).toBe('ready');
});

it('releases the camera in the background and when isActive is false', async () => {
  await renderScanner();

  await setAppState('background');
  expect(screen.queryByTestId('camera')).toBeNull();
  await setAppState('active');
  expect(getCamera()).toBeOnTheScreen();

  screen.rerender(buildScanner({isActive: false}));
  expect(screen.queryByTestId('camera')).toBeNull();
});
