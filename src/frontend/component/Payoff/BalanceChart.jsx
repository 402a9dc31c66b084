import { t } from '@lingui/core/macro'
import { memo, useMemo } from 'react'
import { balanceLine } from '../../../shared/roadmap/balanceLine.js'
import { useTheme } from '../../theme/useTheme.js'
import { LineChart } from '../Charts/LineChart.jsx'
import { Txt } from '../Common/index.js'
import { pointLabels } from './pointLabels.js'

/** What `debts` came to until today, running on as a dashed line through the projected `rows`. */
export const BalanceChart = memo(function BalanceChart ({ title, name, debts, rows, today }) {
  const { colors } = useTheme()
  const chart = useMemo(() => {
    const points = balanceLine(debts, rows, today)
    const axis = pointLabels(points)
    return {
      ...axis,
      series: [{ name, values: points.map(point => point.balance), color: colors.inFill, dashedFrom: axis.initialIndex }]
    }
  }, [debts, rows, today, name, colors])

  return (
    <>
      <LineChart title={title} {...chart} />
      {rows.length > 0 && (
        <Txt variant='small' tone='muted'>{t`The dashed line is an estimate. Touch the chart to read a month.`}</Txt>
      )}
    </>
  )
})
