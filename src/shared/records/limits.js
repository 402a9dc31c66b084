export const MAX_RECORDS_A_PAGE = 500
export const MAX_BYTES_A_RECORD = 128_000
export const MAX_RECORDS_AN_ACCOUNT = 200_000
export const MAX_BYTES_AN_ACCOUNT = 100_000_000

/** A stamp further ahead of the server's clock than this is reset to the server's time. */
export const MAX_CLOCK_LEAD_MS = 5 * 60_000

/** Records above this size travel after all the others, both ways. */
export const LARGE_RECORD_BYTES = 2000

const NOT_ASCII = /[\u0080-\uffff]/g

/** The size in UTF-8 of JSON text, in which every surrogate is half of a four-byte pair. */
export function byteLength (json) {
  const extraBytes = unit => (unit < '\u0800' || (unit >= '\ud800' && unit <= '\udfff') ? 1 : 2)
  return (json.match(NOT_ASCII) ?? []).reduce((total, unit) => total + extraBytes(unit), json.length)
}
