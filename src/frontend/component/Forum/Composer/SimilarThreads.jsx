import { useSimilarThreads } from '../../../hooks/useThreads.js'
import { ThreadLinks } from '../ThreadLinks.jsx'

export function SimilarThreads ({ title }) {
  return <ThreadLinks label='Others have asked' threads={useSimilarThreads(title)} />
}
