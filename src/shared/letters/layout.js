const withNumbers = items => items.filter(Boolean).map((item, index) => `${index + 1}. ${item}`)

export const paragraphs = (...parts) => parts.filter(Boolean).join('\n\n')
export const numbered = (...items) => withNumbers(items).join('\n')
export const numberedParagraphs = (...items) => paragraphs(...withNumbers(items))

/** A letter's lines as `{ marker, words }`. A list item has its bullet or number as `marker`, so that its words can hang. */
export const printedLines = body => body.split('\n').map(line => {
  const marker = /^(?:•|\d{1,2}\.) /.exec(line)?.[0] ?? ''
  return { marker: marker.trim(), words: line.slice(marker.length) }
})

/** A business letter: sender, date, addressee, subject, the paragraphs, and room to sign. */
export function businessLetter ({ name, address, contact, date }, { to, subject }, ...body) {
  return paragraphs(`${name}\n${address}\n${contact}`, date, to, `Subject: ${subject}`, 'Dear Sir or Madam:', ...body, `Respectfully,\n\n\n${name}`)
}
