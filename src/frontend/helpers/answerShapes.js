// What callers rely on in each route's answer. A proxy or a Wi-Fi portal can answer 200 with anything, or nothing.
import { areVersions } from '../../shared/records/validate.js'

const text = value => typeof value === 'string'
const number = value => typeof value === 'number'
const flag = value => typeof value === 'boolean'
const instant = value => text(value) && !Number.isNaN(Date.parse(value))
const optional = fits => value => value == null || fits(value)
const arrayOf = fits => value => Array.isArray(value) && value.every(item => fits(item))

function object (fields = {}) {
  const checks = Object.entries(fields)
  return value => typeof value === 'object' && value !== null && !Array.isArray(value) &&
    checks.every(([name, fits]) => fits(value[name]))
}

const list = item => object({ items: arrayOf(item) })
const anyId = value => text(value) || number(value)
const withId = object({ id: anyId })

const user = object({ id: text, googleSubject: text })
const signIn = object({ accessToken: text, user })

const record = object({
  collection: text, id: text, updatedAt: instant, writeId: text, deleted: flag, data: object(), versions: optional(areVersions)
})
const pulled = object({ records: arrayOf(record), cursor: text, more: flag, epoch: text, serverTime: instant })
const pushResult = object({ record: optional(record), problems: optional(arrayOf(object({ message: text }))) })
const pushAnswer = object({ results: arrayOf(pushResult), epoch: text, latest: text })

const isResultFor = (sent, { id, outcome, message, record }) => id === sent.id && (
  (outcome === 'rejected' && text(message)) ||
  (record ? record.id === sent.id && record.collection === sent.collection : outcome === 'saved'))

const pushed = (answer, { records }) => pushAnswer(answer) &&
  answer.results.length === records.length && records.every((sent, index) => isResultFor(sent, answer.results[index]))

const people = arrayOf(object({ id: text, name: text }))
const stay = object({ id: text, name: text, status: text, counts: text })
const approvedStay = object({ payCycles: arrayOf(object({ every: text })), members: people, formerMembers: people, requests: people })
const membership = value => value === null || (stay(value) && (value.status !== 'active' || approvedStay(value)))
const household = object({ membership, handedOverIds: arrayOf(text) })

const author = object({ pseudonym: text })
const summary = object({ id: text, author, title: text })
const thread = object({ id: text, author, title: text, body: text })
const reply = object({ id: text, author, threadId: text, number })
const helped = object({ helpedCount: number })
const action = object({ actionId: anyId })
const lender = object({ id: text, name: text })

/** `fits(answer, bodySent)` by route. The first route that matches counts. */
const SHAPES = {
  'GET /auth/config': object({ mode: text }),
  'POST /auth/google': signIn,
  'POST /auth/renewal': signIn,
  'POST /auth/socket-token': object({ token: text }),
  'POST /auth/sign-out': object({ signedOut: flag }),
  'POST /auth/sign-out-everywhere': object({ signedOut: flag }),
  'GET /account': user,
  'GET /account/former/:id': object({ erased: flag }),
  'POST|DELETE /account/deletion': user,
  'GET /sync': pulled,
  'POST /sync': pushed,
  'GET /unlocks': list(object({ id: text, feature: text })),
  'POST /unlocks': withId,
  'POST /unlocks/:id/use': withId,

  'GET|POST /household': household,
  'POST|DELETE /household/invitation': household,
  'POST /household/requests': household,
  'POST /household/requests/:id/approval': household,
  'DELETE /household/requests/:id': household,
  'PUT /household/paydays': household,
  'PATCH|DELETE /household/membership': household,
  'DELETE /household/members/:id': household,
  'GET /household/members/:id/sync': pulled,
  'POST /household/members/:id/sync': pushed,

  'GET /forum/profile': object({ profile: value => value === null || author(value) }),
  'PUT /forum/profile': author,
  'GET /forum/export': object({ threads: Array.isArray, replies: Array.isArray }),
  'GET /forum/unread': object({ threads: number, notices: number }),
  'GET /forum/notices': list(withId),
  'GET /forum/blocks': list(withId),
  'POST /forum/blocks': withId,
  'GET /threads': list(summary),
  'GET /threads/similar': list(summary),
  'POST /threads': thread,
  'GET|PATCH /threads/:id': thread,
  'GET /threads/:id/view': object({ thread, replies: list(reply) }),
  'PUT|DELETE /threads/:id/helped': helped,
  'GET /replies': list(reply),
  'POST /replies': reply,
  'GET|PATCH /replies/:id': reply,
  'PUT|DELETE /replies/:id/helped': helped,
  'POST /reports': object({ targetId: text }),
  'GET /reports': list(object({ targetId: text })),
  'POST /reports/resolution': action,
  'GET /moderation/actions': list(withId),
  'POST /moderation/actions': action,
  'GET /lenders': list(lender),
  'POST /lenders': lender,
  'GET|PUT /lenders/:id': lender
}

const ROUTES = Object.entries(SHAPES).map(([route, fits]) => {
  const [methods, path] = route.split(' ')
  return { pattern: new RegExp(`^(${methods}) ${path.replace(/:\w+/g, '[^/]+')}$`), fits }
})

const NO_CONTENT = 204

/** Whether a successful answer can be the server's own. A route with no shape here answers 204. */
export function isExpectedAnswer ({ method, path, body }, { status, answer }) {
  const route = ROUTES.find(({ pattern }) => pattern.test(`${method} ${path}`))
  return route ? route.fits(answer, body) : status === NO_CONTENT
}
