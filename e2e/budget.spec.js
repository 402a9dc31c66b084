import AxeBuilder from '@axe-core/playwright'
import { debtRecord, paymentRecord } from '../test/support/records.js'
import { row } from './support/account.js'
import { storedLine as line } from './support/budget.js'
import { budgetGroceries, typeItems } from './support/grocery.js'
import { button, choice, expect, field, figure, openTab, signIn, test, text } from './support/test.js'

const NOW = '2027-01-06T10:00:00+08:00'
const WARNING = 'Your minimums exceed capacity.'

const HOUSEHOLD = [
  line('Sweldo', 'income', 1_000_000, '2026-11-15', 'cutoff'),
  line('Rent', 'recurring', 400_000, '2026-12-05', 'month'),
  debtRecord('card', { lenderName: 'Card', dueDay: 20 })
]

async function addLine (page, section, name, amount) {
  await button(page, `Add to ${section}`).click()
  await field(page, 'Name').fill(name)
  await field(page, 'Amount').fill(amount)
  await button(page, 'Save').click()
}

async function openBudget (openPhone, payFrequency = 'monthly') {
  const page = await openPhone({ now: NOW, records: HOUSEHOLD, profile: { payFrequency } })
  await openTab(page, 'Budget')
  return page
}

async function giveIncome (page, payFrequency, amount) {
  if (payFrequency) {
    await choice(page, payFrequency).click()
    await field(page, 'Income each payday').fill(amount)
    return button(page, 'Continue').click()
  }
  await button(page, 'Skip').click()
  await row(page, 'Add your income').click()
  await field(page, 'Amount').fill(amount)
  await button(page, 'Save').click()
}

for (const payFrequency of ['Weekly', 'Twice a month', 'Monthly', undefined]) {
  test(`check 5: ₱20,000 less ₱15,000 and ₱7,000 of minimums is a ₱2,000 shortfall (${payFrequency ?? 'onboarding skipped'})`, async ({ openPhone }) => {
    const page = await openPhone({ signedIn: false })
    await signIn(page, page.accountName)
    await giveIncome(page, payFrequency, '20,000')

    await button(page, 'Add your first debt').click()
    await field(page, 'Lender name').fill('Card')
    await field(page, 'Current balance').fill('50,000')
    await field(page, 'Monthly interest rate (%)').fill('0')
    await field(page, 'Minimum payment').fill('7,000')
    await button(page, 'Save').click()

    await openTab(page, 'Budget')
    await addLine(page, 'Expenses', 'Bahay', '15,000')
    await expect(text(page, /^Shortfall$/)).toBeVisible()
    await expect(figure(page).last()).toHaveText('₱2,000.00')
    await expect(figure(page).last()).toHaveCSS('color', 'rgb(163, 34, 27)')
    await expect(text(page, WARNING)).toBeVisible()

    await openTab(page, 'Home')
    await expect(row(page, 'Shortfall this')).toContainText('₱2,000.00')
  })
}

test('0.30 less 0.10 and 0.20 leaves ₱0.00 of room, and an unclear amount is refused', async ({ openPhone }) => {
  const page = await openPhone()
  await expect(row(page, 'Add your income')).toContainText('₱0.00')
  await openTab(page, 'Budget')
  await addLine(page, 'Income', 'Barya', '0.30')
  await addLine(page, 'Expenses', 'Kendi', '0.10')
  await addLine(page, 'Expenses', 'Yelo', '125,00')
  await expect(text(page, /A comma needs three digits/)).toBeVisible()
  await field(page, 'Amount').fill('0.20')
  await button(page, 'Save').click()

  await expect(text(page, 'Yelo added')).toBeVisible()
  await expect(figure(page).last()).toHaveText('₱0.00')
  await expect(text(page, /Shortfall|−/)).toHaveCount(0)
})

test('a recurring line changes once or from then on, never before, and a delete can be undone', async ({ openPhone }) => {
  const page = await openBudget(openPhone)
  async function expectRent (step, amount) {
    if (step) await button(page, `${step} month`).click()
    await expect(row(page, 'Rent')).toContainText(amount)
  }
  async function choose (action, scope) {
    await row(page, 'Rent').click()
    await button(page, action).click()
    await button(page, scope).click()
  }
  async function setRent (scope, amount) {
    await choose('Edit', scope)
    await field(page, 'Amount').fill(amount)
    await button(page, 'Save').click()
    await expectRent(null, amount)
  }

  await setRent('This time only', '3,500')
  await expectRent('Later', '₱4,000.00')
  await setRent('This time and after', '4,500')
  await expectRent('Later', '₱4,500.00')

  await choose('Delete', 'This time and after')
  await expect(row(page, 'Rent ')).toHaveCount(0)
  await button(page, 'Undo').click()
  await expectRent(null, '₱4,500.00')
  for (const amount of ['₱4,500.00', '₱3,500.00', '₱4,000.00']) await expectRent('Earlier', amount)
})

test('a cutoff names the next one’s minimums, and can be seen by month', async ({ openPhone }) => {
  const page = await openBudget(openPhone, 'semimonthly')
  await expect(figure(page).last()).toHaveText('₱6,000.00')
  await expect(text(page, 'Due next cutoff')).toBeVisible()
  await expect(row(page, 'Card')).toContainText('Jan 20')
  await button(page, 'By month').click()
  await expect(figure(page).last()).toHaveText('₱15,000.00')
})

test('at 360 × 740 Budget shows four whole lines, also in a shortfall, and Home’s tiles take three rows', async ({ openPhone }) => {
  const lines = [line('Ipon', 'savings', 50_000, '2027-01-02'), line('Kuryente', 'recurring', 185_000, '2027-01-09')]
  for (const minPayment of [100_000, 1_500_000]) {
    const card = debtRecord('big', { lenderName: 'Bank', originalAmount: 9_000_000, openingBalance: 9_000_000, dueDay: 10, minPayment })
    const page = await openPhone({ now: NOW, records: [...HOUSEHOLD, ...lines, card], profile: { payFrequency: 'semimonthly' } })
    const tiles = page.getByTestId('tile')
    await expect(tiles).toHaveCount(12)
    expect(await tiles.evaluateAll(all => new Set(all.map(tile => tile.offsetTop)).size)).toBeLessThanOrEqual(3)

    await openTab(page, 'Budget')
    await expect(text(page, WARNING)).toHaveCount(minPayment > 100_000 ? 1 : 0)
    for (const name of ['Sweldo', 'Ipon', 'Groceries', 'Rent']) await expect(row(page, name)).toBeInViewport({ ratio: 1 })
    const [last, add] = await Promise.all([row(page, 'Rent'), button(page, 'Add a line')].map(part => part.boundingBox()))
    expect(last.y + last.height, 'the fourth line is clear of the add button').toBeLessThanOrEqual(add.y)
  }
})

test('what was missed last cutoff counts in this one, and cash flow shows what was really paid', async ({ openPhone }) => {
  const missed = debtRecord('app', { lenderName: 'App', minPayment: 300_000, dueDay: 28, trackedSince: '2026-12-01' })
  const records = [...HOUSEHOLD, missed, paymentRecord('paid', 'app', { amount: 500_000 })]
  const page = await openPhone({ now: NOW, records, profile: { payFrequency: 'semimonthly' } })
  await openTab(page, 'Budget')
  await expect(text(page, 'Minimums due: ₱3,000.00')).toBeVisible()
  await expect(row(page, 'App').first()).toContainText('Overdue from before Dec 30 · paid')
  await button(page, 'Cash flow').click()
  await expect(page.getByText(/Due to lenders₱3,000\.00Paid to lenders₱5,000\.00Left after what you paid₱1,000\.00/)).toBeVisible()
  await button(page, 'What "Room" means').click()
  await expect(page.getByRole('dialog')).toContainText('Payment capacityThe most you can pay on debts')
})

test('a cutoff with no payday in it says when the pay comes, and does not ask for it again', async ({ openPhone }) => {
  const records = [line('Sweldo', 'income', 2_000_000, '2026-12-20', 'month')]
  const page = await openPhone({ now: NOW, records, profile: { payFrequency: 'semimonthly', noLivingCosts: true } })
  await expect(row(page, 'Room this cutoff')).toContainText('No pay until Jan 20')
  await openTab(page, 'Budget')
  await expect(text(page, 'Sweldo comes next on Jan 20.')).toBeVisible()
  await expect(button(page, 'Add your income')).toHaveCount(0)
  await button(page, 'See the whole month').click()
  await expect(figure(page).last()).toHaveText('₱20,000.00')
})

test('the grocery line of a later period opens that period’s list', async ({ openPhone }) => {
  const page = await openBudget(openPhone, 'semimonthly')
  await button(page, 'Later cutoff').click()
  await expect(row(page, 'Sweldo')).toContainText('Jan 15')
  await row(page, 'Groceries').click()
  await typeItems(page, 'bigas ₱300')
  await expect(await budgetGroceries(page)).toContainText('₱300.00')
})

test('Home leads to the present period, whichever was last stepped to, and also after payday', async ({ openPhone }) => {
  const page = await openBudget(openPhone, 'semimonthly')
  for (const link of [button(page, 'Budget'), row(page, 'Room this cutoff')]) {
    await button(page, 'Later cutoff').click()
    await openTab(page, 'Home')
    await link.click()
    await expect(text(page, /^This cutoff$/)).toBeVisible()
  }
  await page.clock.setSystemTime('2027-01-16T10:00:00+08:00')
  await page.reload()
  await expect(text(page, 'Jan 15 – Jan 29')).toBeVisible()
})

test('cash flow breaks a period down and leaves periods with no budget blank', async ({ openPhone }) => {
  const paidBefore = [
    debtRecord('old', { originalAmount: 50_000, openingBalance: 50_000, trackedSince: '2026-10-01' }),
    paymentRecord('all', 'old', { amount: 50_000, paidOn: '2026-10-02' })
  ]
  const page = await openPhone({ now: NOW, records: [...HOUSEHOLD, ...paidBefore] })
  await button(page, 'Cash flow').click()
  await expect(page.getByText(/Income₱20,000\.00Savings₱0\.00Expenses₱4,000\.00Minimums due₱1,000\.00Room₱15,000\.00/)).toBeVisible()
  await expect(page.getByLabel(/^Room over 6 months/)).toHaveAccessibleName(/Oct 2026: Room no data. Nov 2026: Room ₱20,000.00. Dec 2026: Room ₱16,000.00/)
})

test('the habit estimate has five bars, a total and its banner, and no total when empty', async ({ openPhone }) => {
  for (const [records, total] of [[[], 'No total yet'], [HOUSEHOLD, '20 of 100']]) {
    const page = await openPhone({ now: NOW, records })
    await button(page, 'Habit estimate').first().click()
    await expect(figure(page)).toHaveText(total)
    await expect(page.getByRole('progressbar')).toHaveCount(5)
    await expect(text(page, 'Personal planning estimate — not an official credit score.')).toBeInViewport()
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([])
  }
})
