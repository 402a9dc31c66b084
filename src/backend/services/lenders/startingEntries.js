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

const OWN_WORD = 'A company’s own page shows who runs an app, not that it is registered.'
const NO_KNOWN_ACT = { signal: 'low' }
const REVOKED = {
  registrationStatus: 'revoked',
  registrationNote: `From a news report. Any reinstatement was not checked. ${MAY_HAVE_CHANGED}`,
  signal: 'high'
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

  entry('Fuse Financing, Inc.', ['Fuse Lending', 'GLoan', 'GCash GLoan'], {
    ...NO_KNOWN_ACT,
    registrationNote: `An undated GCash help page names it as the biller of GLoan. ${OWN_WORD}`,
    links: ['https://help.gcash.com/hc/en-us/articles/900007729563-How-do-I-pay-for-my-GLoan-dues-']
  }),

  entry('CIMB Bank Philippines Inc.', ['CIMB', 'CIMB Bank', 'GCredit', 'LazPayLater by CIMB'], {
    ...NO_KNOWN_ACT,
    registrationNote: 'A partner’s page of November 14, 2022 says that the BSP regulates it as a commercial bank. The BSP’s own list was not checked.',
    links: ['https://help.shopee.ph/4/article/132704-Why-is-my-SPayLater-loan-being-assigned-(TAG)']
  }),

  entry('Monee (Credit) Finance Philippines, Inc.', ['Monee', 'SeaMoney', 'SPayLater', 'SLoan'], {
    ...NO_KNOWN_ACT,
    registrationNote: `Its terms of December 2, 2024, under its former name SeaMoney, say that it does business as SPayLater and SLoans. ${OWN_WORD}`,
    links: ['https://help.shopee.ph/portal/4/article/166075-SeaMoney%20Credit%20Terms%20and%20Conditions']
  }),

  entry('First Digital Finance Corporation', ['BillEase'], {
    ...NO_KNOWN_ACT,
    registrationNote: `Its undated privacy policy says that it does business as BillEase. ${OWN_WORD}`,
    links: ['https://billease.ph/privacy/']
  }),

  entry('HC Consumer Finance Philippines, Inc.', ['Home Credit'], {
    ...NO_KNOWN_ACT,
    registrationStatus: 'registered',
    registrationNote: 'A news report says that the BSP allowed it to issue credit cards on November 21, 2018, and that the SEC regulates it as a financing company. Whether that still holds was not checked.',
    links: ['https://www.bworldonline.com/editors-picks/2019/01/31/211699/home-credit-gets-bsp-green-light-to-issue-credit-cards/']
  }),

  entry('Tala Financing Philippines Inc.', ['Tala'], {
    ...NO_KNOWN_ACT,
    registrationNote: `Its terms of January 30, 2024 name it as the company behind Tala. ${OWN_WORD}`,
    links: ['https://tala.ph/credit-benefits-terms-conditions']
  }),

  entry('Neuroncredit Financing Company Inc.', ['Atome'], {
    ...NO_KNOWN_ACT,
    registrationNote: `Its undated terms say that it does business as Atome. ${OWN_WORD}`,
    links: ['https://atome.ph/terms-and-conditions/']
  }),

  entry('Paloo Financing, Inc.', ['Cashalo'], {
    ...NO_KNOWN_ACT,
    registrationNote: `Its undated terms name it as the company behind Cashalo. ${OWN_WORD}`,
    links: ['https://cashalo.com/terms-of-service/filipino-summary/']
  }),

  entry('Salmon Bank (Rural Bank) Inc.', ['Salmon', 'Salmon Bank'], {
    ...NO_KNOWN_ACT,
    registrationStatus: 'registered',
    registrationNote: 'A news report of late 2025 calls it a rural bank under the BSP, named Rural Bank of Sta. Rosa (Laguna) until August 2025. A loan in the Salmon app may come from another company of the group.',
    links: ['https://www.gmanetwork.com/news/money/companies/964169/salmon-group-to-infuse-additional-p1-2b-capital-in-rural-bank/story']
  }),

  entry('Philippine Cashtrout Lending Corporation', ['Mocasa', 'Cashoyo', 'Pesomio'], {
    ...NO_KNOWN_ACT,
    registrationNote: 'A news report of May 26, 2023 names it as the company that runs Mocasa, Cashoyo and Pesomio. Its registration was not checked.',
    links: ['https://www.pressreader.com/philippines/businessmirror/20230526/281852942940470']
  }),

  entry('WeFund Lending Corp.', ['JuanHand'], {
    registrationNote: `Its undated loan agreement says that it does business as JuanHand. The creditor may be a partner bank. ${OWN_WORD}`,
    redFlags: [
      'August 12, 2021: the National Privacy Commission put a temporary ban on it, and lifted the ban on January 13, 2022. ' +
      'May 16, 2022: the Commission found a violation of section 25 of the Data Privacy Act (RA 10173), but dismissed the case and recommended no prosecution.'
    ],
    links: [
      'https://privacy.juanhand.com/html/loan-agreement-seabank.html',
      'https://privacy.gov.ph/wp-content/uploads/2024/05/NPC-SS-21-006-2022.05.16-In-re-Wefund-Lending-Corporation-Decision-FinalP.pdf'
    ]
  }),

  entry('Copperstone Lending Inc.', ['Moca Moca', 'Quickla', 'Pococash', 'Blue Peso', 'Peso Forrest', 'Pesobuffet', 'Load Cash'], {
    ...REVOKED,
    registrationNote: `From a news report. No appeal or reinstatement was found. ${MAY_HAVE_CHANGED}`,
    redFlags: ['April 11, 2024: the SEC cancelled its licence and fined it ₱20,000, for unfair collection and untrue disclosure.'],
    links: ['https://malaya.com.ph/business/business-news/sec-cancels-registration-of-lending-firm/']
  }),

  entry('Surity Cash Lending Investors Corp.', ['Surity Cash'], {
    ...REVOKED,
    redFlags: ['January 14, 2025: the SEC revoked its Certificate of Authority and its registration, for unfair collection.'],
    links: ['https://manilastandard.net/business/314563920/sec-cancels-license-of-online-lending-platform-for-alleged-unfair-practices.html']
  }),

  entry('Fast Coin Lending Corp.', ['Cashcow', 'Cashguard', 'Coco Peso'], {
    ...REVOKED,
    redFlags: ['January 10, 2023: the SEC revoked its Certificate of Authority and its registration, for running apps that it had not disclosed.'],
    links: ['https://philstar.com/headlines/2023/01/25/2240192/sec-revokes-license-and-registration-fast-coin-lending-firm/amp']
  }),

  ...['Golden Legacy Financing Corp.', 'Just Smile Lending Corp.'].map(name => entry(name, [], {
    ...REVOKED,
    redFlags: ['May 19, 2025: the SEC revoked its registration, for not submitting its official contact details.'],
    links: ['https://context.ph/2025/06/01/sec-cancels-56-lending-company-registrations']
  })),

  entry('Maya Bank', ['Maya Easy Credit', 'Maya Credit'], { ...DIGITAL_BANK, links: [...DIGITAL_BANK.links, 'https://mayabank.ph/?p=17'] }),
  ...['GoTyme Bank', 'Tonik Digital Bank', 'UNObank', 'UnionDigital Bank', 'Overseas Filipino Bank']
    .map(name => entry(name, [], DIGITAL_BANK))
]
