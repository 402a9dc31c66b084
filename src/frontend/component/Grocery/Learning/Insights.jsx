import { msg, t } from '@lingui/core/macro'
import { mdiTagOutline } from '@mdi/js'
import { useMemo } from 'react'
import { estimateAgainstPaid, spendingUpTo } from '../../../../shared/grocery/insights.js'
import { groupByCategory } from '../../../../shared/grocery/listing.js'
import { countedCostOf } from '../../../../shared/grocery/lists.js'
import { formatMoney, sumBy } from '../../../../shared/money.js'
import { formatPeriod, formatShortPeriod } from '../../../../shared/periods.js'
import { say } from '../../../../shared/words.js'
import { useGroceryList, useGroceryLists } from '../../../hooks/useGroceryList.js'
import { useToday } from '../../../hooks/useToday.js'
import { useTheme } from '../../../theme/useTheme.js'
import { BarChart } from '../../Charts/BarChart.jsx'
import { DonutChart } from '../../Charts/DonutChart.jsx'
import { AfterPaint, Button, Card, Hero, ListRow, Screen, Section, Txt, goTo } from '../../Common/index.js'
import { CATEGORY_NAMES } from '../categoryLooks.js'

const LAST_SIX = { week: msg`Last six weeks`, cutoff: msg`Last six cutoffs`, month: msg`Last six months` }

const Hint = ({ children }) => <Card><Txt tone='muted'>{children}</Txt></Card>

function Spending ({ spending }) {
  const { colors } = useTheme()
  const chart = useMemo(() => ({
    labels: spending.map(({ period }) => formatShortPeriod(period)),
    captions: spending.map(({ period }) => formatPeriod(period)),
    series: [{ name: t`Spent`, values: spending.map(({ spent }) => spent), color: colors.outFill }]
  }), [spending, colors])
  if (!spending.some(({ spent }) => spent > 0)) {
    return <Hint>{t`Tick what you buy, and each period’s spending shows here.`}</Hint>
  }
  return <Card><BarChart title={t`Grocery spending over six periods`} initialIndex={spending.length - 1} {...chart} /></Card>
}

function slicesOf ({ items, total }) {
  const slices = groupByCategory(items, countedCostOf).map(group =>
    ({ label: say(CATEGORY_NAMES[group.category]), value: group.total }))
  const unlisted = total - sumBy(slices, slice => slice.value)
  return unlisted > 0 ? [...slices, { label: t`Other things on receipts`, value: unlisted }] : slices
}

function Categories ({ list }) {
  const slices = useMemo(() => slicesOf(list), [list])
  if (!slices.some(({ value }) => value > 0)) return <Hint>{t`Give items a price to see where the money goes.`}</Hint>
  return <Card><DonutChart title={t`This list by category`} totalLabel={t`Items`} slices={slices} /></Card>
}

function describeGap (gap) {
  if (gap === 0) return t`As planned`
  const amount = formatMoney(Math.abs(gap))
  return gap > 0 ? t`${amount} more` : t`${amount} less`
}

const describeBoth = (estimate, paid) => t`Estimate ${estimate} · Paid ${paid}`
const describeBefore = amount => t`${amount} in the period before`

function Comparison ({ items }) {
  const categories = useMemo(() => estimateAgainstPaid(items), [items])
  if (categories.length === 0) {
    return <Hint>{t`Enter the prices you pay while shopping to compare them with your estimates.`}</Hint>
  }
  return (
    <Card flush>
      {categories.map(({ category, estimate, paid }) => (
        <ListRow
          key={category}
          title={CATEGORY_NAMES[category]}
          subtitle={describeBoth(formatMoney(estimate), formatMoney(paid))}
          value={describeGap(paid - estimate)}
        />
      ))}
    </Card>
  )
}

export default function Insights ({ route }) {
  const list = useGroceryList(route.params)
  const { period } = list
  const dates = formatPeriod(period)
  const lists = useGroceryLists()
  const today = useToday()
  const spending = useMemo(() => spendingUpTo(period, lists, today), [period, lists, today])
  const [before, now] = spending.slice(-2).map(({ spent }) => spent)

  return (
    <Screen
      title={t`Grocery spending`}
      footer={<Button kind='secondary' icon={mdiTagOutline} onPress={() => goTo('GroceryPrices')}>{t`Prices you paid`}</Button>}
    >
      <Hero
        label={t`Spent, ${dates}`}
        figure={formatMoney(now ?? 0)}
        caption={before === null ? undefined : describeBefore(formatMoney(before))}
      />
      <AfterPaint>
        <Section title={LAST_SIX[period.kind]}><Spending spending={spending} /></Section>
        <Section title={t`This list by category`}><Categories list={list} /></Section>
        <Section title={t`Estimate against paid`}><Comparison items={list.items} /></Section>
      </AfterPaint>
    </Screen>
  )
}
