import { mdiTagOutline } from '@mdi/js'
import { useMemo } from 'react'
import { CATEGORY_LABELS } from '../../../../shared/grocery/categories.js'
import { estimateAgainstPaid, spendingUpTo } from '../../../../shared/grocery/insights.js'
import { groupByCategory } from '../../../../shared/grocery/listing.js'
import { isLeftBehind } from '../../../../shared/grocery/totals.js'
import { formatMoney } from '../../../../shared/money.js'
import { formatPeriod, formatShortPeriod } from '../../../../shared/periods.js'
import { useGroceryPlanSummaries } from '../../../hooks/useGroceryPlanSummaries.js'
import { useGroceryPlan } from '../../../hooks/useGroceryPlan.js'
import { useTheme } from '../../../theme/useTheme.js'
import { BarChart } from '../../Charts/BarChart.jsx'
import { DonutChart } from '../../Charts/DonutChart.jsx'
import { AfterPaint, Button, Card, Hero, ListRow, Screen, Section, Txt, goTo } from '../../Common/index.js'

const Hint = ({ children }) => <Card><Txt tone='muted'>{children}</Txt></Card>

function Spending ({ spending }) {
  const { colors } = useTheme()
  const chart = useMemo(() => ({
    labels: spending.map(({ period }) => formatShortPeriod(period)),
    captions: spending.map(({ period }) => formatPeriod(period)),
    series: [{ name: 'Spent', values: spending.map(({ spent }) => spent), color: colors.outFill }]
  }), [spending, colors])
  if (!spending.some(({ spent }) => spent > 0)) return <Hint>Tick what you buy, and each period’s spending shows here.</Hint>
  return <Card><BarChart title='Grocery spending over six periods' initialIndex={spending.length - 1} {...chart} /></Card>
}

function Categories ({ plan: { items, finished } }) {
  const slices = useMemo(() => groupByCategory(finished ? items.filter(item => !isLeftBehind(item)) : items)
    .map(({ category, total }) => ({ label: CATEGORY_LABELS[category], value: total })), [items, finished])
  if (!slices.some(({ value }) => value > 0)) return <Hint>Give items a price to see where the money goes.</Hint>
  return <Card><DonutChart title='This list by category' totalLabel='Items' slices={slices} /></Card>
}

function describeGap (gap) {
  if (gap === 0) return 'As planned'
  return `${formatMoney(Math.abs(gap))} ${gap > 0 ? 'more' : 'less'}`
}

function Comparison ({ items }) {
  const categories = useMemo(() => estimateAgainstPaid(items), [items])
  if (categories.length === 0) return <Hint>Enter the prices you pay while shopping to compare them with your estimates.</Hint>
  return (
    <Card flush>
      {categories.map(({ category, estimate, paid }) => (
        <ListRow
          key={category}
          title={CATEGORY_LABELS[category]}
          subtitle={`Estimate ${formatMoney(estimate)}\nPaid ${formatMoney(paid)}`}
          value={describeGap(paid - estimate)}
          valueTone={paid > estimate ? 'out' : 'in'}
        />
      ))}
    </Card>
  )
}

export default function Insights ({ route }) {
  const plan = useGroceryPlan(route.params?.planId)
  const { period } = plan
  const summaries = useGroceryPlanSummaries()
  const spending = useMemo(() => spendingUpTo(period, summaries), [period, summaries])
  const [before, now] = spending.slice(-2).map(({ spent }) => spent)

  return (
    <Screen title='Grocery spending' footer={<Button kind='secondary' icon={mdiTagOutline} onPress={() => goTo('GroceryPrices')}>Prices you paid</Button>}>
      <Hero
        label={`Spent, ${formatPeriod(period)}`}
        figure={formatMoney(now ?? 0)}
        caption={before === null ? undefined : `${formatMoney(before)} the ${period.kind} before`}
      />
      <AfterPaint>
        <Section title={`Last six ${period.kind}s`}><Spending spending={spending} /></Section>
        <Section title='This list by category'><Categories plan={plan} /></Section>
        <Section title='Estimate against paid'><Comparison items={plan.items} /></Section>
      </AfterPaint>
    </Screen>
  )
}
