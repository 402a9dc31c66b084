import { profileSchema } from '../../../shared/profile/records.js'
import { useProfile } from '../../hooks/useProfile.js'
import { Notice, RecordForm, goBack, showUndoBar, useForm } from '../Common/index.js'

const FIELDS = [
  { name: 'fullName', kind: 'text', label: 'Full name', autoCapitalize: 'words', hint: 'As your lenders know it.' },
  { name: 'address', kind: 'longText', label: 'Address' },
  { name: 'contact', kind: 'text', label: 'Phone or e-mail', autoCapitalize: 'none', hint: 'Where a lender or an office may answer you.' }
]

export default function ProfileScreen () {
  const { profile: { fullName, address, contact }, updateProfile } = useProfile()
  const form = useForm({
    fields: FIELDS,
    initial: { fullName, address, contact },
    schema: profileSchema,
    onSave (details) {
      showUndoBar('Profile saved.', updateProfile(details).undo)
      goBack()
    }
  })
  return <RecordForm title='Profile' form={form} intro={<Notice>These are optional and only fill in your letters. The forum never shows them.</Notice>} />
}
