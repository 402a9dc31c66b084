export const phoneLanguageCodes = () => navigator.languages.map(tag => tag.split('-')[0])

export function announceLanguage (code) {
  document.documentElement.lang = code
}
