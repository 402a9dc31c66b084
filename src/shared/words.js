import { i18n } from '@lingui/core'

/**
 * @typedef {object} Message A whole sentence that is not yet in any language.
 * @property {string} id Its key in the catalogues, and the `code` of a refusal.
 * @property {string} [message] Its English, with `{name}` for each value.
 * @property {object} [values]
 * @property {string} [fallback] Finished text, for when the catalogue lacks this id.
 */

export const activateCatalogue = (locale, messages) => i18n.loadAndActivate({ locale, messages })

// The server and the tests speak English, and the app loads its catalogue before it draws.
activateCatalogue('en', {})

const isMessage = value => typeof value?.id === 'string'

/** A Message in the language in use. Anything else, such as a borrower's own text, is returned as it is. */
export function say (message) {
  if (!isMessage(message)) return message
  return message.fallback && !(message.id in i18n.messages) ? message.fallback : i18n._(message)
}

export const languageInUse = () => i18n.locale
