import { Refusal, logFault } from '../errors.js'

const MESSAGE_BY_PARSER_FAULT = {
  'entity.too.large': /* i18n */ { id: 'server.tooLarge', message: 'This is too much to send at once. The limit is 1 MB.' },
  'entity.parse.failed': /* i18n */ { id: 'server.notJson', message: 'The request is not a valid JSON object.' }
}
const UNREADABLE = /* i18n */ { id: 'server.unreadable', message: 'The request could not be read.' }
const FAULT = /* i18n */ { id: 'server.fault', message: 'Something went wrong on the server. Try again in a moment.' }

function asRefusal (error) {
  if (error instanceof Refusal) return error
  // Express marks what it cannot read with a 4xx status. Its own message may quote the request.
  if (error.status >= 400 && error.status < 500) {
    return new Refusal(error.status, MESSAGE_BY_PARSER_FAULT[error.type] ?? UNREADABLE)
  }
  logFault('A request', error)
  return new Refusal(500, FAULT)
}

export function answerUnknownRoute (req, res, next) {
  next(new Refusal(404, /* i18n */ { id: 'server.unknownRoute', message: 'There is nothing at this address.' }))
}

export function answerError (error, req, res, next) {
  const { status, answer } = asRefusal(error)
  if (res.headersSent) res.destroy()
  else res.status(status).json(answer)
}
