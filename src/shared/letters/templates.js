import { say } from '../words.js'
import { fillBlanks } from './blanks.js'
import { letterFacts } from './facts.js'
import { writeDispute, writeOtherLetter, writePaymentProposal, writeRequest } from './toLender.js'
import { writeAffidavitStyle, writeComplaint, writeReport } from './toOffice.js'

/** A `premium` template takes an unlock to start. A `freePdf` one takes none to export. */
export const TEMPLATES = {
  payment_proposal: {
    name: /* i18n */ { id: 'letters.proposal', message: 'Payment proposal' },
    purpose: /* i18n */ { id: 'letters.proposalPurpose', message: 'Offer a lender a plan that you can afford' },
    write: writePaymentProposal,
    needsBalance: true
  },
  dispute: {
    name: /* i18n */ { id: 'letters.dispute', message: 'Dispute letter' },
    purpose: /* i18n */ { id: 'letters.disputePurpose', message: 'Question a claim without admitting it' },
    write: writeDispute
  },
  complaint: {
    name: /* i18n */ { id: 'letters.complaint', message: 'Complaint' },
    purpose: /* i18n */ { id: 'letters.complaintPurpose', message: 'Tell the SEC or BSP about unfair treatment' },
    write: writeComplaint,
    freePdf: true
  },
  request: {
    name: /* i18n */ { id: 'letters.request', message: 'Request' },
    purpose: /* i18n */ { id: 'letters.requestPurpose', message: 'Ask for a statement, receipts or proof of full payment' },
    write: writeRequest
  },
  report: {
    name: /* i18n */ { id: 'letters.report', message: 'Report' },
    purpose: /* i18n */ { id: 'letters.reportPurpose', message: 'Report threats or shaming to the police' },
    write: writeReport
  },
  affidavit_style: {
    name: /* i18n */ { id: 'letters.affidavit', message: 'Affidavit-style draft' },
    purpose: /* i18n */ { id: 'letters.affidavitPurpose', message: 'Your account of events, to sign before a notary' },
    write: writeAffidavitStyle,
    premium: true
  },
  other_letter: {
    name: /* i18n */ { id: 'letters.other', message: 'Other letter' },
    purpose: /* i18n */ { id: 'letters.otherPurpose', message: 'Anything else to a lender' },
    write: writeOtherLetter
  }
}

/** The keys of the templates that suit a debt, or none. */
export const templatesFor = debt =>
  Object.keys(TEMPLATES).filter(key => !(TEMPLATES[key].needsBalance && debt?.balance === 0))

/** The data of a new draft. Its text is filled once and never follows the debt again. */
export function fillTemplate (templateKey, context) {
  const { name, write } = TEMPLATES[templateKey]
  const { debt, answers = {} } = context
  const title = debt ? `${say(name)}: ${debt.lenderName}` : say(name)
  return { templateKey, debtId: debt?.id, title, body: fillBlanks(write(letterFacts(context)), answers) }
}
