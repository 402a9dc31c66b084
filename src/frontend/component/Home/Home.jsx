import { openDebts, totalOwed } from '../../../shared/debts/debt.js'
import { formatMoney } from '../../../shared/money.js'
import { countOf } from '../../../shared/text.js'
import { useDebts } from '../../hooks/useDebts.js'
import { icons } from '../../theme/icons.js'
import { BudgetHomeCard } from '../Budget/HomeCard.jsx'
import { AfterPaint, Button, Hero, Screen, goTo } from '../Common/index.js'
import { DuesHomeCard } from '../Debts/HomeCard.jsx'
import { RoadmapHomeCard } from '../Roadmap/HomeCard.jsx'
import { SampleCard } from '../Roadmap/SampleCard.jsx'
import { HouseBanner } from '../Sponsor/HouseBanner.jsx'
import { ModuleTiles } from './ModuleTiles.jsx'

function describeDebts (debts) {
  if (debts.length === 0) return 'Add a debt to see your way out.'
  const active = openDebts(debts).length
  const paid = debts.filter(({ balance }) => balance === 0).length
  if (active === 0) return 'Nothing left to pay.'
  return `${countOf(active, 'debt')} to go${paid > 0 ? `, ${paid} paid off` : ''}`
}

function TotalDebt () {
  const debts = useDebts()
  return (
    <Hero label='Total debt' figure={formatMoney(totalOwed(debts))} caption={describeDebts(debts)}>
      {debts.length === 0 && <Button icon={icons.add} onPress={() => goTo('DebtForm')}>Add your first debt</Button>}
    </Hero>
  )
}

export default function Home () {
  return (
    <Screen title='Ahon'>
      <TotalDebt />
      <SampleCard />
      <BudgetHomeCard />
      <DuesHomeCard />
      <AfterPaint>
        <RoadmapHomeCard />
        <ModuleTiles />
        <HouseBanner />
      </AfterPaint>
    </Screen>
  )
}
