import { t } from '@lingui/core/macro'
import { findNewDebtProblems } from '../../../../shared/debts/debtQuestions.js'
import { say } from '../../../../shared/words.js'
import { FormFields, Notice, SaveBar, Sheet, useForm } from '../../Common/index.js'
import { labelOfField } from '../Forms/DebtFields/fieldTools.js'

/** The debt form's own questions, for one row of the sheet. */
export function MendSheet ({ row, fields, today, onSave, onClose }) {
  const form = useForm({
    fields,
    initial: row.values,
    check: values => findNewDebtProblems(values, today),
    onSave (values) {
      onSave(values)
      onClose()
    }
  })
  const { line } = row
  return (
    <Sheet title={t`Row ${line}`} onClose={onClose} footer={<SaveBar form={form} label={t`Done`} />}>
      {Object.entries(row.problems).map(([name, problem]) => (
        <Notice key={name} tone='warning' title={labelOfField(fields, name, row.values)}>{say(problem)}</Notice>
      ))}
      <FormFields form={form} />
    </Sheet>
  )
}
