import { t } from '@lingui/core/macro'
import { formatDay } from '../../../../shared/calendar.js'
import { Card, ChoiceField } from '../../Common/index.js'

/** Asked once for the whole sheet, when none of its dates shows whether the month comes first. */
export function DateQuestion ({ question, value, onChange }) {
  const { example } = question
  const options = ['monthFirst', 'dayFirst'].map(order => ({ value: order, label: formatDay(question[order]) }))
  return (
    <Card>
      <ChoiceField label={t`Which day is ${example} in your sheet?`} options={options} value={value} onChange={onChange} />
    </Card>
  )
}
