import { say } from '../../shared/words.js'
import { isExpectedAnswer } from './answerShapes.js'
import { exchange } from './exchange.js'

export const NEEDS_INTERNET = /* i18n */ { id: 'api.needsInternet', message: 'Needs internet.' }
const UNEXPLAINED = /* i18n */ { id: 'api.unexplained', message: 'Something went wrong on our side. Try again.' }

const TIMEOUT_MS = 15_000
// Too large, and a fault in the server: whoever says so, the connection is not to blame.
const TELLING_STATUSES = [413, 500]

export class ApiError extends Error {
  /** With no status, the server was not reached. */
  constructor (status = 0, message = NEEDS_INTERNET) {
    super(say(message))
    this.code = message.id
    this.name = 'ApiError'
    this.status = status
    this.unreachable = status === 0
  }
}

/** A code that this version has no words for is said in the server's English. */
export const refusalIn = ({ code, values, message }) => (code ? { id: code, values, fallback: message } : message)

function withQuery (path, query = {}) {
  const pairs = Object.entries(query)
    .filter(([, value]) => value != null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path
}

function parseOrNothing (text) {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

/** A refusal without the server's own message comes from something on the way, such as a Wi-Fi sign-in page. */
function errorFor (status, answer) {
  if (typeof answer?.message === 'string' && status >= 400) return new ApiError(status, refusalIn(answer))
  return TELLING_STATUSES.includes(status) ? new ApiError(status, UNEXPLAINED) : new ApiError()
}

/**
 * Calls to the app's server, whose answers are checked here before anyone trusts them.
 * `onTokenRejected(token, error)` hears of each 401 to a call that carried one.
 */
export function createApiClient ({ serverUrl, getToken, onTokenRejected }) {
  async function call (method, path, { query, body, timeoutMs = TIMEOUT_MS }) {
    const token = getToken?.()
    const headers = { Accept: 'application/json' }
    if (token) headers.Authorization = `Bearer ${token}`
    if (body) headers['Content-Type'] = 'application/json'

    const request = { method, headers, body: body && JSON.stringify(body) }
    const { status, text } = await exchange(serverUrl + withQuery(path, query), request, timeoutMs).catch(() => { throw new ApiError() })
    const answer = parseOrNothing(text)
    if (status < 300 && isExpectedAnswer({ method, path, body }, { status, answer })) return answer ?? null

    const error = errorFor(status, answer)
    if (error.status === 401 && token) onTokenRejected?.(token, error)
    throw error
  }

  return {
    get: (path, query, options) => call('GET', path, { query, ...options }),
    post: (path, body, options) => call('POST', path, { body, ...options }),
    put: (path, body) => call('PUT', path, { body }),
    patch: (path, body) => call('PATCH', path, { body }),
    delete: (path, body) => call('DELETE', path, { body }),
    socketUrl: `${serverUrl.replace(/^http/, 'ws')}/ws`
  }
}
