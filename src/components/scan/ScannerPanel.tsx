import {parseScannedCode} from '@lendcrate/domain';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {usePlatform} from '../../context/PlatformContext';
import {useKeyboardScans} from '../../hooks/useKeyboardScans';
import type {CodeKind, ScannerStatus} from '../../platform/types';
import {layoutStyles} from '../../theme';
import {ScanDeduplicator} from '../../utils/ScanDeduplicator';
import {CameraFallback} from './CameraFallback';
import {CameraPreview} from './CameraPreview';
import {TypedCodeField} from './TypedCodeField';

interface ScannerPanelProps {
  /** Called once per code. Returning or resolving to false keeps typed text for correction. */
  onCode: (text: string) => unknown;
  kind: CodeKind;
  /** Rendered between the camera and the field, for the result of a scan. */
  children?: ReactNode;
}

export function ScannerPanel({
  onCode,
  kind,
  children,
}: ScannerPanelProps): ReactElement {
  const isFocused = useIsFocused();
  const {hasPhysicalKeyboard} = usePlatform();
  const [status, setStatus] = useState<ScannerStatus>({state: 'starting'});
  const [attemptCount, setAttemptCount] = useState(0);
  const [deduplicator] = useState(() => new ScanDeduplicator());
  const hasFailed = status.state === 'denied' || status.state === 'unavailable';
  const isScanning = isFocused && status.state === 'ready';
  useKeyboardScans(onCode);

  useEffect(() => {
    if (isScanning) {
      deduplicator.recordCameraStart(Date.now());
    }
  }, [deduplicator, isScanning]);

  function handleDetection(text: string): void {
    if (
      deduplicator.recordDetection(text, Date.now()) &&
      parseScannedCode(text).kind !== 'productBarcode'
    ) {
      onCode(text);
    }
  }

  function restartCamera(): void {
    setStatus({state: 'starting'});
    setAttemptCount(attemptCount + 1);
  }

  return (
    <View style={layoutStyles.column}>
      <CameraPreview
        key={attemptCount}
        kind={kind}
        status={status}
        isActive={isFocused}
        isHidden={hasFailed}
        onCode={handleDetection}
        onStatusChange={setStatus}
      />
      {hasFailed && (
        <CameraFallback
          isDenied={status.state === 'denied'}
          onRetry={restartCamera}
        />
      )}
      {children}
      <TypedCodeField
        kind={kind}
        shouldFocus={hasFailed && isFocused && hasPhysicalKeyboard}
        onSubmit={onCode}
      />
    </View>
  );
}
