import { mdiCashOff, mdiHandHeartOutline, mdiIncognito, mdiScaleBalance } from '@mdi/js'
import { Card, ListRow, Section } from '../../Common/index.js'

const RULES = [
  { icon: mdiIncognito, title: 'Stay unknown', subtitle: 'No real names, phone numbers, e-mail addresses or profile links, yours or anyone’s. Collectors can join too.' },
  { icon: mdiHandHeartOutline, title: 'Be kind', subtitle: 'No shaming and no threats. Everyone here is trying.' },
  { icon: mdiCashOff, title: 'No loans or selling', subtitle: 'Never send money to a member. Report anyone who offers or asks.' },
  { icon: mdiScaleBalance, title: 'Check before you act', subtitle: 'Posts are members’ own experience, not legal or financial advice.' }
]

export function HouseRules () {
  return (
    <Section title='House rules'>
      <Card flush>{RULES.map(rule => <ListRow key={rule.title} {...rule} />)}</Card>
    </Section>
  )
}
