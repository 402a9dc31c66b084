import { t } from '@lingui/core/macro'
import { Suspense, lazy } from 'react'
import { AfterPaint, Txt } from '../Common/index.js'

function NotDownloaded () {
  return <Txt variant='small' tone='muted' centered>{t`Reload with internet to draw this chart.`}</Txt>
}

// One download for all three, because what two lazy modules share would move into the first download.
const lazyMarks = pick => lazy(() => import('./drawing/index.js').then(
  drawing => ({ default: pick(drawing) }),
  () => ({ default: NotDownloaded })
))

const MARKS = {
  lines: lazyMarks(drawing => drawing.Lines),
  bars: lazyMarks(drawing => drawing.Bars),
  ring: lazyMarks(drawing => drawing.Ring)
}

/** A chart's lines, bars or ring. The chart library is large, so it loads only after the screen has been drawn. */
export function Marks ({ kind, ...props }) {
  const Drawing = MARKS[kind]
  return <AfterPaint><Suspense><Drawing {...props} /></Suspense></AfterPaint>
}
