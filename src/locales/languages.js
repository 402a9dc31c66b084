/**
 * The languages by their code. `name` is in the language itself, and `phoneCodes` are what a phone set to it reports.
 * A browser downloads a catalogue only when it is loaded.
 */
export const LANGUAGES = {
  en: { name: 'English', phoneCodes: ['en'], load: () => import('./en.po') }
}
