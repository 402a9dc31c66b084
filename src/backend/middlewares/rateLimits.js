import { rateLimit } from 'express-rate-limit'

const MINUTE_MS = 60_000

// The library's checks complain about forwarding headers that "trust proxy" is set to ignore.
const limiter = (message, options) =>
  rateLimit({ message: { message }, standardHeaders: true, legacyHeaders: false, validate: false, ...options })

/**
 * An error handler, so it counts and stops failures only. A carrier puts thousands of phones behind
 * one address, and one of them must not lock the others out; a valid token cannot be guessed.
 */
export function limitFailedSignIns () {
  const count = limiter('Too many failed sign-ins. Try again in 15 minutes.', { windowMs: 15 * MINUTE_MS, limit: 20 })
  return (error, req, res, next) => count(req, res, () => next(error))
}

/** Counted by account, for the same reason. A first upload of 200,000 records takes 400 requests. */
export const limitAccountWrites = () => limiter('Too many changes at once. Try again in a minute.', {
  windowMs: MINUTE_MS,
  limit: 600,
  keyGenerator: req => req.user.id,
  skip: req => req.method === 'GET'
})
