import { unstable_createElement as createElement } from 'react-native-web'

/** The browser's own picker for a 'YYYY-MM-DD' (mode 'date') or an 'HH:mm' (mode 'time'). */
export function DateInput ({ mode, value, onChange, label, dark, boxStyle, textStyle }) {
  return createElement('input', {
    type: mode,
    value: value ?? '',
    'aria-label': label,
    onChange: event => onChange(event.target.value || undefined),
    style: [boxStyle, textStyle, {
      backgroundColor: 'transparent', borderWidth: 0, boxSizing: 'border-box', fontFamily: 'System', colorScheme: dark ? 'dark' : 'light'
    }]
  })
}
