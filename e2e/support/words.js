import { readFileSync } from 'node:fs'
import { setupI18n } from '@lingui/core'
import lingui from '../../lingui.config.cjs'

export const LOCALES = { en: 'en-PH', fil: 'fil-PH' }

const catalogueOf = language => lingui.format.parse(readFileSync(`src/locales/${language}.po`, 'utf8'))

/** Gives `say(english, values)`: what the app says for an English message when it speaks `language`. */
export function speaking (language) {
  const idByEnglish = new Map(Object.entries(catalogueOf('en')).map(([id, { translation }]) => [translation, id]))
  const catalogue = catalogueOf(language)
  const i18n = setupI18n({ locale: language, messages: { [language]: {} } })
  return (english, values) => {
    if (!idByEnglish.has(english)) throw new Error(`The app has no message "${english}".`)
    return i18n._({ id: english, message: catalogue[idByEnglish.get(english)].translation, values })
  }
}
