import { msg, t } from '@lingui/core/macro'
import { formatCode, joinerSchema, readCode } from '../../../shared/household/membership.js'
import { useHouseholdActions } from '../../hooks/useHousehold.js'
import { useForm } from '../Common/index.js'
import { MEMBER_FIELDS, MemberForm, showHousehold } from './MemberForm.jsx'

const FIELDS = [
  {
    name: 'code',
    kind: 'text',
    label: msg`Invitation code`,
    autoCapitalize: 'characters',
    autoCorrect: false,
    read: typed => ({ value: readCode(typed) }),
    write: formatCode
  },
  ...MEMBER_FIELDS
]

export default function JoinForm ({ navigation, route: { params: { invite } = {} } }) {
  const { askToJoin } = useHouseholdActions()
  const form = useForm({
    fields: FIELDS,
    initial: { code: invite ? readCode(String(invite)) : undefined, counts: 'own' },
    schema: joinerSchema,
    onSave: choices => askToJoin(choices).then(() => showHousehold(navigation))
  })
  return <MemberForm title={t`Join a household`} saveLabel={t`Ask to join`} form={form} />
}
