import { msg, t } from '@lingui/core/macro'
import { mdiCashOff, mdiHandHeartOutline, mdiIncognito, mdiScaleBalance } from '@mdi/js'
import { themedStyles } from '../../../styles/themedStyles.js'
import { Card, ListRow, Section } from '../../Common/index.js'

const useStyles = themedStyles(({ space }) => ({ card: { gap: space.xs, paddingVertical: space.sm } }))

const RULES = [
  {
    icon: mdiIncognito,
    title: msg`Stay unknown`,
    subtitle: msg`No real names or contact details, yours or anyone’s. Collectors can join too.`
  },
  { icon: mdiHandHeartOutline, title: msg`Be kind`, subtitle: msg`No shaming and no threats.` },
  {
    icon: mdiCashOff,
    title: msg`No loans or selling`,
    subtitle: msg`Never send money to a member. Report anyone who offers or asks.`
  },
  {
    icon: mdiScaleBalance,
    title: msg`Check before you act`,
    subtitle: msg`Posts are members’ own experience, not legal or financial advice.`
  }
]

export function HouseRules () {
  const styles = useStyles()
  return (
    <Section title={t`House rules`}>
      <Card flush style={styles.card}>{RULES.map(rule => <ListRow dense key={rule.icon} {...rule} />)}</Card>
    </Section>
  )
}
