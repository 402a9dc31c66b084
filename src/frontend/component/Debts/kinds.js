import {
  mdiAccountHeartOutline, mdiBankOutline, mdiCashMultiple, mdiCellphone, mdiCreditCardOutline, mdiMotorbike,
  mdiShoppingOutline, mdiStorefrontOutline
} from '@mdi/js'
import { kindOf } from '../../../shared/debts/kinds.js'
import { KIND_LABELS } from '../../../shared/debts/labels.js'

const ICONS = {
  app: mdiCellphone,
  card: mdiCreditCardOutline,
  payLater: mdiShoppingOutline,
  loan: mdiBankOutline,
  fiveSix: mdiMotorbike,
  tab: mdiStorefrontOutline,
  family: mdiAccountHeartOutline,
  other: mdiCashMultiple
}

export const KIND_OPTIONS = Object.entries(KIND_LABELS).map(([value, label]) => ({ value, label, icon: ICONS[value] }))

export const kindOptionOf = debt => KIND_OPTIONS.find(({ value }) => value === kindOf(debt))
