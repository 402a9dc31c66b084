import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openLiveSocket } from './liveSocket.js'

/** A stand-in socket under a fake clock. The browser tests use the real one. */
async function setUp (context) {
  context.mock.timers.enable({ apis: ['setTimeout'] })
  const sockets = []
  const events = []
  class Socket {
    static OPEN = 1
    sent = []
    constructor (url) { sockets.push(Object.assign(this, { url })) }
    send (text) { this.sent.push(JSON.parse(text)) }
    close () { this.readyState = 3 }
    receive (message) { this.onmessage({ data: JSON.stringify(message) }) }
    accept () {
      this.readyState = Socket.OPEN
      this.onopen()
      this.receive({ event: 'pong' })
    }
  }
  const pass = async milliseconds => {
    context.mock.timers.tick(milliseconds)
    await new Promise(resolve => setImmediate(resolve))
  }
  const getUrl = async () => `token-${sockets.length}`
  const forum = openLiveSocket({ getUrl, onEvent: ({ event }) => events.push(event), Socket, random: () => 1 })
  await pass(0)
  return { forum, sockets, events, pass }
}

test('reconnects ever more slowly with a fresh token, then watches the same threads and asks for a refetch', async context => {
  const { forum, sockets, events, pass } = await setUp(context)
  forum.watch('kept')
  forum.watch('kept')()
  forum.watch('left')()
  for (const [attempt, delay] of [1000, 2000, 4000, 8000, 16000, 30000, 30000].entries()) {
    sockets.at(-1).onclose({ code: 1006 })
    await pass(delay - 1)
    assert.equal(sockets.length, attempt + 1)
    await pass(1)
  }
  sockets.at(-1).accept()
  assert.equal(sockets.at(-1).url, 'token-7')
  assert.deepEqual(sockets.at(-1).sent, [{ watch: 'kept' }, { ping: true }])
  assert.deepEqual(events, ['connected'])
})

test('replaces a socket that stops answering the heartbeat', async context => {
  const { sockets, pass } = await setUp(context)
  sockets[0].accept()
  await pass(25_000)
  sockets[0].receive({ event: 'pong' })
  await pass(25_000)
  assert.equal(sockets[0].readyState, 1)
  await pass(10_000)
  await pass(1000)
  assert.deepEqual(sockets.map(({ readyState }) => readyState), [3, undefined])
})

test('stays closed after a suspension', async context => {
  const { sockets, events, pass } = await setUp(context)
  sockets[0].accept()
  sockets[0].onclose({ code: 4403 })
  await pass(120_000)
  assert.deepEqual([sockets.length, events], [1, ['connected', 'suspended']])
})
