const NO_INTEREST = { interest: 'month', ratePct: '0' }
const BY_PAYMENTS = { knows: 'payments', interest: 'included' }

/**
 * The familiar kinds of debt. `type` is the coarser one that is stored beside the kind, and `usual` are the values
 * that the debt form starts from. `takes` lists the entries that a debt's page offers besides a payment.
 */
export const DEBT_KINDS = {
  app: {
    type: 'online_app',
    usual: { ...BY_PAYMENTS, every: 'once' },
    takes: ['penalty', 'statement', 'extension', 'fee', 'discount']
  },
  card: {
    type: 'bank_card',
    usual: { interest: 'month', ratePct: '3' },
    takes: ['purchase', 'statement', 'penalty', 'fee', 'discount']
  },
  payLater: {
    type: 'online_app',
    usual: { interest: 'included' },
    takes: ['purchase', 'statement', 'penalty', 'fee', 'discount']
  },
  loan: { type: 'bank_loan', usual: BY_PAYMENTS, takes: ['statement', 'penalty', 'extension', 'fee', 'discount'] },
  fiveSix: {
    type: 'informal',
    usual: { ...BY_PAYMENTS, every: 'day' },
    takes: ['renewal', 'statement', 'penalty', 'discount']
  },
  tab: {
    type: 'store_credit',
    usual: { ...NO_INTEREST, every: 'halfMonth', inFull: true },
    takes: ['purchase', 'statement', 'discount']
  },
  family: {
    type: 'informal',
    usual: { ...NO_INTEREST, every: 'none' },
    takes: ['purchase', 'statement', 'extension', 'discount']
  },
  other: {
    type: 'other',
    usual: { interest: 'month' },
    takes: ['purchase', 'penalty', 'statement', 'extension', 'fee', 'discount']
  }
}

const KIND_BY_TYPE = {
  online_app: 'app',
  bank_card: 'card',
  bank_loan: 'loan',
  informal: 'family',
  store_credit: 'tab',
  other: 'other'
}

/** A record need not name its kind. */
export function kindOf (debt) {
  if (DEBT_KINDS[debt.kind]?.type === debt.type) return debt.kind
  return debt.type === 'informal' && debt.interestIncluded ? 'fiveSix' : KIND_BY_TYPE[debt.type]
}

/** These grow with purchases, and may start from nothing. */
export const isRevolvingKind = kind => kind === 'card' || kind === 'payLater' || kind === 'tab'
export const isRevolving = debt => isRevolvingKind(kindOf(debt))

/** By the stored type, which counts a pay-later account among the loans. */
export const isCardOrTab = ({ type }) => type === 'bank_card' || type === 'store_credit'

export const hasStatements = kind => kind === 'card' || kind === 'payLater'
