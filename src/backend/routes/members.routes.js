import {
  addBlock, removeBlock, removeNotice, setProfile, showBlocks, showMembership, showNotices, showOwnWriting, showUnread
} from '../controllers/members.controller.js'
import { refuseSuspended } from '../middlewares/forumAccess.js'

export function memberRoutes (app) {
  app.route('/forum/profile').get(showMembership).put(refuseSuspended, setProfile)
  app.get('/forum/export', showOwnWriting)
  app.get('/forum/unread', showUnread)
  app.get('/forum/notices', showNotices)
  app.delete('/forum/notices/:id', removeNotice)
  app.route('/forum/blocks').get(showBlocks).post(addBlock)
  app.delete('/forum/blocks/:id', removeBlock)
}
