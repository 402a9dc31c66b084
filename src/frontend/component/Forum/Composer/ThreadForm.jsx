import { t } from '@lingui/core/macro'
import { LIMITS } from '../../../../shared/forum/constants.js'
import { threadSchema } from '../../../../shared/forum/schemas.js'
import { tidyText } from '../../../../shared/text.js'
import { draftName, useForumDraft } from '../../../hooks/useForumDraft.js'
import { useForumProfile } from '../../../hooks/useForumProfile.js'
import { useSimilarThreads, useThread, useThreadActions } from '../../../hooks/useThreads.js'
import { icons } from '../../../theme/icons.js'
import { FieldFrame, IconButton, QueryState, Row, Screen, Segments, goBack, showUndoBar } from '../../Common/index.js'
import { Byline } from '../Byline.jsx'
import { sayLateAnswer } from '../feedback.js'
import { FittingGuide } from '../FittingGuide.jsx'
import { CATEGORIES, categoryOf } from '../forumChoices.js'
import { MembersOnly } from '../Member/MembersOnly.jsx'
import { SuspensionNotice } from '../Member/Notices.jsx'
import { ThreadLinks } from '../ThreadLinks.jsx'
import { GuardedField } from './GuardedField.jsx'
import { LenderField } from './LenderField.jsx'
import { LeftOverEdit } from './LeftOverEdit.jsx'
import { SendBar } from './SendBar.jsx'

const toFields = ({ category, title, body, lenderEntryId }) => ({
  category,
  title: tidyText(title),
  body: body.trim(),
  lenderEntryId
})

const SimilarThreads = ({ title }) => <ThreadLinks label={t`Others have asked`} threads={useSimilarThreads(title)} />

function ThreadComposer ({ title, sendLabel, isNew, ...options }) {
  const composer = useForumDraft({ schema: threadSchema, toFields, onLateAnswer: sayLateAnswer, ...options })
  const { draft, problems, change, isSending } = composer
  const { member, suspension } = useForumProfile()
  const discard = (
    <IconButton
      icon={icons.delete}
      label={t`Discard draft`}
      onPress={() => showUndoBar(t`Draft discarded.`, composer.discard())}
    />
  )
  const footer = suspension
    ? <SuspensionNotice suspension={suspension} />
    : <SendBar composer={composer} label={sendLabel} isEdit={!isNew} />

  return (
    <Screen title={title} actions={composer.isStored && !isSending && discard} footer={footer}>
      <Row>
        <Byline author={member} detail={composer.isStored ? t`Draft kept on this phone` : t`Members see only this name`} />
      </Row>
      {!isNew && <LeftOverEdit composer={composer} />}
      <FieldFrame label={t`Category`} hint={categoryOf(draft.category)?.hint} error={problems.category}>
        <Segments
          label={t`Category`}
          options={CATEGORIES}
          value={draft.category}
          onChange={category => change({ category })}
        />
      </FieldFrame>
      <GuardedField
        label={t`Title`}
        placeholder={t`Say it in one line`}
        longest={LIMITS.title.max}
        readOnly={isSending}
        value={draft.title}
        error={problems.title}
        onChange={title => change({ title })}
      />
      {isNew && <SimilarThreads title={draft.title} />}
      <GuardedField
        multiline
        label={t`Details`}
        placeholder={t`What happened, and what would help? English, Filipino or Taglish.`}
        longest={LIMITS.threadBody}
        readOnly={isSending}
        value={draft.body}
        error={problems.body}
        onChange={body => change({ body })}
      />
      {isNew && <FittingGuide title={draft.title} body={draft.body} />}
      <LenderField value={draft.lenderEntryId} onChange={lenderEntryId => change({ lenderEntryId })} />
    </Screen>
  )
}

function NewThread ({ navigation, category = CATEGORIES[0].value, lenderEntryId = null }) {
  const { postThread } = useThreadActions()
  return (
    <ThreadComposer
      isNew
      title={t`New thread`}
      sendLabel={t`Post`}
      // One begun from a lender's page must not replace another that is half written.
      name={draftName('thread', lenderEntryId)}
      blank={{ category, lenderEntryId, title: '', body: '' }}
      send={postThread}
      onSent={({ id }) => navigation.replace('Thread', { threadId: id })}
    />
  )
}

function EditThread ({ threadId }) {
  const { query, thread } = useThread(threadId)
  const { editThread } = useThreadActions()
  if (!thread) return <Screen title={t`Edit thread`}><QueryState query={query} /></Screen>
  return (
    <ThreadComposer
      title={t`Edit thread`}
      sendLabel={t`Save changes`}
      name={draftName('edit.thread', threadId)}
      blank={toFields(thread)}
      send={fields => editThread(threadId, fields)}
      onSent={goBack}
    />
  )
}

/** Params: `threadId` to edit one, or a `category` and `lenderEntryId` to start from. */
export default function ThreadForm ({ navigation, route: { params = {} } }) {
  return (
    <MembersOnly title={t`New thread`}>
      {params.threadId ? <EditThread threadId={params.threadId} /> : <NewThread navigation={navigation} {...params} />}
    </MembersOnly>
  )
}
