import { plural, t } from '@lingui/core/macro'
import { useCallback, useDeferredValue, useMemo } from 'react'
import { StyleSheet } from 'react-native'
import { matchLines } from '../../../../shared/grocery/merging.js'
import { costOf } from '../../../../shared/grocery/pricing.js'
import { formatMoney, sumBy } from '../../../../shared/money.js'
import { say } from '../../../../shared/words.js'
import { useGroceryActions } from '../../../hooks/useGroceryActions.js'
import { useLineContext } from '../../../hooks/useGroceryHistory.js'
import { useGroceryList, useStayPrivate } from '../../../hooks/useGroceryList.js'
import { Button, Column, LeaveGuard, List, Notice, Screen, TextField, Txt, goTo, showUndoBar } from '../../Common/index.js'
import { EXAMPLES } from './examples.js'
import { needsALook } from './Reading.jsx'
import { ReadRow } from './ReadRow.jsx'
import { useReadLines } from './useReadLines.js'
import { useTypedText } from './useTypedText.js'

const styles = StyleSheet.create({ text: { height: 150 } })

function withReplaced (rows, items) {
  const kept = rows.filter(row => !row.isSkipped)
  const matches = matchLines(items, kept.map(row => row.item))
  const matchByRow = new Map(kept.map((row, index) => [row, matches[index]]))
  return rows.map(row => ({ ...row, replaces: matchByRow.get(row) }))
}

function describeAdding (lines) {
  const count = lines.length
  const total = formatMoney(sumBy(lines, costOf))
  return count === 0 ? t`Add to list` : plural(count, { 1: `Add # item · ${total}`, other: `Add # items · ${total}` })
}

/** `pasted` is text to start from. */
export default function PasteList ({ route, pasted }) {
  useStayPrivate()
  const list = useGroceryList(route.params)
  const actions = useGroceryActions(list.period)
  const [text, setText, guard] = useTypedText(pasted)
  const readText = useDeferredValue(text)
  const { rows, lines, headings, problem, choose } = useReadLines(readText, useLineContext(list))
  const shownRows = useMemo(() => withReplaced(rows, list.items), [rows, list.items])
  const renderItem = useCallback(({ item: row }) => <ReadRow {...row} onChoose={choose} />, [choose])

  function add () {
    if (guard.settled.current) return
    const count = lines.length
    const { undo } = actions.addAll(lines)
    guard.settled.current = true
    goTo('Grocery', { planId: list.id })
    showUndoBar(plural(count, { 1: 'Added # item.', other: 'Added # items.' }), undo)
  }

  const skipped = headings.join(' · ')
  const header = (
    <Column>
      <TextField
        multiline
        autoFocus
        label={t`Your list`}
        placeholder={EXAMPLES.slice(0, 4).map(({ typed }) => say(typed)).join('\n')}
        hint={t`One item a line. From a spreadsheet, copy the headings too.`}
        value={text}
        error={problem}
        onChange={setText}
        autoCorrect={false}
        inputStyle={styles.text}
      />
      {skipped ? <Txt variant='small' tone='muted'>{t`Read as headings, not items: ${skipped}`}</Txt> : null}
    </Column>
  )

  // A marked line can be far down a long list, so the count stands beside the button.
  const marked = rows.filter(row => !row.isSkipped && needsALook(row)).length
  const footer = (
    <>
      {marked > 0 && (
        <Notice tone='warning'>
          {plural(marked, { 1: '# line is marked. Check it first.', other: '# lines are marked. Check them first.' })}
        </Notice>
      )}
      <Button disabled={lines.length === 0 || readText !== text} onPress={add}>{describeAdding(lines)}</Button>
    </>
  )

  return (
    <Screen title={t`Paste a list`} scroll={false} footer={footer}>
      <List data={shownRows} renderItem={renderItem} ListHeaderComponent={header} removeClippedSubviews={false} />
      <LeaveGuard form={guard} />
    </Screen>
  )
}
