import { countOf } from '../../../../shared/text.js'
import { useSimilarThreads } from '../../../hooks/useThreads.js'
import { icons } from '../../../theme/icons.js'
import { Card, FieldFrame, ListRow, goTo } from '../../Common/index.js'

const MOST_SHOWN = 3

export function SimilarThreads ({ title }) {
  const threads = useSimilarThreads(title).slice(0, MOST_SHOWN)
  return threads.length > 0 && (
    <FieldFrame label='Others have asked'>
      <Card flush>
        {threads.map(({ id, title, replyCount, solved }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={`${countOf(replyCount, 'reply', 'replies')}${solved ? ' · Answered' : ''}`}
            endIcon={icons.next}
            onPress={() => goTo('Thread', { threadId: id })}
          />
        ))}
      </Card>
    </FieldFrame>
  )
}
