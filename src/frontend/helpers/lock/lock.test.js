import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { openLock } from './lock.js'

const HOUR_MS = 3_600_000

/** A phone whose lock is set. `reopen` starts the app afresh. */
async function lockedPhone () {
  const phone = { time: 1e12, stored: 'null' }
  const storage = { read: async () => JSON.parse(phone.stored), write: async value => { phone.stored = JSON.stringify(value) }, watch () {} }
  phone.reopen = () => openLock({ storage, newId: randomUUID, clock: () => phone.time })
  await (await phone.reopen()).setPin('290417', '01AB-CDEF-2345')
  return phone
}

test('it opens locked, and stores neither the PIN nor the recovery code', async () => {
  const phone = await lockedPhone()
  const lock = await phone.reopen()
  assert.ok(lock.state.get().locked)
  assert.doesNotMatch(phone.stored, /"290417"|01AB/)
  assert.deepEqual([await lock.checkPin('290418'), await lock.checkPin('290417')], [false, true])
})

test('after five misses each pause doubles up to an hour, reopening or not, and even the right PIN waits', async () => {
  const phone = await lockedPhone()
  const pauses = []
  while (pauses.length < 13) {
    await (await phone.reopen()).checkPin('000000')
    const lock = await phone.reopen()
    const pause = lock.pauseLeftMs()
    assert.equal(await lock.checkPin('290417'), pause === 0)
    pauses.push(pause / 1000)
    phone.time += pause
  }
  assert.deepEqual(pauses, [0, 0, 0, 0, 30, 60, 120, 240, 480, 960, 1920, 3600, 3600])
})

test('the recovery code is read as people copy it', async () => {
  const lock = await (await lockedPhone()).reopen()
  assert.ok(await lock.checkRecoveryCode(' olab cdef 2345 '))
  assert.ok(!await lock.checkRecoveryCode('01AB-CDEF-2346'))
})

test('a reset takes three days, and unlocking cancels it', async () => {
  const phone = await lockedPhone()
  const lock = await phone.reopen()
  await lock.askForReset(phone.time)
  assert.equal(await lock.finishReset(phone.time + 71 * HOUR_MS), false)
  await lock.unlock()
  assert.ok(lock.state.get().resetWasCancelled)
  assert.equal(await lock.finishReset(phone.time + 72 * HOUR_MS), false)

  await lock.askForReset(phone.time)
  assert.equal(await lock.finishReset(phone.time + 72 * HOUR_MS), true)
  assert.equal((await phone.reopen()).state.get().locked, false)
})
