import {Buffer} from 'node:buffer';
import {TextDecoder} from 'node:util';
import {parentPort, workerData} from 'node:worker_threads';
import {unzipSync, zipSync} from 'fflate';
import readExcelFile from 'read-excel-file/node';
import {retypeErrorCells} from './formulaErrors.js';
import {applyMergedRanges, readMergedRanges} from './mergedRanges.js';

const {
  bytes,
  hasFormulaErrors,
  hasMergedCells,
  maxBufferBytes,
  maxCellCount,
  maxRowCount,
  maxTextLength,
} = workerData;

// resourceLimits excludes buffers, and the reader also inflates entries that the zip's central directory omits.
setInterval(() => {
  if (process.memoryUsage().arrayBuffers > maxBufferBytes) {
    process.exit(1);
  }
}, 20).unref();

/** Returns the bytes to give to the reader, and the merged ranges, which it does not report. */
function prepareWorkbook() {
  const entries = hasFormulaErrors || hasMergedCells ? unzipSync(bytes) : {};
  const readEntry = path => new TextDecoder().decode(entries[path]);
  const rangesBySheetIndex = hasMergedCells ? readMergedRanges(readEntry) : [];
  if (!hasFormulaErrors) {
    return {zipBytes: bytes, rangesBySheetIndex};
  }
  for (const path of Object.keys(entries)) {
    if (path.includes('worksheets/')) {
      entries[path] = Buffer.from(retypeErrorCells(readEntry(path)));
    }
  }
  return {zipBytes: zipSync(entries, {level: 0}), rangesBySheetIndex};
}

const {zipBytes, rangesBySheetIndex} = prepareWorkbook();
const sheets = (await readExcelFile(Buffer.from(zipBytes))).map(
  ({sheet, data}, sheetIndex) => {
    const rows = data
      .flatMap((values, index) =>
        values.some(value => value !== null)
          ? {rowNumber: index + 1, values}
          : [],
      )
      .slice(0, maxRowCount);
    applyMergedRanges(rows, rangesBySheetIndex[sheetIndex] ?? []);
    return {name: sheet, rows};
  },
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
