import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { say } from '../../../../shared/words.js'
import { icons } from '../../../theme/icons.js'
import { Card } from '../Card.jsx'
import { Choices } from '../Chip.jsx'
import { Sheet } from '../Dialogs/Sheet.jsx'
import { Icon } from '../Icon.jsx'
import { ListRow } from '../ListRow.jsx'
import { Touch } from '../Touch.jsx'
import { Txt } from '../Txt.jsx'
import { FieldFrame } from './FieldFrame.jsx'
import { usePillStyles } from './pillStyles.js'

/** One of a few `options`, all in view. */
export function ChoiceField ({ label, hint, error, options, value, onChange }) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Choices label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  )
}

/** One of many `options`, each `{ value, label, detail?, icon? }`, chosen from a sheet. */
export function SelectField ({ label, hint, error, options, value, onChange }) {
  const styles = usePillStyles()
  const [open, setOpen] = useState(false)
  const chosen = options.find(option => option.value === value)
  const shown = say(chosen?.label) ?? t`Choose`
  const tone = chosen ? 'onBar' : 'muted'

  function choose (option) {
    setOpen(false)
    onChange(option.value)
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touch
        label={`${say(label)}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[styles.pill, styles.select, chosen && styles.filled, error && styles.invalid]}
      >
        <Txt tone={tone} grow>{shown}</Txt>
        <Icon icon={icons.unfold} tone={tone} />
      </Touch>
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Card flush role='radiogroup' aria-label={say(label)}>
            {options.map(option => (
              <ListRow
                key={String(option.value)}
                role='radio'
                aria-checked={option === chosen}
                icon={option.icon}
                title={option.label}
                subtitle={option.detail}
                endIcon={option === chosen && icons.check}
                onPress={() => choose(option)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </FieldFrame>
  )
}
