import { msg, t } from '@lingui/core/macro'
import { USUAL_PAY_ANSWERS, findPayProblems } from '../../../shared/profile/payCycleForm.js'
import { useOnboarding } from '../../hooks/useOnboarding.js'
import { Button, Column, FormFields, FormProblems, PlainScreen, Row, Txt, useForm } from '../Common/index.js'
import { PAY_CYCLE_FIELDS } from '../Payday/payCycleFields.js'
import { WayOut } from './WayOut.jsx'

const FIELDS = [
  ...PAY_CYCLE_FIELDS,
  {
    name: 'amount',
    kind: 'money',
    label: ({ paid }) => (paid === 'varies' ? msg`Usual takings in a day` : msg`Income each payday`),
    hint: msg`What you take home. An estimate is fine, or leave it for later.`
  }
]

export default function OnboardingScreen () {
  const { finish, skip } = useOnboarding()
  const form = useForm({ fields: FIELDS, initial: USUAL_PAY_ANSWERS, check: findPayProblems, onSave: finish })

  const footer = (
    <>
      <FormProblems form={form} />
      <Row wrap>
        <Button grow kind='secondary' onPress={skip}>{t`Skip`}</Button>
        <Button grow onPress={form.submit}>{t`Continue`}</Button>
      </Row>
    </>
  )
  return (
    <PlainScreen title={t`Welcome`} footer={footer}>
      <Column gap='xs'>
        <Txt variant='title' tone='primary' role='heading' aria-level={2}>{t`Start with payday`}</Txt>
        <Txt variant='small' tone='muted'>{t`Ahon plans from one payday to the next. You can change your answers later.`}</Txt>
      </Column>
      <FormFields form={form} />
      <WayOut />
    </PlainScreen>
  )
}
