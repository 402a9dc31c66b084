import { letterFacts } from './facts.js'
import { writeDispute, writeOtherLetter, writePaymentProposal, writeRequest } from './toLender.js'
import { writeAffidavitStyle, writeComplaint, writeReport } from './toOffice.js'

/** A `premium` template takes an unlock to start. A `freePdf` one takes none to export. */
export const TEMPLATES = {
  payment_proposal: { name: 'Payment proposal', purpose: 'Offer a lender a plan that you can afford', write: writePaymentProposal },
  dispute: { name: 'Dispute letter', purpose: 'Question a claim without admitting it', write: writeDispute },
  complaint: { name: 'Complaint', purpose: 'Tell the SEC or BSP about unfair treatment', write: writeComplaint, freePdf: true },
  request: { name: 'Request', purpose: 'Ask for a statement, receipts or proof of full payment', write: writeRequest },
  report: { name: 'Report', purpose: 'Report threats or shaming to the police', write: writeReport },
  affidavit_style: { name: 'Affidavit-style draft', purpose: 'Your account of events, to sign before a notary', write: writeAffidavitStyle, premium: true },
  other_letter: { name: 'Other letter', purpose: 'Anything else to a lender', write: writeOtherLetter }
}

/** The data of a new draft. Its text is filled once and never follows the debt again. */
export function fillTemplate (templateKey, context) {
  const { name, write } = TEMPLATES[templateKey]
  const { debt } = context
  return { templateKey, debtId: debt?.id, title: debt ? `${name}: ${debt.lenderName}` : name, body: write(letterFacts(context)) }
}
