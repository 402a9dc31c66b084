import { msg, t } from '@lingui/core/macro'
import { mdiDiceMultipleOutline } from '@mdi/js'
import { hintsAtRealName } from '../../../../shared/forum/realName.js'
import { offerPseudonym } from '../../../../shared/forum/pseudonyms.js'
import { forumProfileSchema } from '../../../../shared/forum/schemas.js'
import { useForumProfileActions, useRealNames } from '../../../hooks/useForumProfile.js'
import { Button, Column, FormFields, Notice, Row, Txt, useForm } from '../../Common/index.js'
import { Avatar } from '../Avatars/Avatar.jsx'
import { AvatarField } from '../Avatars/AvatarField.jsx'

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false }
const FIELDS = [
  {
    name: 'pseudonym',
    kind: 'text',
    label: msg`Forum name`,
    hint: msg`3 to 20 letters, digits or underscores.`,
    ...AS_TYPED
  },
  { name: 'avatarKey', Input: AvatarField, label: msg`Avatar` }
]

export function useProfileForm (initial, onSaved) {
  const { saveProfile } = useForumProfileActions()
  return useForm({
    fields: FIELDS,
    initial,
    schema: forumProfileSchema,
    onSave: profile => saveProfile(profile).then(onSaved)
  })
}

/** The name and avatar, under a preview of how other members will see them. */
export function ProfileFields ({ form }) {
  const { pseudonym = '', avatarKey } = form.values
  const realNames = useRealNames()
  const afterName = (
    <Column>
      {hintsAtRealName(pseudonym, realNames) && (
        <Notice tone='warning' title={t`This looks like your real name.`}>
          {t`A collector could recognise it. A made-up name is safer.`}
        </Notice>
      )}
      <Button
        kind='secondary'
        icon={mdiDiceMultipleOutline}
        onPress={() => form.setValues({ pseudonym: offerPseudonym(Math.random) })}
      >
        {t`Suggest another`}
      </Button>
    </Column>
  )
  return (
    <>
      <Row>
        <Avatar avatarKey={avatarKey} size={56} />
        <Column gap='none' grow>
          <Txt variant='heading' tone='primary'>{t`Ask without being known`}</Txt>
          <Txt variant='small' tone='muted'>
            {t`Others see only this name and avatar, never your Google account or your debts.`}
          </Txt>
        </Column>
      </Row>
      <FormFields form={form} after={{ pseudonym: afterName }} />
    </>
  )
}
