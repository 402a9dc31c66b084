import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { request } from 'node:http'
import { createInterface } from 'node:readline'
import { buffer } from 'node:stream/consumers'
import { act } from '@testing-library/react-native'
import { settle } from './app.jsx'

const ROUNDS_OF_CALLS = 20

/** A `fetch` that takes every call to the server at `serverUrl`, and keeps those under way in `calls`. */
const fetchFrom = (serverUrl, calls) => (address, { method, headers, body } = {}) => {
  const { pathname, search } = new URL(address)
  const call = once(request(serverUrl + pathname + search, { method, headers }).end(body), 'response').then(async ([answer]) => {
    const content = await buffer(answer)
    return new Response(content.length > 0 ? content : null, { status: answer.statusCode })
  })
  calls.push(call)
  return call
}

/** Starts furnishedServer.js and points the app at it. `caughtUp()` waits until the app has no call under way. */
export async function connectToRealServer () {
  const child = spawn(process.execPath, ['test/native/support/furnishedServer.js'], { stdio: ['pipe', 'pipe', 'inherit'] })
  const ended = once(child, 'close')
  const [line] = await Promise.race([once(createInterface(child.stdout), 'line'), ended])
  const { url, ...furnished } = JSON.parse(line)
  const calls = []
  global.fetch = fetchFrom(url, calls)
  global.WebSocket = class NeverOpens {
    static OPEN = 1
    close () {}
  }

  async function caughtUp () {
    await settle()
    for (let round = 0; round < ROUNDS_OF_CALLS && calls.length > 0; round++) {
      await act(() => Promise.all(calls.splice(0)))
      await settle()
    }
  }

  function stop () {
    child.stdin.end()
    return ended
  }

  return { ...furnished, caughtUp, stop }
}
