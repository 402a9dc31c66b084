// What a letter says where the app does not know. Other words in square brackets are the borrower's own.
export const BLANKS = {
  name: '[your full name]',
  address: '[your address]',
  contact: '[your phone or e-mail]',
  lender: '[name of the lender]',
  account: '[account or loan number]',
  balance: '[balance]',
  instalment: '[your present instalment]',
  bankOffice: '[Bangko Sentral ng Pilipinas for a bank, or the head office of a government lender]',
  anyOffice: '[the office: SEC for a lending company, BSP for a bank, your barangay for a person or a store]',
  contacts: '[date, time, who contacted you, and what they said or did]',
  lenderAddress: "[lender's address or e-mail]",
  reason: '[your reason, in a sentence]',
  amount: '[amount you can afford]',
  // Only in drafts that are already stored.
  howOften: '[payday or month]',
  startOn: '[first payment date]',
  demanded: '[amount they demand]',
  objection: '[what is wrong with the claim]',
  subject: '[what the letter is about]',
  story: '[say what happened, with dates and amounts]',
  wish: '[what you want them to do]',
  evidence: '[screenshots, call records, receipts and a copy of your ID]',
  conduct: '[say in a sentence or two what they did]',
  raisedOn: '[date]',
  answer: '[their answer, or that none came]',
  threats: '[say what they threatened, posted or sent, and to whom]',
  senders: '[list them]',
  witnesses: '[names, if they agree]',
  city: '[city or municipality]',
  status: '[citizenship and civil status]',
  otherFacts: '[any other fact that you saw or heard yourself]',
  purpose: '[your complaint or other purpose]',
  signedOn: '[date of signing]',
  signedAt: '[place of signing]'
}

const NAMES_BY_BLANK = new Map(Object.entries(BLANKS).map(([name, blank]) => [blank, name]))
const bracketedIn = body => body.match(/\[[^[\]\n]+\]/g) ?? []

/** The names of the blanks that a letter still has, each once, in the order in which they come. */
export const blanksIn = body => [...new Set(bracketedIn(body).flatMap(words => NAMES_BY_BLANK.get(words) ?? []))]

export const countBlanks = body => blanksIn(body).length

// These stand as sentences of their own. The others are parts of one.
const WHOLE_SENTENCES = ['contacts', 'story', 'conduct', 'threats', 'otherFacts']

/** Puts `answers`, which are text, in place of the blanks of the same names, with one full stop and one "because". */
export function fillBlanks (body, answers) {
  return body.replace(/(because )?(\[[^[\]\n]+\])(\.?)/g, (whole, because = '', blank, stop) => {
    const name = NAMES_BY_BLANK.get(blank)
    if (!answers[name]) return whole
    const answer = because ? answers[name].replace(/^because /i, '') : answers[name]
    const endsSentence = stop !== '' || WHOLE_SENTENCES.includes(name)
    return `${because}${answer}${endsSentence && !/[.!?]$/.test(answer) ? '.' : ''}`
  })
}
