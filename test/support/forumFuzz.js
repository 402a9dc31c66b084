import assert from 'node:assert/strict'
import fc from 'fast-check'
import { writeCursor } from '../../src/backend/services/paging.js'
import { newMember, signInModerator } from './forum.js'
import { forumRoutes } from './routeExamples.js'

const ODD_VALUES = [
  '', ' ', '\0', 'a\0b', '\ud800', '%', '\\', '"{,}', 'NULL', '__proto__', 'x'.repeat(6000), 'ﷺ'.repeat(110), '😀'.repeat(50),
  null, true, -1, 0, 1.5, 2 ** 31, 1e300, [], [null], ['\0'], [[]], {}, { length: 5 }
]
const ODD_CURSORS = [[], [0], [0, 0], [2 ** 31 - 1, 2 ** 31 - 1], [1e15, 1], [2, '\0'], ['before', 0], ['after', 2 ** 31 - 1], [[], {}]].map(writeCursor)

/** Sends each route requests that are valid but for a field or two, and fails on a 500 or a refusal with no message. */
export async function fuzzForum (server, requestsARoute) {
  const [author, moderator] = [await newMember(server), await signInModerator(server)]
  await moderator.ok('PUT', '/forum/profile', { pseudonym: 'Bantay' })
  const thread = await author.ask()
  const own = await moderator.ask()
  const reply = await moderator.reply(thread)
  const post = { threadId: thread.id, category: 'ask', title: 'Pamagat', body: 'Laman', number: 1, replyId: reply.id }
  const report = { targetType: 'thread', targetId: thread.id, reason: 'Spam', status: 'dismissed', action: 'pin' }
  const valid = { ...post, ...report, pseudonym: 'Bantay', name: 'Pautang' }
  const optional = 'id quoteId helpCard lenderEntryId avatarKey hidePosts aliases links redFlags signal checkedOn registrationNote q view from at'.split(' ')

  const request = fc.record({
    id: fc.constantFrom(thread.id, own.id, reply.id, '1', '%00', '%E0%A4%A', '99999999999', '-1'),
    odd: fc.dictionary(fc.constantFrom(...Object.keys(valid), ...optional), fc.constantFrom(...ODD_VALUES), { minKeys: 1, maxKeys: 2 }),
    cursor: fc.oneof(fc.constant(''), fc.constantFrom('?', ...ODD_CURSORS))
  })
  const deletesLast = forumRoutes.toReversed()
  for (const [seed, route] of deletesLast.entries()) {
    const [method, path] = route.split(' ')
    for (const { id, odd, cursor } of fc.sample(request, { seed, numRuns: requestsARoute })) {
      const query = method === 'GET' ? new URLSearchParams({ threadId: thread.id, cursor, ...odd }) : ''
      const { status, body } = await moderator.call(method, `${path.replace(':id', id)}?${query}`, method === 'GET' ? undefined : { ...valid, ...odd })
      assert.ok(status < 300 || (status < 500 && body.message), `${route} answered ${status} to ${JSON.stringify({ id, odd, cursor }).slice(0, 300)}`)
    }
  }
}
