import { say } from '../../shared/words.js'

export const NEEDS_INTERNET = /* i18n */ { id: 'api.needsInternet', message: 'Needs internet.' }
const UNEXPLAINED = /* i18n */ { id: 'api.unexplained', message: 'Something went wrong on our side. Try again.' }

const TIMEOUT_MS = 15_000
const GATEWAY_STATUSES = [502, 503, 504]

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
function refusalIn (answer) {
  if (!answer?.message) return UNEXPLAINED
  return answer.code ? { id: answer.code, values: answer.values, fallback: answer.message } : answer.message
}

function withQuery (path, query = {}) {
  const pairs = Object.entries(query)
    .filter(([, value]) => value != null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path
}

/** The status and JSON body of an answer. Anything else, such as a Wi-Fi sign-in page, means the server was not reached. */
async function exchange (url, request, timeoutMs) {
  const controller = new AbortController()
  const timer = setTimeout(() => controller.abort(), timeoutMs)
  try {
    const response = await fetch(url, { ...request, signal: controller.signal })
    const text = await response.text()
    return { status: response.status, answer: text ? JSON.parse(text) : null }
  } catch {
    throw new ApiError()
  } finally {
    clearTimeout(timer)
  }
}

/** Calls to the app's server. `onTokenRejected(token)` hears of each 401 to a call that carried one. */
export function createApiClient ({ serverUrl, getToken, onTokenRejected }) {
  async function call (method, path, body, { timeoutMs = TIMEOUT_MS } = {}) {
    const token = getToken?.()
    const headers = { Accept: 'application/json' }
    if (token) headers.Authorization = `Bearer ${token}`
    if (body) headers['Content-Type'] = 'application/json'

    const { status, answer } = await exchange(serverUrl + path, { method, headers, body: body && JSON.stringify(body) }, timeoutMs)
    if (status < 300) return answer
    if (GATEWAY_STATUSES.includes(status)) throw new ApiError()
    if (status === 401 && token) onTokenRejected?.(token)
    throw new ApiError(status, refusalIn(answer))
  }

  return {
    get: (path, query, options) => call('GET', withQuery(path, query), undefined, options),
    post: (path, body, options) => call('POST', path, body, options),
    put: (path, body) => call('PUT', path, body),
    patch: (path, body) => call('PATCH', path, body),
    delete: (path, body) => call('DELETE', path, body),
    socketUrl: `${serverUrl.replace(/^http/, 'ws')}/ws`
  }
}
