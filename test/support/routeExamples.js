import { randomUUID } from 'node:crypto'
import express from 'express'
import { OPEN_ROUTES, SIGNED_IN_ROUTES } from '../../src/backend/routes/index.js'
import { newMember, replyTarget } from './forum.js'
import { debtRecord } from './records.js'

function listRoutes (routeGroups) {
  const app = express()
  for (const addRoutes of routeGroups) addRoutes(app)
  return app.router.stack.flatMap(({ route }) => Object.keys(route.methods)
    .filter(method => method !== '_all')
    .map(method => ({ method: method.toUpperCase(), path: route.path })))
}

/** Read from the server's own lists, so that a new route is tested without being named here. */
export const signedInRoutes = listRoutes(SIGNED_IN_ROUTES)
export const allRoutes = [...listRoutes(OPEN_ROUTES), ...signedInRoutes]

export const exampleLender = () => ({
  name: `Lender ${randomUUID()}`,
  aliases: [],
  registrationStatus: 'unknown',
  registrationNote: '',
  links: [],
  redFlags: [],
  signal: 'caution',
  checkedOn: '2027-01-06'
})

/** A new member's posts, and for each route that reads a query or a body, one that it accepts. */
export async function makeExamples (server, neighbour) {
  const member = await newMember(server)
  const thread = await member.ask()
  const [reply, othersReply] = [await member.reply(thread), await neighbour.reply(thread)]
  const target = replyTarget(othersReply)
  const post = { category: 'ask', title: 'Isang tanong', body: 'Paano po?', lenderEntryId: undefined }
  const page = { cursor: undefined }

  const inputs = {
    'POST /auth/google': { idToken: `local:ana:${server.code}` },
    'GET /sync': { since: '' },
    'POST /sync': { records: [debtRecord('debt')] },
    'POST /unlocks': { feature: 'pdf' },
    'PUT /forum/profile': { pseudonym: member.pseudonym, avatarKey: undefined },
    'GET /forum/notices': page,
    'GET /forum/blocks': page,
    'POST /forum/blocks': target,
    'GET /threads': { category: 'ask', view: 'latest', lenderEntryId: undefined, q: undefined, ...page },
    'GET /threads/similar': { title: 'utang' },
    'POST /threads': { id: undefined, ...post },
    'PATCH /threads/:id': post,
    'PUT /threads/:id/read': { number: 1 },
    'PUT /threads/:id/answer': { replyId: othersReply.id },
    'GET /replies': { threadId: thread.id, from: 1, ...page },
    'POST /replies': { id: undefined, threadId: thread.id, body: 'Salamat', quoteId: reply.id, helpCard: false },
    'PATCH /replies/:id': { body: 'Salamat', helpCard: false },
    'POST /reports': { ...target, reason: 'Spam' },
    'GET /reports': page,
    'POST /reports/resolution': { ...target, status: 'dismissed', reason: 'Fine' },
    'GET /moderation/actions': page,
    'POST /moderation/actions': { ...target, action: 'hide', reason: 'Spam', hidePosts: undefined },
    'GET /lenders': { q: 'cash', ...page },
    'POST /lenders': exampleLender(),
    'PUT /lenders/:id': exampleLender()
  }
  return { member, inputs, target, idByResource: { threads: thread.id, replies: reply.id } }
}
