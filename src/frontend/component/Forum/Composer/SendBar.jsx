import { t } from '@lingui/core/macro'
import { mdiHandHeartOutline, mdiSendOutline } from '@mdi/js'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { textOfPost } from '../../../../shared/forum/postText.js'
import { NEEDS_INTERNET } from '../../../helpers/apiClient.js'
import { useOnline } from '../../../hooks/useOnline.js'
import { Button, Notice, Row } from '../../Common/index.js'
import { CrisisContacts, CrisisNote } from './CrisisLine.jsx'

function SendStatus ({ composer: { draft, problems, error, isSending }, isEdit }) {
  const isOnline = useOnline()
  const [problem] = Object.values(problems)
  if (isSending) return null
  if (problem) return <Notice tone='warning'>{t`Not posted yet. ${problem}`}</Notice>
  if (error || !isOnline) {
    return <Notice tone='danger' title={error?.message ?? NEEDS_INTERNET}>{t`Your words are kept on this phone.`}</Notice>
  }
  if (!draft.isUnconfirmed || isEdit) return null
  return (
    <Notice>
      {t`This may have been posted already. The same words are never posted twice, and new words make a new post.`}
    </Notice>
  )
}

/** The button that sends a `useForumDraft`, under whatever stands in its way, and the crisis line beside it. */
export function SendBar ({ composer, label, isEdit }) {
  const { draft, isSending, submit } = composer
  const [showsContacts, setShowsContacts] = useState(false)

  function showContacts () {
    Keyboard.dismiss()
    setShowsContacts(true)
  }

  if (showsContacts) return <CrisisContacts onClose={() => setShowsContacts(false)} />
  return (
    <>
      <CrisisNote text={textOfPost(draft)} onOpen={showContacts} />
      <SendStatus composer={composer} isEdit={isEdit} />
      <Row wrap>
        <Button kind='quiet' icon={mdiHandHeartOutline} onPress={showContacts}>{t`Crisis line`}</Button>
        <Button grow icon={mdiSendOutline} busy={isSending} onPress={submit}>
          {draft.isUnconfirmed && !isSending ? t`Retry` : label}
        </Button>
      </Row>
    </>
  )
}
