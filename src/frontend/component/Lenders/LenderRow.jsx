import { t } from '@lingui/core/macro'
import { memo } from 'react'
import { useThreads } from '../../hooks/useThreads.js'
import { icons } from '../../theme/icons.js'
import { Button, Card, Column, ListRow, Txt, goTo } from '../Common/index.js'
import { ThreadLinks } from '../Forum/ThreadLinks.jsx'
import { LenderFacts, SignalBadge, otherNamesOf } from './LenderFacts.jsx'

export const openLender = ({ id }) => goTo('Lender', { lenderId: id })

function WholeEntry ({ lender }) {
  const threads = useThreads({ lenderEntryId: lender.id })
  const otherNames = otherNamesOf(lender)
  return (
    <Column>
      <Card>
        <Column gap='xs'>
          <Txt variant='heading' tone='primary' role='heading' aria-level={2}>{lender.name}</Txt>
          {otherNames && <Txt variant='small' tone='muted'>{otherNames}</Txt>}
          <SignalBadge lender={lender} />
        </Column>
        <LenderFacts lender={lender} />
      </Card>
      <ThreadLinks label={t`Forum threads`} threads={threads.items} />
      <Button kind='secondary' onPress={() => openLender(lender)}>{t`Read or ask about this lender`}</Button>
    </Column>
  )
}

/** A search result. Only the very name that was typed shows its facts and threads at once. */
export const LenderRow = memo(function LenderRow ({ lender }) {
  if (lender.exact) return <WholeEntry lender={lender} />
  return (
    <Card flush>
      <ListRow title={lender.name} subtitle={otherNamesOf(lender)} endIcon={icons.next} onPress={() => openLender(lender)}>
        <SignalBadge lender={lender} />
      </ListRow>
    </Card>
  )
})
