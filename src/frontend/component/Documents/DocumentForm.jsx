import { t } from '@lingui/core/macro'
import { useMemo, useState } from 'react'
import { aMonthAfter, isDay } from '../../../shared/calendar.js'
import { mostToOffer } from '../../../shared/letters/affordable.js'
import { blanksIn } from '../../../shared/letters/blanks.js'
import { TEMPLATES, fillTemplate, templatesFor } from '../../../shared/letters/templates.js'
import { formatMoney } from '../../../shared/money.js'
import { nextPayday } from '../../../shared/periods.js'
import { say } from '../../../shared/words.js'
import { useCurrentPeriod, useMonthlyBudget } from '../../hooks/useBudget.js'
import { useDebtLog, useDebts } from '../../hooks/useDebts.js'
import { useDraftActions } from '../../hooks/useDrafts.js'
import { useProfile } from '../../hooks/useProfile.js'
import { useToday } from '../../hooks/useToday.js'
import { useUnlock } from '../../hooks/useUnlock.js'
import { newId } from '../../platform/ids'
import {
  Badge, Button, FieldFrame, Notice, RadioList, RecordForm, Screen, SelectField, Txt, goTo, useForm
} from '../Common/index.js'
import { SponsorOffer } from '../Sponsor/SponsorOffer.jsx'
import { findProposalProblems, proposalFields } from './proposalFields.js'
import { inWriting } from './questions.js'

const PROPOSAL = 'payment_proposal'

const debtOptions = debts => [
  ...debts.map(({ id, lenderName, balance }) => ({ value: id, label: lenderName, detail: formatMoney(balance) })),
  { value: null, label: t`None of these` }
]

function templateOption (value) {
  const { name, purpose, premium } = TEMPLATES[value]
  return {
    value,
    title: say(name),
    subtitle: say(purpose),
    children: premium && (
      <Badge tone='in'>{t`Unlocks with a short video`}</Badge>
    )
  }
}

/** The payday plan's amounts. They arrive as text when the page is opened by its address. */
const firstPaymentsIn = ({ now, next, nextOn }) =>
  (isDay(nextOn) ? { now: Math.round(now), next: Math.round(next), nextOn } : undefined)

function ProposalAnswers ({ debts, context, onAnswered }) {
  const { debt, firstPayments, today } = context
  const [blanks] = useState(() => blanksIn(fillTemplate(PROPOSAL, context).body))
  const { capacity, hasIncome, hasExpenses } = useMonthlyBudget()
  const payday = nextPayday(useCurrentPeriod())
  const most = hasIncome ? mostToOffer(debt, debts, capacity) : undefined
  const suggested = debt && hasExpenses && Math.min(most, debt.minPayment || most)
  const form = useForm({
    fields: useMemo(() => proposalFields(blanks, most), [blanks, most]),
    initial: { amount: suggested || undefined, startOn: firstPayments ? aMonthAfter(firstPayments.nextOn) : payday },
    check: answers => findProposalProblems(answers, most, today),
    onSave: answers => onAnswered(inWriting(answers))
  })
  const intro = <Txt tone='muted'>{t`Answer what you can. What you leave empty stays as a blank in the letter.`}</Txt>
  return <RecordForm title={t`Payment proposal`} form={form} intro={intro} saveLabel={t`Write the letter`} />
}

export default function DocumentForm ({ navigation, route: { params = {} } }) {
  const debts = useDebts()
  const firstPayments = firstPaymentsIn(params)
  const [draftId] = useState(newId)
  const [debtId, setDebtId] = useState(params.debtId ?? (debts.length === 1 ? debts[0].id : undefined))
  const [picked, setPicked] = useState(PROPOSAL)
  const [isAnswering, setAnswering] = useState(firstPayments !== undefined)
  const [problem, setProblem] = useState(null)
  const { profile } = useProfile()
  const debt = debts.find(({ id }) => id === debtId)
  const context = { debt, log: useDebtLog(debtId), profile, firstPayments, today: useToday() }
  const offered = templatesFor(debt)
  const templateKey = offered.includes(picked) ? picked : 'request'
  const { startDraft } = useDraftActions()
  const { offer, busy, withUnlock } = useUnlock()

  function openDraft (answers) {
    startDraft(draftId, templateKey, { ...context, answers })
    navigation.replace('DocumentEditor', { draftId })
  }

  function start () {
    setProblem(null)
    if (templateKey === PROPOSAL) setAnswering(true)
    else if (TEMPLATES[templateKey].premium) withUnlock(templateKey, () => openDraft()).catch(error => setProblem(error.message))
    else openDraft()
  }

  if (isAnswering && templateKey === PROPOSAL) {
    return <ProposalAnswers debts={debts} context={context} onAnswered={openDraft} />
  }

  const footer = (
    <>
      {problem && <Notice tone='danger'>{problem}</Notice>}
      <Button busy={busy} onPress={start}>{t`Start the letter`}</Button>
    </>
  )
  return (
    <Screen title={t`Write a letter`} footer={footer}>
      {debts.length > 0 && (
        <SelectField label={t`About which debt`} options={debtOptions(debts)} value={debtId} onChange={setDebtId} />
      )}
      <FieldFrame label={t`Kind of letter`} hint={t`Letters are written in English.`}>
        <RadioList
          label={t`Kind of letter`}
          options={offered.map(templateOption)}
          value={templateKey}
          onChange={setPicked}
        />
      </FieldFrame>
      {!profile.fullName && (
        <Notice actions={<Button kind='quiet' onPress={() => goTo('Profile')}>{t`Open profile`}</Button>}>
          {t`Add your name and address to your profile, and every letter will have them.`}
        </Notice>
      )}
      {offer && <SponsorOffer offer={offer} />}
    </Screen>
  )
}
