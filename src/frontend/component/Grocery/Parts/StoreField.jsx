import { t } from '@lingui/core/macro'
import { useUsualStores } from '../../../hooks/useGroceryHistory.js'
import { Choices, Column, TextField } from '../../Common/index.js'

/** A store's name, typed or picked from those already used. */
export function StoreField (field) {
  const options = useUsualStores().map(store => ({ value: store, label: store }))
  return (
    <Column gap='xs'>
      <TextField {...field} />
      <Choices scroll label={t`Usual stores`} options={options} value={field.value} onChange={field.onChange} />
    </Column>
  )
}
