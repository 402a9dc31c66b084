/**
 * A query that Drizzle builds once for each database and PostgreSQL plans once for each connection.
 * `build(db)` uses `sql.placeholder` for its values; the result is called as `(db, values)`.
 */
export function prepared (name, build) {
  const statements = new WeakMap()
  return (db, values) => {
    if (!statements.has(db)) statements.set(db, build(db).prepare(name))
    return statements.get(db).execute(values)
  }
}
