import { msg, t } from '@lingui/core/macro'
import { profileSchema } from '../../../shared/profile/records.js'
import { useProfile } from '../../hooks/useProfile.js'
import { Notice, RecordForm, goBackSaying, useForm } from '../Common/index.js'

const FIELDS = [
  { name: 'fullName', kind: 'text', label: msg`Full name`, autoCapitalize: 'words', hint: msg`As your lenders know it.` },
  { name: 'address', kind: 'longText', label: msg`Address` },
  {
    name: 'contact',
    kind: 'text',
    label: msg`Phone or e-mail`,
    autoCapitalize: 'none',
    hint: msg`Where a lender or an office may answer you.`
  }
]

export default function Profile () {
  const { profile: { fullName, address, contact }, updateProfile } = useProfile()
  const form = useForm({
    fields: FIELDS,
    initial: { fullName, address, contact },
    schema: profileSchema,
    onSave (details, values, changed) {
      goBackSaying(t`Profile saved.`, updateProfile(changed).undo)
    }
  })
  return (
    <RecordForm
      title={t`Profile`}
      form={form}
      intro={<Notice>{t`These are optional and only fill in your letters. The forum never shows them.`}</Notice>}
    />
  )
}
