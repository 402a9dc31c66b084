import { eq } from 'drizzle-orm'
import { records, syncMarks } from '../../src/backend/db/schema/records.js'
import { users } from '../../src/backend/db/schema/users.js'

/** Notes a member's rows as they are now. The function that it resolves to puts them back, and tells nobody. */
export async function preparePowerCut ({ db }, { user: { id } }) {
  const tables = [records, syncMarks]
  const [user] = await db.select().from(users).where(eq(users.id, id))
  const saved = await Promise.all(tables.map(table => db.select().from(table).where(eq(table.ownerId, id))))

  return async () => {
    await db.update(users).set(user).where(eq(users.id, id))
    for (const [index, table] of tables.entries()) {
      await db.delete(table).where(eq(table.ownerId, id))
      if (saved[index].length > 0) await db.insert(table).values(saved[index])
    }
  }
}
