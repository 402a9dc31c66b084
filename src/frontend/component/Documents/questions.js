// The question for each of a letter's blanks. It is asked in the borrower's language, and the letter stays in English.
import { msg } from '@lingui/core/macro'
import { formatLongDay } from '../../../shared/calendar.js'
import { formatMoney } from '../../../shared/money.js'

const line = (label, hint) => ({ kind: 'text', maxLength: 300, label, hint })
const story = label => ({ kind: 'longText', maxLength: 2000, label })
const money = label => ({ kind: 'money', label })
const date = label => ({ kind: 'date', label })

const QUESTIONS = {
  name: line(msg`Your full name`),
  address: line(msg`Your address`),
  contact: line(msg`Your phone or e-mail`),
  lender: line(msg`Lender name`),
  lenderAddress: line(msg`The lender’s address or e-mail`),
  account: line(msg`Account or loan number`),
  balance: money(msg`What you still owe`),
  instalment: money(msg`What each payment is now`),
  bankOffice: line(msg`Which office gets it`, msg`BSP for a bank. For SSS, GSIS or Pag-IBIG, its head office.`),
  anyOffice: line(msg`Which office gets it`, msg`SEC for a lending company, BSP for a bank, your barangay for a person or a store.`),
  contacts: story(msg`When they called, texted or came, and what they said`),
  reason: line(msg`Why you cannot pay as agreed`, msg`A few words in English, like: my work hours were cut`),
  amount: money(msg`What you can pay each month`),
  howOften: line(msg`How often you can pay`, msg`In English: payday, or month`),
  startOn: date(msg`Starting on`),
  demanded: money(msg`How much they ask for`),
  objection: line(msg`Why that is wrong`, msg`A few words in English, like: I never took this loan`),
  subject: line(msg`What the letter is about`),
  story: story(msg`What happened, with dates and amounts`),
  wish: line(msg`What you want them to do`, msg`A few words in English, like: stop calling my work`),
  evidence: line(msg`What proof you will send`, msg`A few words in English, like: screenshots and a copy of my ID`),
  conduct: story(msg`What they did`),
  raisedOn: date(msg`When you complained to the lender`),
  answer: line(msg`What they answered`, msg`A few words in English, like: they did not reply`),
  threats: story(msg`What they threatened, posted or sent, and to whom`),
  senders: line(msg`The numbers, accounts or pages that they used`),
  witnesses: line(msg`Who else saw the messages`, msg`Name only people who agree to it.`),
  city: line(msg`Your city or town`),
  status: line(msg`Your citizenship and civil status`, msg`Like: Filipino, married`),
  otherFacts: story(msg`Anything else that you saw or heard yourself`),
  purpose: line(msg`What this is for`, msg`A few words in English, like: my complaint to the SEC`),
  signedOn: date(msg`When you will sign`),
  signedAt: line(msg`Where you will sign`)
}

/** Form fields for the blanks with these names. */
export const questionsFor = names => names.map(name => ({ name, ...QUESTIONS[name] }))

const WRITERS = { money: formatMoney, date: formatLongDay }

/** A form's values as a letter writes them. */
export function inWriting (values) {
  const given = Object.entries(values).filter(([, value]) => value)
  return Object.fromEntries(given.map(([name, value]) => [name, WRITERS[QUESTIONS[name].kind]?.(value) ?? value]))
}
