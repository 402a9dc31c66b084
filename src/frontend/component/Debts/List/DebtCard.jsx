import { t } from '@lingui/core/macro'
import { memo, useState } from 'react'
import { formatMoney } from '../../../../shared/money.js'
import { View } from '../../../platform/primitives'
import { themedStyles } from '../../../styles/themedStyles.js'
import { icons } from '../../../theme/icons.js'
import { Button, Card, Column, Icon, Row, RowDetail, Touch, Txt, goTo } from '../../Common/index.js'
import { DebtProgress } from '../DebtProgress.jsx'
import { describeStanding } from '../dueWords.js'
import { EntryShortcuts } from '../EntryShortcuts.jsx'
import { describeRate, describeSchedule } from '../termWords.js'

const QUICK_ENTRIES = 3

const useStyles = themedStyles(({ space }) => ({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingTop: space.xs
  },
  // The balance drops under the name when large text leaves no room beside it.
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  balance: { alignItems: 'flex-end' },
  foot: { paddingLeft: space.md, paddingRight: space.sm, paddingTop: 2, paddingBottom: 6 },
  amounts: { rowGap: 0, columnGap: space.md }
}))

function describeMinimum (nextDue, { brief }) {
  if (!nextDue) return t`No payment set`
  const amount = formatMoney(nextDue.left)
  return nextDue.paid > 0 && !brief ? t`Minimum: ${amount} left` : t`Minimum ${amount}`
}

function Amounts ({ debt }) {
  const styles = useStyles()
  const { nextDue, overdueAmount } = debt
  // The line above already says that the minimum is overdue.
  const isMoreOverdue = overdueAmount > 0 && (!debt.overdueSince || overdueAmount !== nextDue.left)
  const overdue = formatMoney(overdueAmount)
  return (
    <Row wrap style={styles.amounts}>
      <Txt variant='caption'>{describeMinimum(nextDue, { brief: isMoreOverdue })}</Txt>
      {isMoreOverdue && <Txt variant='caption' tone='danger'>{t`Overdue ${overdue}`}</Txt>}
    </Row>
  )
}

/** Lender, next due, balance, minimum and progress in two short rows, which unfold into the debt's actions. */
export const DebtCard = memo(function DebtCard ({ debt }) {
  const styles = useStyles()
  const [open, setOpen] = useState(false)
  const { id: debtId, lenderName: lender } = debt
  const { words, tone } = describeStanding(debt)
  const isActive = debt.status === 'active'
  return (
    <Card flush testID='debt'>
      <Touch aria-expanded={open} style={styles.head} onPress={() => setOpen(!open)}>
        <Row grow wrap>
          <View style={styles.name}>
            <Txt variant='strong' numberOfLines={open ? undefined : 1}>{lender}</Txt>
            <Txt variant='caption' tone={tone}>{words}</Txt>
          </View>
          <View style={styles.balance}>
            <Txt variant='caption' tone='muted'>{t`Balance`}</Txt>
            <Txt variant='strong'>{formatMoney(debt.balance)}</Txt>
          </View>
        </Row>
        <Icon icon={open ? icons.fold : icons.unfold} size={20} tone='muted' />
      </Touch>
      <Row style={styles.foot}>
        <Column gap='xs' grow>
          {isActive && <Amounts debt={debt} />}
          <DebtProgress debt={debt} />
        </Column>
        {isActive && (
          <Button
            kind={tone === 'muted' ? 'secondary' : 'primary'}
            label={t`Pay ${lender}`}
            onPress={() => goTo('PaymentForm', { debtId })}
          >
            {t`Pay`}
          </Button>
        )}
      </Row>
      {open && (
        <RowDetail>
          <Txt variant='small'>{`${describeSchedule(debt, debt.today)} · ${describeRate(debt)}`}</Txt>
          <Button kind='secondary' onPress={() => goTo('DebtDetail', { debtId })}>{t`History and details`}</Button>
          <EntryShortcuts debt={debt} most={QUICK_ENTRIES} />
        </RowDetail>
      )}
    </Card>
  )
})
