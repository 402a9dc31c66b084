import { mdiFlagOutline } from '@mdi/js'
import { formatDay } from '../../../shared/calendar.js'
import { REGISTRATION_LABELS, SIGNAL_LABELS } from '../../../shared/lenders/entry.js'
import { icons } from '../../theme/icons.js'
import { Badge, Column, Fact, Icon, Row, Txt } from '../Common/index.js'
import { ContactLink } from '../Help/OfficeList.jsx'

const SIGNAL_LOOKS = {
  low: { tone: 'in', icon: icons.info },
  caution: { tone: 'warning', icon: icons.alert },
  high: { tone: 'danger', icon: mdiFlagOutline }
}

const siteOf = url => url.split('/')[2].replace(/^www\./, '')

export const otherNamesOf = ({ aliases }) => (aliases.length > 0 ? `Also called ${aliases.join(', ')}` : undefined)

export const SignalBadge = ({ signal }) => <Badge {...SIGNAL_LOOKS[signal]}>{SIGNAL_LABELS[signal]}</Badge>

/** All that an entry says, for the inside of a Card. */
export function LenderFacts ({ lender }) {
  const { registrationStatus, registrationNote, redFlags, links, checkedOn } = lender
  return (
    <>
      <Fact label='Registration' value={REGISTRATION_LABELS[registrationStatus]} />
      {registrationNote ? <Txt variant='small'>{registrationNote}</Txt> : null}
      <Fact label='Red flags' value={redFlags.length > 0 ? String(redFlags.length) : 'None recorded'} />
      {redFlags.map((flag, index) => (
        <Row top key={index}>
          <Icon icon={mdiFlagOutline} size={20} tone='danger' />
          <Txt variant='small' grow>{flag}</Txt>
        </Row>
      ))}
      <Fact label='Checked' value={checkedOn ? formatDay(checkedOn) : 'Date not given'} />
      {links.length > 0 && (
        <Column gap='xs'>
          <Txt tone='muted'>Sources</Txt>
          <Row wrap gap='xs'>{links.map((url, index) => <ContactLink key={index} href={url} label={siteOf(url)} />)}</Row>
        </Column>
      )}
    </>
  )
}
