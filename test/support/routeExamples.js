import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import express from 'express'
import { users } from '../../src/backend/db/schema/users.js'
import { OPEN_ROUTES, SIGNED_IN_ROUTES } from '../../src/backend/routes/index.js'
import { BLANK_ENTRY } from '../../src/shared/lenders/entry.js'
import { newMember, replyTarget, signInModerator } from './forum.js'
import { PAID_10_AND_25, TODAY, askToJoin, inviteTo, join, leave, requestWith, startHousehold } from './household.js'
import { debtRecord, record } from './records.js'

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

export const nameOfRoute = ({ method, path }) => `${method} ${path}`

/** Every forum, moderation and lender route, as "GET /threads/:id". */
export const forumRoutes = signedInRoutes
  .filter(({ path }) => /^\/(threads|replies|forum|reports|moderation|lenders)/.test(path))
  .map(nameOfRoute)
  .sort()

const exampleLender = () => ({ ...BLANK_ENTRY, name: `Lender ${randomUUID()}`, checkedOn: '2027-01-06' })

/** New posts of a member, and for each route that reads a query or a body, one that it accepts. */
export async function makeExamples (server, neighbour, member) {
  member ??= await newMember(server)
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
    'POST /household': { name: 'Nanay', counts: 'all', payCycles: PAID_10_AND_25 },
    'PUT /household/paydays': { payCycles: PAID_10_AND_25 },
    'PATCH /household/membership': { counts: 'own' },
    'POST /household/requests/:id/approval': { today: TODAY },
    'GET /household/members/:id/sync': { since: '' },
    'POST /household/members/:id/sync': { records: [record('householdSettings', 'lists', { periodKind: 'week' })] },
    'PUT /forum/profile': { pseudonym: member.pseudonym, avatarKey: undefined },
    'GET /forum/notices': page,
    'GET /forum/blocks': page,
    'POST /forum/blocks': target,
    'GET /threads': { category: 'ask', view: 'latest', lenderEntryId: undefined, q: undefined, ...page },
    'GET /threads/similar': { title: 'utang' },
    'GET /threads/:id/view': { at: 1 },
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
  return { member, neighbour, inputs, target, idByResource: { threads: thread.id, replies: reply.id } }
}

export const makeModerator = (db, member) => db.update(users).set({ isModerator: true }).where(eq(users.id, member.user.id))

/** A set-up in which the member has just started a household, and `admit(starter, neighbour)` may follow. */
const asStarter = admit => async ({ member, neighbour }) => {
  await leave(member)
  const membership = await startHousehold(member)
  return admit ? admit(member, neighbour) : membership
}

// What must exist before a route can act. Each resolves to the thing that its address names, or to its `input`.
const SET_UPS = {
  '/household': ({ member }) => leave(member),
  async '/household/requests' ({ member, neighbour }) {
    await leave(member)
    await startHousehold(neighbour)
    return { input: requestWith(await inviteTo(neighbour)) }
  },
  '/household/requests/:id': asStarter(askToJoin),
  '/household/requests/:id/approval': asStarter(askToJoin),
  '/household/invitation': asStarter(),
  '/household/paydays': asStarter(),
  '/household/membership': asStarter(),
  '/household/members/:id': asStarter(join),
  '/household/members/:id/sync': asStarter(),
  '/reports/resolution': ({ member, target }) => member.report(target),
  '/threads/:id/helped': ({ neighbour }) => neighbour.ask(),
  '/replies/:id/helped': ({ target }) => ({ id: target.targetId }),
  '/lenders/:id': ({ member }) => member.ok('POST', '/lenders', exampleLender()),
  '/forum/blocks/:id': ({ member, target }) => member.ok('POST', '/forum/blocks', target),
  '/account/former/:id': () => ({ id: randomUUID() }),
  '/unlocks/:id/use': ({ member }) => member.ok('POST', '/unlocks', { feature: 'pdf' }),
  '/moderation/actions/:id/undo': async ({ member, target }) => ({ id: (await member.act('hide', target)).actionId }),
  async '/forum/notices/:id' ({ member, idByResource }, server) {
    await (await signInModerator(server)).act('hide', replyTarget({ id: idByResource.replies }))
    return (await member.get('/forum/notices')).items[0]
  }
}

/** The `{ input, id }` with which the route succeeds for the member of `examples`, who must be a moderator. */
export async function exampleFor (server, route, examples) {
  const named = await SET_UPS[route.path]?.(examples, server)
  return { input: named?.input ?? examples.inputs[nameOfRoute(route)], id: named?.id ?? examples.idByResource[route.path.split('/')[1]] }
}

export const encode = value => encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed())

const queryOf = input => Object.entries(input)
  .flatMap(([name, value]) => (value === undefined ? [] : [value].flat().map(item => `${name}=${encode(item)}`)))
  .join('&')

/** The arguments of `call`: a GET's input goes in its query, and any other's in its body. */
export function requestFor ({ method, path }, { input, id }) {
  const address = path.replace(':id', id)
  return method === 'GET' ? [method, `${address}?${queryOf(input ?? {})}`] : [method, address, input]
}
