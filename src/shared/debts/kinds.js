export const PAYDAYS = { dueDay: 15, secondDay: 30 }
const MONTHLY = { every: 'month', inFull: false }

/** The familiar kinds of debt. `interest` is 'rate', 'included' or 'unknown'. */
export const DEBT_KINDS = {
  app: { type: 'online_app', schedule: MONTHLY, charges: { interest: 'included', monthlyRatePct: '0' } },
  card: { type: 'bank_card', schedule: MONTHLY, charges: { interest: 'rate', monthlyRatePct: '3' } },
  loan: { type: 'bank_loan', schedule: MONTHLY, charges: { interest: 'rate', monthlyRatePct: undefined } },
  fiveSix: { type: 'informal', schedule: { every: 'day', inFull: false }, charges: { interest: 'included', monthlyRatePct: '0' } },
  tab: { type: 'store_credit', schedule: { every: 'halfMonth', inFull: true, ...PAYDAYS }, charges: { interest: 'rate', monthlyRatePct: '0' } },
  family: { type: 'informal', schedule: MONTHLY, charges: { interest: 'rate', monthlyRatePct: '0' } },
  other: { type: 'other', schedule: MONTHLY, charges: { interest: 'rate', monthlyRatePct: undefined } }
}

const KIND_BY_TYPE = { online_app: 'app', bank_card: 'card', bank_loan: 'loan', informal: 'family', store_credit: 'tab', other: 'other' }

/** A record need not name its kind. */
export function kindOf (debt) {
  if (DEBT_KINDS[debt.kind]?.type === debt.type) return debt.kind
  return debt.type === 'informal' && debt.interestIncluded ? 'fiveSix' : KIND_BY_TYPE[debt.type]
}

/** Cards and tabs grow with purchases, and may start from nothing. */
export const isRevolving = type => type === 'bank_card' || type === 'store_credit'
