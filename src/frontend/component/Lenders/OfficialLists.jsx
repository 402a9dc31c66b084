import { msg } from '@lingui/core/macro'
import { OFFICIAL_LISTS } from '../../../shared/lenders/officialLists.js'
import { Card, Column, More, Row, Txt } from '../Common/index.js'
import { ContactLink } from '../Help/OfficeList.jsx'

const TITLE = msg`Check the official lists too`
const CAUTION = msg`Entries here are dated facts, not a verdict. Registered does not mean safe, and missing here does not mean unregistered.`

const Links = () => (
  <Row wrap gap='xs'>
    {OFFICIAL_LISTS.map(({ title, url }) => <ContactLink key={url} href={url} label={title} />)}
  </Row>
)

export const OfficialLists = () => (
  <Card>
    <Txt variant='strong'>{TITLE}</Txt>
    <Txt variant='small' tone='muted'>{CAUTION}</Txt>
    <Links />
  </Card>
)

/** For above the entries, which the whole card would push off a small screen. */
export const FoldedOfficialLists = () => (
  <Column gap='none'>
    <Txt variant='small' tone='muted'>{CAUTION}</Txt>
    <More label={TITLE}><Links /></More>
  </Column>
)
