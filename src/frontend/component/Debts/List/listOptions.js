import { msg } from '@lingui/core/macro'
import { KIND_LABELS } from '../../../../shared/debts/labels.js'
import { say } from '../../../../shared/words.js'
import { optionsFrom } from '../../Common/index.js'

export const USUAL_VIEW = { order: 'due', show: 'current', kind: 'any' }

const ORDERS = {
  due: msg`Due date`,
  largest: msg`Largest balance`,
  smallest: msg`Smallest balance`,
  rate: msg`Highest rate`,
  name: msg`Name`
}
const SHOWN = { current: msg`Current`, overdue: msg`Overdue`, paid: msg`Paid`, archived: msg`Archived` }

export const VIEW_GROUPS = [
  { name: 'order', label: msg`Sort by`, options: optionsFrom(ORDERS) },
  { name: 'show', label: msg`Show`, options: optionsFrom(SHOWN) },
  { name: 'kind', label: msg`Type`, options: optionsFrom({ any: msg`Any`, ...KIND_LABELS }) }
]

/** The filters in force, in words, or '' when every current debt shows. */
export const describeFilters = view => VIEW_GROUPS
  .filter(({ name }) => name !== 'order' && view[name] !== USUAL_VIEW[name])
  .map(({ name, options }) => say(options.find(({ value }) => value === view[name]).label))
  .join(' · ')
