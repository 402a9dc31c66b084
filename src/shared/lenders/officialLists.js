const SEC_LENDERS = 'https://www.sec.gov.ph/lending-companies-and-financing-companies-2'

/** The regulators' own lists, which are newer and fuller than the loan checker. */
export const OFFICIAL_LISTS = [
  { title: 'Recorded loan apps', office: 'SEC', url: `${SEC_LENDERS}/list-of-recorded-online-lending-platforms/` },
  { title: 'Revoked and suspended lenders', office: 'SEC', url: `${SEC_LENDERS}/list-of-revoked-and-suspended-lending-companies/` },
  { title: 'Supervised banks', office: 'BSP', url: 'https://www.bsp.gov.ph/SitePages/FinancialStability/DirBanksFIList.aspx' }
]
