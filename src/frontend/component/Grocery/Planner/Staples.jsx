import { t } from '@lingui/core/macro'
import { mdiStarOutline } from '@mdi/js'
import { memo, useMemo } from 'react'
import { groupByCategory } from '../../../../shared/grocery/listing.js'
import { useStapleActions } from '../../../hooks/useGroceryActions.js'
import { useGroceryStaples } from '../../../hooks/useGroceryList.js'
import { icons } from '../../../theme/icons.js'
import { Card, EmptyState, Icon, IconButton, List, Row, Screen, Txt, showUndoBar } from '../../Common/index.js'
import { CATEGORY_ICONS } from '../categoryLooks.js'
import { QuantityStepper } from '../Parts/QuantityStepper.jsx'

const StapleRow = memo(function StapleRow ({ staple }) {
  const actions = useStapleActions()
  const { name } = staple
  const drop = () => showUndoBar(t`${name} is no longer a staple.`, actions.drop(staple).undo)
  return (
    <Card>
      <Row><Icon icon={CATEGORY_ICONS[staple.category]} size={20} /><Txt variant='strong'>{name}</Txt></Row>
      <Row>
        <QuantityStepper line={staple} onStep={actions.step} />
        <IconButton icon={icons.delete} tone='danger' label={t`Remove ${name} from staples`} onPress={drop} />
      </Row>
    </Card>
  )
})

const renderStaple = ({ item }) => <StapleRow staple={item} />

export default function Staples () {
  const staples = useGroceryStaples()
  const sorted = useMemo(() => groupByCategory(staples).flatMap(group => group.items), [staples])
  const empty = (
    <EmptyState
      icon={mdiStarOutline}
      title={t`No staples yet`}
      message={t`Tap an item on your list, then Staple. It will join each new list.`}
    />
  )
  return (
    <Screen title={t`Staples`} scroll={false}>
      <List
        data={sorted}
        renderItem={renderStaple}
        ListHeaderComponent={staples.length > 0 && <Txt tone='muted'>{t`These join each new list, at the prices you last paid.`}</Txt>}
        ListEmptyComponent={empty}
      />
    </Screen>
  )
}
