import { mdiTableLarge } from '@mdi/js'
import { memo } from 'react'
import { formatMonth } from '../../../shared/calendar.js'
import { formatMoney } from '../../../shared/money.js'
import { View } from '../../platform/primitives'
import { themedStyles } from '../../styles/themedStyles.js'
import { Row, Txt, UnfoldingRow } from '../Common/index.js'
import { Paged } from './Paged.jsx'

const useStyles = themedStyles(({ colors, space }) => ({
  month: { paddingBottom: space.sm, borderBottomWidth: 1, borderBottomColor: colors.line }
}))

// Two lines a month, since four columns of pesos do not fit a small phone.
function MonthRow ({ month, paid, interest, balance }) {
  const styles = useStyles()
  return (
    <View accessible style={styles.month}>
      <Row spread wrap>
        <Txt variant='label'>{formatMonth(month)}</Txt>
        <Txt variant='label'>{formatMoney(balance)} left</Txt>
      </Row>
      <Row spread wrap>
        <Txt variant='small' tone='muted'>Pay {formatMoney(paid)}</Txt>
        {interest > 0 && <Txt variant='small' tone='muted'>Interest {formatMoney(interest)}</Txt>}
      </Row>
    </View>
  )
}

/** `rows` come from monthByMonth. `ends` is false when they stop short of the last payment. */
export const MonthTable = memo(function MonthTable ({ rows, ends }) {
  const busyRows = rows.filter(({ paid, interest }) => paid > 0 || interest > 0)
  if (busyRows.length === 0) return null
  return (
    <UnfoldingRow icon={mdiTableLarge} title='Month by month' subtitle={ends ? 'Until the last payment' : 'The next two years'}>
      <Paged items={busyRows} pageSize={12} what='months'>{row => <MonthRow key={row.month} {...row} />}</Paged>
    </UnfoldingRow>
  )
})
