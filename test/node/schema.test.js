import assert from 'node:assert/strict'
import { readFileSync, readdirSync } from 'node:fs'
import { test } from 'node:test'
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api'

function filesIn (path) {
  const folder = new URL(`../../${path}/`, import.meta.url)
  return readdirSync(folder).sort().map(name => new URL(name, folder))
}

const modules = await Promise.all(filesIn('src/backend/db/schema').map(file => import(file)))
const schema = generateDrizzleJson(Object.assign({}, ...modules))

test('the migrations hold every change to the schema', async () => {
  const latest = filesIn('drizzle/meta').findLast(file => file.pathname.endsWith('_snapshot.json'))
  assert.deepEqual(await generateMigration(JSON.parse(readFileSync(latest, 'utf8')), schema), [], 'Run: npm run generate')
})

test('every column that can hold a user\'s id lets go of it when they are erased', () => {
  const notUserIds = [
    'users.id', 'users.sync_epoch', 'unlocks.id', 'erased_accounts.id', 'households.id', 'households.sync_epoch', 'household_members.id',
    'household_members.household_id', 'household_records.household_id', 'household_sync_marks.household_id'
  ]
  const kept = Object.values(schema.tables).flatMap(({ name, columns, foreignKeys }) => {
    const released = Object.values(foreignKeys)
      .filter(key => key.tableTo === 'users' && ['cascade', 'set null'].includes(key.onDelete))
      .flatMap(key => key.columnsFrom)
    return Object.values(columns).filter(column => column.type === 'uuid' && !released.includes(column.name)).map(column => `${name}.${column.name}`)
  })
  assert.deepEqual(kept.sort(), notUserIds.sort())
})
