import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { refuseFuture } from '../../../../shared/debts/dateChecks.js'
import { historyOf } from '../../../../shared/debts/history.js'
import { balanceThatMayHold } from '../../../../shared/debts/paying.js'
import { mayBeHeld } from '../../../../shared/debts/timeline.js'
import { useDebtActions } from '../../../hooks/useDebtActions.js'
import { useFound } from '../../../hooks/useFound.js'
import { newId } from '../../../platform/ids'
import { RecordForm, Txt, goBackSaying, useForm } from '../../Common/index.js'
import { Missing, withDebt } from '../withDebt.jsx'
import { AlreadyCounted } from './AlreadyCounted.jsx'
import { DeleteEntryButton } from './DeleteEntryButton.jsx'
import { entryForm } from './entryForms.js'
import { OwedBand } from './OwedBand.jsx'

function HeldQuestion ({ debt, record, form: { values, setValues } }) {
  const holder = balanceThatMayHold(debt, values.day, record)
  if (!(holder?.day > values.day)) return null
  const isHeld = record ? mayBeHeld(values) : values.alreadyCounted !== false
  return (
    <AlreadyCounted
      holder={holder}
      today={debt.today}
      value={isHeld}
      onChange={alreadyCounted => setValues({ alreadyCounted })}
    />
  )
}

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
    onSave: (data, _, changed) =>
      goBackSaying(t`Saved to the history.`, save(changes(entry ? { ...changed, id } : data, now())))
  })

  return (
    <RecordForm
      title={title}
      form={form}
      actions={entry?.record && <DeleteEntryButton form={form} debt={debt} collection={collection} id={id} {...removal} />}
      intro={<><OwedBand debt={debt} />{about ? <Txt tone='muted'>{about}</Txt> : null}</>}
      after={{ day: opened.mayBeHeld && <HeldQuestion debt={debt} record={entry?.record} form={form} /> }}
    />
  )
}

function EntryForm ({ debt, kind, entryKey }) {
  const entry = useFound(() => historyOf(debt).find(({ key }) => key === entryKey))
  const opened = useFound(() => (entryKey && !entry ? undefined : entryForm(kind, debt, entry)))
  return opened
    ? <EntryEditor debt={debt} entry={entry} kind={kind} opened={opened} />
    : <Missing title={t`This entry is not here.`} />
}

export default withDebt(EntryForm)
