import { formatLongDay } from '../calendar.js'
import { formatMoney } from '../money.js'
import { BLANKS } from './blanks.js'
import { businessLetter, numbered } from './layout.js'

const toLender = (facts, subject) => ({
  to: `${facts.lender}\n${facts.lenderAddress}`,
  subject: `${subject}, account ${facts.account}`
})

function describeOffer ({ now, next, nextOn }) {
  const first = [now > 0 && `${formatMoney(now)} now`, next > 0 && `${formatMoney(next)} on ${formatLongDay(nextOn)}`]
  const soon = first.filter(Boolean).join(' and ')
  return `I cannot pay as first agreed because ${BLANKS.reason}. After my household's basic needs, I can pay ` +
    `${soon && `${soon}, and then `}${BLANKS.amount} every month, starting on ${BLANKS.startOn}.`
}

export const writePaymentProposal = facts => businessLetter(
  facts,
  toLender(facts, 'Payment proposal'),
  `I am writing to propose a payment plan for my account with ${facts.lender}. By my own estimate, subject to your statement, the balance is ${facts.balance} as of ${facts.date}. ${facts.dues}`,
  facts.payments && `My records show these payments:\n${facts.payments}`,
  describeOffer(facts.firstPayments),
  `I ask that you:\n${numbered(
    'accept this plan and confirm it in writing;',
    'waive the penalties, and add no new ones while I keep to the plan;',
    'send me a statement of account and your official payment channels; and',
    'issue a certificate of full payment when the plan is complete.'
  )}`,
  'I make this offer in good faith and without waiving any of my rights. Please reply within 15 days.'
)

// It admits no debt: it states no balance, lists no payment and promises none.
export const writeDispute = facts => businessLetter(
  facts,
  toLender(facts, 'Dispute and request for proof'),
  `I dispute the amount of ${BLANKS.demanded} that ${facts.lender} claims from me, because ${BLANKS.objection}.`,
  `Please send me, within 15 days:\n${numbered(
    'a copy of the agreement and the disclosure statement on which the claim rests;',
    'an itemised statement of the amount said to be released, and of every interest charge, fee, penalty and credit;',
    'your registered company name and your authority to lend; and',
    'if another company is collecting, its name and its authority to collect.'
  )}`,
  'Until this is resolved, please hold collection, add no charges to the disputed amount, and mark it as disputed in any credit report. Contact only me, in writing.',
  'This letter is not an admission of any debt or a promise to pay. I reserve all my rights.'
)

export const writeRequest = facts => businessLetter(
  facts,
  toLender(facts, 'Request for a statement of account'),
  `So that I can keep accurate records of my account with ${facts.lender}, please send me:\n${numbered(
    'a statement of account that shows principal, interest, fees and penalties separately;',
    'a copy of the agreement and its disclosure statement;',
    'a list of the payments you have received, with their receipts; and',
    'the amount that would close the account today or, if nothing remains, a certificate of full payment.'
  )}`,
  facts.payments && `To help you check, my records show these payments:\n${facts.payments}`,
  'Please reply in writing within 15 days. Thank you.'
)

export const writeOtherLetter = facts => businessLetter(
  facts,
  toLender(facts, BLANKS.subject),
  `I am writing about my account with ${facts.lender}.`,
  BLANKS.story,
  `I ask that you ${BLANKS.wish}. Please reply in writing within 15 days.`
)
