import { once } from 'node:events'
import { createServer } from 'node:http'
import { buffer } from 'node:stream/consumers'

/**
 * A proxy in front of a test server. It refuses a request over `mostBytes`, and drops any request or answer over
 * `dropsOver` bytes, as a signal does that never lasts. It does not compress.
 */
export async function startWeakLink (server, { mostBytes = Infinity, dropsOver = Infinity }) {
  const proxy = createServer(async (req, res) => {
    const body = await buffer(req)
    if (body.length > mostBytes) return res.writeHead(413).end('<html>Request Entity Too Large</html>')
    if (body.length > dropsOver) return res.destroy()

    const headers = { authorization: req.headers.authorization, 'content-type': 'application/json' }
    const answer = await fetch(server.url + req.url, { method: req.method, headers, body: body.length > 0 ? body : undefined })
    const answerBody = Buffer.from(await answer.arrayBuffer())
    if (answerBody.length > dropsOver) res.destroy()
    else res.writeHead(answer.status).end(answerBody)
  }).listen(0, '127.0.0.1')
  await once(proxy, 'listening')
  return { url: `http://127.0.0.1:${proxy.address().port}`, stop: () => proxy.close().closeAllConnections() }
}
