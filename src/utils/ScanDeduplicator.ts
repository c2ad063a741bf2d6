/** Longer than a refocus, shorter than swapping one book for another copy. */
const ABSENCE_THRESHOLD_MS = 2000;

/** Reduces per-frame detections to one event each time a code enters the camera's view. */
export class ScanDeduplicator {
  private readonly lastDetectionMsByText = new Map<string, number>();
  private readonly textsSinceCameraStart = new Set<string>();

  /** Returns true when text was not already in view. */
  recordDetection(text: string, nowMs: number): boolean {
    for (const [knownText, detectionMs] of this.lastDetectionMsByText) {
      if (nowMs - detectionMs >= ABSENCE_THRESHOLD_MS) {
        this.lastDetectionMsByText.delete(knownText);
        this.textsSinceCameraStart.delete(knownText);
      }
    }
    const isNew = !this.lastDetectionMsByText.has(text);
    this.lastDetectionMsByText.set(text, nowMs);
    this.textsSinceCameraStart.add(text);
    return isNew;
  }

  /** Time with the camera off is not absence: going back must not reopen a label that is still in view. */
  recordCameraStart(nowMs: number): void {
    this.lastDetectionMsByText.clear();
    for (const text of this.textsSinceCameraStart) {
      this.lastDetectionMsByText.set(text, nowMs);
    }
    this.textsSinceCameraStart.clear();
  }
}
