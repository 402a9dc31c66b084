import { useState } from 'react'
import { AVATAR_KEYS } from '../../../../shared/forum/constants.js'
import { offerPseudonym } from '../../../../shared/forum/pseudonyms.js'
import { Button, FormProblems, Screen, Txt } from '../../Common/index.js'
import { HouseRules } from './HouseRules.jsx'
import { ProfileFields, useProfileForm } from './ProfileFields.jsx'

const offerProfile = () => ({
  pseudonym: offerPseudonym(Math.random),
  avatarKey: AVATAR_KEYS[Math.floor(Math.random() * AVATAR_KEYS.length)]
})

export function Join ({ title, onJoined }) {
  const [offer] = useState(offerProfile)
  const form = useProfileForm(offer, onJoined)
  const footer = (
    <>
      <FormProblems form={form} />
      <Txt variant='small' tone='muted' centered>Joining means keeping the house rules.</Txt>
      <Button busy={form.saving} onPress={form.submit}>Join the forum</Button>
    </>
  )
  return (
    <Screen title={title} footer={footer}>
      <ProfileFields form={form} />
      <HouseRules />
    </Screen>
  )
}
