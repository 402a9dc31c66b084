import { useState } from 'react'
import { refuseFuture } from '../../../../shared/debts/dateChecks.js'
import { ENTRY_LABELS } from '../../../../shared/debts/labels.js'
import { formatMoney } from '../../../../shared/money.js'
import { useDebtActions } from '../../../hooks/useDebtActions.js'
import { useFound } from '../../../hooks/useFound.js'
import { newId } from '../../../platform/ids'
import { Hero, RecordForm, goBackSaying, useForm } from '../../Common/index.js'
import { Missing, withDebt } from '../withDebt.jsx'
import { DeleteEntryButton } from './DeleteEntryButton.jsx'
import { entryForm } from './entryForms.js'

function EntryEditor ({ debt, entry, kind, opened }) {
  const { save, now } = useDebtActions()
  const [id] = useState(() => entry?.record?.id ?? newId())
  // The fields stay as they opened, while a save is built on the debt as it is now.
  const { title, about, fields, initial, schema, collection, removal } = opened
  const { changes, check } = entryForm(kind, debt, entry) ?? opened

  const form = useForm({
    fields,
    initial,
    schema,
    toData: values => ({ ...values, id, debtId: debt.id }),
    check (data) {
      const day = data.day !== initial.day && refuseFuture(data.day, debt.today)
      return day ? { day } : check?.(data, changes(data, now()))
    },
    onSave (data) {
      goBackSaying(`${ENTRY_LABELS[data.kind ?? kind]} saved.`, save(changes(data, now())))
    }
  })

  return (
    <RecordForm
      title={title}
      form={form}
      actions={entry?.record && <DeleteEntryButton form={form} collection={collection} id={id} {...removal} />}
      intro={<Hero label={`You owe ${debt.lenderName}`} figure={formatMoney(debt.balance)} caption={about} />}
    />
  )
}

function EntryForm ({ debt, kind, entryKey }) {
  const entry = useFound(() => debt.entries.find(({ key }) => key === entryKey))
  const opened = useFound(() => (entryKey && !entry ? undefined : entryForm(kind, debt, entry)))
  return opened ? <EntryEditor debt={debt} entry={entry} kind={kind} opened={opened} /> : <Missing what='entry' />
}

export default withDebt(EntryForm)
