import { mdiEmailOutline, mdiOpenInNew, mdiPhoneOutline } from '@mdi/js'
import { OFFICES } from '../../../shared/philippines.js'
import { Card, Chip, Column, Row, Txt } from '../Common/index.js'
import { openLink } from './openLink.js'

const ICON_BY_SCHEME = { tel: mdiPhoneOutline, mailto: mdiEmailOutline, https: mdiOpenInNew }

/** A phone number, e-mail address or web page, opened in the app that handles it. */
export function ContactLink ({ label, href }) {
  return <Chip icon={ICON_BY_SCHEME[href.split(':')[0]]} onPress={() => openLink(href)}>{label}</Chip>
}

export function OfficeList ({ offices = OFFICES }) {
  return (
    <Column>
      {offices.map(({ key, name, purpose, contacts }) => (
        <Card key={key}>
          <Column gap='none'>
            <Txt variant='strong'>{name}</Txt>
            <Txt variant='small' tone='muted'>{purpose}</Txt>
          </Column>
          <Row wrap gap='xs'>{contacts.map(contact => <ContactLink key={contact.href} {...contact} />)}</Row>
        </Card>
      ))}
    </Column>
  )
}
