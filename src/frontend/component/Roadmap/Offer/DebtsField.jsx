import { t } from '@lingui/core/macro'
import { mdiCheckboxBlankOutline, mdiCheckboxMarked } from '@mdi/js'
import { formatMoney } from '../../../../shared/money.js'
import { Card, FieldFrame, ListRow } from '../../Common/index.js'

/** Any number of the debts in `options`. Its value is their ids, in the order ticked. */
export function DebtsField ({ label, error, options, value = [], onChange }) {
  return (
    <FieldFrame label={label} error={error}>
      <Card flush>
        {options.map(({ id, lenderName, balance }) => {
          const isTicked = value.includes(id)
          const owed = formatMoney(balance)
          return (
            <ListRow
              dense
              key={id}
              role='checkbox'
              aria-checked={isTicked}
              icon={isTicked ? mdiCheckboxMarked : mdiCheckboxBlankOutline}
              title={lenderName}
              subtitle={t`${owed} left`}
              onPress={() => onChange(isTicked ? value.filter(other => other !== id) : [...value, id])}
            />
          )
        })}
      </Card>
    </FieldFrame>
  )
}
