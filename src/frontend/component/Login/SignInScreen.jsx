import { mdiAccountGroupOutline, mdiCalendarCheckOutline, mdiCartOutline, mdiGoogle } from '@mdi/js'
import { useState } from 'react'
import { useSession } from '../../hooks/useSession.js'
import { useSignIn } from '../../hooks/useSignIn.js'
import { GoogleButton } from '../../platform/GoogleButton'
import { Button, Column, Hero, Icon, Notice, PlainScreen, Row, Sheet, TextField, Txt } from '../Common/index.js'
import { DISCLAIMER_SUMMARY, DisclaimerText } from '../Help/DisclaimerText.jsx'

const PROMISES = [
  { icon: mdiCalendarCheckOutline, words: 'See what you owe and what is due' },
  { icon: mdiCartOutline, words: 'Plan each payday and grocery trip' },
  { icon: mdiAccountGroupOutline, words: 'Ask others without giving your name' }
]

function Introduction () {
  return (
    <Hero label='For Filipino borrowers' figure='Out of debt, one payday at a time'>
      {PROMISES.map(({ icon, words }) => (
        <Row key={words} gap='md'><Icon icon={icon} size={20} /><Txt variant='small'>{words}</Txt></Row>
      ))}
    </Hero>
  )
}

function DisclaimerSummary () {
  const [open, setOpen] = useState(false)
  return (
    <Column gap='none'>
      <Txt variant='small' tone='muted' centered>{DISCLAIMER_SUMMARY}</Txt>
      <Button kind='quiet' onPress={() => setOpen(true)}>Read the full disclaimer</Button>
      {open && <Sheet title='Disclaimer' onClose={() => setOpen(false)}><DisclaimerText /></Sheet>}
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
  const button = onPress => <Button icon={mdiGoogle} busy={busy} onPress={onPress}>Continue with Google</Button>
  const typedPlainly = { autoCapitalize: 'none', autoCorrect: false, onSubmitEditing: submitLocally }

  return (
    <PlainScreen>
      {notice && <Notice>{notice}</Notice>}
      <Introduction />
      <Column gap='md' style={{ marginTop: 'auto' }}>
        {isLocal && <Notice tone='muted'>Local mode: this server is a trial on your own machine, and Google is not contacted.</Notice>}
        {isLocal && needsCode && (
          <TextField label='Sign-in code' hint='It ends the link that the server printed.' value={code} onChange={setCode} {...typedPlainly} />
        )}
        {error && <Notice tone='danger' title='Could not sign in'>{error.message}</Notice>}
        {method?.mode === 'public'
          ? <GoogleButton clientId={method.googleWebClientId} onToken={signInWithGoogle} onError={reportGoogleFailure}>{button}</GoogleButton>
          : button(submitLocally)}
        {isLocal && (
          <TextField label='Name' placeholder='borrower' hint='Optional. Each one is its own account; try "moderator".' value={name} onChange={setName} {...typedPlainly} />
        )}
        <DisclaimerSummary />
      </Column>
    </PlainScreen>
  )
}
