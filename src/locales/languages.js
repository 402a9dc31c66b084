/**
 * The languages by their code. `name` is in the language itself, and `phoneCodes` are what a phone set to it reports.
 * A browser downloads a catalogue only when it is loaded.
 */
export const LANGUAGES = {
  en: { name: 'English', phoneCodes: ['en'], load: () => import('./en.po') },
  fil: { name: 'Filipino', phoneCodes: ['fil', 'tl'], load: () => import('./fil.po') }
}

export const SOURCE_LANGUAGE = 'en'

/** Each language has a service worker that keeps its catalogue, and no other, for offline use. */
export const workerFileFor = language => (language === SOURCE_LANGUAGE ? 'service-worker.js' : `service-worker-${language}.js`)
