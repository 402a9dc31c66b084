import { msg, t } from '@lingui/core/macro'
import { formatMonth } from '../../../shared/calendar.js'
import { guideNamed } from '../../../shared/guides/index.js'
import { FACTS_CHECKED, OFFICES } from '../../../shared/philippines.js'
import { Button, Card, DeadEnd, Row, Screen, Section, Txt, goTo } from '../Common/index.js'
import { ContactLink, OfficeList } from './OfficeList.jsx'

const NEXT_STEPS = {
  Documents: msg`Draft a letter`,
  PaydayPlan: msg`Plan this payday`,
  Roadmap: msg`Open the roadmap`,
  LoanChecker: msg`Check a lender`
}

export default function Guide ({ route: { params: { guideId } } }) {
  const guide = guideNamed(guideId)
  if (!guide) return <DeadEnd screenTitle={t`Guide`} title={t`There is no such guide.`} />

  const { title, paragraphs, sources, screen } = guide
  const offices = guide.offices.map(key => OFFICES.find(office => office.key === key))
  const month = formatMonth(FACTS_CHECKED)
  return (
    <Screen title={t`Guide`} footer={screen && <Button onPress={() => goTo(screen)}>{NEXT_STEPS[screen]}</Button>}>
      <Card>
        <Txt variant='title' tone='primary' role='heading' aria-level={2}>{title}</Txt>
        <Txt variant='small' tone='muted'>{t`From Ahon. General information as of ${month}, not legal advice.`}</Txt>
        {paragraphs.map(paragraph => <Txt key={paragraph.id}>{paragraph}</Txt>)}
      </Card>
      {offices.length > 0 && <Section title={t`Who to turn to`}><OfficeList offices={offices} /></Section>}
      <Section title={t`Sources`}>
        <Row wrap gap='xs'>{sources.map(source => <ContactLink key={source.href} {...source} />)}</Row>
      </Section>
    </Screen>
  )
}
