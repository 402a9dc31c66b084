import { LANGUAGES, SOURCE_LANGUAGE } from '../../locales/languages.js'
import { activateCatalogue } from '../../shared/words.js'
import { createObservable } from '../helpers/observable.js'
import { announceLanguage, phoneLanguageCodes } from '../platform/language'
import { keepAppOffline } from '../platform/offlineApp'
import { loadPhoneChoice, savePhoneChoice } from '../platform/phoneChoices'
import { useObservable } from './useObservable.js'

const RETRY_MS = 2000

const state = createObservable({ language: null })

function languageOfPhone () {
  const languageFor = phoneCode => Object.keys(LANGUAGES).find(code => LANGUAGES[code].phoneCodes.includes(phoneCode))
  return phoneLanguageCodes().map(languageFor).find(Boolean) ?? SOURCE_LANGUAGE
}

async function speak (language) {
  const { messages } = await LANGUAGES[language].load()
  activateCatalogue(language, messages)
  announceLanguage(language)
  keepAppOffline(language)
  state.update({ language })
}

/** Rejects, and changes nothing, if a browser has no signal to fetch the language with. */
export async function chooseLanguage (language) {
  await speak(language)
  await savePhoneChoice('language', language)
}

/** With no signal a browser may hold only another language, which is better than a blank page. */
async function start () {
  const chosen = await loadPhoneChoice('language')
  for (const language of [chosen ?? languageOfPhone(), ...Object.keys(LANGUAGES)]) {
    if (await speak(language).then(() => true, () => false)) return
  }
  setTimeout(start, RETRY_MS)
}

start()

/** The code of the language in use, or null until its catalogue has loaded. */
export const useLanguage = () => useObservable(state).language
