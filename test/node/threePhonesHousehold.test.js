// The sync property test, for a household whose members join and leave while their phones are offline or unlucky.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import fc from 'fast-check'
import { run, sql } from '../../src/backend/db/statements.js'
import { readKnownLists } from '../../src/frontend/helpers/groceries.js'
import { addDays } from '../../src/shared/calendar.js'
import { itemChange } from '../../src/shared/grocery/listChanges.js'
import { buyItem, unbuyItem } from '../../src/shared/grocery/tripChanges.js'
import { openTripOf } from '../../src/shared/grocery/trips.js'
import { isShared } from '../../src/shared/household/records.js'
import { recordKey } from '../../src/shared/records/merge.js'
import { TODAY, join, leave, membershipOf, openMemberPhone, openMemberPhones, remove, startHousehold } from '../support/household.js'
import { syncAll } from '../support/phone.js'
import { startTestServer } from '../support/server.js'
import { SYNCS_AND_MISHAPS, pick } from '../support/syncMishaps.js'

const server = await startTestServer()
after(server.stop)

const YESTERDAY = addDays(TODAY, -1)
const PAY_CYCLES = [[{ every: 'halfMonth', days: [10, 25] }], [{ every: 'week', weekday: 6 }], [{ every: 'halfMonth', days: [10, 25] }]]

async function findStarter (accounts) {
  for (const account of accounts) if ((await membershipOf(account))?.isStarter) return account
}

/** What a member can do on one phone. `mark` is different at every step. */
const STEPS = {
  ...SYNCS_AND_MISHAPS,
  add (phone, { mark }) {
    const data = { planId: phone.on().list().id, name: `Item ${mark}`, category: 'food', quantity: 1000, price: 100 + mark, bought: false }
    phone.on().does(() => [itemChange({ id: `item-${mark}` }, data)])
  },
  reprice (phone, { number, mark }) {
    const item = pick(phone.on().list().waiting, number)
    if (item) phone.on().does(() => [itemChange(item, { price: 500 + mark })])
  },
  tick (phone, { number, log }) {
    const item = pick(phone.on().list().waiting, number)
    if (!item) return
    phone.on().does(buyItem, item)
    log.bought.push({ account: phone.account, name: item.name })
  },
  untick (phone, { number, log }) {
    const item = pick(phone.on().list().items.filter(({ bought, otherMember }) => bought && !otherMember), number)
    if (!item) return
    phone.on().does(unbuyItem, item)
    log.unticked.add(item.name)
  },
  putOnTab (phone) {
    if (openTripOf(phone.on().list(), TODAY)?.total > 0) phone.on().finishes({ debt: phone.on().debt(phone.account.user.id) })
  },
  async join ({ account }, { number, mark, accounts }) {
    if (await membershipOf(account)) return
    await run(server.db, sql`delete from household_code_tries`)
    const [starter, choices] = [await findStarter(accounts), { name: `Kasama ${mark}`, counts: pick(['all', 'own'], number) }]
    await (starter ? join(starter, account, choices) : startHousehold(account, choices))
  },
  async beRemoved ({ account }, { accounts }) {
    if (await membershipOf(account)) await remove(await findStarter(accounts), account)
  },
  async leave (phone) {
    await phone.sync()
    await phone.sync()
    const before = phone.budget()
    await leave(phone.account)
    await phone.sync()
    assert.equal(phone.budget(), before)
  }
}

const OFTEN = ['add', 'add', 'add', 'tick', 'tick', 'tick', 'join', 'join', 'sync', 'sync', 'sync', 'sync']
const steps = fc.array(fc.tuple(fc.nat(3), fc.constantFrom(...OFTEN, ...Object.keys(STEPS)), fc.nat(99)), { minLength: 50, maxLength: 80 })

const heldBy = ({ store }, isChosen = () => true) => Object.fromEntries(store.contents().entries
  .filter(entry => !entry.deleted && isChosen(entry))
  .map(entry => [recordKey(entry), entry.data]))

/** Three accounts in one household, each with a tab and a past of its own. The second has two phones. */
async function startPhones () {
  const phones = await openMemberPhones(server, 3)
  const accounts = phones.map(phone => phone.account)
  for (const [number, phone] of phones.entries()) {
    phone.on().isPaid({ payCycles: PAY_CYCLES[number] })
    phone.on().opensTab(phone.account.user.id)
    phone.on(addDays(TODAY, -40)).types('bigas 500\nitlog 200')
    phone.on(addDays(TODAY, -40)).ticks('bigas')
    await STEPS.join(phone, { number, mark: -1 - number, accounts })
    await phone.sync()
  }
  return { accounts, phones: [...phones, await openMemberPhone(server, accounts[1])] }
}

test('a household converges and loses no purchase, while its members join, leave and are removed', () => fc.assert(
  fc.asyncProperty(steps, async plan => {
    const { accounts, phones } = await startPhones()
    const pastBudgets = phones.map(phone => phone.budgetByDay(YESTERDAY))
    const log = { bought: [], unticked: new Set() }
    for (const [mark, [which, name, number]] of plan.entries()) {
      await STEPS[name](phones[which], { number, mark, log, accounts })
      await phones[which].store.flush()
    }
    await syncAll(phones)

    const sharedViews = []
    for (const [index, phone] of phones.entries()) {
      const { account } = phone
      const newPhone = await openMemberPhone(server, account)
      assert.equal(phone.budget(), newPhone.budget())
      await phone.restart()
      assert.deepEqual(heldBy(phone), heldBy(newPhone))
      assert.deepEqual(phone.store.status.get(), { waiting: 0, parked: 0, setAside: 0, storageRefused: false })
      assert.deepEqual(phone.budgetByDay(YESTERDAY), pastBudgets[index])
      assert.ok(phone.store.list('adjustments').every(({ debtId }) => debtId === account.user.id))

      const bought = readKnownLists(phone.store).flatMap(list => list.items).filter(item => item.bought && !item.otherMember)
      for (const { name } of log.bought.filter(each => each.account === account && !log.unticked.has(each.name))) {
        assert.ok(bought.some(item => item.name === name), name)
      }
      if (await membershipOf(account)) sharedViews.push(heldBy(phone, isShared))
      else assert.deepEqual(heldBy(phone, isShared), {})
    }
    for (const view of sharedViews) assert.deepEqual(view, sharedViews[0])
  }),
  { seed: Number(process.env.SEED ?? 20270106), numRuns: Number(process.env.RUNS ?? 12), endOnFailure: true }
))
