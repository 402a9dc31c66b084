// Hermes has no Intl.PluralRules, and every plural needs it.
import 'intl-pluralrules'
import { getLocales } from 'expo-localization'

/** The languages that the phone is set to, the preferred one first. */
export const phoneLanguageCodes = () => getLocales().map(locale => locale.languageCode)

/** A phone's screen reader takes its language from the phone. */
export function announceLanguage () {}
