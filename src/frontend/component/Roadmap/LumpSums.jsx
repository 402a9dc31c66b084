import { msg, t } from '@lingui/core/macro'
import { mdiGiftOutline } from '@mdi/js'
import { memo, useState } from 'react'
import { formatDay } from '../../../shared/calendar.js'
import { formatMoney } from '../../../shared/money.js'
import { MOST_LUMP_SUMS, lumpSumSchema } from '../../../shared/roadmap/records.js'
import { thirteenthPayDay } from '../../../shared/roadmap/whatIf.js'
import { icons } from '../../theme/icons.js'
import { Button, Card, Column, FormFields, IconButton, ListRow, SaveBar, Sheet, useForm } from '../Common/index.js'

const FIELDS = [
  {
    name: 'amount',
    kind: 'money',
    label: msg`Amount for debts`,
    hint: msg`Only the part that you will give to lenders.`,
    autoFocus: true
  },
  { name: 'day', kind: 'date', label: msg`When you get it`, hint: msg`13th-month pay comes by December 24.` }
]

function LumpSumSheet ({ today, onAdd, onClose }) {
  const form = useForm({
    fields: FIELDS,
    initial: { day: thirteenthPayDay(today) },
    schema: lumpSumSchema,
    check: ({ day }) => ({ day: day < today && t`Choose today or a later day.` }),
    onSave (lumpSum) {
      onAdd(lumpSum)
      onClose()
    }
  })
  return (
    <Sheet title={t`Add a lump sum`} onClose={onClose} footer={<SaveBar form={form} label={t`Add`} />}>
      <FormFields form={form} />
    </Sheet>
  )
}

/** Money that comes once, such as 13th-month pay. */
export const LumpSums = memo(function LumpSums ({ lumpSums, today, onChange }) {
  const [isAdding, setAdding] = useState(false)
  const rows = lumpSums.map((lumpSum, index) => {
    const amount = formatMoney(lumpSum.amount)
    const remove = () => onChange(lumpSums.filter(other => other !== lumpSum))
    const button = <IconButton icon={icons.close} label={t`Remove the lump sum of ${amount}`} onPress={remove} />
    return (
      <ListRow
        dense
        key={index}
        icon={mdiGiftOutline}
        title={t`Lump sum of ${amount}`}
        subtitle={formatDay(lumpSum.day)}
        trailing={button}
      />
    )
  })
  return (
    <Column>
      {rows.length > 0 && <Card flush>{rows}</Card>}
      {rows.length < MOST_LUMP_SUMS && (
        <Button kind='quiet' icon={icons.add} onPress={() => setAdding(true)}>{t`Add 13th-month pay or a lump sum`}</Button>
      )}
      {isAdding && (
        <LumpSumSheet today={today} onAdd={added => onChange([...lumpSums, added])} onClose={() => setAdding(false)} />
      )}
    </Column>
  )
})
