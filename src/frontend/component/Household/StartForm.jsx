import { t } from '@lingui/core/macro'
import { memberSchema } from '../../../shared/household/membership.js'
import { useHouseholdActions } from '../../hooks/useHousehold.js'
import { useForm } from '../Common/index.js'
import { MEMBER_FIELDS, MemberForm, showHousehold } from './MemberForm.jsx'

export default function StartForm ({ navigation }) {
  const { start } = useHouseholdActions()
  const form = useForm({
    fields: MEMBER_FIELDS,
    initial: { counts: 'all' },
    schema: memberSchema,
    onSave: choices => start(choices).then(() => showHousehold(navigation))
  })
  return <MemberForm isStarting title={t`Start a household`} saveLabel={t`Start sharing`} form={form} />
}
