import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {pipeline, type Readable} from 'node:stream';
import {createGunzip} from 'node:zlib';
import {ConfigError} from '../../../core/config';
import {unwrapError} from '../../../core/logger';

const BATCH_SIZE = 1000;

export interface LoadProgress {
  path: string;
  recordCount: number;
  /** The share of the file's bytes that has been read, from 0 to 1. */
  fraction: number;
  isComplete: boolean;
}

export type ProgressListener = (progress: LoadProgress) => void;

interface FileLoad<Entry> {
  path: string;
  readRecords: (content: Readable) => AsyncIterable<Entry>;
  storeBatch: (records: Entry[]) => Promise<void>;
  onProgress: ProgressListener;
}

async function streamBatches<Entry>({
  path,
  readRecords,
  storeBatch,
  onProgress,
}: FileLoad<Entry>): Promise<void> {
  const {size} = await stat(path);
  const file = createReadStream(path);
  // pipeline passes a failure to its last stream, which rejects the loop below.
  const content = path.endsWith('.gz')
    ? pipeline(file, createGunzip(), () => {})
    : file;
  let batch: Entry[] = [];
  let recordCount = 0;
  try {
    for await (const record of readRecords(content)) {
      batch.push(record);
      recordCount++;
      if (batch.length === BATCH_SIZE) {
        await storeBatch(batch);
        batch = [];
        onProgress({
          path,
          recordCount,
          fraction: file.bytesRead / size,
          isComplete: false,
        });
      }
    }
  } finally {
    content.destroy();
  }
  if (recordCount === 0) {
    throw new Error('the file has no records of the expected type');
  }
  await storeBatch(batch);
  onProgress({path, recordCount, fraction: 1, isComplete: true});
}

/** Streams path, which is gunzipped if it ends in .gz, and holds one batch of records at a time. */
export async function loadFileInBatches<Entry>(
  load: FileLoad<Entry>,
): Promise<void> {
  try {
    await streamBatches(load);
  } catch (error) {
    const cause = unwrapError(error) as Error;
    throw new ConfigError(`Cannot load ${load.path}: ${cause.message}`, {
      cause,
    });
  }
}
