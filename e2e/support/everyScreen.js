import { buildSampleHousehold } from '../../src/shared/sample/household.js'
import { storedDebt } from './debts.js'
import { joinForum } from './forum.js'
import { todayOnPhone } from './phone.js'

/** The `openPhone` options for an account with something on every screen, and each screen's address by its name. */
export async function furnishEveryScreen (server) {
  const today = todayOnPhone()
  const draft = { collection: 'drafts', id: 'draft', data: { templateKey: 'request', title: 'Request', body: 'Dear [name of the lender]' } }
  const dueToday = storedDebt('dated', { trackedSince: today, schedule: { every: 'once', dueOn: today } })
  const records = [...buildSampleHousehold({ today }), dueToday, draft]
  const firstOf = collection => records.find(record => record.collection === collection).id
  const debt = `/debts/${firstOf('debts')}`
  const lastTrip = records.findLast(record => record.collection === 'groceryTrips')
  const plan = `planId=${lastTrip.data.planId}`
  const trip = `${plan}&tripId=${lastTrip.id}`

  const [asker, moderator] = [await joinForum(server), await joinForum(server, { name: 'moderator' })]
  const thread = await asker.ask({ title: 'Paano makipag-usap sa collector?', body: 'Araw-araw silang tumatawag. Ano ang sinabi ninyo?' })
  await moderator.ok('POST', '/replies', { threadId: thread.id, body: 'Humingi ka ng statement of account, at itala ang bawat tawag.' })
  await moderator.ok('POST', '/reports', { targetType: 'thread', targetId: thread.id, reason: 'Spam' })
  const { items: [lender] } = await moderator.ok('GET', '/lenders?q=digido')

  return {
    phone: { name: 'moderator', records, profile: { payFrequency: 'semimonthly' } },
    addresses: {
      Home: '/',
      Debts: '/debts',
      PaydayPlan: '/dues',
      DebtForm: '/debt-form',
      DebtDetail: debt,
      DebtImport: '/debt-import',
      DebtHistory: `${debt}/history`,
      DebtDues: `${debt}/dues`,
      DueForm: `/debts/dated/dues/${today}`,
      PaymentForm: `${debt}/payment`,
      EntryForm: `${debt}/entry/penalty`,
      DebtLog: `${debt}/log`,
      LogForm: `${debt}/log-form`,
      Roadmap: '/roadmap',
      OfferCheck: '/roadmap/offer',
      PayoffProgress: '/payoff',
      Grocery: '/grocery',
      GroceryAdd: `/grocery/add?${plan}`,
      GroceryPaste: `/grocery/paste?${plan}`,
      GroceryItem: `/grocery/item?${plan}`,
      GroceryStaples: '/grocery/staples',
      GroceryShop: `/grocery/shop?${trip}`,
      GroceryFinish: `/grocery/finish?${trip}`,
      GroceryTrips: '/grocery/trips',
      GroceryBought: '/grocery/bought',
      GroceryStores: `/grocery/stores?${plan}`,
      GroceryInsights: `/grocery/insights?${plan}`,
      GroceryPrices: '/grocery/prices',
      GroceryPriceHistory: '/grocery/price-history?name=Bigas',
      Household: '/grocery/household',
      HouseholdStart: '/grocery/household/start',
      HouseholdJoin: '/grocery/household/join?invite=AB01CD23',
      Budget: '/budget',
      BudgetLineForm: '/budget-line?category=household',
      LivingCostsForm: '/living-costs',
      PayCycleForm: '/settings/paydays',
      CashFlow: '/cash-flow',
      Habits: '/habits',
      Forum: '/forum',
      Thread: `/forum/threads/${thread.id}`,
      ThreadForm: '/forum/write',
      ForumDrafts: '/forum/drafts',
      ForumProfile: '/forum/me',
      BlockedMembers: '/forum/blocked',
      Moderation: '/moderation',
      LoanChecker: '/loan-checker',
      Lender: `/loan-checker/${lender.id}`,
      LenderForm: '/loan-checker/edit',
      Documents: '/documents',
      DocumentForm: '/documents/new',
      DocumentEditor: '/documents/draft',
      Help: '/help',
      Guide: '/help/cannot-pay',
      Disclaimers: '/disclaimers',
      Settings: '/settings',
      Profile: '/settings/profile',
      AppLock: '/settings/lock',
      ParkedRecords: '/settings/not-synced'
    }
  }
}

/** Opens an address and waits for what loads late: charts, forum pages and parts below the fold. */
export async function visit (page, address) {
  await page.goto(address, { waitUntil: 'networkidle' })
  await page.getByRole('heading', { level: 1 }).waitFor()
}
