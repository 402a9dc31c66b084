import { t } from '@lingui/core/macro'
import { Card, Screen } from '../Common/index.js'
import { DisclaimerText } from './DisclaimerText.jsx'

export default function Disclaimers () {
  return <Screen title={t`Disclaimers`}><Card><DisclaimerText /></Card></Screen>
}
