import { t } from '@lingui/core/macro'
import { mdiFormatQuoteClose } from '@mdi/js'
import { memo } from 'react'
import { icons } from '../../../theme/icons.js'
import { Badge, Txt } from '../../Common/index.js'
import { PostLinks } from '../OutsideLink.jsx'
import { HelpCard } from './HelpCard.jsx'
import { PostAction, PostCard } from './PostCard.jsx'
import { Quote } from './Quote.jsx'

/** `onQuote` and `onAccept` are given only when the member may do that. */
export const ReplyCard = memo(function ReplyCard ({ reply, isAccepted, onMenu, onQuote, onAccept }) {
  const canAccept = onAccept && !reply.isMine
  const actions = (onQuote || canAccept) && (
    <>
      {onQuote && <PostAction icon={mdiFormatQuoteClose} onPress={() => onQuote(reply)}>{t`Quote`}</PostAction>}
      {canAccept && (
        <PostAction icon={icons.done} label={t`Accept as the answer`} onPress={() => onAccept(reply)}>
          {t`Accept`}
        </PostAction>
      )}
    </>
  )
  return (
    <PostCard post={reply} isMarked={isAccepted} actions={actions} onMenu={onMenu}>
      {isAccepted && <Badge tone='good' icon={icons.check}>{t`Accepted answer`}</Badge>}
      {reply.quote && <Quote author={reply.quote.author} excerpt={reply.quote.excerpt} />}
      <Txt selectable>{reply.body}</Txt>
      <PostLinks text={reply.body} />
      {reply.helpCard && <HelpCard />}
    </PostCard>
  )
})
