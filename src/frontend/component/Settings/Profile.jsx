import { profileSchema } from '../../../shared/profile/records.js'
import { useProfile } from '../../hooks/useProfile.js'
import { Notice, RecordForm, goBackSaying, useForm } from '../Common/index.js'

const FIELDS = [
  { name: 'fullName', kind: 'text', label: 'Full name', autoCapitalize: 'words', hint: 'As your lenders know it.' },
  { name: 'address', kind: 'longText', label: 'Address' },
  { name: 'contact', kind: 'text', label: 'Phone or e-mail', autoCapitalize: 'none', hint: 'Where a lender or an office may answer you.' }
]

export default function Profile () {
  const { profile: { fullName, address, contact }, updateProfile } = useProfile()
  const form = useForm({
    fields: FIELDS,
    initial: { fullName, address, contact },
    schema: profileSchema,
    onSave (details) {
      goBackSaying('Profile saved.', updateProfile(details).undo)
    }
  })
  return <RecordForm title='Profile' form={form} intro={<Notice>These are optional and only fill in your letters. The forum never shows them.</Notice>} />
}
