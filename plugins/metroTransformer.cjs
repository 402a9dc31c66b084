// Expo's transformer, which here also takes a catalogue.
const { join } = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const compileCatalogue = require('./compileCatalogue.cjs')

const expo = require(getDefaultConfig(join(__dirname, '..')).transformer.babelTransformerPath)

module.exports = {
  ...expo,
  transform: file => expo.transform(file.filename.endsWith('.po') ? { ...file, src: compileCatalogue(file.src) } : file)
}
