import { t } from '@lingui/core/macro'
import { Band } from './Band.jsx'
import { Txt } from './Txt.jsx'

/** Stands in for a Band until the first sync. An empty phone does not mean that the figure is ₱0.00. */
export function UnknownBand ({ label, reason }) {
  return (
    <Band label={label} figure={t`Not known yet`}>
      <Txt variant='small'>{reason ?? t`Your saved records have not reached this phone yet. Ahon will keep trying.`}</Txt>
    </Band>
  )
}
