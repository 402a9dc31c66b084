// Compiles a catalogue for Jest, as Lingui's Metro transformer does for the app.
const { basename } = require('node:path')
const { createCompiledCatalog } = require('@lingui/cli/api')
const { format } = require('../../../lingui.config.cjs')

module.exports = {
  process (source, path) {
    const entries = Object.entries(format.parse(source)).map(([id, { translation }]) => [id, translation])
    return { code: createCompiledCatalog(basename(path, '.po'), Object.fromEntries(entries), { namespace: 'cjs' }).source }
  }
}
