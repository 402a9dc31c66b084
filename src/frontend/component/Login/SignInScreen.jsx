import { msg, t } from '@lingui/core/macro'
import { mdiAccountGroupOutline, mdiCalendarCheckOutline, mdiCartOutline, mdiGoogle } from '@mdi/js'
import { useState } from 'react'
import { openServerPage } from '../../hooks/useOperatorContact.js'
import { useSession } from '../../hooks/useSession.js'
import { useSignIn } from '../../hooks/useSignIn.js'
import { GoogleButton } from '../../platform/GoogleButton'
import { Button, Column, Hero, Icon, LanguageChoice, Notice, PlainScreen, Row, Sheet, TextField, Txt } from '../Common/index.js'
import { DISCLAIMER_SUMMARY, DisclaimerText } from '../Help/DisclaimerText.jsx'

const PROMISES = [
  { icon: mdiCalendarCheckOutline, words: msg`See what you owe and what is due` },
  { icon: mdiCartOutline, words: msg`Plan each payday and grocery trip` },
  { icon: mdiAccountGroupOutline, words: msg`Ask others without giving your name` }
]

const NOTICES = {
  ended: msg`Your sign-in has ended. Your records are still on this phone. Sign in again to open them.`,
  endedEverywhere: msg`You are signed out everywhere. Your records are still on this phone.`,
  removed: msg`You are signed out, and your records are off this phone.`,
  notRemoved: msg`You are signed out, but your records could not be removed from this phone. Sign in and try again.`,
  deletionRequested: msg`Your account will be deleted, and its records are off this phone. To change your mind, sign in within four weeks.`,
  awaitsErasure: msg`Your account will be deleted. Its records are still on this phone. Sign in to cancel that, or to remove them.`
}

function Introduction () {
  return (
    <Hero label={t`For Filipino borrowers`} figure={t`Out of debt, one payday at a time`}>
      {PROMISES.map(({ icon, words }) => (
        <Row key={words.id} gap='md'><Icon icon={icon} size={20} /><Txt variant='small'>{words}</Txt></Row>
      ))}
    </Hero>
  )
}

function DisclaimerSummary () {
  const [open, setOpen] = useState(false)
  return (
    <Column gap='none'>
      <Txt variant='small' tone='muted' centered>{DISCLAIMER_SUMMARY}</Txt>
      <Row wrap style={{ justifyContent: 'center' }}>
        <Button kind='quiet' onPress={() => setOpen(true)}>{t`Read the full disclaimer`}</Button>
        <Button kind='quiet' onPress={() => openServerPage('/privacy')}>{t`Privacy`}</Button>
      </Row>
      {open && <Sheet title={t`Disclaimer`} onClose={() => setOpen(false)}><DisclaimerText /></Sheet>}
    </Column>
  )
}

export default function SignInScreen () {
  const { notice } = useSession()
  const { method, busy, error, needsCode, signInLocally, signInWithGoogle, reportGoogleFailure } = useSignIn()
  const [name, setName] = useState('')
  const [code, setCode] = useState('')
  const isLocal = method?.mode === 'local'

  const submitLocally = () => signInLocally(name, code)
  const button = onPress => <Button icon={mdiGoogle} busy={busy} onPress={onPress}>{t`Continue with Google`}</Button>
  const typedPlainly = { autoCapitalize: 'none', autoCorrect: false, onSubmitEditing: submitLocally }

  return (
    <PlainScreen>
      {notice && <Notice tone={notice === 'notRemoved' ? 'danger' : undefined}>{NOTICES[notice]}</Notice>}
      <Introduction />
      <LanguageChoice />
      <Column gap='md' style={{ marginTop: 'auto' }}>
        {isLocal && (
          <Notice tone='muted'>
            {t`Local mode: this server is a trial on your own machine, and Google is not contacted.`}
          </Notice>
        )}
        {isLocal && needsCode && (
          <TextField
            label={t`Sign-in code`}
            hint={t`It ends the link that the server printed.`}
            value={code}
            onChange={setCode}
            {...typedPlainly}
          />
        )}
        {error && <Notice tone='danger' title={t`Could not sign in`}>{error.message}</Notice>}
        {method?.mode === 'public'
          ? (
            <GoogleButton clientId={method.googleWebClientId} onToken={signInWithGoogle} onError={reportGoogleFailure}>
              {button}
            </GoogleButton>
            )
          : button(submitLocally)}
        {isLocal && (
          <TextField
            label={t`Name`}
            placeholder='borrower'
            hint={t`Optional. Each name is its own account. Try “moderator”.`}
            value={name}
            onChange={setName}
            {...typedPlainly}
          />
        )}
        <DisclaimerSummary />
      </Column>
    </PlainScreen>
  )
}
