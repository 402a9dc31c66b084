import { mdiSendOutline } from '@mdi/js'
import { NEEDS_INTERNET } from '../../../helpers/apiClient.js'
import { useOnline } from '../../../hooks/useOnline.js'
import { Button, Notice } from '../../Common/index.js'
import { CrisisNote } from './CrisisNote.jsx'

function SendStatus ({ composer: { draft, problems, error, isSending } }) {
  const isOnline = useOnline()
  const [problem] = Object.values(problems)
  if (isSending) return null
  if (problem) return <Notice tone='warning'>Not posted yet. {problem}</Notice>
  if (error || !isOnline) return <Notice tone='danger' title={error?.message ?? NEEDS_INTERNET}>Your words are kept on this phone.</Notice>
  return draft.isUnconfirmed ? <Notice>This may have been posted already. Retry will not post it twice.</Notice> : null
}

/** The button that sends a `useForumDraft`, under whatever stands in its way. */
export function SendBar ({ composer, label }) {
  const { draft, isSending, submit } = composer
  return (
    <>
      <CrisisNote text={`${draft.title ?? ''} ${draft.body}`} />
      <SendStatus composer={composer} />
      <Button icon={mdiSendOutline} busy={isSending} onPress={submit}>{draft.isUnconfirmed && !isSending ? 'Retry' : label}</Button>
    </>
  )
}
