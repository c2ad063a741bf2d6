import {useEffect, useState} from 'react';
import type {CameraFacing, ScannerStatus} from '../types';

declare global {
  interface MediaTrackCapabilities {
    torch?: boolean;
  }
  interface MediaTrackConstraintSet {
    torch?: boolean;
  }
}

interface CameraStream {
  stream: MediaStream | null;
  status: ScannerStatus;
}

const FACING_MODES = {back: 'environment', front: 'user'};
const STARTING: CameraStream = {stream: null, status: {state: 'starting'}};

async function openCamera(facing: CameraFacing): Promise<CameraStream> {
  try {
    // mediaDevices is undefined outside HTTPS and localhost.
    const stream = await navigator.mediaDevices.getUserMedia({
      video: {facingMode: FACING_MODES[facing], width: {ideal: 1280}},
    });
    const devices = await navigator.mediaDevices.enumerateDevices();
    const cameras = devices.filter(device => device.kind === 'videoinput');
    const hasTorch = stream
      .getVideoTracks()
      .some(track => track.getCapabilities?.().torch);
    return {
      stream,
      status: {state: 'ready', hasTorch, canSwitchCamera: cameras.length > 1},
    };
  } catch (error) {
    const isDenied =
      error instanceof DOMException && error.name === 'NotAllowedError';
    return {stream: null, status: {state: isDenied ? 'denied' : 'unavailable'}};
  }
}

function closeCamera({stream}: CameraStream): void {
  stream?.getTracks().forEach(track => track.stop());
}

/** Holds the camera open while isEnabled is true. */
export function useCameraStream(
  facing: CameraFacing,
  isEnabled: boolean,
): CameraStream {
  const [camera, setCamera] = useState(STARTING);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let isCancelled = false;
    const pendingCamera = openCamera(facing);
    void pendingCamera.then(openedCamera => {
      if (!isCancelled) {
        setCamera(openedCamera);
      }
    });
    return () => {
      isCancelled = true;
      void pendingCamera.then(closeCamera);
      setCamera(current => (current.stream ? STARTING : current));
    };
  }, [facing, isEnabled]);

  return camera;
}
