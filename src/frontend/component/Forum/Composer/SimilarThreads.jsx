import { useForumLive } from '../../../hooks/useForumLive.js'
import { useSimilarThreads } from '../../../hooks/useThreads.js'
import { ThreadLinks } from '../ThreadLinks.jsx'

export function SimilarThreads ({ title }) {
  useForumLive()
  return <ThreadLinks label='Others have asked' threads={useSimilarThreads(title)} />
}
