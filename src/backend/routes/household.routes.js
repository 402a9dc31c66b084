import compression from 'compression'
import {
  approve, askToJoin, cancelInvitation, chooseCounting, invite, leave, pull, push, reject, remove, setPaydays, show, start
} from '../controllers/household.controller.js'
import { requireMember, requireOwnMembership, requireStarter } from '../middlewares/householdAccess.js'

export function householdRoutes (app) {
  app.route('/household').get(show).post(start)
  app.post('/household/requests', askToJoin)
  app.post('/household/requests/:id/approval', requireStarter, approve)
  app.delete('/household/requests/:id', requireStarter, reject)
  app.route('/household/invitation').post(requireStarter, invite).delete(requireStarter, cancelInvitation)
  app.put('/household/paydays', requireStarter, setPaydays)
  app.route('/household/members/:id/sync').get(requireOwnMembership, compression(), pull).post(requireOwnMembership, push)
  app.delete('/household/members/:id', requireStarter, remove)
  app.route('/household/membership').patch(requireMember, chooseCounting).delete(leave)
}
