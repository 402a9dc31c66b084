import { memo, useCallback, useDeferredValue, useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { itemTotals } from '../../../../shared/grocery/totals.js'
import { readList } from '../../../../shared/grocery/typing/readList.js'
import { formatMoney } from '../../../../shared/money.js'
import { countOf } from '../../../../shared/text.js'
import { useGroceryActions } from '../../../hooks/useGroceryActions.js'
import { useLineContext } from '../../../hooks/useGroceryHistory.js'
import { useGroceryPlan } from '../../../hooks/useGroceryPlan.js'
import { space } from '../../../theme/sizes.js'
import { Button, Card, Checkbox, Column, LeaveGuard, List, Screen, TextField, Txt, goTo, showUndoBar } from '../../Common/index.js'
import { FinishedTrip } from '../Parts/ListDeadEnd.jsx'
import { Reading, SwapReading, readAs } from './Reading.jsx'
import { useTypedText } from './useTypedText.js'

const styles = StyleSheet.create({
  row: { gap: 0, paddingVertical: space.sm, paddingHorizontal: space.md },
  text: { height: 150 }
})

const PastedRow = memo(function PastedRow ({ id, item, other, problem, isSkipped, onChoose }) {
  return (
    <Card style={styles.row}>
      <Checkbox checked={!isSkipped} onChange={() => onChoose(id, { isSkipped: !isSkipped })}><Reading item={item} problem={problem} /></Checkbox>
      {other && <SwapReading to={other} onChoose={basis => onChoose(id, { basis })} />}
    </Card>
  )
})

/** A row is known by its name and which one of that name it is, so a choice stays with it while the text is mended. */
function withChoices (readings, choices) {
  const counts = new Map()
  return readings.map(reading => {
    const { name } = reading.item
    counts.set(name, (counts.get(name) ?? 0) + 1)
    const id = `${counts.get(name)}:${name}`
    return { id, ...readAs(reading, choices[id]?.basis), isSkipped: choices[id]?.isSkipped }
  })
}

/** `pasted` is text to start from. */
export default function PasteList ({ route, pasted }) {
  const plan = useGroceryPlan(route.params?.planId)
  const actions = useGroceryActions(plan.period)
  const context = useLineContext(plan.period)
  const [text, setText, guard] = useTypedText(pasted)
  const [choices, setChoices] = useState({})
  const readText = useDeferredValue(text)
  const { readings, headings = [], problem } = useMemo(() => readList(readText, context), [readText, context])
  const rows = useMemo(() => withChoices(readings ?? [], choices), [readings, choices])

  const choose = useCallback((id, choice) => setChoices(all => ({ ...all, [id]: { ...all[id], ...choice } })), [])
  const renderItem = useCallback(({ item: row }) => <PastedRow {...row} onChoose={choose} />, [choose])
  if (plan.finished) return <FinishedTrip screenTitle='Paste a list' plan={plan} />

  const lines = rows.filter(row => !row.isSkipped).map(row => row.item)
  const { spent, toBuy } = itemTotals(lines)

  function add () {
    if (guard.settled.current) return
    const { undo } = actions.addAll(lines)
    guard.settled.current = true
    goTo('Grocery', { planId: plan.id })
    showUndoBar(`Added ${countOf(lines.length, 'item')}.`, undo)
  }

  const header = (
    <Column>
      <TextField
        multiline
        autoFocus
        label='Your list'
        placeholder={'- 2 kg bigas 52\n- itlog x12\n- kamatis ₱20'}
        hint='One item a line. Bullets and numbering are fine.'
        value={text}
        error={problem}
        onChange={setText}
        autoCorrect={false}
        inputStyle={styles.text}
      />
      {headings.length > 0 && <Txt variant='small' tone='muted'>Read as headings, not items: {headings.join(' · ')}</Txt>}
    </Column>
  )
  const footer = (
    <Button disabled={lines.length === 0 || readText !== text} onPress={add}>
      {lines.length === 0 ? 'Add to list' : `Add ${countOf(lines.length, 'item')} · ${formatMoney(spent + toBuy)}`}
    </Button>
  )

  return (
    <Screen title='Paste a list' scroll={false} footer={footer}>
      <List data={rows} renderItem={renderItem} ListHeaderComponent={header} removeClippedSubviews={false} />
      <LeaveGuard form={guard} />
    </Screen>
  )
}
