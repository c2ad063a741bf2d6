import {Buffer} from 'node:buffer';
import {parentPort, workerData} from 'node:worker_threads';
import readExcelFile from 'read-excel-file/node';

const {bytes, maxBufferBytes, maxCellCount, maxRowCount, maxTextLength} =
  workerData;

// resourceLimits excludes buffers, and the reader also inflates entries that the zip's central directory omits.
setInterval(() => {
  if (process.memoryUsage().arrayBuffers > maxBufferBytes) {
    process.exit(1);
  }
}, 20).unref();

const sheets = (await readExcelFile(Buffer.from(bytes))).map(
  ({sheet, data}) => ({
    name: sheet,
    rows: data
      .flatMap((values, index) =>
        values.some(value => value !== null)
          ? {rowNumber: index + 1, values}
          : [],
      )
      .slice(0, maxRowCount),
  }),
);

// A shared string is copied once for each cell that uses it, so the message can be far larger than this heap.
let cellCount = 0;
let textLength = 0;
for (const {values} of sheets.flatMap(({rows}) => rows)) {
  cellCount += values.length;
  textLength += values.reduce((sum, value) => sum + (value?.length ?? 0), 0);
}
if (cellCount <= maxCellCount && textLength <= maxTextLength) {
  parentPort.postMessage(sheets);
}
