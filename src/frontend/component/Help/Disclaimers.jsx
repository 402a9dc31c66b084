import { Card, Screen } from '../Common/index.js'
import { DisclaimerText } from './DisclaimerText.jsx'

export default function Disclaimers () {
  return <Screen title='Disclaimers'><Card><DisclaimerText /></Card></Screen>
}
