import { t } from '@lingui/core/macro'
import { mdiFlagOutline } from '@mdi/js'
import { formatDay } from '../../../shared/calendar.js'
import { siteOf } from '../../../shared/forum/links.js'
import { REGISTRATION_LABELS, WARNING_LABELS, warningOf } from '../../../shared/lenders/entry.js'
import { icons } from '../../theme/icons.js'
import { Badge, Column, Fact, Icon, Row, Txt } from '../Common/index.js'
import { ContactLink } from '../Help/OfficeList.jsx'

const WARNING_LOOKS = {
  none: { tone: 'muted', icon: icons.info },
  low: { tone: 'in', icon: icons.info },
  caution: { tone: 'warning', icon: icons.alert },
  high: { tone: 'danger', icon: mdiFlagOutline }
}

export function otherNamesOf ({ aliases }) {
  const names = aliases.join(', ')
  return names ? t`Also called ${names}` : undefined
}

export function SignalBadge ({ lender }) {
  const warning = warningOf(lender)
  return <Badge {...WARNING_LOOKS[warning]}>{WARNING_LABELS[warning]}</Badge>
}

/** All that an entry says, for the inside of a Card. */
export function LenderFacts ({ lender }) {
  const { registrationStatus, registrationNote, redFlags, links, checkedOn } = lender
  return (
    <>
      <Fact label={t`Registration`} value={REGISTRATION_LABELS[registrationStatus]} />
      {registrationNote ? <Txt variant='small'>{registrationNote}</Txt> : null}
      <Fact label={t`Red flags`} value={redFlags.length > 0 ? String(redFlags.length) : t`None recorded`} />
      {warningOf(lender) === 'none' && (
        <Txt variant='small'>
          {t`We know of no action by an office against this lender. That is not a promise that it is safe.`}
        </Txt>
      )}
      {redFlags.map((flag, index) => (
        <Row top key={index}>
          <Icon icon={mdiFlagOutline} size={20} tone='danger' />
          <Txt variant='small' grow>{flag}</Txt>
        </Row>
      ))}
      <Fact label={t`Checked`} value={checkedOn ? formatDay(checkedOn) : t`Date not given`} />
      {links.length > 0 && (
        <Column gap='xs'>
          <Txt tone='muted'>{t`Sources`}</Txt>
          <Row wrap gap='xs'>{links.map((url, index) => <ContactLink key={index} href={url} label={siteOf(url)} />)}</Row>
        </Column>
      )}
    </>
  )
}
