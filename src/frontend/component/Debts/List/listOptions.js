import { TYPE_LABELS } from '../../../../shared/debts/labels.js'
import { optionsFrom } from '../../Common/index.js'

export const USUAL_VIEW = { order: 'due', show: 'current', type: 'any' }

export const VIEW_GROUPS = [
  {
    name: 'order',
    label: 'Sort by',
    options: optionsFrom({ due: 'Due date', largest: 'Largest balance', smallest: 'Smallest balance', rate: 'Highest rate', name: 'Name' })
  },
  { name: 'show', label: 'Show', options: optionsFrom({ current: 'Current', overdue: 'Overdue', paid: 'Paid', archived: 'Archived' }) },
  { name: 'type', label: 'Type', options: optionsFrom({ any: 'Any', ...TYPE_LABELS }) }
]

/** The filters in force, in words, or '' when every current debt shows. */
export const describeFilters = view => VIEW_GROUPS
  .filter(({ name }) => name !== 'order' && view[name] !== USUAL_VIEW[name])
  .map(({ name, options }) => options.find(({ value }) => value === view[name]).label)
  .join(' · ')
