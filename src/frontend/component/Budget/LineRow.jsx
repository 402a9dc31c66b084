import { plural, t } from '@lingui/core/macro'
import { useState } from 'react'
import { isTakings } from '../../../shared/budget/occurrences.js'
import { formatShortDay } from '../../../shared/calendar.js'
import { formatMoney, sumBy } from '../../../shared/money.js'
import { useBudgetLineActions } from '../../hooks/useBudgetLines.js'
import { icons } from '../../theme/icons.js'
import { Badge, Button, Card, ListRow, Row, UnfoldingRow, goTo, showUndoBar } from '../Common/index.js'
import { ScopeDialog } from './Dialogs/ScopeDialog.jsx'
import { TakingsSheet } from './Dialogs/TakingsSheet.jsx'
import { CATEGORY_LABELS, describeRepeat } from './lineWords.js'
import { PaidButton } from './PaidButton.jsx'

const toneOf = ({ category }) => (category === 'income' ? 'in' : 'text')

function describeDate ({ date, paid, terms }) {
  const day = formatShortDay(date)
  if (terms.isBill) return paid ? t`Due ${day} · paid` : t`Due ${day}`
  return terms.repeat === 'once' ? day : t`${day} · repeats`
}

function LineActions ({ occurrence }) {
  const lines = useBudgetLineActions()
  const [asking, setAsking] = useState(null)
  const { lineId, on, label: name, terms } = occurrence

  const actions = {
    edit: scope => goTo('BudgetLineForm', { lineId, on, scope }),
    delete (scope) {
      const { undo } = scope === 'once' ? lines.changeOnce(occurrence, { skipped: true }) : lines.endOnward(occurrence)
      showUndoBar(t`${name} deleted.`, undo)
    }
  }
  const start = action => (terms.repeat === 'once' ? actions[action]('onward') : setAsking(action))

  function finish (scope) {
    setAsking(null)
    actions[asking](scope)
  }

  return (
    <>
      <Row wrap gap='xs'>
        <Badge tone='in'>{CATEGORY_LABELS[terms.category]}</Badge>
        <Badge tone='in'>{describeRepeat(terms)}</Badge>
        {terms.reminderOn && <Badge tone='in'>{t`Reminder on`}</Badge>}
      </Row>
      <Row wrap>
        <Button grow kind='secondary' icon={icons.edit} onPress={() => start('edit')}>{t`Edit`}</Button>
        <Button grow kind='danger' icon={icons.delete} onPress={() => start('delete')}>{t`Delete`}</Button>
      </Row>
      {terms.isBill && <PaidButton kind='secondary' bill={occurrence} />}
      {asking && <ScopeDialog action={asking} occurrence={occurrence} onChoose={finish} onClose={() => setAsking(null)} />}
    </>
  )
}

export function LineRow ({ occurrence }) {
  const { label, amount } = occurrence
  return (
    <UnfoldingRow
      dense
      title={label}
      subtitle={describeDate(occurrence)}
      value={formatMoney(amount)}
      valueTone={toneOf(occurrence)}
    >
      <LineActions occurrence={occurrence} />
    </UnfoldingRow>
  )
}

function describeDays (days) {
  const count = days.length
  const assumed = days.filter(day => day.assumed).length
  if (assumed === 0) return plural(count, { 1: '# day', other: '# days' })
  return t`${assumed} of ${count} days assumed`
}

function Days ({ days }) {
  const [recording, setRecording] = useState(null)
  const change = day => (isTakings(day.terms)
    ? setRecording(day)
    : goTo('BudgetLineForm', { lineId: day.lineId, on: day.on, scope: 'once' }))
  return (
    <Card flush>
      {days.map(day => (
        <ListRow
          key={day.key}
          dense
          title={formatShortDay(day.date)}
          subtitle={day.assumed ? t`Assumed` : undefined}
          value={formatMoney(day.amount)}
          valueTone={day.assumed ? 'muted' : 'text'}
          endIcon={icons.edit}
          onPress={() => change(day)}
        />
      ))}
      {recording && <TakingsSheet takings={recording} onClose={() => setRecording(null)} />}
    </Card>
  )
}

/** All the `days` of a daily line. Editing and deleting start from `day`. */
export function DailyRow ({ days, day }) {
  const current = days.find(({ date }) => date >= day) ?? days.at(-1)
  const total = formatMoney(sumBy(days, ({ amount }) => amount))
  return (
    <UnfoldingRow dense title={current.label} subtitle={describeDays(days)} value={total} valueTone={toneOf(current)}>
      <LineActions occurrence={current} />
      <Days days={days} />
    </UnfoldingRow>
  )
}
