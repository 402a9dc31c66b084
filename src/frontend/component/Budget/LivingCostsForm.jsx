import { msg, t } from '@lingui/core/macro'
import { useCurrentPeriod } from '../../hooks/useBudget.js'
import { useBudgetLineActions } from '../../hooks/useBudgetLines.js'
import { useProfile } from '../../hooks/useProfile.js'
import { currentDay } from '../../hooks/useToday.js'
import { Button, RecordForm, Txt, goBackSaying, useForm } from '../Common/index.js'

const FIELDS = [
  { name: 'rent', kind: 'money', label: msg`Rent for a month` },
  {
    name: 'rentDueOn',
    kind: 'date',
    label: msg`Rent is due on`,
    hint: msg`If this pay already went to rent, choose that day.`,
    when: ({ rent }) => rent > 0
  },
  { name: 'food', kind: 'money', label: msg`Food for a day`, hint: msg`Leave out what you will put on a grocery list.` },
  { name: 'fares', kind: 'money', label: msg`Fares for a day` }
]

function check ({ rent, rentDueOn, food, fares }) {
  if (rent > 0 && !rentDueOn) return { rentDueOn: msg`Choose a date.` }
  return rent > 0 || food > 0 || fares > 0 ? null : { '': msg`Fill in at least one amount.` }
}

export default function LivingCostsForm () {
  const lines = useBudgetLineActions()
  const { updateProfile } = useProfile()
  const period = useCurrentPeriod()

  function save (answers) {
    const labels = { rent: t`Rent`, food: t`Food`, fares: t`Fares` }
    goBackSaying(t`Living costs added to your budget.`, lines.addLivingCosts(answers, { labels, period }).undo)
  }
  const form = useForm({ fields: FIELDS, initial: { rentDueOn: currentDay() }, check, onSave: save })

  function haveNone () {
    form.release()
    goBackSaying(t`Saved. You can add expenses in Budget at any time.`, updateProfile({ noLivingCosts: true }).undo)
  }

  const intro = <Txt tone='muted'>{t`These come before any lender. A guess is fine. Leave empty what you do not pay.`}</Txt>
  return (
    <RecordForm title={t`Living costs`} form={form} intro={intro}>
      <Button kind='quiet' onPress={haveNone}>{t`I pay none of these`}</Button>
    </RecordForm>
  )
}
