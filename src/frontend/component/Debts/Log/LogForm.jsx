import { msg, t } from '@lingui/core/macro'
import { useState } from 'react'
import { clockTimeOf } from '../../../../shared/calendar.js'
import { refuseFuture, refuseTooFar } from '../../../../shared/debts/dateChecks.js'
import { LOG_LABELS } from '../../../../shared/debts/labels.js'
import { logEntrySchema } from '../../../../shared/debts/records.js'
import { paidBeforePromise } from '../../../../shared/payday/promises.js'
import { useDebtActions } from '../../../hooks/useDebtActions.js'
import { useDebtLog } from '../../../hooks/useDebts.js'
import { useFound } from '../../../hooks/useFound.js'
import { useAskToRemind } from '../../../hooks/usePromises.js'
import { newId } from '../../../platform/ids'
import { RecordForm, goBackSaying, optionsFrom, useForm } from '../../Common/index.js'
import { DeleteEntryButton } from '../Forms/DeleteEntryButton.jsx'
import { Missing, withDebt } from '../withDebt.jsx'

const isPromise = ({ kind }) => kind === 'promise'

const FIELDS = [
  { name: 'kind', kind: 'choice', label: msg`What it was`, options: optionsFrom(LOG_LABELS) },
  { name: 'amount', kind: 'money', label: msg`Amount promised`, when: isPromise },
  { name: 'promisedFor', kind: 'date', label: msg`Pay by`, optional: true, when: isPromise },
  { name: 'note', kind: 'longText', label: values => (isPromise(values) ? t`What was said (optional)` : t`What was said`) },
  { name: 'who', kind: 'text', label: msg`Name or number (optional)` },
  { name: 'day', kind: 'date', label: msg`Date` },
  { name: 'time', kind: 'time', label: msg`Time` }
]

/** A promise is an amount with a date, or only words. */
function checkPromise ({ amount, promisedFor, note, day }, today) {
  if (amount === undefined) return { amount: (promisedFor || !note) && t`Enter the amount that you promised.` }
  return {
    promisedFor: promisedFor >= day ? refuseTooFar(promisedFor, today) : t`Choose the day by which you promised to pay.`
  }
}

function LogEditor ({ debt, entry }) {
  const { save } = useDebtActions()
  const askToRemind = useAskToRemind()
  const { today } = debt
  const [initial] = useState(() =>
    entry ?? { id: newId(), debtId: debt.id, kind: 'call', day: today, time: clockTimeOf(Date.now()) })
  const form = useForm({
    fields: FIELDS,
    initial,
    schema: logEntrySchema,
    check: values => ({ day: refuseFuture(values.day, today), ...(isPromise(values) && checkPromise(values, today)) }),
    onSave ({ id, ...data }, _, changed) {
      if (data.promisedFor) askToRemind()
      const onTopOf = data.promisedFor && data.day === today ? paidBeforePromise(debt) : undefined
      goBackSaying(t`Saved to the log.`, save([{ collection: 'debtLog', id, data: entry ? changed : { ...data, onTopOf } }]))
    }
  })
  const remove = entry && <DeleteEntryButton form={form} debt={debt} collection='debtLog' id={entry.id} />
  return <RecordForm title={entry ? t`Edit log entry` : t`Add to the log`} form={form} actions={remove} />
}

function LogForm ({ debt, entryKey }) {
  const log = useDebtLog(debt.id)
  const entry = useFound(() => log.find(({ id }) => id === entryKey))
  return entryKey && !entry ? <Missing title={t`This entry is not here.`} /> : <LogEditor debt={debt} entry={entry} />
}

export default withDebt(LogForm)
