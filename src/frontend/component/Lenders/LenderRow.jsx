import { memo } from 'react'
import { icons } from '../../theme/icons.js'
import { Button, Card, Column, ListRow, Txt, goTo } from '../Common/index.js'
import { LenderFacts, SignalBadge, otherNamesOf } from './LenderFacts.jsx'

export const openLender = ({ id }) => goTo('Lender', { lenderId: id })

/** A search result. Only the very name that was typed shows its facts at once. */
export const LenderRow = memo(function LenderRow ({ lender }) {
  const otherNames = otherNamesOf(lender)
  if (!lender.exact) {
    return (
      <Card flush>
        <ListRow title={lender.name} subtitle={otherNames} endIcon={icons.next} onPress={() => openLender(lender)}>
          <SignalBadge signal={lender.signal} />
        </ListRow>
      </Card>
    )
  }
  return (
    <Card>
      <Column gap='xs'>
        <Txt variant='heading' tone='primary' role='heading' aria-level={2}>{lender.name}</Txt>
        {otherNames && <Txt variant='small' tone='muted'>{otherNames}</Txt>}
        <SignalBadge signal={lender.signal} />
      </Column>
      <LenderFacts lender={lender} />
      <Button kind='secondary' onPress={() => openLender(lender)}>See forum threads</Button>
    </Card>
  )
})
