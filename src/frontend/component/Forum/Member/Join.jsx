import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { AVATAR_KEYS } from '../../../../shared/forum/constants.js'
import { offerPseudonym } from '../../../../shared/forum/pseudonyms.js'
import { Button, FormProblems, Row, Screen, Txt } from '../../Common/index.js'
import { HouseRules } from './HouseRules.jsx'
import { ProfileFields, useProfileForm } from './ProfileFields.jsx'

const offerProfile = () => ({
  pseudonym: offerPseudonym(Math.random),
  avatarKey: AVATAR_KEYS[Math.floor(Math.random() * AVATAR_KEYS.length)]
})

/** The house rules come first. With `onReadFirst`, it also offers to look around before joining. */
export function Join ({ title, onJoined, onReadFirst }) {
  const [offer] = useState(offerProfile)
  const form = useProfileForm(offer, onJoined)
  const footer = (
    <>
      <FormProblems form={form} />
      <Txt variant='small' tone='muted' centered>{t`Joining means keeping the house rules.`}</Txt>
      <Row wrap>
        {onReadFirst && <Button grow kind='secondary' onPress={onReadFirst}>{t`Read first`}</Button>}
        <Button grow busy={form.saving} onPress={form.submit}>{t`Join the forum`}</Button>
      </Row>
    </>
  )
  return (
    <Screen title={title} footer={footer}>
      <HouseRules />
      <ProfileFields form={form} />
    </Screen>
  )
}
