import { t } from '@lingui/core/macro'
import { memberSchema } from '../../../shared/household/membership.js'
import { useHouseholdActions } from '../../hooks/useHousehold.js'
import { Notice, RecordForm, useForm } from '../Common/index.js'
import { MEMBER_FIELDS, showHousehold } from './memberForm.jsx'
import { WhatIsShared } from './WhatIsShared.jsx'

export default function StartForm ({ navigation }) {
  const { start } = useHouseholdActions()
  const form = useForm({
    fields: MEMBER_FIELDS,
    initial: { counts: 'all' },
    schema: memberSchema,
    onSave: choices => start(choices).then(() => showHousehold(navigation))
  })
  const intro = (
    <>
      <WhatIsShared leadsDates />
      <Notice>{t`Your staples and what you still have to buy become the shared list.`}</Notice>
    </>
  )
  return <RecordForm title={t`Start a household`} saveLabel={t`Start sharing`} form={form} intro={intro} />
}
