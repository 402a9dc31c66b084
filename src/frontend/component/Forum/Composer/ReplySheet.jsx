import { t } from '@lingui/core/macro'
import { LIMITS } from '../../../../shared/forum/constants.js'
import { replyEditSchema, replySchema } from '../../../../shared/forum/schemas.js'
import { draftName, useForumDraft } from '../../../hooks/useForumDraft.js'
import { useReplyActions } from '../../../hooks/useReplies.js'
import { icons } from '../../../theme/icons.js'
import { Button, Column, IconButton, Row, Sheet, SwitchField, showUndoBar } from '../../Common/index.js'
import { sayLateAnswer } from '../feedback.js'
import { Quote } from '../Thread/Quote.jsx'
import { GuardedField } from './GuardedField.jsx'
import { LeftOverEdit } from './LeftOverEdit.jsx'
import { SendBar } from './SendBar.jsx'

export const BLANK_REPLY = { body: '', helpCard: false }

/** Closing it loses nothing: the draft is there when it opens again. */
function ReplyComposer ({ title, sendLabel, isEdit, replies, onClose, ...options }) {
  const composer = useForumDraft({ onLateAnswer: sayLateAnswer, ...options })
  const { draft, problems, change, isSending } = composer
  // The draft holds only the quoted reply's id, so words that get hidden are not kept on this phone.
  const quoted = replies?.find(({ id }) => id === draft.quoteId)

  function discard () {
    onClose()
    showUndoBar(t`Draft discarded.`, composer.discard())
  }

  return (
    <Sheet title={title} onClose={onClose} footer={<SendBar composer={composer} label={sendLabel} isEdit={isEdit} />}>
      {isEdit && <LeftOverEdit composer={composer} />}
      {draft.quoteId && (
        <Row gap='none'>
          <Column grow><Quote author={quoted?.author} excerpt={quoted?.body ?? t`An earlier reply`} /></Column>
          <IconButton icon={icons.close} label={t`Remove the quote`} onPress={() => change({ quoteId: undefined })} />
        </Row>
      )}
      <GuardedField
        multiline
        hideLabel
        autoFocus
        label={t`Your reply`}
        placeholder={t`Share what you know, kindly.`}
        longest={LIMITS.replyBody}
        readOnly={isSending}
        value={draft.body}
        error={problems.body}
        onChange={body => change({ body })}
      />
      <SwitchField
        label={t`Attach the Help card`}
        hint={t`Offices and hotlines, since phone numbers cannot be typed.`}
        value={draft.helpCard}
        onChange={helpCard => change({ helpCard })}
      />
      {composer.isStored && (
        <Row>
          <Button kind='quiet' icon={icons.delete} disabled={isSending} onPress={discard}>{t`Discard draft`}</Button>
        </Row>
      )}
    </Sheet>
  )
}

export function NewReplySheet ({ threadId, replies, onPosted, onClose }) {
  const { postReply } = useReplyActions()
  return (
    <ReplyComposer
      title={t`Reply`}
      sendLabel={t`Post reply`}
      name={draftName('reply', threadId)}
      blank={BLANK_REPLY}
      schema={replySchema}
      toFields={({ body, quoteId, helpCard }) => ({ threadId, body: body.trim(), quoteId, helpCard })}
      send={postReply}
      replies={replies}
      onSent={onPosted}
      onClose={onClose}
    />
  )
}

const toEdit = ({ body, helpCard }) => ({ body: body.trim(), helpCard })

export function EditReplySheet ({ post, onClose }) {
  const { editReply } = useReplyActions()
  return (
    <ReplyComposer
      isEdit
      title={t`Edit reply`}
      sendLabel={t`Save changes`}
      name={draftName('edit.reply', post.id)}
      blank={toEdit(post)}
      schema={replyEditSchema}
      toFields={toEdit}
      send={fields => editReply(post.id, fields)}
      onSent={onClose}
      onClose={onClose}
    />
  )
}
