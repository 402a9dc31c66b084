import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { setImmediate as settled } from 'node:timers/promises'
import { openRecordStore } from '../../src/frontend/helpers/store/recordStore.js'
import { startSyncLoop } from '../../src/frontend/helpers/sync/syncLoop.js'
import { createDisk } from '../support/phone.js'
import { debtRecord } from '../support/records.js'

/** The loop on a fake clock. `attempt` stands in for each whole sync, and `starts` are the seconds at which they began. */
async function startLoop (t, attempt) {
  const store = await openRecordStore({ storage: createDisk().open(), newId: randomUUID })
  t.mock.timers.enable({ apis: ['setTimeout'] })
  t.mock.method(Math, 'random', () => 1)
  let second = 0
  const starts = []
  const loop = startSyncLoop({ store, exclusively: () => starts.push(second) && attempt() })

  async function wait (seconds) {
    await settled()
    for (const end = second + seconds; second < end; await settled()) {
      second += 1
      t.mock.timers.tick(1000)
    }
  }
  return { store, loop, starts, wait }
}

test('failures back off to five minutes, and a change is tried at once', async t => {
  const { store, loop, starts, wait } = await startLoop(t, () => Promise.reject(new Error('Offline')))
  await wait(1200)
  assert.deepEqual(starts.slice(1).map((start, index) => start - starts[index]), [2, 4, 8, 16, 32, 64, 128, 256, 300, 300])
  assert.ok(loop.status.get().failing)

  store.commit([debtRecord('debt')])
  await wait(1)
  assert.equal(starts.at(-1), 1201)
})

test('requests made during a sync become one more sync after it, and none follows a stop', async t => {
  let finish
  const { loop, starts, wait } = await startLoop(t, () => new Promise(resolve => { finish = resolve }))
  await wait(1)
  const outcomes = Promise.all([loop.syncNow(), loop.syncNow()])
  await wait(1)
  finish()
  await wait(1)
  loop.stop()
  finish()
  assert.deepEqual(await outcomes, [true, true])
  await wait(120)
  assert.deepEqual(starts, [0, 2])
})
