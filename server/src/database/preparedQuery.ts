import {sql, type SQL} from 'drizzle-orm';
import type {Database} from './connection';

type Parameters = Record<string, unknown>;

interface PreparedStatement<Result> {
  execute(parameters: Parameters): Promise<Result>;
}

interface PreparableQuery<Result> {
  prepare(name: string): PreparedStatement<Result>;
}

export type PreparedQuery<Result> = (
  db: Database,
  parameters: Parameters,
) => Promise<Result>;

/**
 * A placeholder whose value the planner cannot see. Every execution then has the
 * same estimate, so PostgreSQL keeps one plan for all values.
 */
export function buildOpaqueParameter(name: string, sqlType: string): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(sqlType)})`;
}

/**
 * Defines a named statement that is built and planned once per connection and
 * also runs inside transactions. Write its parameters as `sql.placeholder(name)`.
 * Unsuitable where the best plan depends on the values.
 */
export function definePreparedQuery<Result>(
  statementName: string,
  buildQuery: (db: Database) => PreparableQuery<Result>,
): PreparedQuery<Result> {
  const statements = new WeakMap<Database, PreparedStatement<Result>>();
  return (db, parameters) => {
    let statement = statements.get(db);
    if (!statement) {
      statement = buildQuery(db).prepare(statementName);
      statements.set(db, statement);
    }
    return statement.execute(parameters);
  };
}

/** Defines one prepared statement for each distinct variant. Every connection keeps those that it has run, so their number must be small. */
export function definePreparedVariants<Variant extends object, Result>(
  namePrefix: string,
  buildQuery: (db: Database, variant: Variant) => PreparableQuery<Result>,
): (db: Database, variant: Variant, parameters: Parameters) => Promise<Result> {
  const queriesByName = new Map<string, PreparedQuery<Result>>();
  return (db, variant, parameters) => {
    const name = `${namePrefix}_${Object.values(variant).join('_')}`;
    let executeQuery = queriesByName.get(name);
    if (!executeQuery) {
      executeQuery = definePreparedQuery(name, database =>
        buildQuery(database, variant),
      );
      queriesByName.set(name, executeQuery);
    }
    return executeQuery(db, parameters);
  };
}
