import { t } from '@lingui/core/macro'
import { useEffect, useMemo, useRef, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { keyOf } from '../../../../shared/grocery/names.js'
import { suggestItems } from '../../../../shared/grocery/suggestions.js'
import { readLine } from '../../../../shared/grocery/typing/readLine.js'
import { readList } from '../../../../shared/grocery/typing/readList.js'
import { describeLineBriefly } from '../../../../shared/grocery/wording.js'
import { tidyText } from '../../../../shared/text.js'
import { say } from '../../../../shared/words.js'
import { useLineContext } from '../../../hooks/useGroceryHistory.js'
import { listenForPastedLines } from '../../../platform/paste'
import { icons } from '../../../theme/icons.js'
import { space } from '../../../theme/sizes.js'
import { Card, Chip, Column, IconButton, LeaveGuard, Row, TextField, Txt } from '../../Common/index.js'
import { EXAMPLES } from './examples.js'
import { Reading, SwapReading, needsALook, swapped } from './Reading.jsx'
import { useTypedText } from './useTypedText.js'

const NO_READINGS = []

const styles = StyleSheet.create({
  // However large the text, the field must stay above the keyboard.
  previewFrame: { flexGrow: 0, maxHeight: 128 },
  preview: { gap: 0, paddingVertical: space.xs },
  strip: { flexGrow: 0 },
  chips: { columnGap: space.sm }
})

const isReadAlike = (left, right) => ['quantity', 'price', 'priceFor'].every(field => left[field] === right[field])

function Preview ({ readings, onSwap }) {
  const [reading] = readings
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps='always' style={styles.previewFrame}>
      <Card role='status' aria-label={t`Read as`} style={styles.preview}>
        {readings.length === 1
          ? <Row><Reading {...reading} /></Row>
          : <Txt>{readings.map(({ item }) => `${item.name} (${describeLineBriefly(item)})`).join(', ')}</Txt>}
        {readings.length === 1 && reading.other && <SwapReading reading={reading} onSwap={onSwap} />}
      </Card>
    </ScrollView>
  )
}

/**
 * The field, what it was read as, and suggestions, all just above the keyboard, which stays open.
 * Several lines pasted into it go to `onPasteList`.
 */
export function Composer ({ list, onAdd, onPasteList }) {
  const context = useLineContext(list)
  const input = useRef(null)
  const [text, setText, guard] = useTypedText()
  const [isSwapped, setSwapped] = useState(false)
  const listedKeys = useMemo(() => new Set(list.items.map(keyOf)), [list.items])

  const { readings: found = NO_READINGS, problem } = useMemo(() => readList(text, context), [text, context])
  const readings = isSwapped ? found.map(swapped) : found
  const typedName = found[0]?.item.name ?? ''
  const suggestions = found.length > 1 ? [] : suggestItems(typedName, context.memory, listedKeys)

  useEffect(
    () => listenForPastedLines(input.current, pasted => onPasteList(`${text}\n${pasted}`.trim())),
    [text, onPasteList]
  )

  function type (typed) {
    if (typed.trim().includes('\n')) return onPasteList(typed)
    setText(typed)
    setSwapped(false)
  }

  function swap () {
    setSwapped(!isSwapped)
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
    const keepsChoice = isSwapped && reading.other && isReadAlike(reading.other, readings[0].item)
    add([keepsChoice ? reading.other : reading.item])
  }

  // Several items on one line have no room here to show their doubts.
  function addTyped () {
    if (readings.length > 1 && readings.some(needsALook)) onPasteList(text)
    else add(readings.map(reading => reading.item))
  }

  return (
    <Column gap='xs'>
      {readings.length > 0 && <Preview readings={readings} onSwap={swap} />}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps='always'
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        {suggestions.map(({ key, name, alias, isListed }) => (
          <Chip
            key={key}
            keepsKeyboard
            icon={isListed ? icons.check : undefined}
            label={isListed ? t`Add more ${name}` : t`Add ${name}`}
            onPress={() => addSuggested(name)}
          >
            {alias && typedName ? `${name} (${alias})` : name}
          </Chip>
        ))}
      </ScrollView>
      <Row top>
        <Column grow>
          <TextField
            ref={input}
            hideLabel
            label={t`Item to add`}
            placeholder={say(EXAMPLES[0].typed)}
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
        <IconButton filled keepsKeyboard icon={icons.add} label={t`Add to list`} onPress={addTyped} />
      </Row>
      <LeaveGuard form={guard} />
    </Column>
  )
}
