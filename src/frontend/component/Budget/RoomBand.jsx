import { t } from '@lingui/core/macro'
import { formatMoney } from '../../../shared/money.js'
import { space } from '../../theme/sizes.js'
import { Band, Column, Row, Term, Txt } from '../Common/index.js'

// The info button's target is larger than its icon, and may reach into the band's padding.
const TIGHT = { marginVertical: -space.sm, marginRight: -space.md }
const OTHER_TERMS = ['capacity', 'minimum']

/** A budget's room or shortfall, with the two figures that it is the difference of. */
export function RoomBand ({ budget: { room, capacity, minimums, minimumsExceedCapacity } }) {
  const isShort = room < 0
  const amount = formatMoney(minimums)
  return (
    <Band
      alert={isShort}
      label={isShort ? t`Shortfall` : t`Room`}
      figure={formatMoney(Math.abs(room))}
      facts={[{ label: t`Payment capacity`, value: formatMoney(capacity) }]}
    >
      <Row gap='none'>
        <Column grow gap='none'>
          {minimumsExceedCapacity && <Txt variant='label' tone='danger'>{t`Your minimums exceed capacity.`}</Txt>}
          <Txt variant='small'>{t`Minimums due: ${amount}`}</Txt>
        </Column>
        <Term name={isShort ? 'shortfall' : 'room'} also={OTHER_TERMS} style={TIGHT} />
      </Row>
    </Band>
  )
}
