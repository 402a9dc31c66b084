import { BLANKS } from './blanks.js'
import { businessLetter, numbered, numberedParagraphs, paragraphs } from './layout.js'

const EVIDENCE = `I attach ${BLANKS.evidence}.`

export const writeComplaint = facts => businessLetter(
  facts,
  { to: facts.supervisor, subject: `Complaint against ${facts.lender}` },
  `I wish to complain about the conduct of ${facts.lender} concerning account ${facts.account}. ${BLANKS.conduct}`,
  `This is my record of what happened:\n${facts.contacts}`,
  facts.payments && `My records show these payments:\n${facts.payments}`,
  `I raised the matter with them on ${BLANKS.raisedOn}, and ${BLANKS.answer}.`,
  `I ask your office to:\n${numbered(
    'look into whether this conduct breaks the rules on fair collection and on the protection of financial consumers;',
    'direct them to stop it and to give me a correct statement of account; and',
    'tell me the outcome.'
  )}`,
  `${EVIDENCE} This complaint is true to the best of my knowledge, and is not an admission of any amount claimed.`
)

export const writeReport = facts => businessLetter(
  facts,
  { to: 'PNP Anti-Cybercrime Group', subject: `Report of threats or harassment connected with ${facts.lender}` },
  `I wish to report people who say that they act for ${facts.lender}. ${BLANKS.threats}`,
  `This is my record of what happened:\n${facts.contacts}`,
  `They used these numbers, accounts or pages: ${BLANKS.senders}. The following people saw or received the messages: ${BLANKS.witnesses}.`,
  `${EVIDENCE} I have kept the original messages on my phone.`,
  'I ask that this report be recorded and investigated, and that I be given its reference number and told what to do next.'
)

export const writeAffidavitStyle = facts => paragraphs(
  `Republic of the Philippines\n${BLANKS.city}`,
  'AFFIDAVIT',
  `I, ${facts.name}, of legal age, ${BLANKS.status}, residing at ${facts.address.replace(/,?\s*\n\s*/g, ', ')}, having been duly sworn, state:`,
  numberedParagraphs(
    `I have personal knowledge of the matters below, which concern ${facts.lender} and account ${facts.account}.`,
    facts.payments && `My records show these payments:\n${facts.payments}`,
    `I was contacted as follows:\n${facts.contacts}`,
    BLANKS.otherFacts,
    `I make this statement to attest to the truth of these facts, in support of ${BLANKS.purpose}.`
  ),
  `Signed on ${BLANKS.signedOn} at ${BLANKS.signedAt}.\n\n\n${facts.name}\nAffiant`,
  'SUBSCRIBED AND SWORN to before me on ______________ at ______________, the affiant having shown me ______________ as proof of identity.\n\n\nNotary Public'
)
