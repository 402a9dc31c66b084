import { t } from '@lingui/core/macro'
import { mdiCartPlus } from '@mdi/js'
import { icons } from '../../theme/icons.js'
import { BudgetHomeCard } from '../Budget/HomeCard.jsx'
import { AfterPaint, ListRow, Screen, goTo } from '../Common/index.js'
import { RoadmapHomeCard } from '../Roadmap/HomeCard.jsx'
import { SampleCard } from '../Roadmap/SampleCard.jsx'
import { HouseBanner } from '../Sponsor/HouseBanner.jsx'
import { HomeBand } from './HomeBand.jsx'
import { ModuleTiles } from './ModuleTiles.jsx'
import { NextDues } from './NextDues.jsx'

export default function Home () {
  return (
    <Screen>
      <HomeBand />
      <SampleCard />
      <BudgetHomeCard>
        <ListRow
          dense
          icon={mdiCartPlus}
          title={t`Bought groceries`}
          endIcon={icons.add}
          onPress={() => goTo('GroceryBought')}
        />
      </BudgetHomeCard>
      <NextDues />
      <AfterPaint>
        <RoadmapHomeCard />
        <ModuleTiles />
        <HouseBanner />
      </AfterPaint>
    </Screen>
  )
}
