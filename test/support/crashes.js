import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { paymentRecord, pullAll, push } from './records.js'
import { spawnServer } from './server.js'

const RECORDS_A_PUSH = 20

/** Pushes from several phones at once, through any failure, until `stop()`. That resolves to the acknowledged ids. */
export function keepWriting (member, phones = 4) {
  const acknowledged = []
  let isStopped = false

  async function write () {
    for (;;) {
      if (isStopped) return
      const records = Array.from({ length: RECORDS_A_PUSH }, () => paymentRecord(randomUUID(), 'debt'))
      await push(member, ...records).then(results => acknowledged.push(...results.map(result => result.id)), () => sleep(10))
    }
  }
  const writers = Array.from({ length: phones }, write)

  return {
    async untilMorePushes (count) {
      const goal = acknowledged.length + count * RECORDS_A_PUSH
      while (acknowledged.length < goal) await sleep(3)
    },
    async stop () {
      isStopped = true
      await Promise.all(writers)
      return acknowledged
    }
  }
}

export async function assertNothingLost (member, acknowledged) {
  const stored = new Set((await pullAll(member)).records.map(record => record.id))
  assert.deepEqual(acknowledged.filter(id => !stored.has(id)), [])
  assert.equal(stored.size % RECORDS_A_PUSH, 0, 'each push is stored whole or not at all')
}

/** Ends the server in the middle of writes, twice by kill -9 and once politely, checking each restart. */
export async function assertSurvivesKills (env) {
  let acknowledged = []
  for (const ending of ['kill', 'kill', 'stop', undefined]) {
    const server = await spawnServer({ env })
    try {
      const member = await server.signIn('ana')
      await assertNothingLost(member, acknowledged)
      if (!ending) return
      const writing = keepWriting(member)
      await writing.untilMorePushes(10)
      const { exitCode, output } = await server[ending]()
      acknowledged = [...acknowledged, ...await writing.stop()]
      assert.doesNotMatch(output, /failed/)
      assert.equal(exitCode, ending === 'stop' ? 0 : null)
    } finally {
      await server.stop()
    }
  }
}
