import { msg, t } from '@lingui/core/macro'
import { useMemo } from 'react'
import { costOf, isPriced } from '../../../../shared/grocery/pricing.js'
import { groceryTripSchema } from '../../../../shared/grocery/records.js'
import { balanceHolding, tripDayProblem } from '../../../../shared/grocery/trips.js'
import { ONE, isDaily } from '../../../../shared/grocery/units.js'
import { formatMoney, sumBy } from '../../../../shared/money.js'
import { useDebts } from '../../../hooks/useDebts.js'
import { useUnplannedPurchase } from '../../../hooks/useGroceryActions.js'
import { useStayPrivate } from '../../../hooks/useGroceryList.js'
import { currentDay } from '../../../hooks/useToday.js'
import { RecordForm, goBackSaying, useForm } from '../../Common/index.js'
import { BookChoice } from '../../Household/BookChoice.jsx'
import { ReadRow } from '../Adding/ReadRow.jsx'
import { useReadLines } from '../Adding/useReadLines.js'
import { paidWithField, paidWithProblem, storeField, tripDayField } from '../fields.js'

const SCHEMA = groceryTripSchema.pick(['receiptTotal', 'store', 'day'])

// Nothing is filled in from earlier lists, or last month's price would be kept as today's.
const AS_TYPED = { memory: new Map(), schoolDays: ONE }

const fieldsFor = debts => [
  { name: 'receiptTotal', kind: 'money', label: msg`Amount`, autoFocus: true },
  paidWithField(debts),
  storeField,
  {
    name: 'typedItems',
    kind: 'longText',
    label: msg`What you bought (optional)`,
    hint: msg`One item a line. If they all have prices, you can leave the amount empty.`,
    autoCorrect: false,
    more: true
  },
  { ...tripDayField, more: true }
]

export default function UnplannedPurchase () {
  useStayPrivate()
  const debts = useDebts()
  const record = useUnplannedPurchase()
  const fields = useMemo(() => fieldsFor(debts), [debts])

  const totalOf = ({ receiptTotal }) => receiptTotal ?? sumBy(lines, costOf)

  function amountProblem (values) {
    if (totalOf(values) === 0) return t`Enter what it cost.`
    const name = values.receiptTotal === undefined && lines.find(line => !isPriced(line))?.name
    return name && t`${name} has no price. Give it one with ₱, or enter the whole amount here.`
  }

  const form = useForm({
    fields,
    initial: { day: currentDay() },
    schema: SCHEMA,
    check: values => ({
      receiptTotal: amountProblem(values),
      debtId: paidWithProblem(values.debtId, debts),
      typedItems: problem ?? (lines.some(isDaily) && t`Baon goes on the list itself. Take that line out here.`),
      day: tripDayProblem(values.day, currentDay())
    }),
    onSave ({ receiptTotal, store, day, debtId }) {
      const debt = debts.find(({ id }) => id === debtId)
      const { undo } = record({ receiptTotal, store, day, debt, lines })
      const amount = formatMoney(totalOf({ receiptTotal }))
      const lenderName = debt?.lenderName
      const raisesDebt = debt && !balanceHolding(debt, day)
      goBackSaying(raisesDebt ? t`Added ${amount} of groceries to ${lenderName}.` : t`Saved ${amount} of groceries.`, undo)
    }
  })
  const { rows, lines, problem, choose } = useReadLines(form.values.typedItems ?? '', AS_TYPED)

  const after = { typedItems: rows.map(row => <ReadRow key={row.id} {...row} onChoose={choose} />) }
  return <RecordForm title={t`Just bought`} form={form} intro={<BookChoice />} after={after} />
}
