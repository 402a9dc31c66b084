import { msg, t } from '@lingui/core/macro'
import { optionsFrom } from '../../../Common/index.js'
import { PERCENT, upFrontIf } from './fieldTools.js'

const INTEREST_OPTIONS = optionsFrom({
  month: msg`By the month`,
  year: msg`By the year`,
  included: msg`Already included`,
  unknown: msg`I don't know`
})
const INTEREST_HINTS = {
  included: msg`The amounts here already include the interest, so none is added.`,
  unknown: msg`No interest is added. Ask your lender for the balance now and then, and update it here.`
}

const variesInInterest = ({ kind }) => kind === 'loan' || kind === 'other'
// A rate typed before the kind was chosen still counts, so it must stay in sight.
const showsRate = values => values.kind === 'card' || variesInInterest(values) || values.keepsRate === true

export const interestFields = [
  ...upFrontIf(variesInInterest, {
    name: 'interest',
    kind: 'choice',
    label: msg`Interest`,
    options: INTEREST_OPTIONS,
    hint: ({ interest }) => INTEREST_HINTS[interest]
  }),
  ...upFrontIf(showsRate, {
    name: 'ratePct',
    ...PERCENT,
    label: ({ interest }) => (interest === 'year' ? t`Yearly interest rate (%)` : t`Monthly interest rate (%)`),
    follow: rate => ({ rateTyped: rate !== undefined })
  }),
  {
    name: 'laterRateFrom',
    kind: 'date',
    label: msg`End of a promo rate (optional)`,
    hint: msg`The first day of the usual rate.`,
    optional: true,
    more: true
  },
  { name: 'laterRatePct', ...PERCENT, label: msg`Rate after the promo (%)`, more: true }
]
