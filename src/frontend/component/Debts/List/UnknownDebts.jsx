import { t } from '@lingui/core/macro'
import { UnknownBand } from '../../Common/index.js'

/** A debt that is typed again before the first sync would count twice. */
export function UnknownDebts ({ label }) {
  const reason = t`Debts that you saved before will show here when they reach this phone. Do not add them again.`
  return <UnknownBand label={label} reason={reason} />
}
