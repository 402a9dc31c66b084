import { useEffect, useMemo, useRef, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { keyOf } from '../../../../shared/grocery/names.js'
import { suggestItems } from '../../../../shared/grocery/suggestions.js'
import { readLine } from '../../../../shared/grocery/typing/readLine.js'
import { readList } from '../../../../shared/grocery/typing/readList.js'
import { describeLineBriefly } from '../../../../shared/grocery/wording.js'
import { countOf, tidyText } from '../../../../shared/text.js'
import { useLineContext } from '../../../hooks/useGroceryHistory.js'
import { listenForPastedLines } from '../../../platform/paste'
import { icons } from '../../../theme/icons.js'
import { space } from '../../../theme/sizes.js'
import { Card, Chip, Column, IconButton, LeaveGuard, Row, TextField, Txt } from '../../Common/index.js'
import { Reading, SwapReading, readAs } from './Reading.jsx'
import { useTypedText } from './useTypedText.js'

const NO_READINGS = []

const styles = StyleSheet.create({
  // However large the text, the field must stay above the keyboard.
  previewFrame: { flexGrow: 0, maxHeight: 128 },
  preview: { gap: 0, paddingVertical: space.xs },
  strip: { flexGrow: 0 },
  chips: { columnGap: space.sm }
})

function Preview ({ readings, onChooseBasis }) {
  const [{ item, other, problem }] = readings
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps='always' style={styles.previewFrame}>
      <Card role='status' aria-label='Read as' style={styles.preview}>
        {readings.length === 1
          ? <Row><Reading item={item} problem={problem} /></Row>
          : <Txt>{countOf(readings.length, 'item')}: {readings.map(({ item }) => `${item.name} (${describeLineBriefly(item)})`).join(', ')}</Txt>}
        {readings.length === 1 && other && <SwapReading to={other} onChoose={onChooseBasis} />}
      </Card>
    </ScrollView>
  )
}

/**
 * The field, what it was read as, and suggestions, all just above the keyboard, which stays open.
 * Several lines pasted into it go to `onPasteList`.
 */
export function Composer ({ plan, onAdd, onPasteList }) {
  const context = useLineContext(plan.period)
  const input = useRef(null)
  const [text, setText, guard] = useTypedText()
  const [basis, setBasis] = useState()
  const listedKeys = useMemo(() => new Set(plan.items.map(keyOf)), [plan.items])

  const { readings: found = NO_READINGS, problem } = useMemo(() => readList(text, context), [text, context])
  const readings = found.map(reading => readAs(reading, basis))
  const typedName = found[0]?.item.name ?? ''
  const suggestions = found.length > 1 ? [] : suggestItems(typedName, context.memory, listedKeys)

  useEffect(() => listenForPastedLines(input.current, pasted => onPasteList(`${text}\n${pasted}`.trim())), [text, onPasteList])

  function type (typed) {
    if (typed.trim().includes('\n')) return onPasteList(typed)
    setText(typed)
    setBasis(undefined)
  }

  function chooseBasis (chosen) {
    setBasis(chosen)
    input.current.focus()
  }

  function add (lines) {
    if (lines.length > 0) {
      onAdd(lines)
      type('')
    }
    input.current.focus()
  }

  // "2 kg big" and a tap on Bigas adds two kilos of it.
  function addSuggested (name) {
    const completed = typedName && tidyText(text).includes(typedName) ? tidyText(text).replace(typedName, () => name) : name
    const reading = readList(completed, context).readings.find(({ item }) => item.name === name) ?? readLine(name, context)
    add([readAs(reading, basis).item])
  }

  const addTyped = () => add(readings.map(reading => reading.item))

  return (
    <Column gap='xs'>
      {readings.length > 0 && <Preview readings={readings} onChooseBasis={chooseBasis} />}
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps='always' style={styles.strip} contentContainerStyle={styles.chips}>
        {suggestions.map(({ key, name, alias, isListed }) => (
          <Chip key={key} keepsKeyboard icon={isListed ? icons.check : undefined} label={`Add ${isListed ? 'more ' : ''}${name}`} onPress={() => addSuggested(name)}>
            {alias && typedName ? `${name} (${alias.toLowerCase()})` : name}
          </Chip>
        ))}
      </ScrollView>
      <Row top>
        <Column grow>
          <TextField
            ref={input}
            hideLabel
            label='Item to add'
            placeholder='2 kg bigas 52'
            value={text}
            error={problem}
            onChange={type}
            onSubmitEditing={addTyped}
            autoFocus
            autoCorrect={false}
            // The first is for phones and the second for browsers.
            submitBehavior='submit'
            blurOnSubmit={false}
          />
        </Column>
        <IconButton filled keepsKeyboard icon={icons.add} label='Add to list' onPress={addTyped} />
      </Row>
      <LeaveGuard form={guard} />
    </Column>
  )
}
