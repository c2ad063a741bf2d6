import {pino} from 'pino';
import {createPool} from '../../../server/src/database/connection';
import {ProcessorError, type ProcessorObjects} from './objects';

type Kind = keyof ProcessorObjects;

export interface ObjectTransaction {
  listObjects<Name extends Kind>(
    kind: Name,
    fields?: Partial<ProcessorObjects[Name]>,
  ): Promise<ProcessorObjects[Name][]>;
  getObject<Name extends Kind>(
    kind: Name,
    fields: Partial<ProcessorObjects[Name]>,
  ): Promise<ProcessorObjects[Name]>;
  saveObject<Name extends Kind>(
    kind: Name,
    object: ProcessorObjects[Name],
  ): Promise<ProcessorObjects[Name]>;
}

export interface ObjectStore {
  /** Operations run one at a time, across processes too. */
  runExclusive<Result>(
    operation: (transaction: ObjectTransaction) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}

/** Keeps the fake's objects in a schema of their own, so that they survive a restart as the real processor's do. */
export async function openObjectStore(
  databaseUrl: string,
): Promise<ObjectStore> {
  const pool = createPool(databaseUrl, 1, pino({level: 'error'}));
  const lockStatement =
    "select pg_advisory_xact_lock(hashtext('fake processor'))";
  await pool.query(`
    ${lockStatement};
    create schema if not exists fake_processor;
    create table if not exists fake_processor.objects (kind text, id text, body jsonb not null, primary key (kind, id))`);

  return {
    close: () => pool.end(),
    async runExclusive(operation) {
      const client = await pool.connect();
      const transaction: ObjectTransaction = {
        async listObjects(kind, fields = {}) {
          const {rows} = await client.query(
            'select body from fake_processor.objects where kind = $1 and body @> $2',
            [kind, fields],
          );
          return rows.map(row => row.body);
        },
        async getObject(kind, fields) {
          const [object] = await transaction.listObjects(kind, fields);
          if (!object) {
            throw new ProcessorError(
              `No such ${kind}: ${JSON.stringify(fields)}`,
              'resource_missing',
              404,
            );
          }
          return object;
        },
        async saveObject(kind, object) {
          await client.query(
            'insert into fake_processor.objects values ($1, $2, $3) on conflict (kind, id) do update set body = $3',
            [kind, object.id, object],
          );
          return object;
        },
      };
      try {
        await client.query(`begin; ${lockStatement}`);
        return await operation(transaction);
      } finally {
        // Operations validate before they write, so a refusal has nothing to roll back.
        await client.query('commit').finally(() => client.release());
      }
    },
  };
}
