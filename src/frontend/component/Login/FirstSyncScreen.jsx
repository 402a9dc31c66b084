import { useSync } from '../../hooks/useSync.js'
import { icons } from '../../theme/icons.js'
import { Button, EmptyState, Loading, PlainScreen } from '../Common/index.js'

export default function FirstSyncScreen ({ onGoAhead }) {
  const { failing, syncNow } = useSync()
  if (!failing) return <PlainScreen><Loading label='Getting your records' /></PlainScreen>

  return (
    <PlainScreen>
      <EmptyState icon={icons.offline} title='Needs internet.' message='Your saved records have not reached this phone yet. They will appear once you are connected.'>
        <Button onPress={syncNow}>Retry</Button>
        <Button kind='quiet' onPress={onGoAhead}>Continue without them</Button>
      </EmptyState>
    </PlainScreen>
  )
}
