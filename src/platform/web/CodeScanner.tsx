import {
  useEffect,
  useEffectEvent,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type {CodeKind, CodeScannerProps} from '../types';
import {useIsForeground} from '../useIsForeground';
import {useCameraStream} from './useCameraStream';

const DECODE_INTERVAL_MS = 120;

async function decodeFrames(
  video: HTMLVideoElement,
  kind: CodeKind,
  signal: AbortSignal,
  onCode: (text: string) => void,
): Promise<void> {
  const {createDetector} = await import('./createDetector');
  const detector = await createDetector(kind);
  while (!signal.aborted) {
    if (video.readyState >= HTMLMediaElement.HAVE_CURRENT_DATA) {
      const barcodes = await detector.detect(video);
      if (!signal.aborted) {
        barcodes.forEach(barcode => onCode(barcode.rawValue));
      }
    }
    await new Promise<void>(resolve => setTimeout(resolve, DECODE_INTERVAL_MS));
  }
}

export function CodeScanner({
  kind,
  facing,
  isActive,
  isTorchOn,
  onCode,
  onStatusChange,
}: CodeScannerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const isForeground = useIsForeground();
  const {stream, status} = useCameraStream(facing, isActive && isForeground);
  const reportCode = useEffectEvent(onCode);
  const reportStatus = useEffectEvent(onStatusChange);
  const hasTorch = status.state === 'ready' && status.hasTorch;

  useEffect(() => {
    reportStatus(status);
  }, [status]);

  useEffect(() => {
    const video = videoRef.current;
    if (!video || !stream) {
      return;
    }
    video.srcObject = stream;
    const controller = new AbortController();
    const {signal} = controller;
    decodeFrames(video, kind, signal, text => reportCode(text)).catch(() => {
      if (!signal.aborted) {
        reportStatus({state: 'unavailable'});
      }
    });
    return () => controller.abort();
  }, [stream, kind]);

  useEffect(() => {
    const track = stream?.getVideoTracks()[0];
    if (hasTorch && track?.readyState === 'live') {
      void track.applyConstraints({advanced: [{torch: isTorchOn}]});
    }
  }, [stream, hasTorch, isTorchOn]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={facing === 'front' ? mirroredVideoStyle : videoStyle}
    />
  );
}

const videoStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
const mirroredVideoStyle: CSSProperties = {
  ...videoStyle,
  transform: 'scaleX(-1)',
};
