import { mdiDiceMultipleOutline } from '@mdi/js'
import { hintsAtRealName } from '../../../../shared/forum/realName.js'
import { offerPseudonym } from '../../../../shared/forum/pseudonyms.js'
import { forumProfileSchema } from '../../../../shared/forum/schemas.js'
import { useForumProfileActions, useRealNames } from '../../../hooks/useForumProfile.js'
import { Button, Column, FormFields, Notice, Txt, useForm } from '../../Common/index.js'
import { Avatar } from '../Avatars/Avatar.jsx'
import { AvatarField } from '../Avatars/AvatarField.jsx'

const FIELDS = [
  { name: 'pseudonym', kind: 'text', label: 'Forum name', hint: '3 to 20 letters, digits or underscores.', autoCapitalize: 'none', autoCorrect: false },
  { name: 'avatarKey', Input: AvatarField, label: 'Avatar' }
]

export function useProfileForm (initial, onSaved) {
  const { saveProfile } = useForumProfileActions()
  return useForm({ fields: FIELDS, initial, schema: forumProfileSchema, onSave: profile => saveProfile(profile).then(onSaved) })
}

/** The name and avatar, under a preview of how other members will see them. */
export function ProfileFields ({ form }) {
  const { pseudonym = '', avatarKey } = form.values
  const realNames = useRealNames()
  const afterName = (
    <Column>
      {hintsAtRealName(pseudonym, realNames) && (
        <Notice tone='warning' title='This looks like your real name.'>A collector could recognise it. A made-up name is safer.</Notice>
      )}
      <Button kind='secondary' icon={mdiDiceMultipleOutline} onPress={() => form.setValues({ pseudonym: offerPseudonym(Math.random) })}>Suggest another</Button>
    </Column>
  )
  return (
    <>
      <Column centered>
        <Avatar avatarKey={avatarKey} size={72} />
        <Txt variant='title' tone='primary' centered>Ask without being known</Txt>
        <Txt tone='muted' centered>Others see only this name and avatar, never your Google account or your debts.</Txt>
      </Column>
      <FormFields form={form} after={{ pseudonym: afterName }} />
    </>
  )
}
