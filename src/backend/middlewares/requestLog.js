import morgan from 'morgan'
import { logLine } from '../logLine.js'

// The route's pattern stands for the address, which can hold a token or what a user searched for.
const line = (tokens, req, res) =>
  logLine(`${req.method} ${req.route?.path ?? '-'} ${res.statusCode} ${tokens['response-time'](req, res)} ms`)

export const logFailedRequests = () => morgan(line, { skip: (req, res) => res.statusCode < 400 })
