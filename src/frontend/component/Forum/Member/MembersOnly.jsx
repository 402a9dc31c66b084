import { useForumProfile } from '../../../hooks/useForumProfile.js'
import { QueryState, Screen } from '../../Common/index.js'
import { Join } from './Join.jsx'

/** Shows its screen to a member, and asks anyone else for a forum name first. */
export function MembersOnly ({ title, onJoined, children }) {
  const { query, member, isKnown } = useForumProfile()
  if (member) return children
  return isKnown ? <Join title={title} onJoined={onJoined} /> : <Screen title={title}><QueryState query={query} /></Screen>
}
