import { t } from '@lingui/core/macro'
import { useContext, useEffect, useImperativeHandle, useRef, useState } from 'react'
import { TextInput } from 'react-native'
import { say } from '../../../../shared/words.js'
import { View } from '../../../platform/primitives'
import { icons } from '../../../theme/icons.js'
import { useTheme } from '../../../theme/useTheme.js'
import { IconButton } from '../Button.jsx'
import { TimesShown } from '../Dialogs/timesShown.js'
import { Icon } from '../Icon.jsx'
import { Txt } from '../Txt.jsx'
import { FieldFrame } from './FieldFrame.jsx'
import { usePillStyles } from './pillStyles.js'

/**
 * A pill that turns navy once filled, with a clear button. A `multiline` one stays pale, for easy reading.
 * `hideLabel` keeps the label for screen readers only. Other props go to the TextInput.
 */
export function TextField ({
  ref, label, hideLabel, hint, error, placeholder, value = '', onChange, icon, prefix, multiline, inputStyle,
  autoFocus, onFocus, onBlur, ...input
}) {
  const styles = usePillStyles()
  const { colors } = useTheme()
  const [focused, setFocused] = useState(false)
  const inputRef = useRef(null)
  useImperativeHandle(ref, () => inputRef.current)

  // Android raises no keyboard for a field that takes the focus before its sheet's window is there.
  const timesShown = useContext(TimesShown)
  useEffect(() => {
    if (autoFocus && timesShown > 0) inputRef.current.focus()
  }, [autoFocus, timesShown])

  const name = say(label)
  const filled = value !== '' && !multiline
  const tone = filled ? 'onBar' : 'muted'

  function clear () {
    onChange('')
    inputRef.current.focus()
  }

  return (
    <FieldFrame label={!hideLabel && label} hint={hint} error={error}>
      <View style={[styles.pill, filled && styles.filled, multiline && styles.long, focused && styles.focused, error && styles.invalid]}>
        {icon && <Icon icon={icon} size={20} tone={tone} />}
        {prefix && <Txt tone={tone} aria-hidden>{prefix}</Txt>}
        <TextInput
          ref={inputRef}
          aria-label={name}
          autoFocus={autoFocus && timesShown === null}
          placeholder={say(placeholder)}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={onChange}
          multiline={multiline}
          // On a shared phone the browser must not offer one person's entries to the next.
          autoComplete='off'
          placeholderTextColor={colors.muted}
          cursorColor={colors.inFill}
          selectionColor={colors.inFill}
          onFocus={event => { setFocused(true); onFocus?.(event) }}
          onBlur={event => { setFocused(false); onBlur?.(event) }}
          style={[
            styles.box,
            styles.text,
            (icon || prefix) && styles.afterPrefix,
            filled && styles.filledText,
            multiline && styles.longText,
            inputStyle
          ]}
          {...input}
        />
        {filled && (
          <IconButton
            keepsKeyboard
            icon={icons.close}
            label={t`Clear ${name}`}
            tone='onBar'
            tabIndex={-1}
            disabled={input.readOnly}
            onPress={clear}
          />
        )}
      </View>
    </FieldFrame>
  )
}

export const MoneyField = props => <TextField prefix='₱' inputMode='decimal' placeholder='0.00' selectTextOnFocus {...props} />

export const SearchField = props => (
  <TextField
    hideLabel
    icon={icons.search}
    placeholder={props.label}
    inputMode='search'
    enterKeyHint='search'
    autoCorrect={false}
    {...props}
  />
)
