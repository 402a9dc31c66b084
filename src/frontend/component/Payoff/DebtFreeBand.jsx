import { t } from '@lingui/core/macro'
import { memo } from 'react'
import { Band, Txt } from '../Common/index.js'
import { describeAssumption, describeDate, describeNeed, describeSetAside, describeWait } from './wording.js'

/** A roadmap's debt-free date, with what it counts on. */
export const DebtFreeBand = memo(function DebtFreeBand ({ roadmap, debts, isPlan, children }) {
  const notes = [
    roadmap.freeOn && describeAssumption(roadmap, isPlan),
    roadmap.freeOn && describeWait(roadmap),
    describeSetAside(debts)
  ]
  const need = roadmap.freeOn && describeNeed(roadmap, debts)
  return (
    <Band label={t`Debt-free date`} figure={describeDate(roadmap)}>
      {notes.some(Boolean) && <Txt variant='small' tone='muted'>{notes.filter(Boolean).join(' ')}</Txt>}
      {need && <Txt variant='small'>{need}</Txt>}
      {children}
    </Band>
  )
})
