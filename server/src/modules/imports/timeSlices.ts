import {setImmediate} from 'node:timers/promises';

const TIME_SLICE_MS = 20;

/** Yields values, and lets the event loop serve other requests after each TIME_SLICE_MS of work on them. */
export async function* iterateInTimeSlices<Value>(
  values: Iterable<Value>,
): AsyncGenerator<Value> {
  let sliceEndTime = performance.now() + TIME_SLICE_MS;
  for (const value of values) {
    yield value;
    if (performance.now() >= sliceEndTime) {
      await setImmediate();
      sliceEndTime = performance.now() + TIME_SLICE_MS;
    }
  }
}
