// What an office did, when, and where that was reported. Nothing here is a verdict on a lender.
import { BLANK_ENTRY } from '../../../shared/lenders/entry.js'

const SOURCES_READ_ON = '2027-01-06'
const MAY_HAVE_CHANGED = 'Orders can be lifted and other apps can share a name, so check the SEC\'s own lists.'

const entry = (name, aliases, facts) => ({ ...BLANK_ENTRY, checkedOn: SOURCES_READ_ON, ...facts, name, aliases })

const UNRECORDED_PLATFORM = {
  registrationStatus: 'not_found',
  registrationNote: `On August 15, 2025 the SEC said that this app was not on its record of online lending platforms. ${MAY_HAVE_CHANGED}`,
  redFlags: ['August 15, 2025: the SEC ordered it to stop operating (a cease and desist order).'],
  signal: 'high',
  links: ['https://mb.com.ph/2025/08/25/sec-stops-operations-of-7-unregistered-online-lending-platforms']
}

const WITHOUT_AUTHORITY = {
  registrationStatus: 'not_found',
  registrationNote: `As reported on February 15, 2022, the SEC found that it was not incorporated and had no Certificate of Authority to lend. ${MAY_HAVE_CHANGED}`,
  redFlags: ['Reported February 15, 2022: the SEC ordered it to stop lending (a cease and desist order).'],
  signal: 'high',
  links: ['https://mb.com.ph/2022/02/15/sec-orders-8-firms-to-stop-illegal-lending-operations/']
}

const DIGITAL_BANK = {
  registrationStatus: 'registered',
  registrationNote: 'On August 24, 2022 the BSP announced that it holds a certificate of authority to operate as a digital bank.',
  signal: 'low',
  links: ['https://businessmirror.com.ph/2022/08/24/bsp-oks-full-operationof-6-licensed-digibanks/']
}

export const STARTING_ENTRIES = [
  entry('Cash Konek', [], UNRECORDED_PLATFORM),
  entry('Pesosuki', [], UNRECORDED_PLATFORM),
  entry('Yescom Lending-Quick Cash Loan', ['Yescom Lending'], UNRECORDED_PLATFORM),
  entry('Peso101-Fast Loans PH', ['Peso101'], UNRECORDED_PLATFORM),
  entry('Peso Cow-Mabilis Pera Loan', ['Peso Cow'], UNRECORDED_PLATFORM),
  entry('Swiftloan: Loan App Philippines', [], UNRECORDED_PLATFORM),
  entry('Pera Loan: Fast Cash PH', [], UNRECORDED_PLATFORM),

  ...['CashWill', 'PesoBee', 'Peso T-Safe Online Cash', 'RushLoan', 'SkyMart', 'SpendCash', 'Tapa', 'WithU']
    .map(name => entry(name, [], WITHOUT_AUTHORITY)),

  entry('Digido Finance Corp.', ['Digido', 'UnaCash', 'UnaPay'], {
    registrationStatus: 'revoked',
    registrationNote: 'It ran UnaCash and UnaPay. In March 2026 the company said that it had appealed; this entry does not know the outcome.',
    redFlags: [
      'May 9, 2025: the SEC revoked its Certificate of Authority and its registration.',
      'February 18, 2026: the SEC ordered it to stop operating for good.'
    ],
    signal: 'high',
    links: [
      'https://mb.com.ph/2025/05/26/sec-cancels-digidos-financing-license-over-unauthorized-branches',
      'https://www.bworldonline.com/corporate/2026/03/05/734284/digido-finance-files-appeal-after-sec-order/'
    ]
  }),

  entry('Populus Lending Corporation', ['Pesopop'], {
    registrationNote: 'Its standing with the SEC, and any appeal of the order below, were not checked.',
    redFlags: ['September 26, 2023: the National Privacy Commission found a violation of section 25 of the Data Privacy Act (RA 10173) and recommended prosecution.'],
    signal: 'high',
    links: ['https://privacy.gov.ph/wp-content/uploads/2024/09/NPC-SS-21-008-2023.09.26-O.pdf']
  }),

  ...['Maya Bank', 'GoTyme Bank', 'Tonik Digital Bank', 'UNObank', 'UnionDigital Bank', 'Overseas Filipino Bank']
    .map(name => entry(name, [], DIGITAL_BANK))
]
