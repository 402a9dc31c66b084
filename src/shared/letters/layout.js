export const paragraphs = (...parts) => parts.filter(Boolean).join('\n\n')
export const numbered = (...items) => items.map((item, index) => `${index + 1}. ${item}`).join('\n')

/** A business letter: sender, date, addressee, subject, the paragraphs, and room to sign. */
export function businessLetter ({ name, address, contact, date }, { to, subject }, ...body) {
  return paragraphs(`${name}\n${address}\n${contact}`, date, to, `Subject: ${subject}`, 'Dear Sir or Madam:', ...body, `Respectfully,\n\n\n${name}`)
}
