import {
  mdiAccountHeartOutline, mdiBankOutline, mdiCashMultiple, mdiCellphone, mdiCreditCardOutline, mdiMotorbike, mdiStorefrontOutline
} from '@mdi/js'
import { kindOf } from '../../../shared/debts/kinds.js'
import { TYPE_LABELS } from '../../../shared/debts/labels.js'

export const KIND_OPTIONS = [
  { value: 'app', label: TYPE_LABELS.online_app, icon: mdiCellphone },
  { value: 'card', label: TYPE_LABELS.bank_card, icon: mdiCreditCardOutline },
  { value: 'loan', label: TYPE_LABELS.bank_loan, icon: mdiBankOutline },
  { value: 'fiveSix', label: '5-6', icon: mdiMotorbike },
  { value: 'tab', label: TYPE_LABELS.store_credit, icon: mdiStorefrontOutline },
  { value: 'family', label: 'Family or friend', icon: mdiAccountHeartOutline },
  { value: 'other', label: TYPE_LABELS.other, icon: mdiCashMultiple }
]

export const kindOptionOf = debt => KIND_OPTIONS.find(({ value }) => value === kindOf(debt))
