import { mdiCardAccountDetailsOutline, mdiLockOutline, mdiScaleBalance } from '@mdi/js'
import { useLock } from '../../hooks/useLock.js'
import { useProfile } from '../../hooks/useProfile.js'
import { useSession } from '../../hooks/useSession.js'
import { useThemeChoice } from '../../hooks/useThemeChoice.js'
import { icons } from '../../theme/icons.js'
import { AfterPaint, Card, ChoiceField, ListRow, Screen, Section, goTo } from '../Common/index.js'
import { PAY_FREQUENCY_OPTIONS, PERIOD_HINT_BY_PAY_FREQUENCY } from '../Login/payFrequencies.js'
import { ReminderSettings } from '../Reminders/ReminderSettings.jsx'
import { DeletionRow, SignOutRow } from './AccountRows.jsx'
import { ExportRow, SyncRows } from './DataRows.jsx'

const THEME_OPTIONS = [{ value: 'system', label: 'Same as phone' }, { value: 'light', label: 'Light' }, { value: 'dark', label: 'Dark' }]

const LinkRow = ({ to, ...row }) => <ListRow endIcon={icons.next} onPress={() => goTo(to)} {...row} />

export default function Settings () {
  const { user } = useSession()
  const { profile, updateProfile } = useProfile()
  const { settings: lock } = useLock()
  const [theme, setTheme] = useThemeChoice()

  return (
    <Screen title='Settings'>
      <Card flush>
        <LinkRow to='Profile' icon={mdiCardAccountDetailsOutline} title='Profile' subtitle={profile.fullName ?? 'Your name and address, for letters'} />
        <LinkRow to='AppLock' icon={mdiLockOutline} title='App lock' subtitle={lock ? 'On for this phone' : 'Off. For a shared phone.'} />
      </Card>
      <ChoiceField
        label='Pay frequency'
        hint={PERIOD_HINT_BY_PAY_FREQUENCY[profile.payFrequency]}
        options={PAY_FREQUENCY_OPTIONS}
        value={profile.payFrequency}
        onChange={payFrequency => updateProfile({ payFrequency })}
      />
      <ChoiceField label='Theme' options={THEME_OPTIONS} value={theme} onChange={setTheme} />
      <AfterPaint>
        <Section title='Reminders'><ReminderSettings /></Section>
        <Section title='Your data'>
          <Card flush>
            <SyncRows />
            <ExportRow />
            <LinkRow to='Disclaimers' icon={mdiScaleBalance} title='Disclaimers' subtitle='What Ahon is and is not' />
          </Card>
        </Section>
        <Section title='Account'>
          <Card flush>
            <SignOutRow name={user.displayName} />
            <DeletionRow />
          </Card>
        </Section>
      </AfterPaint>
    </Screen>
  )
}
