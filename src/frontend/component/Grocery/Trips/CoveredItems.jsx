import { groupByCategory } from '../../../../shared/grocery/listing.js'
import { describeAmount } from '../../../../shared/grocery/wording.js'
import { Card, Checkbox, FieldFrame, Txt } from '../../Common/index.js'

const NONE = []

/** A field whose value is the ids of those of `items` that are ticked. */
export function CoveredItems ({ label, error, items, value = NONE, onChange }) {
  const toggle = (id, covered) => onChange(covered ? [...value, id] : value.filter(other => other !== id))
  return (
    <FieldFrame label={label} error={error}>
      <Card>
        {groupByCategory(items).flatMap(group => group.items).map(item => (
          <Checkbox key={item.id} checked={value.includes(item.id)} onChange={covered => toggle(item.id, covered)}>
            <Txt>{`${item.name}, ${describeAmount(item)}`}</Txt>
          </Checkbox>
        ))}
      </Card>
    </FieldFrame>
  )
}
