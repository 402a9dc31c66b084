import { t } from '@lingui/core/macro'
import { StyleSheet } from 'react-native'
import { aMonthAfter, addDays, daysBetween } from '../../../../shared/calendar.js'
import { MOST_LISTED_DUES } from '../../../../shared/debts/records.js'
import { formatAmount, readMoney } from '../../../../shared/money.js'
import { icons } from '../../../theme/icons.js'
import { Button, Column, DateField, FieldFrame, IconButton, MoneyField, Row } from '../../Common/index.js'

const ONE_BLANK = [{}]
const SHORTEST_MONTH = 28
const styles = StyleSheet.create({ cell: { flexGrow: 1, flexBasis: 150 } })

/** A guess at the next payment: the same amount, as far on as the last two are apart, or else a month on. */
function dueAfter (dues) {
  const { day, amount } = dues.at(-1)
  if (!day) return { amount }
  const gap = dues.at(-2)?.day ? daysBetween(dues.at(-2).day, day) : 0
  const next = gap > 0 && gap < SHORTEST_MONTH ? addDays(day, gap) : aMonthAfter(day)
  return { day: next, amount }
}

function ListedDue ({ number, due, showsProblem, onChange, onRemove }) {
  const { day, amount, typed = amount === undefined ? '' : formatAmount(amount) } = due
  return (
    <Row gap='none'>
      <Row grow wrap top>
        <Column style={styles.cell}>
          <DateField label={t`Date ${number}`} value={day} onChange={chosen => onChange({ ...due, day: chosen })} />
        </Column>
        <Column style={styles.cell}>
          <MoneyField
            label={t`Amount ${number}`}
            value={typed}
            error={showsProblem && readMoney(typed).problem}
            onChange={text => onChange({ day, typed: text, amount: readMoney(text).value })}
          />
        </Column>
      </Row>
      {onRemove && <IconButton icon={icons.delete} label={t`Remove payment ${number}`} onPress={onRemove} />}
    </Row>
  )
}

/** Unequal instalments, as `[{ day, amount }]`. Each also keeps its amount as it was `typed`. */
export function DueListField ({ label, hint, error, value: dues = ONE_BLANK, onChange }) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Column gap='md'>
        {dues.map((due, index) => (
          <ListedDue
            key={index}
            number={index + 1}
            due={due}
            showsProblem={Boolean(error)}
            onChange={changed => onChange(dues.map(other => (other === due ? changed : other)))}
            onRemove={dues.length > 1 ? () => onChange(dues.filter(other => other !== due)) : undefined}
          />
        ))}
        {dues.length < MOST_LISTED_DUES && (
          <Button kind='secondary' icon={icons.add} onPress={() => onChange([...dues, dueAfter(dues)])}>
            {t`Add a payment`}
          </Button>
        )}
      </Column>
    </FieldFrame>
  )
}
