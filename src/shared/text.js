/** Text as one line in one encoding, with single spaces. */
export const tidyText = text => text.normalize('NFC').replace(/\s+/g, ' ').trim()

// Sorting folds each name many times, and most names have nothing to fold but their case.
const PLAIN_WORDS = /^[!-~]+(?: [!-~]+)*$/

/** Text without case or accents, for searching and sorting. */
export const foldText = text =>
  (PLAIN_WORDS.test(text) ? text : tidyText(text).normalize('NFD').replace(/[\u0300-\u036f]/g, '')).toLowerCase()

/** What two spellings of one name share, whatever their case, accents or spaces. */
export const nameKey = name => foldText(name).replace(/ /g, '')

export const compareText = (left, right) => (left < right ? -1 : left > right ? 1 : 0)

/** Orders names as a person expects: asin, Bigas, Ñame, Zonrox. */
export const compareNames = (left, right) => compareText(foldText(left), foldText(right))

/** A file name made from a borrower's text, with nothing that a file system reads as a path. */
export const safeFileName = name => foldText(name).replace(/[^a-z0-9.]+/g, '-').replace(/^[-.]+|-(?=\.)/g, '')

export const escapeHtml = text => text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`)
