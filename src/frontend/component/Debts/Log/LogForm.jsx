import { useState } from 'react'
import { clockTimeOf } from '../../../../shared/calendar.js'
import { LOG_LABELS } from '../../../../shared/debts/labels.js'
import { logEntrySchema } from '../../../../shared/debts/records.js'
import { useDebtActions } from '../../../hooks/useDebtActions.js'
import { useDebtLog } from '../../../hooks/useDebts.js'
import { useFound } from '../../../hooks/useFound.js'
import { newId } from '../../../platform/ids'
import { RecordForm, goBackSaying, optionsFrom, useForm } from '../../Common/index.js'
import { DeleteEntryButton } from '../Forms/DeleteEntryButton.jsx'
import { Missing, withDebt } from '../withDebt.jsx'

const FIELDS = [
  { name: 'kind', kind: 'choice', label: 'What it was', options: optionsFrom(LOG_LABELS) },
  { name: 'note', kind: 'longText', label: 'What was said' },
  { name: 'who', kind: 'text', label: 'Name or number (optional)' },
  { name: 'day', kind: 'date', label: 'Date' },
  { name: 'time', kind: 'time', label: 'Time' }
]

function LogEditor ({ debt, entry }) {
  const { save } = useDebtActions()
  const [initial] = useState(() => entry ?? { id: newId(), debtId: debt.id, kind: 'call', day: debt.today, time: clockTimeOf(Date.now()) })
  const form = useForm({
    fields: FIELDS,
    initial,
    schema: logEntrySchema,
    onSave ({ id, ...data }) {
      goBackSaying('Saved to the log.', save([{ collection: 'debtLog', id, data }]))
    }
  })
  return <RecordForm title={entry ? 'Edit log entry' : 'Add to the log'} form={form} actions={entry && <DeleteEntryButton form={form} collection='debtLog' id={entry.id} />} />
}

function LogForm ({ debt, entryKey }) {
  const log = useDebtLog(debt.id)
  const entry = useFound(() => log.find(({ id }) => id === entryKey))
  return entryKey && !entry ? <Missing what='entry' /> : <LogEditor debt={debt} entry={entry} />
}

export default withDebt(LogForm)
