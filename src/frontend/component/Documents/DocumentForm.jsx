import { useState } from 'react'
import { TEMPLATES } from '../../../shared/letters/templates.js'
import { formatMoney } from '../../../shared/money.js'
import { useDebtLog, useDebts } from '../../hooks/useDebts.js'
import { useDraftActions } from '../../hooks/useDrafts.js'
import { useProfile } from '../../hooks/useProfile.js'
import { useToday } from '../../hooks/useToday.js'
import { useUnlock } from '../../hooks/useUnlock.js'
import { newId } from '../../platform/ids'
import { Badge, Button, FieldFrame, Notice, RadioList, Screen, SelectField, goTo } from '../Common/index.js'
import { SponsorOffer } from '../Sponsor/SponsorOffer.jsx'

const debtOptions = debts => [
  ...debts.map(({ id, lenderName, balance }) => ({ value: id, label: lenderName, detail: formatMoney(balance) })),
  { value: null, label: 'None of these' }
]

const TEMPLATE_OPTIONS = Object.entries(TEMPLATES).map(([value, { name, purpose, premium }]) =>
  ({ value, title: name, subtitle: purpose, children: premium && <Badge tone='in'>Unlocks with a short video</Badge> }))

export default function DocumentForm ({ navigation, route }) {
  const debts = useDebts()
  const [draftId] = useState(newId)
  const [debtId, setDebtId] = useState(route.params?.debtId ?? (debts.length === 1 ? debts[0].id : undefined))
  const [templateKey, setTemplateKey] = useState('payment_proposal')
  const [problem, setProblem] = useState(null)
  const { profile } = useProfile()
  const context = { debt: debts.find(({ id }) => id === debtId), log: useDebtLog(debtId), profile, today: useToday() }
  const { startDraft } = useDraftActions()
  const { offer, busy, withUnlock } = useUnlock()

  function openDraft () {
    startDraft(draftId, templateKey, context)
    navigation.replace('DocumentEditor', { draftId })
  }

  function start () {
    setProblem(null)
    if (TEMPLATES[templateKey].premium) withUnlock(templateKey, openDraft).catch(error => setProblem(error.message))
    else openDraft()
  }

  const footer = (
    <>
      {problem && <Notice tone='danger'>{problem}</Notice>}
      <Button busy={busy} onPress={start}>Start the letter</Button>
    </>
  )
  return (
    <Screen title='Write a letter' footer={footer}>
      {debts.length > 0 && <SelectField label='About which debt' options={debtOptions(debts)} value={debtId} onChange={setDebtId} />}
      <FieldFrame label='Kind of letter'>
        <RadioList label='Kind of letter' options={TEMPLATE_OPTIONS} value={templateKey} onChange={setTemplateKey} />
      </FieldFrame>
      {!profile.fullName && (
        <Notice actions={<Button kind='quiet' onPress={() => goTo('Profile')}>Open profile</Button>}>
          Add your name and address to your profile, and every letter will have them.
        </Notice>
      )}
      {offer && <SponsorOffer offer={offer} />}
    </Screen>
  )
}
