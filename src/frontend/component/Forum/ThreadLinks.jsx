import { t } from '@lingui/core/macro'
import { icons } from '../../theme/icons.js'
import { Card, FieldFrame, ListRow, goTo } from '../Common/index.js'
import { factsLine, repliesLine } from './forumWords.js'

const MOST_SHOWN = 3

/** The first few of `threads`, by title alone. It draws nothing when there are none. */
export function ThreadLinks ({ label, threads }) {
  return threads.length > 0 && (
    <FieldFrame label={label}>
      <Card flush>
        {threads.slice(0, MOST_SHOWN).map(({ id, title, replyCount, solved }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={factsLine(repliesLine(replyCount), solved && t`Answered`)}
            endIcon={icons.next}
            onPress={() => goTo('Thread', { threadId: id })}
          />
        ))}
      </Card>
    </FieldFrame>
  )
}
