import { t } from '@lingui/core/macro'
import { dayOf, formatDay } from '../../../shared/calendar.js'
import { useDrafts } from '../../hooks/useDrafts.js'
import { icons } from '../../theme/icons.js'
import { Badge, Button, Card, Column, EmptyState, List, ListRow, Screen, goTo } from '../Common/index.js'
import { MODULES } from '../Main/modules.js'
import { HouseBanner } from '../Sponsor/HouseBanner.jsx'
import { SavedPdfs } from './SavedPdfs.jsx'

const ListEnd = () => <Column gap='lg'><SavedPdfs /><HouseBanner /></Column>

function renderDraft ({ item: { id, title, updatedAt, copyOf } }) {
  const day = formatDay(dayOf(updatedAt))
  return (
    <Card flush>
      <ListRow
        title={title}
        subtitle={t`Saved ${day}`}
        endIcon={icons.next}
        onPress={() => goTo('DocumentEditor', { draftId: id })}
      >
        {copyOf && <Badge tone='in'>{t`The other text, from two phones`}</Badge>}
      </ListRow>
    </Card>
  )
}

export default function Documents () {
  const drafts = useDrafts()
  const footer = <Button icon={icons.add} onPress={() => goTo('DocumentForm')}>{t`Write a letter`}</Button>
  return (
    <Screen title={t`Documents`} scroll={false} footer={footer}>
      <List
        data={drafts}
        renderItem={renderDraft}
        ListEmptyComponent={
          <EmptyState
            icon={MODULES.Documents.icon}
            title={t`No drafts yet.`}
            message={t`Propose a payment plan, dispute a charge or complain about a collector. Ahon fills in what it knows.`}
          />
        }
        ListFooterComponent={ListEnd}
      />
    </Screen>
  )
}
