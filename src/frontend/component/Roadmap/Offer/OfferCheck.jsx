import { t } from '@lingui/core/macro'
import { useMemo, useState } from 'react'
import { aMonthAfter } from '../../../../shared/calendar.js'
import { findProblems } from '../../../../shared/records/fields.js'
import { findOfferProblems, offerSchema } from '../../../../shared/roadmap/offer.js'
import { useStanding } from '../../../hooks/useRoadmap.js'
import { RecordForm, Txt, useForm } from '../../Common/index.js'
import { findChoiceProblems, offerFields, offerOf } from './offerFields.js'
import { OfferResult } from './OfferResult.jsx'

function OfferForm ({ standing: { open, today }, initial, onCompare }) {
  const form = useForm({
    fields: useMemo(() => offerFields(open), [open]),
    initial,
    toData: values => offerOf(values, open),
    check (offer, values) {
      const unchosen = findChoiceProblems(values)
      if (unchosen.debtId || unchosen.replaces) return unchosen
      return findProblems(offerSchema, offer) ?? findOfferProblems(offer, today)
    },
    onSave: onCompare
  })
  const intro = <Txt tone='muted'>{t`See what an offer would do before you say yes. Your records stay as they are.`}</Txt>
  return <RecordForm title={t`Check an offer`} form={form} intro={intro} saveLabel={t`Compare`} />
}

export default function OfferCheck ({ route }) {
  const standing = useStanding()
  const { today } = standing
  const { debtId } = route.params ?? {}
  const blank = { kind: debtId ? 'restructuring' : 'loan', debtId, every: 'month', firstDueOn: aMonthAfter(today) }
  const [{ offer, values }, setAsked] = useState({ values: blank })
  if (offer) return <OfferResult standing={standing} offer={offer} onChange={() => setAsked({ values })} />
  return <OfferForm standing={standing} initial={values} onCompare={(offer, values) => setAsked({ offer, values })} />
}
