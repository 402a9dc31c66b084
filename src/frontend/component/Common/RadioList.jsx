import { mdiRadioboxBlank, mdiRadioboxMarked } from '@mdi/js'
import { say } from '../../../shared/words.js'
import { Card } from './Card.jsx'
import { ListRow } from './ListRow.jsx'

/** One of `options` that are too long for chips. Each is a `value` with the props of its ListRow. */
export function RadioList ({ label, options, value: chosen, onChange }) {
  return (
    <Card flush role='radiogroup' aria-label={say(label)}>
      {options.map(({ value, ...row }) => (
        <ListRow
          key={value}
          role='radio'
          aria-checked={value === chosen}
          icon={value === chosen ? mdiRadioboxMarked : mdiRadioboxBlank}
          onPress={() => onChange(value)}
          {...row}
        />
      ))}
    </Card>
  )
}
