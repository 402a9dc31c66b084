import { cached } from '../../shared/cached.js'

/**
 * A query that Drizzle builds once for each database and PostgreSQL plans once for each connection.
 * `build(db)` uses `sql.placeholder` for its values; the result is called as `(db, values)`.
 */
export function prepared (name, build) {
  const statementFor = cached(db => build(db).prepare(name))
  return (db, values) => statementFor(db).execute(values)
}
