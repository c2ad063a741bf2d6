import type {Database} from './connection';

type Parameters = Record<string, unknown>;

interface PreparedStatement<Result> {
  execute(parameters: Parameters): Promise<Result>;
}

/**
 * Defines a named statement that is built and planned once per connection and
 * also runs inside transactions. Write its parameters as `sql.placeholder(name)`.
 * Unsuitable where the best plan depends on the values, as in keyword search.
 */
export function definePreparedQuery<Result>(
  statementName: string,
  buildQuery: (db: Database) => {
    prepare(name: string): PreparedStatement<Result>;
  },
): (db: Database, parameters: Parameters) => Promise<Result> {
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
