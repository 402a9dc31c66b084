import { msg } from '@lingui/core/macro'
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { Platform, Pressable, Text, View } from 'react-native'
import { clockTimeOf, dateAt, dayOf, formatClockTime, formatDay } from '../../shared/calendar.js'
import { say } from '../../shared/words.js'

const MODES = {
  date: { toDate: day => dateAt(day, '12:00'), fromDate: dayOf, format: formatDay, prompt: msg`Choose a date` },
  time: {
    toDate: time => dateAt(dayOf(Date.now()), time),
    fromDate: clockTimeOf,
    format: formatClockTime,
    prompt: msg`Choose a time`
  }
}

/** The phone's own picker for a 'YYYY-MM-DD' (mode 'date') or an 'HH:mm' (mode 'time'). */
export function DateInput ({ mode, value, onChange, label, dark, boxStyle, textStyle }) {
  const { toDate, fromDate, format, prompt } = MODES[mode]
  const picker = { mode, value: value ? toDate(value) : new Date(), onValueChange: (event, date) => onChange(fromDate(date)) }

  if (Platform.OS === 'ios' && value) {
    return (
      <View style={[boxStyle, { alignItems: 'flex-start' }]}>
        <DateTimePicker {...picker} display='compact' themeVariant={dark ? 'dark' : 'light'} accessibilityLabel={label} />
      </View>
    )
  }

  // The iOS picker cannot be empty, so the first tap fills in the present moment and shows it.
  const open = () => (Platform.OS === 'ios' ? onChange(fromDate(picker.value)) : DateTimePickerAndroid.open(picker))
  const shown = value ? format(value) : say(prompt)
  return (
    <Pressable role='button' aria-label={`${label}: ${shown}`} onPress={open} style={boxStyle}>
      <Text style={textStyle}>{shown}</Text>
    </Pressable>
  )
}
