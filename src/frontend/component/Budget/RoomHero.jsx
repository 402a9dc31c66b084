import { formatMoney } from '../../../shared/money.js'
import { Hero } from '../Common/index.js'

/** A budget's room, or in red its shortfall. */
export function RoomHero ({ room, children }) {
  const isShort = room < 0
  return (
    <Hero
      alert={isShort}
      label={isShort ? 'Shortfall' : 'Room'}
      figure={formatMoney(Math.abs(room))}
      caption={`${isShort ? 'Still needed for' : 'Left after'} savings, expenses and minimums`}
    >
      {children}
    </Hero>
  )
}
