import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { isExpectedAnswer } from '../../src/frontend/helpers/answerShapes.js'
import { newMember } from '../support/forum.js'
import { exampleFor, makeExamples, makeModerator, nameOfRoute, requestFor, signedInRoutes } from '../support/routeExamples.js'
import { startTestServer } from '../support/server.js'

const server = await startTestServer()
after(server.stop)

for (const route of signedInRoutes) {
  test(`the app trusts the server's answer to ${nameOfRoute(route)}, and no stranger's`, async () => {
    const examples = await makeExamples(server, await newMember(server))
    await makeModerator(server.db, examples.member)
    const [method, address, body] = requestFor(route, await exampleFor(server, route, examples))
    const { status, body: answer } = await examples.member.call(method, address, body)
    const request = { method, path: address.split('?')[0], body }

    assert.ok(status < 300 && isExpectedAnswer(request, { status, answer }), JSON.stringify(answer))
    for (const other of [undefined, null, [], { ok: true }]) {
      assert.ok(!isExpectedAnswer(request, { status: 200, answer: other }), 'a route that answers needs its line in answerShapes.js')
    }
  })
}
