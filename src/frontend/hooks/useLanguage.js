import { i18n } from '@lingui/core'
import { LANGUAGES } from '../../locales/languages.js'
import { languageInUse } from '../../shared/words.js'
import { createObservable } from '../helpers/observable.js'
import { announceLanguage, phoneLanguageCodes } from '../platform/language'
import { loadPhoneChoice, savePhoneChoice } from '../platform/phoneChoices'
import { useObservable } from './useObservable.js'

const state = createObservable({ language: null })

function languageOfPhone () {
  const languageFor = phoneCode => Object.keys(LANGUAGES).find(code => LANGUAGES[code].phoneCodes.includes(phoneCode))
  return phoneLanguageCodes().map(languageFor).find(Boolean) ?? languageInUse()
}

async function speak (language) {
  const { messages } = await LANGUAGES[language].load()
  i18n.loadAndActivate({ locale: language, messages })
  announceLanguage(language)
  state.update({ language })
}

/** Rejects, and changes nothing, if a browser has no signal to fetch the language with. */
export async function chooseLanguage (language) {
  await speak(language)
  await savePhoneChoice('language', language)
}

loadPhoneChoice('language').then(chosen => speak(chosen in LANGUAGES ? chosen : languageOfPhone()))

/** The code of the language in use, or null until its catalogue has loaded. */
export const useLanguage = () => useObservable(state).language
