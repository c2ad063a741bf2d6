import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, type CameraDevice} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type {CodeKind, CodeScannerProps} from '../types';

// The arrays must keep their identity; a new one reconfigures the camera session.
const FORMATS_BY_KIND: Record<CodeKind, TargetBarcodeFormat[]> = {
  qr: ['qr-code'],
  isbn: ['ean-13'],
  all: ['qr-code', 'ean-13'],
};

interface Props extends Pick<
  CodeScannerProps,
  'kind' | 'isTorchOn' | 'onCode'
> {
  device: CameraDevice;
  onStarted(): void;
  onStartFailed(): void;
}

export function ScannerCamera({
  device,
  kind,
  isTorchOn,
  onCode,
  onStarted,
  onStartFailed,
}: Props): ReactElement {
  const [isRunning, setIsRunning] = useState(false);
  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: FORMATS_BY_KIND[kind],
    onBarcodeScanned(barcodes) {
      for (const {rawValue} of barcodes) {
        if (rawValue) {
          onCode(rawValue);
        }
      }
    },
    // A decoding error affects one frame; the next frame is decoded regardless.
    onError() {},
  });
  const torchMode = isTorchOn ? 'on' : 'off';

  function handleStarted(): void {
    setIsRunning(true);
    onStarted();
  }

  function handleError(): void {
    // Errors of a running session, such as a superseded torch change, do not stop it.
    if (!isRunning) {
      onStartFailed();
    }
  }

  return (
    <Camera
      isActive
      device={device}
      outputs={[scannerOutput]}
      // Setting any torchMode fails without a torch or before the session runs.
      torchMode={isRunning && device.hasTorch ? torchMode : undefined}
      resizeMode="cover"
      // Android's default SurfaceView ignores the parent's rounded clipping.
      implementationMode="compatible"
      style={StyleSheet.absoluteFill}
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
    />
  );
}
