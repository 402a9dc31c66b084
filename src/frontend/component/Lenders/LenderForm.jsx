import { t } from '@lingui/core/macro'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { BLANK_ENTRY, lenderEntrySchema } from '../../../shared/lenders/entry.js'
import { useLender, useLenderActions } from '../../hooks/useLenders.js'
import { currentDay } from '../../hooks/useToday.js'
import { Button, QueryState, RecordForm, Screen, showUndoBar, useForm, useLeaving } from '../Common/index.js'
import { RequestDialog } from '../Forum/Dialogs/RequestDialog.jsx'
import { LENDER_FIELDS } from './lenderFields.js'

// An emptied field is sent as blank, since one that is left out would keep its value.
const toEntry = values => Object.fromEntries(LENDER_FIELDS.map(({ name }) => [name, values[name] ?? BLANK_ENTRY[name]]))

function LenderEditor ({ lender }) {
  const navigation = useNavigation()
  const leave = useLeaving()
  const { saveLender, removeLender } = useLenderActions()
  const [isRemoving, setIsRemoving] = useState(false)
  const form = useForm({
    fields: LENDER_FIELDS,
    initial: lender ?? { ...BLANK_ENTRY, checkedOn: currentDay() },
    schema: lenderEntrySchema,
    toData: toEntry,
    async onSave (entry) {
      const { id } = await saveLender(lender?.id, entry)
      if (lender) leave()
      else leave(() => navigation.replace('Lender', { lenderId: id }))
    }
  })

  async function remove () {
    await removeLender(lender.id)
    form.release()
    leave(() => navigation.pop(2))
    showUndoBar(t`Entry removed.`)
  }

  return (
    <RecordForm title={lender ? t`Edit entry` : t`New entry`} form={form}>
      {lender && <Button kind='danger' onPress={() => setIsRemoving(true)}>{t`Remove entry`}</Button>}
      {isRemoving && (
        <RequestDialog
          danger
          title={t`Remove this entry?`}
          message={t`It leaves the loan checker for everyone. Its forum threads stay.`}
          confirmLabel={t`Remove`}
          request={remove}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </RecordForm>
  )
}

/** For moderators. Without a `lenderId` it adds an entry. */
export default function LenderForm ({ route: { params: { lenderId } = {} } }) {
  const query = useLender(lenderId)
  if (lenderId && !query.data) return <Screen title={t`Edit entry`}><QueryState query={query} /></Screen>
  return <LenderEditor lender={query.data} />
}
