import { t } from '@lingui/core/macro'
import { StyleSheet } from 'react-native'
import { formatShortDay } from '../../../../shared/calendar.js'
import { groceryTripSchema } from '../../../../shared/grocery/records.js'
import { useUsualStores } from '../../../hooks/useGroceryHistory.js'
import { Button, Chip, FormFields, Row, SaveBar, Sheet, Txt, useForm } from '../../Common/index.js'
import { storeField } from '../fields.js'

// The usual stores are drawn above it here, where one tap is the whole answer.
const FIELDS = [{ name: 'store', kind: 'text', label: storeField.label }]
const SCHEMA = groceryTripSchema.pick(['store'])

const styles = StyleSheet.create({ chips: { rowGap: 0 } })

function describeResuming ({ day, store }) {
  const date = formatShortDay(day)
  return store ? t`Go on with the ${date} trip to ${store}` : t`Go on with the ${date} trip`
}

/** Asks where a trip is. `leftOpen` is another day's trip that was never finished. */
export function StoreSheet ({ trip, leftOpen, onChoose, onResume, onClose }) {
  const stores = useUsualStores()
  const form = useForm({
    fields: FIELDS,
    initial: { store: trip?.store },
    schema: SCHEMA,
    onSave: ({ store }) => onChoose(store)
  })
  const hasTicks = trip?.items.length > 0
  return (
    <Sheet title={t`Where are you shopping?`} footer={<SaveBar form={form} label={t`Start shopping`} />} onClose={onClose}>
      {hasTicks && (
        <Txt variant='small' tone='muted'>
          {t`This is also the store of what you ticked already. For another store, finish this trip first.`}
        </Txt>
      )}
      <Row wrap style={styles.chips}>
        {stores.map(store => <Chip key={store} onPress={() => onChoose(store)}>{store}</Chip>)}
      </Row>
      <FormFields form={form} />
      {leftOpen && <Button kind='secondary' onPress={() => onResume(leftOpen)}>{describeResuming(leftOpen)}</Button>}
    </Sheet>
  )
}
