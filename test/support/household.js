// Members of a household, each with the app's real store, grocery rules and sync.
import { readGroceryLineOf, readListCycles } from '../../src/frontend/helpers/groceries.js'
import { addDays, dayOf } from '../../src/shared/calendar.js'
import { listPeriodOf } from '../../src/shared/grocery/plans.js'
import { newMember } from './forum.js'
import { shopperOn } from './groceries.js'
import { openTestPhone } from './phone.js'

export const TODAY = dayOf(Date.now())
export const PAID_10_AND_25 = [{ every: 'halfMonth', days: [10, 25] }]

const membershipAfter = async request => (await request).membership

export const membershipOf = account => membershipAfter(account.get('/household'))
export const inviteTo = async starter => (await membershipAfter(starter.ok('POST', '/household/invitation'))).invitation.code
export const leave = account => account.ok('DELETE', '/household/membership')
export const remove = async (starter, account) => starter.ok('DELETE', `/household/members/${(await membershipOf(account)).id}`)

export const startHousehold = (account, choices) =>
  membershipAfter(account.ok('POST', '/household', { name: 'Nanay', counts: 'all', payCycles: PAID_10_AND_25, ...choices }))

export const requestWith = (code, choices) => ({ code, name: 'Tatay', counts: 'own', today: TODAY, ...choices })

export const askToJoin = async (starter, account, choices) =>
  membershipAfter(account.ok('POST', '/household/requests', requestWith(await inviteTo(starter), choices)))

export async function join (starter, account, choices) {
  const { id } = await askToJoin(starter, account, choices)
  await starter.ok('POST', `/household/requests/${id}/approval`, { today: choices?.today ?? TODAY })
  return membershipOf(account)
}

/** A synced test phone, of a new account unless one is given. */
export async function openMemberPhone (server, account) {
  account ??= await newMember(server)
  const phone = await openTestPhone(server, account)
  await phone.sync()
  const lineOf = range => readGroceryLineOf(phone.store, TODAY)(range)

  return Object.assign(phone, {
    account,

    /** A shopper on `day`, whose actions take no period: they are on the open book's cutoff list for that day. */
    on (day = TODAY) {
      const shopper = shopperOn(phone.store, day)
      const period = listPeriodOf(readListCycles(phone.store), 'cutoff', day)
      const inList = ['list', 'names', 'item', 'lastTrip', 'types', 'ticks', 'finishes']
        .map(name => [name, (...details) => shopper[name](period, ...details)])
      const does = (changesFor, ...details) => shopper.does(changesFor, period, ...details)
      return { ...shopper, ...Object.fromEntries(inList), does }
    },

    /** What groceries take out of the budget in all. */
    budget: () => lineOf({ start: addDays(TODAY, -400), end: addDays(TODAY, 400) }).amount,

    /** The same for each day, from 100 days ago to `lastDay`. */
    budgetByDay (lastDay = addDays(TODAY, 40)) {
      const days = Array.from({ length: 141 }, (_, index) => addDays(TODAY, index - 100)).filter(day => day <= lastDay)
      return Object.fromEntries(days.map(day => [day, lineOf({ start: day, end: day }).amount]).filter(([, amount]) => amount > 0))
    }
  })
}

export const openMemberPhones = (server, count) => Promise.all(Array.from({ length: count }, () => openMemberPhone(server)))
