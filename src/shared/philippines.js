// Dated general information, never a verdict on a loan or a lender. Update the facts and the date together.
export const FACTS_CHECKED = 'January 2027'

const web = (label, address) => ({ label, href: address })
const mail = address => ({ label: address, href: `mailto:${address}` })
const phone = (label, digits = label.replace(/\D/g, '')) => ({ label, href: `tel:${digits}` })

export const CRISIS_LINE = {
  key: 'ncmh',
  name: 'National Center for Mental Health',
  purpose: 'Someone to talk to, at any hour',
  contacts: [phone('1553'), phone('0917-899-8727'), phone('0919-057-1553')]
}

export const OFFICES = [
  { key: 'emergency', name: 'Emergency', purpose: 'When you or someone else is in danger', contacts: [phone('911')] },
  CRISIS_LINE,
  {
    key: 'sec',
    name: 'Securities and Exchange Commission',
    purpose: 'Loan apps, lending and financing companies, unfair collection',
    contacts: [phone('1-4732'), web('imessage.sec.gov.ph', 'https://imessage.sec.gov.ph')]
  },
  {
    key: 'bsp',
    name: 'Bangko Sentral ng Pilipinas',
    purpose: 'Banks, cards and e-wallets, after you have complained to them',
    contacts: [mail('consumeraffairs@bsp.gov.ph')]
  },
  {
    key: 'npc',
    name: 'National Privacy Commission',
    purpose: 'Shaming, or misuse of your contacts and photos',
    contacts: [mail('complaints@privacy.gov.ph'), web('privacy.gov.ph', 'https://privacy.gov.ph')]
  },
  {
    key: 'pnp',
    name: 'PNP Anti-Cybercrime Group',
    purpose: 'Threats and scams',
    contacts: [phone('(02) 8723-0401 local 7491', '0287230401'), mail('acg@pnp.gov.ph')]
  },
  { key: 'nbi', name: 'NBI Cybercrime Division', purpose: 'Threats and scams', contacts: [phone('(02) 8523-8231'), mail('ccd@nbi.gov.ph')] },
  { key: 'cyber', name: 'Cyber hotline', purpose: 'Threats and scams', contacts: [phone('1326')] },
  { key: 'pao', name: "Public Attorney's Office", purpose: 'Legal aid', contacts: [web('pao.gov.ph', 'https://www.pao.gov.ph')] },
  {
    key: 'cic',
    name: 'Credit Information Corporation',
    purpose: 'Your official credit report',
    contacts: [web('creditinfo.gov.ph', 'https://www.creditinfo.gov.ph')]
  }
]

export const PROTECTIONS = [
  {
    title: 'Nobody is jailed for debt',
    text: 'The Constitution says so (Article III, section 20). Fraud and bouncing cheques are separate matters, and are crimes.'
  },
  {
    title: 'Collectors have limits',
    text: 'A lending or financing company may not threaten, insult or deceive you, or publish your details. It may not contact you between 10 p.m. and 6 a.m. unless you agreed or are over 15 days late (SEC Memorandum Circular 18 of 2019).',
    source: web('About the circular', 'https://accralaw.com/2019/10/08/stop-debt-collection-harassment')
  },
  {
    title: 'Your contacts are not their contacts',
    text: 'Only a guarantor who consented may be contacted to collect your loan (NPC Circulars 20-01 and 2022-02). Before a privacy complaint, you normally write to the lender and give it 15 days to answer.',
    source: web('National Privacy Commission', 'https://privacy.gov.ph')
  },
  {
    title: 'Small loans have caps',
    text: 'On an unsecured loan of up to ₱10,000 and four months from a lending or financing company: interest of 6% a month, a late penalty of 5% a month, and all charges together no more than the amount borrowed. With fees, the effective rate is capped at 15% a month for loans from March 3, 2022, and 12% for loans from April 1, 2026.',
    source: web('About the caps', 'https://mb.com.ph/2025/12/11/sec-caps-interest-rates-on-small-loans-at-12-monthly')
  },
  {
    title: 'Card interest has a cap',
    text: 'At most 3% a month (BSP Circular 1165, last seen confirmed in August 2023).',
    source: web('Bangko Sentral ng Pilipinas', 'https://www.bsp.gov.ph')
  },
  {
    title: 'You may see the cost, and pay early',
    text: 'A lender must give you a disclosure statement before the loan (RA 3765), and you may pay ahead of time (RA 11765). A lending company needs a Certificate of Authority as well as SEC registration (RA 9474).'
  }
]
