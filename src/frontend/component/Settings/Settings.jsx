import { msg, t } from '@lingui/core/macro'
import { mdiCardAccountDetailsOutline, mdiLockOutline, mdiOpenInNew, mdiScaleBalance, mdiShieldLockOutline } from '@mdi/js'
import { useLock } from '../../hooks/useLock.js'
import { openServerPage } from '../../hooks/useOperatorContact.js'
import { useProfile } from '../../hooks/useProfile.js'
import { useThemeChoice } from '../../hooks/useThemeChoice.js'
import { icons } from '../../theme/icons.js'
import { AfterPaint, Card, ChoiceField, LanguageChoice, ListRow, Screen, Section, goTo } from '../Common/index.js'
import { PayCycleRow } from '../Payday/PayCycleRow.jsx'
import { ReminderSettings } from '../Reminders/ReminderSettings.jsx'
import { AccountRows, FormerRecordsRow } from './AccountRows.jsx'
import { ExportRow, SyncRows } from './DataRows.jsx'
import { ExactAlarmsRow } from './ExactAlarmsRow.jsx'

const THEME_OPTIONS = [
  { value: 'system', label: msg`Same as phone` },
  { value: 'light', label: msg`Light` },
  { value: 'dark', label: msg`Dark` }
]

const LinkRow = ({ name, ...row }) => <ListRow endIcon={icons.next} onPress={() => goTo(name)} {...row} />

export default function Settings () {
  const { profile } = useProfile()
  const { settings: lock } = useLock()
  const [theme, setTheme] = useThemeChoice()

  return (
    <Screen title={t`Settings`}>
      <Card flush>
        <LinkRow
          name='Profile'
          icon={mdiCardAccountDetailsOutline}
          title={t`Profile`}
          subtitle={profile.fullName ?? t`Your name and address, for letters`}
        />
        <PayCycleRow />
        <LinkRow
          name='AppLock'
          icon={mdiLockOutline}
          title={t`App lock`}
          subtitle={lock ? t`On for this phone` : t`Off. Set a PIN if you share this phone.`}
        />
      </Card>
      <ChoiceField label={t`Theme`} options={THEME_OPTIONS} value={theme} onChange={setTheme} />
      <LanguageChoice />
      <AfterPaint>
        <Section title={t`Reminders`}>
          <ReminderSettings />
          <ExactAlarmsRow />
        </Section>
        <Section title={t`Your data`}>
          <Card flush>
            <SyncRows />
            <FormerRecordsRow />
            <ExportRow />
            <ListRow
              icon={mdiShieldLockOutline}
              title={t`Privacy`}
              subtitle={t`What is kept, and who sees it`}
              endIcon={mdiOpenInNew}
              onPress={() => openServerPage('/privacy')}
            />
            <LinkRow name='Disclaimers' icon={mdiScaleBalance} title={t`Disclaimers`} subtitle={t`What Ahon is and is not`} />
          </Card>
        </Section>
        <Section title={t`Account`}>
          <Card flush><AccountRows /></Card>
        </Section>
      </AfterPaint>
    </Screen>
  )
}
