import { LANGUAGES, SOURCE_LANGUAGE } from '../../locales/languages.js'
import { DELETION_PAGE } from '../pages/deletionPage.js'
import { PAGE_LANGUAGES, page } from '../pages/page.js'
import { PRIVACY_PAGE } from '../pages/privacyPage.js'

const codesOf = language => LANGUAGES[language].phoneCodes

/** The language that the link names, or else the one that the browser prefers. */
function languageOf (req) {
  if (PAGE_LANGUAGES.includes(req.query.lang)) return req.query.lang
  const preferred = req.acceptsLanguages(PAGE_LANGUAGES.flatMap(codesOf))
  return PAGE_LANGUAGES.find(language => codesOf(language).includes(preferred)) ?? SOURCE_LANGUAGE
}

const showing = texts => (req, res) => {
  const { operatorContact } = req.app.locals.config
  res.vary('Accept-Language').send(page(texts, { language: languageOf(req), operatorContact }))
}

export const showPrivacyPage = showing(PRIVACY_PAGE)
export const showDeletionPage = showing(DELETION_PAGE)
