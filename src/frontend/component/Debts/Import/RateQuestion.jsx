import { t } from '@lingui/core/macro'
import { readRate, scaleRate } from '../../../../shared/debts/typedRate.js'
import { Card, ChoiceField } from '../../Common/index.js'

export const isAnswered = (question, { ratePer, ratesAreFractions }) =>
  !question || (ratePer !== undefined && (!question.mayBeFractions || ratesAreFractions !== undefined))

function FractionQuestion ({ example, value, onChange }) {
  const asWritten = readRate(example).value ?? '0'
  const options = [{ value: true, label: `${scaleRate(asWritten, 100, 1)}%` }, { value: false, label: `${asWritten}%` }]
  return <ChoiceField label={t`What does a rate of ${example} mean?`} options={options} value={value} onChange={onChange} />
}

/** A wrong guess here would make the interest twelve or a hundred times off, so the borrower is asked. */
export function RateQuestion ({ question: { example, mayBeFractions }, answers, onChange }) {
  return (
    <Card>
      <ChoiceField
        label={t`Are the rates in your sheet, like ${example}, monthly or yearly?`}
        options={[{ value: 'month', label: t`Monthly` }, { value: 'year', label: t`Yearly` }]}
        value={answers.ratePer}
        onChange={ratePer => onChange({ ...answers, ratePer })}
      />
      {mayBeFractions && (
        <FractionQuestion
          example={example}
          value={answers.ratesAreFractions}
          onChange={ratesAreFractions => onChange({ ...answers, ratesAreFractions })}
        />
      )}
    </Card>
  )
}
