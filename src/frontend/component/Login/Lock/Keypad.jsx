import { t } from '@lingui/core/macro'
import { mdiBackspaceOutline } from '@mdi/js'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { PIN_LENGTH } from '../../../helpers/lock/lock.js'
import { useIsCoveredByLock } from '../../../hooks/useLock.js'
import { watchDigitKeys } from '../../../platform/digitKeys'
import { View } from '../../../platform/primitives'
import { themedStyles } from '../../../styles/themedStyles.js'
import { Column, IconButton, Row, Touch, Txt } from '../../Common/index.js'

const DIGIT_ROWS = [['1', '2', '3'], ['4', '5', '6'], ['7', '8', '9']]
const KEY_SIZE = 64

const useStyles = themedStyles(({ colors }) => ({
  pad: { flexGrow: 1, justifyContent: 'center' },
  dot: { width: 18, height: 18, borderRadius: 9, borderWidth: 2, borderColor: colors.primary },
  filled: { backgroundColor: colors.primary },
  slot: { width: KEY_SIZE, height: KEY_SIZE, borderRadius: KEY_SIZE / 2, alignItems: 'center' },
  digit: { backgroundColor: colors.card },
  // Room for two lines is kept, so that a message does not move the keys.
  message: { minHeight: 40 }
}))

/** Takes a PIN and hands it to `onPin` when its last digit is typed. `corner` fills the key left of the zero. */
export function Keypad ({ prompt, problem, disabled, corner, onPin }) {
  const styles = useStyles()
  const covered = useIsCoveredByLock()
  // Two fast taps can land before a render, so the digits are not read from state.
  const digits = useRef('')
  const [count, setCount] = useState(0)

  function press (key) {
    if (disabled || covered) return
    const pin = key === 'Backspace' ? digits.current.slice(0, -1) : digits.current + key
    digits.current = pin.length < PIN_LENGTH ? pin : ''
    setCount(digits.current.length)
    if (pin.length === PIN_LENGTH) onPin(pin)
  }

  const pressFromKeyboard = useEffectEvent(press)
  useEffect(() => watchDigitKeys(key => pressFromKeyboard(key)), [])

  const digitKey = digit => (
    <Touch key={digit} disabled={disabled} onPress={() => press(digit)} style={[styles.slot, styles.digit]}>
      <Txt variant='title' tone='primary'>{digit}</Txt>
    </Touch>
  )

  return (
    <Column gap='md' centered style={styles.pad}>
      <Txt variant='heading' tone='primary' centered>{prompt}</Txt>
      <Row gap='md' accessible role='img' aria-label={t`${count} of ${PIN_LENGTH} digits typed`}>
        {Array.from({ length: PIN_LENGTH }, (_, place) => <View key={place} style={[styles.dot, place < count && styles.filled]} />)}
      </Row>
      <Txt variant='small' tone='danger' centered aria-live='polite' style={styles.message}>{count === 0 && problem}</Txt>
      {DIGIT_ROWS.map(row => <Row key={row[0]} gap='xl'>{row.map(digitKey)}</Row>)}
      <Row gap='xl'>
        {corner ? <IconButton {...corner} style={styles.slot} /> : <View style={styles.slot} />}
        {digitKey('0')}
        <IconButton
          icon={mdiBackspaceOutline}
          label={t`Delete last digit`}
          onPress={() => press('Backspace')}
          style={styles.slot}
        />
      </Row>
    </Column>
  )
}
