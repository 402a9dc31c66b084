import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { isPriced } from '../../../../shared/grocery/pricing.js'
import { standingOf } from '../../../../shared/grocery/standing.js'
import { formatMoney } from '../../../../shared/money.js'
import { useListBudget } from '../../../hooks/useGroceryBudget.js'
import { useToday } from '../../../hooks/useToday.js'
import { icons } from '../../../theme/icons.js'
import { space } from '../../../theme/sizes.js'
import { Band, Icon, Row, Touch, Txt } from '../../Common/index.js'
import { LimitSheet } from '../Dialogs/LimitSheet.jsx'

const styles = StyleSheet.create({ notes: { columnGap: space.md, rowGap: 0 } })

function figuresOf ({ planned, spent, left }, hasLimit) {
  const figures = [[t`Planned`, planned], [t`Spent`, spent], [hasLimit ? t`Left of limit` : t`Left`, left]]
  return figures
    .filter(([, amount]) => amount !== undefined)
    .map(([label, amount]) => ({ label, value: formatMoney(amount) }))
}

/** The short notes under the figures, each `{ words, tone? }`. The budget's line is left out while it equals one of them. */
function notesOf (list, { planned, spent, left, aDay, daysLeft, overLimit }, { line, room }) {
  const note = (centavos, wordsFor, tone) => centavos !== undefined && { words: wordsFor(formatMoney(centavos)), tone }
  const unpriced = list.waiting.filter(item => !isPriced(item)).length
  const lineIsNews = list.total > 0 && ![planned, spent, left].includes(line.amount)
  return [
    note(aDay, amount => t`${amount} a day for ${daysLeft} days`),
    note(overLimit, amount => t`${amount} over your limit`, 'danger'),
    room < 0 && note(-room, amount => t`Shortfall ${amount}`, 'danger'),
    lineIsNews && note(line.amount, amount => t`Budget counts ${amount}`),
    unpriced > 0 && { words: t`${unpriced} with no price` }
  ].filter(Boolean)
}

/** Planned, spent and left in one line. A tap opens the list's place in the budget, and its limit. */
export function ListSummary ({ list }) {
  const [isOpen, setOpen] = useState(false)
  const standing = standingOf(list, useToday())
  const notes = notesOf(list, standing, useListBudget(list))
  const [first, ...facts] = figuresOf(standing, list.limit !== undefined)
  return (
    <>
      <Touch onPress={() => setOpen(true)}>
        <Band label={first.label} figure={first.value} facts={facts}>
          <Row>
            <Row grow wrap style={styles.notes}>
              {notes.map(({ words, tone = 'muted' }) => <Txt key={words} variant='caption' tone={tone}>{words}</Txt>)}
              {notes.length === 0 && <Txt variant='caption' tone='muted'>{t`Budget and limit`}</Txt>}
            </Row>
            <Icon icon={icons.edit} size={16} tone='muted' />
          </Row>
        </Band>
      </Touch>
      {isOpen && <LimitSheet list={list} onClose={() => setOpen(false)} />}
    </>
  )
}
