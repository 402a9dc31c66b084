import BlockedMembers from './Member/BlockedMembers.jsx'
import ForumProfile from './Member/ForumProfile.jsx'
import Drafts from './Composer/Drafts.jsx'
import ThreadForm from './Composer/ThreadForm.jsx'
import Forum from './Forum.jsx'
import Thread from './Thread/Thread.jsx'

export const forumScreens = [
  { name: 'Forum', path: 'forum', getComponent: () => Forum },
  { name: 'Thread', path: 'forum/threads/:threadId', getComponent: () => Thread },
  { name: 'ThreadForm', path: 'forum/write', getComponent: () => ThreadForm },
  { name: 'ForumDrafts', path: 'forum/drafts', getComponent: () => Drafts },
  { name: 'ForumProfile', path: 'forum/me', getComponent: () => ForumProfile },
  { name: 'BlockedMembers', path: 'forum/blocked', getComponent: () => BlockedMembers }
]
