import { FACTS_CHECKED, PROTECTIONS } from '../../../shared/philippines.js'
import { AfterPaint, Button, Notice, Row, Screen, Section, Txt, UnfoldingRow, goTo } from '../Common/index.js'
import { ContactLink, OfficeList } from './OfficeList.jsx'

export default function Help () {
  return (
    <Screen title='Help'>
      <Notice>For legal, financial or urgent matters, turn to a professional or one of these offices. This is general information as of {FACTS_CHECKED}.</Notice>
      <Section title='Who to turn to'><OfficeList /></Section>
      <AfterPaint>
        <Section title='Your rights as a borrower'>
          {PROTECTIONS.map(({ title, text, source }) => (
            <UnfoldingRow key={title} title={title}>
              <Txt>{text}</Txt>
              {source && <Row><ContactLink {...source} /></Row>}
            </UnfoldingRow>
          ))}
        </Section>
        <Button kind='secondary' onPress={() => goTo('Disclaimers')}>What Ahon is and is not</Button>
      </AfterPaint>
    </Screen>
  )
}
