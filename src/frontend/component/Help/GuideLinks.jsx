import { t } from '@lingui/core/macro'
import { mdiBookOpenVariantOutline } from '@mdi/js'
import { icons } from '../../theme/icons.js'
import { Card, Column, ListRow, Txt, goTo } from '../Common/index.js'

/** Rows that open guides. They say that they are the app's own, so that none passes for a member's post. */
export function GuideLinks ({ guides, title = t`Guides from Ahon` }) {
  return guides.length > 0 && (
    <Column gap='xs'>
      <Txt variant='label' tone='primary'>{title}</Txt>
      <Card flush>
        {guides.map(guide => (
          <ListRow
            dense={guides.length > 1}
            key={guide.id}
            icon={mdiBookOpenVariantOutline}
            title={guide.title}
            endIcon={icons.next}
            onPress={() => goTo('Guide', { guideId: guide.id })}
          />
        ))}
      </Card>
    </Column>
  )
}
