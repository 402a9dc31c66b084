import { useOnboarding } from '../../hooks/useOnboarding.js'
import { Button, FormFields, FormProblems, Hero, PlainScreen, Row, useForm } from '../Common/index.js'
import { PAY_FREQUENCY_OPTIONS, PERIOD_HINT_BY_PAY_FREQUENCY } from './payFrequencies.js'

const FIELDS = [
  {
    name: 'payFrequency',
    kind: 'choice',
    label: 'How often are you paid?',
    options: PAY_FREQUENCY_OPTIONS,
    hint: ({ payFrequency }) => PERIOD_HINT_BY_PAY_FREQUENCY[payFrequency]
  },
  { name: 'amount', kind: 'money', label: 'Income each payday', hint: 'What you take home. An estimate is fine, or leave it for later.' }
]

export default function OnboardingScreen () {
  const { finish, skip } = useOnboarding()
  const form = useForm({ fields: FIELDS, initial: { payFrequency: 'semimonthly' }, onSave: finish })

  const footer = (
    <>
      <FormProblems form={form} />
      <Row wrap>
        <Button grow kind='secondary' onPress={skip}>Skip</Button>
        <Button grow onPress={form.submit}>Continue</Button>
      </Row>
    </>
  )
  return (
    <PlainScreen title='Welcome' footer={footer}>
      <Hero label='Two quick questions' figure='Start with payday' caption='Ahon plans from one payday to the next. You can change both answers later.' />
      <FormFields form={form} />
    </PlainScreen>
  )
}
