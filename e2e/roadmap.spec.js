import { fillForm, storedDebt } from './support/debts.js'
import { button, choice, expect, field, figure, openTab, test, text } from './support/test.js'

const JANUARY_6 = '2027-01-06T09:00:00+08:00'

const CARD = storedDebt('Card', { originalAmount: 1_000_000, monthlyRatePct: '3', minPayment: 100_000 })
const HOUSEHOLD = [
  storedDebt('Card', { originalAmount: 3_800_000, monthlyRatePct: '3', minPayment: 190_000 }),
  storedDebt('App', { originalAmount: 1_488_000, monthlyRatePct: '0', minPayment: 248_000 }),
  storedDebt('Pag-IBIG', { originalAmount: 2_500_000, monthlyRatePct: '1.4583', minPayment: 124_211 }),
  storedDebt('Tab', { originalAmount: 185_000, monthlyRatePct: '0', minPayment: 50_000 })
]

async function openRoadmap (page) {
  await openTab(page, 'Home')
  await button(page, 'Roadmap').click()
}

async function moveTo (page, day) {
  await page.clock.setSystemTime(`${day}T09:00:00+08:00`)
  await page.clock.fastForward('01:00')
}

async function payAsPlanned (page, expectedAmount) {
  await page.getByRole('button', { name: /^Card (By|Pay today)/ }).click()
  await expect(field(page, 'Amount')).toHaveValue(expectedAmount)
  await button(page, 'Save').click()
}

test('check 2: ₱10,000 at 3% paying ₱1,000 is paid off within 12 months', async ({ openPhone }) => {
  const page = await openPhone({ now: JANUARY_6 })
  await button(page, 'Add your first debt').click()
  const typed = { 'Lender name': 'Card', 'Current balance': '10,000', 'Monthly interest rate (%)': '3', 'Minimum payment': '1,000', 'Due day': '20' }
  await fillForm(page, typed)
  await button(page, 'Save').click()

  await openTab(page, 'Home')
  await expect(text(page, 'If you keep paying about ₱1,000.00 a month')).toBeVisible()
  await openRoadmap(page)
  await expect(figure(page)).toHaveText('Dec 2027')
  await expect(text(page, 'That is in 12 months. ₱2,065.58 of interest is still to come.')).toBeVisible()
  await expect(text(page, 'If you keep paying about ₱1,000.00 a month')).toBeVisible()
  await page.getByRole('button', { name: /^Card .* Dec 2027$/ }).click()
  await expect(text(page, '12 payments, the last ₱1,065.58, if you pay each due on time and nothing more.')).toBeVisible()
})

test('both strategies stand side by side, and an extra beyond the budget is held back', async ({ openPhone }) => {
  const income = { collection: 'budgetLines', data: { category: 'income', label: 'Pay', amount: 700_000, date: '2027-01-15', repeat: 'month' } }
  const page = await openPhone({ now: JANUARY_6, records: [...HOUSEHOLD, income] })
  await openRoadmap(page)
  await expect(text(page, 'What to improve')).toBeVisible()

  await field(page, 'Extra each month').fill('1,500')
  await expect(text(page, 'You can pay at most ₱7,000.00 a month')).toBeVisible()
  await field(page, 'The most I can pay a month').fill('9,000')
  await expect(page.getByRole('radio', { name: /Smallest balance first/ })).toContainText(/Jan 2028\s*₱12,829\.32 interest/)
  await expect(page.getByRole('radio', { name: /Highest rate first/ })).toContainText(/Dec 2027\s*₱10,717\.91 interest/)

  await page.getByRole('radio', { name: /Highest rate first/ }).click()
  await expect(figure(page)).toHaveText('Dec 2027')
  await expect(page.getByRole('button', { name: /^Card (By|Pay today)/ })).toContainText('₱3,400.00')

  await field(page, 'Extra each month').fill('1,50')
  await expect(text(page, 'A comma needs three digits')).toBeVisible()
  await expect(button(page, 'Save this plan')).toBeDisabled()
})

test('a saved plan follows the payments as months pass, goes off track and recovers', async ({ openPhone }) => {
  const page = await openPhone({ now: JANUARY_6, records: [CARD] })
  await openRoadmap(page)
  await choice(page, '₱500').click()
  await button(page, 'Save this plan').click()
  await expect(text(page, 'No payment date of this plan has passed yet.')).toBeVisible()

  await moveTo(page, '2027-01-20')
  await payAsPlanned(page, '1,500.00')
  await moveTo(page, '2027-01-21')
  await expect(text(page, 'You have paid ₱1,500.00 of the ₱1,500.00 planned so far.')).toBeVisible()
  await expect(figure(page)).toHaveText('Aug 2027')

  await moveTo(page, '2027-02-21')
  await expect(text(page, '₱500.00 more to Card would catch you up')).toBeVisible()
  await expect(page.getByRole('img', { name: /Feb 21, 2027: Planned ₱3,000\.00, Paid ₱1,500\.00/ })).toBeVisible()
  await button(page, 'Back').click()
  await expect(text(page, 'Off track')).toBeVisible()

  await openRoadmap(page)
  await payAsPlanned(page, '1,000.00')
  await page.getByRole('button', { name: /^Get back to your plan/ }).click()
  await expect(field(page, 'Amount')).toHaveValue('500.00')
  await button(page, 'Save').click()
  await expect(text(page, 'You have paid ₱3,000.00 of the ₱3,000.00 planned so far.')).toBeVisible()
  await expect(page.getByRole('button', { name: /^Card By Mar 20/ })).toContainText('₱1,500.00')
})

test('with too little for every due, the date keeps to the limit and what they would need stands beside it', async ({ openPhone }) => {
  const page = await openPhone({ now: JANUARY_6, records: [CARD] })
  await openRoadmap(page)
  await field(page, 'The most I can pay a month').fill('600')
  await expect(figure(page)).toHaveText('Dec 2028')
  await button(page, 'Save this plan').click()

  await moveTo(page, '2027-02-01')
  await expect(figure(page)).toHaveText('Feb 2029')
  await expect(text(page, 'Paying every due on time would need ₱2,000.00 in Feb 2027.')).toBeVisible()
  await expect(text(page, 'Part of ₱1,000.00 overdue')).toBeVisible()
  await payAsPlanned(page, '600.00')
})

test('a paid debt leaves its minimum in the saved plan, and the date holds', async ({ openPhone }) => {
  const small = storedDebt('Small', { originalAmount: 100_000, monthlyRatePct: '0', minPayment: 100_000, dueDay: 10 })
  const page = await openPhone({ now: JANUARY_6, records: [CARD, small] })
  await openRoadmap(page)
  await button(page, 'Save this plan').click()
  await expect(figure(page)).toHaveText('Jul 2027')
  await page.getByRole('button', { name: /^Small By/ }).click()
  await button(page, 'Save').click()
  await expect(text(page, 'Bayad na!')).toBeVisible()
  await button(page, 'Back').click()

  await expect(text(page, 'Includes ₱1,000.00 freed by debts that you paid off.')).toBeVisible()
  await expect(figure(page)).toHaveText('Jul 2027')
  await payAsPlanned(page, '1,000.00')
  await expect(page.getByRole('button', { name: /^Card By Feb 20/ })).toContainText('₱2,000.00')
})

test('a debt shows what paying more saves, and its chart answers a touch', async ({ openPhone }) => {
  const page = await openPhone({ now: JANUARY_6, records: [CARD] })
  await button(page, 'Payoff progress').click()
  await page.getByRole('button', { name: /^Card .* Dec 2027$/ }).click()

  await field(page, 'Pay this much more').fill('500')
  await expect(text(page, 'You finish 4 months sooner. You pay ₱736.38 less in interest and charges.')).toBeVisible()

  const chart = page.getByRole('img', { name: /^Balance over time/ })
  await expect(chart.locator('path[stroke-dasharray]')).toHaveCount(1)
  await chart.tap({ position: { x: 30, y: 60 } })
  await expect(text(page, 'End of Jan 2027')).toBeVisible()
  await expect(text(page, '₱9,300.00')).toBeVisible()
})

test('a debt that interest outruns says so, beside the month in which freed minimums clear it', async ({ openPhone }) => {
  const stuck = storedDebt('Stuck', { originalAmount: 2_000_000, monthlyRatePct: '5', minPayment: 100_000 })
  const page = await openPhone({ now: JANUARY_6, records: [stuck, storedDebt('Small', { originalAmount: 300_000, monthlyRatePct: '0', minPayment: 100_000 })] })
  await openRoadmap(page)
  await expect(page.getByRole('button', { name: /^Stuck .*never pays off at this amount.*Jun 2028/ })).toBeVisible()
})

test("the sample household comes, goes and comes again, and the borrower's own lines stay", async ({ openPhone }) => {
  const own = { collection: 'budgetLines', data: { category: 'income', label: 'My pay', amount: 900_000, date: '2027-01-15', repeat: 'month' } }
  const page = await openPhone({ now: JANUARY_6, records: [own] })
  for (let round = 0; round < 2; round++) {
    await button(page, 'Try a sample household').click()
    await expect(text(page, 'On track')).toBeVisible()
    await button(page, 'Remove sample').click()
    await expect(figure(page)).toHaveText('₱0.00')
  }
  await button(page, 'Undo').click()
  await expect(text(page, 'On track')).toBeVisible()
  await button(page, 'Remove sample').click()

  await openTab(page, 'Budget')
  await expect(text(page, 'My pay')).toBeVisible()
  await expect(text(page, '(sample)')).toHaveCount(0)
})

const monthly = (category, amount) => ({ collection: 'budgetLines', data: { category, label: category, amount, date: '2027-01-01', repeat: 'month' } })

test('with no date, the roadmap names the least sum that gives one, and the way to Help', async ({ openPhone }) => {
  const big = storedDebt('Card', { originalAmount: 10_000_000, monthlyRatePct: '3', minPayment: 500_000 })
  const page = await openPhone({ now: JANUARY_6, records: [big, monthly('income', 1_200_000), monthly('household', 1_000_000)] })
  await openRoadmap(page)
  await expect(figure(page)).toHaveText('No date yet')
  await expect(text(page, 'Paying every due on time would need ₱5,000.00 in Jan 2027.')).toBeVisible()
  await expect(button(page, 'Where to get help')).toBeVisible()
  await button(page, 'Try ₱3,100.00').click()
  await expect(figure(page)).toHaveText('Sep 2036')
})

test("the borrower's own order and 13th-month pay are saved with the plan", async ({ openPhone }) => {
  const page = await openPhone({ now: JANUARY_6, records: HOUSEHOLD })
  await openRoadmap(page)
  await choice(page, '₱500').click()
  await button(page, 'Choose my own order').click()
  await button(page, 'Move App up').click()
  await button(page, 'Add 13th-month pay or a lump sum').click()
  await field(page, 'Amount for debts').fill('15,000')
  await button(page, 'Add').click()
  await button(page, 'Save this plan').click()
  await button(page, 'Back').click()

  await openRoadmap(page)
  await expect(text(page, 'Lump sum of ₱15,000.00')).toBeVisible()
  await expect(page.getByRole('radio', { name: /My own order/ })).toBeChecked()
  await expect(page.getByRole('button', { name: /^App By/ })).toContainText('Includes ₱500.00 extra')
})

test('an offer is compared without touching the records, taken in one step and undone', async ({ openPhone }) => {
  const page = await openPhone({ now: JANUARY_6, records: [CARD, monthly('income', 1_200_000), monthly('household', 1_000_000)] })
  await openRoadmap(page)
  await page.getByRole('button', { name: /^Check an offer/ }).click()
  await choice(page, 'One loan for several debts').click()
  await page.getByRole('checkbox', { name: /^Card/ }).click()
  await fillForm(page, { 'Who offers it': 'Bank', 'Each payment': '2,300', 'How many payments': '5' })
  await button(page, 'Compare').click()

  const pair = name => expect(page.getByRole('group', { name })).toBeVisible()
  await pair('Total to pay on your roadmap. Now: ₱12,065.58. With the offer: ₱11,500.00.')
  await pair('Debt-free date. Now: Dec 2027. With the offer: Jul 2027.')
  await pair('Feb 2027. Now: ₱1,000.00. With the offer: ₱2,300.00, ₱300.00 too much.')
  await expect(text(page, 'With it, 5 months ask for more than you can pay')).toBeVisible()

  await button(page, 'I took this offer').click()
  await expect(figure(page)).toHaveText('Jul 2027')
  await button(page, 'Undo').click()
  await expect(figure(page)).toHaveText('Dec 2027')
})

test("new terms are checked from a debt's page, and Back keeps what was typed", async ({ openPhone }) => {
  const page = await openPhone({ now: JANUARY_6, records: [CARD] })
  await button(page, 'Payoff progress').click()
  await page.getByRole('button', { name: /^Card .* Dec 2027$/ }).click()
  await page.getByRole('button', { name: /^Check an offer/ }).click()
  await fillForm(page, { 'Each payment': '3,000', 'How many payments': '2' }, ['Compare'])
  await expect(page.getByRole('group', { name: 'Total to pay. Now: ₱12,065.58. With the offer: ₱6,000.00.' })).toBeVisible()

  await fillForm(page, ['Back'], 'A new loan', { 'Who offers it': 'App', 'Money you get, after fees': '5,000' }, ['Compare'])
  await expect(text(page, 'You get ₱5,000.00 now, and pay')).toBeVisible()
  await expect(text(page, '13.07% a month')).toBeVisible()
})

test('with one debt paid and another archived, the amount still owed is named', async ({ openPhone }) => {
  const records = [storedDebt('Paid', { openingBalance: 0 }), storedDebt('Archived', { originalAmount: 900_292, archivedOn: '2027-01-06' })]
  const page = await openPhone({ now: JANUARY_6, records })
  await expect(text(page, '₱9,002.92 is still owed on debts that you archived.')).toBeVisible()
  await expect(text(page, 'You are debt-free')).toHaveCount(0)
})
