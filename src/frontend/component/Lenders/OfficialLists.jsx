import { t } from '@lingui/core/macro'
import { OFFICIAL_LISTS } from '../../../shared/lenders/officialLists.js'
import { Card, Row, Txt } from '../Common/index.js'
import { ContactLink } from '../Help/OfficeList.jsx'

export function OfficialLists () {
  return (
    <Card>
      <Txt variant='strong'>{t`Check the official lists too`}</Txt>
      <Txt variant='small' tone='muted'>
        {t`Entries here are dated facts, not a verdict. Registered does not mean safe, and missing here does not mean unregistered.`}
      </Txt>
      <Row wrap gap='xs'>
        {OFFICIAL_LISTS.map(({ title, url }) => <ContactLink key={url} href={url} label={title} />)}
      </Row>
    </Card>
  )
}
