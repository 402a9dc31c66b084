const compileCatalogue = require('../../../plugins/compileCatalogue.cjs')

module.exports = { process: source => ({ code: compileCatalogue(source) }) }
