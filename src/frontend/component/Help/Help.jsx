import { t } from '@lingui/core/macro'
import { formatMonth } from '../../../shared/calendar.js'
import { GUIDES } from '../../../shared/guides/index.js'
import { CRISIS_LINE, FACTS_CHECKED, OFFICES } from '../../../shared/philippines.js'
import { useOperatorContact } from '../../hooks/useOperatorContact.js'
import { AfterPaint, Button, Screen, Section, Txt, goTo } from '../Common/index.js'
import { GuideLinks } from './GuideLinks.jsx'
import { OfficeList } from './OfficeList.jsx'

const URGENT_OFFICES = OFFICES.filter(({ key }) => key === 'emergency' || key === CRISIS_LINE.key)
const OTHER_OFFICES = OFFICES.filter(office => !URGENT_OFFICES.includes(office))

function OperatorContact () {
  const contact = useOperatorContact()
  return contact
    ? <Txt variant='small' tone='muted' selectable>{t`For questions about Ahon or your data: ${contact}`}</Txt>
    : null
}

export default function Help () {
  const month = formatMonth(FACTS_CHECKED)
  return (
    <Screen title={t`Help`}>
      <OfficeList offices={URGENT_OFFICES} />
      <GuideLinks guides={GUIDES} />
      <AfterPaint>
        <Section title={t`Who to turn to`}>
          <Txt variant='small' tone='muted'>
            {t`For legal, financial or urgent matters, turn to a professional or one of these offices. This is general information as of ${month}.`}
          </Txt>
          <OfficeList offices={OTHER_OFFICES} />
        </Section>
        <Button kind='secondary' onPress={() => goTo('Disclaimers')}>{t`What Ahon is and is not`}</Button>
        <OperatorContact />
      </AfterPaint>
    </Screen>
  )
}
