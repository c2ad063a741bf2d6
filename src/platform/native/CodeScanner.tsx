import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import type {CodeScannerProps} from '../types';
import {useIsForeground} from '../useIsForeground';
import {ScannerCamera} from './ScannerCamera';
import {useCameraAccess} from './useCameraAccess';

export function CodeScanner({
  facing,
  isActive,
  onStatusChange,
  ...cameraProps
}: CodeScannerProps): ReactElement | null {
  const access = useCameraAccess(isActive);
  const isForeground = useIsForeground();
  const [hasStartFailed, setHasStartFailed] = useState(false);
  const reportStatus = useEffectEvent(onStatusChange);

  const devices = access.state === 'granted' ? access.devices : [];
  const device =
    devices.find(({position}) => position === facing) ?? devices[0];
  const canSwitchCamera = devices.length > 1;

  useEffect(() => {
    if (access.state !== 'granted') {
      reportStatus({state: access.state});
    } else if (!device || hasStartFailed) {
      reportStatus({state: 'unavailable'});
    } else {
      reportStatus({
        state: 'ready',
        hasTorch: device.hasTorch,
        canSwitchCamera,
      });
    }
  }, [access.state, device, hasStartFailed, canSwitchCamera]);

  if (!device || !isActive || !isForeground) {
    return null;
  }
  return (
    <ScannerCamera
      key={device.id}
      device={device}
      onStarted={() => setHasStartFailed(false)}
      onStartFailed={() => setHasStartFailed(true)}
      {...cameraProps}
    />
  );
}
