import { dayOf, formatDay } from '../../../shared/calendar.js'
import { useDrafts } from '../../hooks/useDrafts.js'
import { icons } from '../../theme/icons.js'
import { Button, Card, EmptyState, List, ListRow, Screen, goTo } from '../Common/index.js'
import { MODULES } from '../Main/modules.js'
import { HouseBanner } from '../Sponsor/HouseBanner.jsx'

const renderDraft = ({ item: { id, title, updatedAt } }) => (
  <Card flush>
    <ListRow title={title} subtitle={`Saved ${formatDay(dayOf(updatedAt))}`} endIcon={icons.next} onPress={() => goTo('DocumentEditor', { draftId: id })} />
  </Card>
)

export default function Documents () {
  const drafts = useDrafts()
  return (
    <Screen title='Documents' scroll={false} footer={<Button icon={icons.add} onPress={() => goTo('DocumentForm')}>Write a letter</Button>}>
      <List
        data={drafts}
        renderItem={renderDraft}
        ListEmptyComponent={
          <EmptyState icon={MODULES.Documents.icon} title='No drafts yet.' message='Propose a payment plan, dispute a charge or complain about a collector. Ahon fills in what it knows.' />
        }
        ListFooterComponent={HouseBanner}
      />
    </Screen>
  )
}
