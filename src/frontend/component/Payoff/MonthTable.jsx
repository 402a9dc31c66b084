import { msg, t } from '@lingui/core/macro'
import { mdiTableLarge } from '@mdi/js'
import { memo } from 'react'
import { formatMonth } from '../../../shared/calendar.js'
import { formatMoney } from '../../../shared/money.js'
import { monthsToShow } from '../../../shared/roadmap/balanceLine.js'
import { reasonsForMore } from '../../../shared/roadmap/roadmap.js'
import { say } from '../../../shared/words.js'
import { View } from '../../platform/primitives'
import { themedStyles } from '../../styles/themedStyles.js'
import { Row, Txt, UnfoldingRow } from '../Common/index.js'
import { Paged } from './Paged.jsx'

const useStyles = themedStyles(({ colors, space }) => ({
  month: { paddingBottom: space.sm, borderBottomWidth: 1, borderBottomColor: colors.line }
}))

const REASONS = {
  lumpSum: msg`It includes your lump sum.`,
  arrears: msg`It includes what is overdue.`,
  endedDeductions: msg`It includes what is no longer deducted from your pay.`,
  dues: msg`More than usual falls due, or a small last amount is settled.`
}

/** Why a month asks for more than the monthly sum, or for less than its dues. Empty when it does neither. */
export function describeMonth (month, monthlySum) {
  if (!month.isShort) return reasonsForMore(month, monthlySum).map(reason => say(REASONS[reason])).join(' ')

  // A lump sum may pay all that the ceiling cannot.
  const leavesDues = month.paid - month.extra < month.needed
  const needed = formatMoney(month.needed)
  return [
    leavesDues && t`Unpaid dues come to ${needed}, so the rest waits.`,
    month.lumpSum > 0 && say(REASONS.lumpSum)
  ].filter(Boolean).join(' ')
}

// Two lines a month, since four columns of pesos do not fit a small phone.
function MonthRow ({ month, note }) {
  const styles = useStyles()
  const [paid, charges, balance] = [month.paid, month.charges, month.balance].map(formatMoney)
  return (
    <View accessible style={styles.month}>
      <Row spread wrap>
        <Txt variant='label'>{formatMonth(month.month)}</Txt>
        <Txt variant='label'>{t`${balance} left`}</Txt>
      </Row>
      <Row spread wrap>
        <Txt variant='small' tone='muted'>{t`Pay ${paid}`}</Txt>
        {month.charges > 0 && <Txt variant='small' tone='muted'>{t`Charges ${charges}`}</Txt>}
      </Row>
      {note ? <Txt variant='small' tone='warning'>{note}</Txt> : null}
    </View>
  )
}

/** With `explains`, a month says why it differs from the roadmap's monthly sum. */
export const MonthTable = memo(function MonthTable ({ roadmap, explains }) {
  const months = monthsToShow(roadmap).filter(({ paid, charges }) => paid > 0 || charges > 0)
  if (months.length === 0) return null
  return (
    <UnfoldingRow
      icon={mdiTableLarge}
      title={t`Month by month`}
      subtitle={roadmap.freeOn ? t`Until the last payment` : t`The next two years`}
    >
      <Paged items={months} pageSize={12}>
        {month => <MonthRow key={month.month} month={month} note={explains && describeMonth(month, roadmap.monthlySum)} />}
      </Paged>
    </UnfoldingRow>
  )
})
