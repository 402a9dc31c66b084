/** Rejects when the browser withholds the clipboard. */
export const copyText = async text => navigator.clipboard.writeText(text)
