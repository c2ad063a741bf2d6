import {ScanDeduplicator} from '../src/utils/ScanDeduplicator';

test('reports each of two alternating codes once, and again after 2 s out of view', () => {
  const deduplicator = new ScanDeduplicator();
  const detections = [
    ['A', 0],
    ['B', 100],
    ['A', 1500],
    ['B', 1600],
    ['A', 3000],
    ['B', 3600],
    ['A', 4500],
  ];

  expect(
    detections.filter(([text, nowMs]) =>
      deduplicator.recordDetection(text, nowMs),
    ),
  ).toEqual([
    ['A', 0],
    ['B', 100],
    ['B', 3600],
  ]);
});

test('does not report a code that is still in view when the camera restarts', () => {
  const deduplicator = new ScanDeduplicator();
  deduplicator.recordDetection('A', 0);
  deduplicator.recordCameraStart(60_000);

  expect(deduplicator.recordDetection('A', 60_500)).toBe(false);
  expect(deduplicator.recordDetection('B', 60_500)).toBe(true);
});

test('reports a code that was last detected before the previous camera start', () => {
  const deduplicator = new ScanDeduplicator();
  deduplicator.recordDetection('A', 0);
  deduplicator.recordCameraStart(10_000);
  deduplicator.recordDetection('B', 10_500);
  deduplicator.recordCameraStart(20_000);

  expect(deduplicator.recordDetection('A', 20_500)).toBe(true);
});
