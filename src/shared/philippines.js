// Dated general information, never a verdict on a loan or a lender. Update the facts and the date together.
export const FACTS_CHECKED = '2027-01'

const web = href => ({ label: href.split('/')[2].replace(/^www\./, ''), href })
const mail = address => ({ label: address, href: `mailto:${address}` })
const phone = (label, digits = label.replace(/\D/g, '')) => ({ label, href: `tel:${digits}` })

export const CRISIS_LINE = {
  key: 'ncmh',
  name: 'National Center for Mental Health',
  purpose: /* i18n */ { id: 'office.ncmh', message: 'Someone to talk to, at any hour' },
  contacts: [phone('1553'), phone('0917-899-8727'), phone('0919-057-1553')]
}

export const OFFICES = [
  {
    key: 'emergency',
    name: /* i18n */ { id: 'office.emergencyName', message: 'Emergency' },
    purpose: /* i18n */ { id: 'office.emergency', message: 'When you or someone else is in danger' },
    contacts: [phone('911')]
  },
  CRISIS_LINE,
  {
    key: 'sec',
    name: 'Securities and Exchange Commission',
    purpose: /* i18n */ { id: 'office.sec', message: 'Loan apps, lending and financing companies, unfair collection' },
    contacts: [phone('1-4732'), web('https://imessage.sec.gov.ph')]
  },
  {
    key: 'bsp',
    name: 'Bangko Sentral ng Pilipinas',
    purpose: /* i18n */ { id: 'office.bsp', message: 'Banks, cards and e-wallets, after you have complained to them' },
    contacts: [mail('consumeraffairs@bsp.gov.ph')]
  },
  {
    key: 'npc',
    name: 'National Privacy Commission',
    purpose: /* i18n */ { id: 'office.npc', message: 'Shaming, or misuse of your contacts and photos' },
    contacts: [mail('complaints@privacy.gov.ph'), web('https://privacy.gov.ph')]
  },
  {
    key: 'pnp',
    name: 'PNP Anti-Cybercrime Group',
    purpose: /* i18n */ { id: 'office.pnp', message: 'Threats and scams' },
    contacts: [phone('(02) 8723-0401 local 7491', '0287230401'), mail('acg@pnp.gov.ph')]
  },
  {
    key: 'nbi',
    name: 'NBI Cybercrime Division',
    purpose: /* i18n */ { id: 'office.nbi', message: 'Threats and scams' },
    contacts: [phone('(02) 8523-8231'), mail('ccd@nbi.gov.ph')]
  },
  {
    key: 'cyber',
    name: 'Cyber hotline',
    purpose: /* i18n */ { id: 'office.cyber', message: 'Threats and scams' },
    contacts: [phone('1326')]
  },
  {
    key: 'pao',
    name: "Public Attorney's Office",
    purpose: /* i18n */ { id: 'office.pao', message: 'Free legal help for those who cannot pay a lawyer' },
    contacts: [web('https://www.pao.gov.ph')]
  },
  {
    key: 'cic',
    name: 'Credit Information Corporation',
    purpose: /* i18n */ { id: 'office.cic', message: 'Your official credit report' },
    contacts: [web('https://www.creditinfo.gov.ph')]
  }
]

/** The pages that the guides rest on. */
export const SOURCES = {
  advisory: web('https://privacy.gov.ph/wp-content/uploads/2026/03/DICT-NPC-SEC-Public-Advisory-on-Online-Lending-Platforms.pdf'),
  privacyComplaints: web('https://privacy.gov.ph/wp-content/uploads/2024/03/2021-Rules-of-Procedure-of-the-NPC-As-Amended.pdf'),
  collectionRules: web('https://accralaw.com/2019/10/08/stop-debt-collection-harassment'),
  smallLoanCaps: web('https://mb.com.ph/2025/12/11/sec-caps-interest-rates-on-small-loans-at-12-monthly'),
  bankComplaints: web('https://www.bsp.gov.ph/Pages/InclusiveFinance/ConsumerAssistanceChannelsChatbot.aspx'),
  whichDebtsFirst: web('https://www.citizensadvice.org.uk/debt-and-money/help-with-debt/dealing-with-your-debts/work-out-which-debts-to-deal-with-first/'),
  fairShares: web('https://www.stepchange.org/clients/dmp-payment-calculation.aspx'),
  cardRelief: web('https://ccap.net.ph/credit-card-basics/interbank-debt-relief-program-idrp'),
  sssPenalties: web('https://mb.com.ph/2024/3/6/sss-offers-condonation-program-to-clear-overdue-loans-penalties')
}

/** Every web address that Help gives. A new member may link to these without waiting for a moderator. */
export const HELP_LINKS = [...OFFICES.flatMap(office => office.contacts), ...Object.values(SOURCES)]
  .map(link => link.href)
  .filter(href => href.startsWith('https:'))
