import { msg } from '@lingui/core/macro'
import { Column, Txt } from '../Common/index.js'

export const DISCLAIMER_SUMMARY = msg`Ahon is a planning tool. It does not lend, collect or give legal or financial advice.`

const DISCLAIMERS = [
  [
    msg`A planning tool`,
    msg`Ahon does not lend, broker loans or collect. It does not guarantee an approval or a settlement, repair credit or give legal results.`
  ],
  [
    msg`Not a firm or an office`,
    msg`Ahon is not a law firm, a financial adviser, a credit bureau, a lender or a collector, and it is not part of the government.`
  ],
  [
    msg`Review before you rely`,
    msg`Estimates, signals, suggestions and drafts are for general planning only. Review each one before you rely on it. Your lender’s statement may differ from our figures, and the habit estimate is not an official credit score.`
  ],
  [
    msg`Lenders and the forum`,
    msg`A lender entry says what an office did and when. Being listed does not make a lender safe, and being absent does not make it illegal. Forum posts are members’ own views.`
  ],
  [
    msg`Get proper help`,
    msg`For legal, financial or urgent matters, turn to a professional or the proper office. Help lists who to contact. In danger, call 911.`
  ],
  [
    msg`Internet and sponsors`,
    msg`Your own records work offline. The forum, the loan checker and unlocks need internet. Some free features are supported by ads or sponsor videos.`
  ]
]

export function DisclaimerText () {
  return (
    <Column gap='lg'>
      {DISCLAIMERS.map(([title, text]) => (
        <Column key={title.id} gap='xs'>
          <Txt variant='heading' tone='primary'>{title}</Txt>
          <Txt>{text}</Txt>
        </Column>
      ))}
    </Column>
  )
}
