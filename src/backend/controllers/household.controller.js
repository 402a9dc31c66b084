import { countsSchema, joinerSchema, memberSchema, paydaysSchema, todaySchema } from '../../shared/household/membership.js'
import { describeHousehold } from '../services/household/describe.js'
import { leaveHousehold, rejectRequest, removeMember } from '../services/household/endings.js'
import { changeCounting, changePaydays, startHousehold } from '../services/household/households.js'
import { approveRequest, endInvitation, renewInvitation, requestToJoin } from '../services/household/invitations.js'
import { pushToHousehold } from '../services/household/sharedRecords.js'
import { pullRecords } from '../services/syncPull.js'
import { HOUSEHOLD } from '../services/syncScopes.js'
import { checked } from './input.js'
import { readPull, readPush, withServerTime } from './sync.controller.js'

const startSchema = memberSchema.concat(paydaysSchema)
const requestSchema = joinerSchema.concat(todaySchema)

export async function show (req, res) {
  res.json(await describeHousehold(req.app.locals.db, req.user.id))
}

/** A handler that makes a change, and answers with the caller's household as it then is. */
const changing = change => async (req, res) => {
  await change(req.app.locals.db, req)
  await show(req, res)
}

export const start = changing((db, { user, body }) => startHousehold(db, user.id, checked(startSchema, body)))
export const setPaydays = changing((db, { member, body }) => changePaydays(db, member, checked(paydaysSchema, body).payCycles))
export const chooseCounting = changing((db, { member, body }) => changeCounting(db, member, checked(countsSchema, body).counts))

export const invite = changing((db, { member }) => renewInvitation(db, member))
export const cancelInvitation = changing((db, { member }) => endInvitation(db, member))
export const askToJoin = changing((db, { user, body }) => requestToJoin(db, user.id, checked(requestSchema, body)))
export const approve = changing((db, { member, params, body }) =>
  approveRequest(db, member, params.id, checked(todaySchema, body).today))
export const reject = changing((db, { member, params }) => rejectRequest(db, member, params.id))

export const remove = changing((db, { member, params }) => removeMember(db, member, params.id))
export const leave = changing((db, { user }) => leaveHousehold(db, user.id))

export async function pull (req, res) {
  res.json(withServerTime(await pullRecords(req.app.locals.db, HOUSEHOLD, req.household, readPull(req))))
}

export async function push (req, res) {
  res.json(withServerTime(await pushToHousehold(req.app.locals.db, req.member, readPush(req))))
}
