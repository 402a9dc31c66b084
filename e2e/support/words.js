import { readFileSync } from 'node:fs'
import { setupI18n } from '@lingui/core'
import lingui from '../../lingui.config.cjs'

export const LOCALES = { en: 'en-PH', fil: 'fil-PH' }

const read = language => lingui.format.parse(readFileSync(new URL(`../../src/locales/${language}.po`, import.meta.url), 'utf8'))
const catalogues = { en: read('en'), fil: read('fil') }
const idByEnglish = new Map(Object.entries(catalogues.en).map(([id, { translation }]) => [translation, id]))

/** Gives `say(english, values)`: what the app says for an English message when it speaks `language`. */
export function speaking (language) {
  const i18n = setupI18n({ locale: language, messages: { [language]: {} } })
  return (english, values) => {
    if (!idByEnglish.has(english)) throw new Error(`The app has no message "${english}".`)
    return i18n._({ id: english, message: catalogues[language][idByEnglish.get(english)].translation, values })
  }
}
