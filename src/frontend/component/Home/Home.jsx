import { Screen } from '../Common/index.js'
import { ModuleTiles } from './ModuleTiles.jsx'

export default function Home () {
  return <Screen title='Ahon'><ModuleTiles /></Screen>
}
