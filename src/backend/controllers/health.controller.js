import { sql } from 'drizzle-orm'

export async function showHealth (req, res) {
  await req.app.locals.db.execute(sql`select 1`)
  res.json({ status: 'ok' })
}
