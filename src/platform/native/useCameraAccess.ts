import {useEffect, useState} from 'react';
import {
  getDefaultCameraDevice,
  useCameraPermission,
  type CameraDevice,
} from 'react-native-vision-camera';

type CameraAccess =
  {state: 'starting' | 'denied'} | {state: 'granted'; devices: CameraDevice[]};

// useCameraDevices cannot distinguish "not loaded yet" from "no camera".
async function listDefaultDevices(): Promise<CameraDevice[]> {
  const devices = await Promise.all([
    getDefaultCameraDevice('back'),
    getDefaultCameraDevice('front'),
  ]);
  return devices.filter(device => device !== undefined);
}

/** Requests the permission once, when isActive first becomes true. */
export function useCameraAccess(isActive: boolean): CameraAccess {
  const {hasPermission, canRequestPermission, requestPermission} =
    useCameraPermission();
  // canRequestPermission stays true after a first refusal on Android.
  const [wasRequested, setWasRequested] = useState(false);
  const [devices, setDevices] = useState<CameraDevice[] | null>(null);
  const needsRequest = canRequestPermission && !wasRequested;

  useEffect(() => {
    if (isActive && needsRequest) {
      void requestPermission().finally(() => setWasRequested(true));
    }
  }, [isActive, needsRequest, requestPermission]);

  useEffect(() => {
    if (hasPermission) {
      listDefaultDevices().then(setDevices, () => setDevices([]));
    }
  }, [hasPermission]);

  if (!hasPermission) {
    return {state: needsRequest ? 'starting' : 'denied'};
  }
  return devices ? {state: 'granted', devices} : {state: 'starting'};
}
