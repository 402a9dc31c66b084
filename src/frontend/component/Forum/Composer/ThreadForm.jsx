import { CATEGORIES, LIMITS } from '../../../../shared/forum/constants.js'
import { threadSchema } from '../../../../shared/forum/schemas.js'
import { tidyText } from '../../../../shared/text.js'
import { useForumDraft } from '../../../hooks/useForumDraft.js'
import { useForumProfile } from '../../../hooks/useForumProfile.js'
import { useThread, useThreadActions } from '../../../hooks/useThreads.js'
import { icons } from '../../../theme/icons.js'
import { FieldFrame, IconButton, QueryState, Row, Screen, Segments, goBack, showUndoBar } from '../../Common/index.js'
import { Byline } from '../Byline.jsx'
import { sayLateAnswer } from '../feedback.js'
import { categoryOf } from '../forumChoices.js'
import { MembersOnly } from '../Member/MembersOnly.jsx'
import { SuspensionNotice } from '../Member/Notices.jsx'
import { GuardedField } from './GuardedField.jsx'
import { LenderField } from './LenderField.jsx'
import { SendBar } from './SendBar.jsx'
import { SimilarThreads } from './SimilarThreads.jsx'

const toFields = ({ category, title, body, lenderEntryId }) => ({ category, title: tidyText(title), body: body.trim(), lenderEntryId })

function ThreadComposer ({ title, sendLabel, isNew, ...options }) {
  const composer = useForumDraft({ schema: threadSchema, toFields, onLateAnswer: sayLateAnswer, ...options })
  const { draft, problems, change, isSending } = composer
  const { member, suspension } = useForumProfile()
  const discard = <IconButton icon={icons.delete} label='Discard draft' onPress={() => showUndoBar('Draft discarded.', composer.discard())} />
  const footer = suspension ? <SuspensionNotice suspension={suspension} /> : <SendBar composer={composer} label={sendLabel} />

  return (
    <Screen title={title} actions={composer.isStored && !isSending && discard} footer={footer}>
      <Row><Byline author={member} detail={composer.isStored ? 'Draft kept on this phone' : 'Members see only this name'} /></Row>
      <FieldFrame label='Category' hint={categoryOf(draft.category)?.hint} error={problems.category}>
        <Segments label='Category' options={CATEGORIES} value={draft.category} onChange={category => change({ category })} />
      </FieldFrame>
      <GuardedField label='Title' longest={LIMITS.title.max} readOnly={isSending} value={draft.title} error={problems.title} onChange={title => change({ title })} />
      {isNew && <SimilarThreads title={draft.title} />}
      <GuardedField
        multiline
        label='Details'
        placeholder='What happened, and what would help? English, Filipino or Taglish.'
        longest={LIMITS.threadBody}
        readOnly={isSending}
        value={draft.body}
        error={problems.body}
        onChange={body => change({ body })}
      />
      <LenderField value={draft.lenderEntryId} onChange={lenderEntryId => change({ lenderEntryId })} />
    </Screen>
  )
}

function NewThread ({ navigation, category = CATEGORIES[0].value, lenderEntryId = null }) {
  const { postThread } = useThreadActions()
  return (
    <ThreadComposer
      isNew
      title='New thread'
      sendLabel='Post'
      // One begun from a lender's page must not replace another that is half written.
      name={lenderEntryId ? `thread.${lenderEntryId}` : 'thread'}
      blank={{ category, lenderEntryId, title: '', body: '' }}
      send={postThread}
      onSent={({ id }) => navigation.replace('Thread', { threadId: id })}
    />
  )
}

function EditThread ({ threadId }) {
  const { query, thread } = useThread(threadId)
  const { editThread } = useThreadActions()
  if (!thread) return <Screen title='Edit thread'><QueryState query={query} /></Screen>
  return (
    <ThreadComposer
      title='Edit thread'
      sendLabel='Save changes'
      name={`edit.thread.${threadId}`}
      blank={toFields(thread)}
      send={fields => editThread(threadId, fields)}
      onSent={goBack}
    />
  )
}

/** Params: `threadId` to edit one, or a `category` and `lenderEntryId` to start from. */
export default function ThreadForm ({ navigation, route: { params = {} } }) {
  return (
    <MembersOnly title='New thread'>
      {params.threadId ? <EditThread threadId={params.threadId} /> : <NewThread navigation={navigation} {...params} />}
    </MembersOnly>
  )
}
