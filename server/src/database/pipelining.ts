import {Socket} from 'node:net';
import type pg from 'pg';
import type {Database} from './connection';
import type {PreparedQuery} from './preparedQuery';

/** Sends the writes of one tick in one system call. */
class CoalescingSocket extends Socket {
  private isFlushScheduled = false;

  override write(
    ...args: [chunk: Uint8Array | string, ...rest: never[]]
  ): boolean {
    if (!this.isFlushScheduled) {
      this.isFlushScheduled = true;
      this.cork();
      process.nextTick(() => {
        this.isFlushScheduled = false;
        this.uncork();
      });
    }
    return super.write(...args);
  }
}

/** A connection sends statements without waiting for earlier results. They still run in order, each with its own snapshot. */
export const pipelineOptions: pg.PoolConfig = {
  pipeline: true,
  stream: () => new CoalescingSocket(),
};

const pendingWritesByDatabase = new WeakMap<Database, Promise<unknown>[]>();

/**
 * Wraps a write whose result is not needed. In a transaction it resolves once the statement
 * is queued: later statements see its effect, and its failure fails the transaction.
 */
export function pipelineWrite(
  executeWrite: PreparedQuery<unknown>,
): PreparedQuery<void> {
  return async (db, parameters) => {
    const write = executeWrite(db, parameters);
    const pendingWrites = pendingWritesByDatabase.get(db);
    if (pendingWrites) {
      pendingWrites.push(write);
      // runWithPipelinedWrites reports the rejection.
      write.catch(() => {});
    } else {
      await write;
    }
  };
}

/**
 * Runs operation in the transaction of db, then waits for its pipelined writes. The
 * error of a write replaces operation's, because it aborted the statements after it.
 */
export async function runWithPipelinedWrites<Result>(
  db: Database,
  operation: (db: Database) => Promise<Result>,
): Promise<Result> {
  const pendingWrites: Promise<unknown>[] = [];
  pendingWritesByDatabase.set(db, pendingWrites);
  try {
    return await operation(db);
  } finally {
    pendingWritesByDatabase.delete(db);
    await Promise.all(pendingWrites);
  }
}
