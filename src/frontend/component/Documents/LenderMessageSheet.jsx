import { t } from '@lingui/core/macro'
import { mdiContentCopy, mdiFileDocumentEditOutline, mdiHandshakeOutline, mdiShareVariantOutline } from '@mdi/js'
import { useState } from 'react'
import { formatNearDay } from '../../../shared/calendar.js'
import { MESSAGE_LANGUAGES, promisable, writeLenderMessage } from '../../../shared/letters/lenderMessage.js'
import { formatMoney } from '../../../shared/money.js'
import { cycleOn } from '../../../shared/periods.js'
import { languageInUse } from '../../../shared/words.js'
import { copyWords } from '../../hooks/useDrafts.js'
import { useProfile } from '../../hooks/useProfile.js'
import { shareText } from '../../platform/shareText'
import { icons } from '../../theme/icons.js'
import { Button, Card, ListRow, Notice, Row, Segments, Sheet, Txt, goTo } from '../Common/index.js'

/**
 * What to say to a lender who gets `now` and has to wait for the `rest`. `restAffordable` is what the payday on
 * `restOn` can give towards it. `onPromise({ amount, day })` adds what the message promises to those `promised`.
 */
export function LenderMessageSheet ({ debt, promised, onPromise, onClose, ...figures }) {
  const { profile, payCycles } = useProfile()
  const [language, setLanguage] = useState(languageInUse() === 'en' ? 'en' : 'fil')
  const [outcome, setOutcome] = useState(null)
  const lender = debt.lenderName
  const earnsDaily = cycleOn(payCycles, figures.restOn).varies
  const message = writeLenderMessage(language, { lender, name: profile.fullName, earnsDaily, ...figures })
  const later = promisable(figures)
  const amount = formatMoney(later)
  const isPromised = promised.some(promise => promise.day === figures.restOn && promise.amount === later)
  const day = formatNearDay(figures.restOn, debt.today)

  const sayCopied = () => setOutcome({ tone: 'good', children: t`Copied. Paste it in a text or chat.` })
  const sayFailed = error => setOutcome({ tone: 'danger', children: error.message })
  const copy = () => copyWords(message).then(sayCopied, sayFailed)
  const share = () => shareText(message).then(way => way === 'copied' && sayCopied(), sayFailed)

  const promise = () => onPromise({ amount: later, day: figures.restOn })

  function writeProposal () {
    onClose()
    goTo('DocumentForm', { debtId: debt.id, now: figures.now, next: later, nextOn: figures.restOn })
  }

  const footer = (
    <>
      {outcome && <Notice {...outcome} />}
      <Row wrap>
        <Button grow kind='secondary' icon={mdiContentCopy} onPress={copy}>{t`Copy`}</Button>
        <Button grow icon={mdiShareVariantOutline} onPress={share}>{t`Share`}</Button>
      </Row>
    </>
  )
  return (
    <Sheet title={t`What to tell ${lender}`} onClose={onClose} footer={footer}>
      <Segments label={t`Language of the message`} options={MESSAGE_LANGUAGES} value={language} onChange={setLanguage} />
      <Card><Txt selectable>{message}</Txt></Card>
      <Txt variant='small' tone='muted'>
        {t`Read it before you send it. It is not legal advice, and the lender may say no.`}
      </Txt>
      <Card flush>
        {onPromise && later > 0 && (
          <ListRow
            icon={isPromised ? icons.done : mdiHandshakeOutline}
            title={isPromised ? t`Promise saved` : t`Save this promise`}
            subtitle={t`${amount} on ${day}`}
            onPress={isPromised ? undefined : promise}
          />
        )}
        <ListRow
          icon={mdiFileDocumentEditOutline}
          title={t`Write a payment proposal`}
          subtitle={t`A full letter with the same amounts`}
          endIcon={icons.next}
          onPress={writeProposal}
        />
      </Card>
    </Sheet>
  )
}
