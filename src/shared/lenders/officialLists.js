const SEC_LENDERS = 'https://www.sec.gov.ph/lending-companies-and-financing-companies-2'

/** The regulators' own lists, which are newer and fuller than the loan checker. */
export const OFFICIAL_LISTS = [
  {
    title: /* i18n */ { id: 'lender.recorded', message: 'SEC: Recorded loan apps' },
    url: `${SEC_LENDERS}/list-of-recorded-online-lending-platforms/`
  },
  {
    title: /* i18n */ { id: 'lender.revokedList', message: 'SEC: Revoked or suspended' },
    url: `${SEC_LENDERS}/list-of-revoked-and-suspended-lending-companies/`
  },
  {
    title: /* i18n */ { id: 'lender.banks', message: 'BSP: Supervised banks' },
    url: 'https://www.bsp.gov.ph/SitePages/FinancialStability/DirBanksFIList.aspx'
  }
]
