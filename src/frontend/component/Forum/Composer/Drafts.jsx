import { t } from '@lingui/core/macro'
import { mdiFileEditOutline } from '@mdi/js'
import { useState } from 'react'
import { useDraftList, useStoredDraft } from '../../../hooks/useForumDraft.js'
import { useForumLive } from '../../../hooks/useForumLive.js'
import { useLender } from '../../../hooks/useLenders.js'
import { useThread } from '../../../hooks/useThreads.js'
import { icons } from '../../../theme/icons.js'
import { Button, Card, EmptyState, Row, Screen, Txt, goTo, showUndoBar } from '../../Common/index.js'
import { EditReplySheet } from './ReplySheet.jsx'

/** The words are shown whole and can be copied, since a draft may have nowhere left to go. */
function DraftCard ({ name, label, note, onContinue }) {
  const [draft, setDraft] = useStoredDraft(name)

  function discard () {
    setDraft(undefined)
    showUndoBar(t`Draft discarded.`, () => setDraft(draft))
  }

  return Boolean(draft) && (
    <Card role='article'>
      <Txt variant='label' tone='muted'>{label}</Txt>
      {draft.title ? <Txt selectable variant='heading'>{draft.title}</Txt> : null}
      {draft.body ? <Txt selectable>{draft.body}</Txt> : null}
      {note ? <Txt variant='small' tone='warning'>{note}</Txt> : null}
      {draft.isUnconfirmed && <Txt variant='small' tone='warning'>{t`This may have been posted already.`}</Txt>}
      <Row wrap spread>
        <Button kind='quiet' icon={icons.delete} onPress={discard}>{t`Discard draft`}</Button>
        {onContinue && <Button kind='secondary' onPress={onContinue}>{t`Continue`}</Button>}
      </Row>
    </Card>
  )
}

function ThreadDraft ({ name, aboutId: lenderEntryId }) {
  const lender = useLender(lenderEntryId).data?.name
  const aboutLender = lender ? t`New thread about ${lender}` : t`New thread about a lender`
  const open = () => goTo('ThreadForm', lenderEntryId && { lenderEntryId })
  return <DraftCard name={name} label={lenderEntryId ? aboutLender : t`New thread`} onContinue={open} />
}

/** The title is fetched and never kept with the draft, so that it goes when its thread is hidden. */
function useThreadOfDraft (threadId) {
  const { query, thread } = useThread(threadId)
  if (query.error?.status === 404 || thread?.hidden) return { note: t`This thread is not here any more.` }
  return { title: thread?.title, note: thread?.locked && t`This thread is locked.` }
}

function ReplyDraft ({ name, aboutId: threadId }) {
  const { title, note } = useThreadOfDraft(threadId)
  const open = () => goTo('Thread', { threadId, write: 'reply' })
  return (
    <DraftCard
      name={name}
      label={title ? t`Reply to “${title}”` : t`Reply to a thread`}
      note={note}
      onContinue={!note && open}
    />
  )
}

function ThreadEditDraft ({ name, aboutId: threadId }) {
  const { note } = useThreadOfDraft(threadId)
  const open = () => goTo('ThreadForm', { threadId })
  return <DraftCard name={name} label={t`Unsaved changes to your thread`} note={note} onContinue={!note && open} />
}

function ReplyEditDraft ({ name, aboutId: id, onEditReply }) {
  return <DraftCard name={name} label={t`Unsaved changes to your reply`} onContinue={() => onEditReply({ id, body: '' })} />
}

const CARD_BY_KIND = {
  thread: ThreadDraft,
  reply: ReplyDraft,
  'edit.thread': ThreadEditDraft,
  'edit.reply': ReplyEditDraft
}

export default function Drafts () {
  const drafts = useDraftList()
  const [edited, setEdited] = useState(null)
  useForumLive()
  return (
    <Screen title={t`Drafts`}>
      {drafts.map(({ name, kind, aboutId }) => {
        const KindOfDraft = CARD_BY_KIND[kind]
        return <KindOfDraft key={name} name={name} aboutId={aboutId} onEditReply={setEdited} />
      })}
      {drafts.length === 0 && (
        <EmptyState
          icon={mdiFileEditOutline}
          title={t`No drafts.`}
          message={t`What you write and do not post is kept here, on this phone.`}
        />
      )}
      {edited && <EditReplySheet post={edited} onClose={() => setEdited(null)} />}
    </Screen>
  )
}
