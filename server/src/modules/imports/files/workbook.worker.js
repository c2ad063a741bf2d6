import {Buffer} from 'node:buffer';
import {TextDecoder} from 'node:util';
import {parentPort, workerData} from 'node:worker_threads';
import {unzipSync, zipSync} from 'fflate';
import readExcelFile from 'read-excel-file/node';

const {
  bytes,
  hasFormulaErrors,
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

/** A formula without a saved value, as scripts write it. With t="str", an empty value is its result. */
const UNCALCULATED_CELL_PATTERN =
  /<c (r="\w+")(?![^<>]* t="str")[^<>]*><f\b[^<>]*(?:\/>|>[^<]*<\/f>)(?:<v ?\/>|<v><\/v>)?<\/c>/g;

/** Retypes error cells such as #N/A, and uncalculated formulas, as text, because the reader would return them as empty. */
function retypeErrorCells(zipBytes) {
  const entries = unzipSync(zipBytes);
  for (const path of Object.keys(entries).filter(name =>
    name.includes('worksheets/'),
  )) {
    const xml = new TextDecoder().decode(entries[path]);
    entries[path] = Buffer.from(
      xml
        .replace(
          UNCALCULATED_CELL_PATTERN,
          '<c $1 t="e"><v>#UNCALCULATED!</v></c>',
        )
        .replaceAll(' t="e"', ' t="str"'),
    );
  }
  return zipSync(entries, {level: 0});
}

const workbook = Buffer.from(
  hasFormulaErrors ? retypeErrorCells(bytes) : bytes,
);
const sheets = (await readExcelFile(workbook)).map(({sheet, data}) => ({
  name: sheet,
  rows: data
    .flatMap((values, index) =>
      values.some(value => value !== null)
        ? {rowNumber: index + 1, values}
        : [],
    )
    .slice(0, maxRowCount),
}));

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
