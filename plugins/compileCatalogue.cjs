// Lingui's own Metro transformer would bring its whole command line, and esbuild's install script, into every install.
const { compileMessageOrThrow } = require('@lingui/message-utils/compileMessage')
const { format } = require('../lingui.config.cjs')

/** The text of a .po file as a module that exports its compiled `messages`. */
module.exports = function compileCatalogue (source) {
  const entries = Object.entries(format.parse(source)).filter(([, { translation }]) => translation)
  const messages = Object.fromEntries(entries.map(([id, { translation }]) => [id, compileMessageOrThrow(translation)]))
  return `exports.messages = JSON.parse(${JSON.stringify(JSON.stringify(messages))})`
}
