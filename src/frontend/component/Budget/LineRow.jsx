import { useState } from 'react'
import { CATEGORY_LABELS } from '../../../shared/budget/lineTerms.js'
import { describeRepeat } from '../../../shared/budget/repeats.js'
import { formatShortDay } from '../../../shared/calendar.js'
import { formatMoney } from '../../../shared/money.js'
import { useBudgetLineActions } from '../../hooks/useBudgetLines.js'
import { icons } from '../../theme/icons.js'
import { Button, Row, Txt, UnfoldingRow, goTo, showUndoBar } from '../Common/index.js'
import { ScopeDialog } from './Dialogs/ScopeDialog.jsx'
import { PaidButton } from './PaidButton.jsx'

const TONE_BY_CATEGORY = { income: 'in', savings: 'text' }

function describeDate ({ date, paid, terms }) {
  if (!terms.isBill) return formatShortDay(date)
  return `Due ${formatShortDay(date)}${paid ? ' · paid' : ''}`
}

function LineActions ({ occurrence }) {
  const lines = useBudgetLineActions()
  const [asking, setAsking] = useState(null)
  const { lineId, on, label, terms } = occurrence

  const actions = {
    edit: scope => goTo('BudgetLineForm', { lineId, on, scope }),
    delete (scope) {
      const { undo } = scope === 'once' ? lines.changeOnce(occurrence, { skipped: true }) : lines.endOnward(occurrence)
      showUndoBar(`${label} deleted.`, undo)
    }
  }
  const start = action => (terms.repeat === 'once' ? actions[action]('onward') : setAsking(action))

  function finish (scope) {
    setAsking(null)
    actions[asking](scope)
  }

  return (
    <>
      <Txt variant='small'>{CATEGORY_LABELS[terms.category]} · {describeRepeat(terms)}{terms.reminderOn && ' · Reminder on'}</Txt>
      <Row wrap>
        <Button grow kind='secondary' icon={icons.edit} onPress={() => start('edit')}>Edit</Button>
        <Button grow kind='danger' icon={icons.delete} onPress={() => start('delete')}>Delete</Button>
      </Row>
      {terms.isBill && <PaidButton kind='secondary' bill={occurrence} />}
      {asking && <ScopeDialog action={asking} occurrence={occurrence} onChoose={finish} onClose={() => setAsking(null)} />}
    </>
  )
}

export function LineRow ({ occurrence }) {
  const { label, amount, category, terms } = occurrence
  return (
    <UnfoldingRow
      title={label}
      subtitle={describeDate(occurrence) + (terms.repeat === 'once' ? '' : ' · repeats')}
      value={formatMoney(amount)}
      valueTone={TONE_BY_CATEGORY[category] ?? 'out'}
    >
      <LineActions occurrence={occurrence} />
    </UnfoldingRow>
  )
}
