import { rateLimit } from 'express-rate-limit'
import { Refusal } from '../errors.js'

const MINUTE_MS = 60_000

const TOO_MANY_SIGN_INS = /* i18n */ { id: 'server.tooManySignIns', message: 'Too many failed sign-ins. Try again in 15 minutes.' }
const TOO_MANY_WRITES = /* i18n */ { id: 'server.tooManyWrites', message: 'Too many changes at once. Try again in a minute.' }

// The library's checks complain about forwarding headers that "trust proxy" is set to ignore.
const limiter = (message, options) =>
  rateLimit({ message: new Refusal(429, message).answer, standardHeaders: true, legacyHeaders: false, validate: false, ...options })

/**
 * An error handler, so it counts and stops failures only. A carrier puts thousands of phones behind
 * one address, and one of them must not lock the others out; a valid token cannot be guessed.
 */
export function limitFailedSignIns () {
  const count = limiter(TOO_MANY_SIGN_INS, { windowMs: 15 * MINUTE_MS, limit: 20 })
  return (error, req, res, next) => count(req, res, () => next(error))
}

/** Counted by account, for the same reason. A first upload of 200,000 records takes 400 requests. */
export const limitAccountWrites = () => limiter(TOO_MANY_WRITES, {
  windowMs: MINUTE_MS,
  limit: 600,
  keyGenerator: req => req.user.id,
  skip: req => req.method === 'GET'
})
