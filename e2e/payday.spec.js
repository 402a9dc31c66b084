import AxeBuilder from '@axe-core/playwright'
import { CURRENT_RULES } from '../src/shared/debts/records.js'
import { openSettings, row } from './support/account.js'
import { storedLine } from './support/budget.js'
import { storedDebt } from './support/debts.js'
import { button, choice, expect, field, figure, openTab, signIn, test, text } from './support/test.js'

const TENTH_AND_25TH = { payFrequency: 'semimonthly', payCycles: [{ every: 'halfMonth', days: [10, 25] }] }

const debt = (name, pesos, more) =>
  storedDebt(name, { rules: CURRENT_RULES, originalAmount: 5_000_000, minPayment: pesos * 100, trackedSince: '2027-02-01', ...more })

const SHORT = {
  now: '2027-02-10T10:00:00+08:00',
  profile: TENTH_AND_25TH,
  records: [
    storedLine('Sweldo', 'income', 1_300_000, '2027-01-10', 'cutoff'),
    storedLine('Bahay', 'household', 1_000_000, '2027-01-10', 'cutoff'),
    debt('Motor', 1470, { mustKeepUp: true }),
    debt('App', 7000, { dueDay: 5 }),
    debt('Card', 3600, { late: { fee: 85_000 } }),
    debt('Later', 1900),
    debt('Tindahan', 1450)
  ]
}

const planFigure = (page, name) => page.getByTestId(`plan-${name}`).filter({ visible: true })
const planRow = (page, lender) => page.getByTestId(`plan-row-${lender}`)

async function expectFigures (page, need, cash, outcome) {
  for (const [name, amount] of Object.entries({ need, cash, outcome })) await expect(planFigure(page, name)).toHaveText(amount)
}

async function save (page, label, amount) {
  await field(page, label).fill(amount)
  await button(page, 'Save').click()
}

test('a payday that does not reach is split, recorded in two taps and remembered', async ({ openPhone }) => {
  const page = await openPhone({ ...SHORT, viewport: { width: 360, height: 1300 } })
  await expectFigures(page, '₱15,420.00', '₱3,000.00', '₱12,420.00')
  await expect(row(page, 'Shortfall this cutoff')).toContainText('₱12,420.00')

  await button(page, 'Payday plan').click()
  await expect(page).toHaveURL(/\/dues$/)
  await expect(planRow(page, 'App')).toContainText('5 days overdue')
  await expect(planRow(page, 'App')).toContainText('Cost of waiting until Feb 25: unknown')
  await expect(planRow(page, 'Card')).toContainText('Waiting until Feb 25 adds about ₱850.00, even if you pay this part')
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([])

  await choice(page, 'Fewest charges').click()
  await expect(button(page, 'Pay ₱1,530.00 to Card')).toBeVisible()
  await choice(page, 'Fair shares').click()
  await button(page, 'Pay ₱768.00 to App').click()
  await button(page, 'Save').click()
  await expectFigures(page, '₱14,652.00', '₱2,232.00', '₱12,420.00')
  await expect(planRow(page, 'App')).toContainText('The rest waits')
  await expect(button(page, 'Pay ₱395.00 to Card')).toBeVisible()

  await button(page, 'Change the plan for Card').click()
  await save(page, 'Pay before payday', '4,000')
  await expect(text(page, 'It needs only ₱3,600.00 before payday.')).toBeVisible()
  await save(page, 'Pay before payday', '895')
  await expect(text(page, 'Your amounts are ₱500.00 more than you have.')).toBeVisible()
  await button(page, 'My cash').click()
  await save(page, 'Cash for lenders', '2,732')
  await expect(text(page, 'You chose these amounts.')).toBeVisible()

  await expect(async () => {
    const second = await openPhone({ name: page.accountName, now: '2027-02-24T10:00:00+08:00', viewport: { width: 360, height: 1300 } })
    await button(second, 'Payday plan').click()
    await expect(planFigure(second, 'cash')).toHaveText('₱2,732.00', { timeout: 3000 })
    await expect(button(second, 'Pay ₱895.00 to Card')).toBeVisible()
  }).toPass()
})

test('a promise made from a message is in the next plan, and is kept once it is paid', async ({ openPhone }) => {
  const page = await openPhone({ ...SHORT, records: [...SHORT.records.slice(0, 2), debt('App', 7000)] })
  await button(page, 'Payday plan').click()
  await button(page, 'Message App').click()
  await expect(row(page, 'Save this promise')).toContainText('₱3,000.00 on Feb 25')
  await row(page, 'Save this promise').click()
  await button(page, 'Close').click()
  await button(page, 'Pay ₱3,000.00 to App').click()
  await button(page, 'Save').click()
  await expect(planRow(page, 'App')).toContainText('The rest waits')

  await page.clock.setSystemTime('2027-02-25T10:00:00+08:00')
  await page.clock.fastForward(60_000)
  await expect(planRow(page, 'App')).toContainText('You promised ₱3,000.00 by Feb 25')
  await button(page, 'Pay ₱3,000.00 to App').click()
  await button(page, 'Save').click()
  await expect(planRow(page, 'App')).toContainText('still needs ₱1,000.00')
  await expect(planRow(page, 'App')).not.toContainText('You promised')
  await planRow(page, 'App').getByRole('button').first().click()
  await expect(text(page, /^Kept$/)).toBeVisible()
})

test('a message promises nothing from a pay whose living costs are not counted', async ({ openPhone }) => {
  const page = await openPhone({ ...SHORT, records: [SHORT.records[0], debt('App', 20_000)] })
  await button(page, 'Payday plan').click()
  await button(page, 'Message App').click()
  await expect(text(page, 'I will write again by February 25, 2027')).toBeVisible()
  await expect(row(page, 'Save this promise')).toHaveCount(0)
})

test('a broken promise stays in the plan, and one tap puts it before the other shares', async ({ openPhone }) => {
  const made = { debtId: 'Tindahan', kind: 'promise', day: '2027-02-02', time: '09:00', amount: 100_000, promisedFor: '2027-02-08' }
  const records = [...SHORT.records, { collection: 'debtLog', data: made }]
  const page = await openPhone({ ...SHORT, records, viewport: { width: 360, height: 1400 } })
  await button(page, 'Payday plan').click()
  await expect(planRow(page, 'Tindahan')).toContainText('₱1,000.00 unpaid of your Feb 8 promise')
  await expect(button(page, 'Pay ₱159.00 to Tindahan')).toBeVisible()

  await button(page, 'Put my promises first').click()
  await expect(button(page, 'Put my promises first')).toHaveCount(0)
  await button(page, 'Pay ₱1,000.00 to Tindahan').click()
  await button(page, 'Save').click()
  await expect(planRow(page, 'Tindahan')).toContainText('Paid ₱1,000.00, still needs ₱450.00')
  await expect(planRow(page, 'Tindahan')).not.toContainText('promise')
  for (const share of ['₱1,470.00 to Motor', '₱297.00 to App']) await expect(button(page, `Pay ${share}`)).toBeVisible()

  await button(page, 'Undo').click()
  await expect(button(page, 'Pay ₱1,000.00 to Tindahan')).toBeVisible()
})

test('a vendor’s plan follows each day’s takings, and says how much of a daily loan is due now', async ({ openPhone }) => {
  const page = await openPhone({
    now: '2027-02-11T18:00:00+08:00',
    profile: { payFrequency: 'weekly', payCycles: [{ every: 'week', weekday: 1, varies: true }] },
    records: [
      storedLine('Benta', 'income', 60_000, '2027-02-08', 'day'),
      storedLine('Pagkain', 'household', 45_000, '2027-02-08', 'day'),
      debt('Bombay', 6000, { trackedSince: '2027-02-11', borrowedOn: '2027-02-10', schedule: { every: 'day', amount: 20_000 } })
    ]
  })
  await expectFigures(page, '₱800.00', '₱1,050.00', '₱250.00')
  await expect(text(page, 'You expect')).toBeVisible()
  await row(page, 'Today’s takings').click()
  await save(page, 'Amount', '150')
  await expect(row(page, 'Shortfall this week')).toContainText('₱200.00')

  await button(page, 'Payday plan').click()
  await expectFigures(page, '₱800.00', '₱600.00', '₱200.00')
  await expect(text(page, 'This counts on ₱3,600.00 of takings that you have not recorded.')).toBeVisible()
  await expect(planRow(page, 'Bombay')).toContainText('₱200.00 of it is due now')
})

test('a vendor is told to keep next week’s rent aside, and when her typed cash is out of date', async ({ openPhone }) => {
  const page = await openPhone({
    now: '2027-02-11T18:00:00+08:00',
    profile: { payFrequency: 'weekly', payCycles: [{ every: 'week', weekday: 1, varies: true }] },
    records: [
      storedLine('Benta', 'income', 55_000, '2027-02-08', 'day'),
      storedLine('Pagkain', 'household', 35_000, '2027-02-08', 'day'),
      storedLine('Upa', 'recurring', 200_000, '2027-02-15', 'month'),
      debt('Bombay', 2000, { dueDay: 13 })
    ]
  })
  await button(page, 'Payday plan').click()
  await expect(text(page, /Feb 15.*Feb 21 is ₱600\.00 short of your savings and living costs/)).toBeVisible()

  await button(page, 'My cash').click()
  await save(page, 'Cash for lenders', '200')
  await page.clock.fastForward('24:00:00')
  await expect(text(page, 'You typed your cash on Feb 11')).toBeVisible()
  await button(page, 'Type what I have').click()
  await save(page, 'Cash for lenders', '400')
  await expect(text(page, 'You typed your cash')).toBeHidden()
})

test('someone paid by the day is asked for living costs, and records takings in two taps and an amount', async ({ openPhone }) => {
  const page = await openPhone({ signedIn: false, now: '2027-01-06T10:00:00+08:00' })
  await signIn(page, page.accountName)
  await choice(page, 'Daily, or it varies').click()
  await field(page, 'Usual takings in a day').fill('600')
  await button(page, 'Continue').click()
  await expect(row(page, 'Room this week')).toContainText('Before rent, food and fares')

  await button(page, 'Add rent, food and fares').click()
  await save(page, 'Food for a day', '200')
  await expect(row(page, 'Room this week')).toContainText('₱2,800.00')
  await expect(button(page, 'Add rent, food and fares')).toHaveCount(0)

  await row(page, 'Today’s takings').click()
  await save(page, 'Amount', '0')
  await expect(row(page, 'Room this week')).toContainText('₱2,200.00')
  await openTab(page, 'Budget')
  await expect(row(page, 'Takings')).toContainText('6 of 7 days assumed')
})

test('new paydays end the running period, take the pay with them and leave the past alone', async ({ openPhone }) => {
  const records = [storedLine('Sweldo', 'income', 1_300_000, '2026-12-15', 'cutoff')]
  const page = await openPhone({ now: '2027-01-20T10:00:00+08:00', records, profile: { payFrequency: 'semimonthly', noLivingCosts: true } })
  async function expectPeriod (step, dates, room) {
    if (step) await button(page, step).click()
    await expect(text(page, dates)).toBeVisible()
    await expect(figure(page).last()).toHaveText(room)
  }

  await openSettings(page)
  await row(page, 'Pay frequency').click()
  await field(page, 'First payday of the month').fill('10')
  await save(page, 'Second payday of the month', '25')
  await expect(row(page, 'Pay frequency')).toContainText('Every 10th and 25th, from Jan 25')
  await button(page, 'Back').click()
  await openTab(page, 'Budget')
  await expectPeriod(null, 'Jan 15 – Jan 24', '₱13,000.00')
  await expectPeriod('Later cutoff', 'Jan 25 – Feb 9', '₱13,000.00')

  await openSettings(page)
  await row(page, 'Pay frequency').click()
  await choice(page, 'Weekly').click()
  await button(page, 'Save').click()
  await expect(field(page, 'Sweldo: Every Monday')).toHaveValue('6,000.00')
  await save(page, 'Sweldo: Every Monday', '5,500')
  await expect(row(page, 'Pay frequency')).toContainText('Every Monday, from Jan 25')
  await button(page, 'Back').click()
  await expectPeriod(null, 'Jan 25 – Jan 31', '₱5,500.00')
  await button(page, 'Earlier week').click()
  await expectPeriod('Earlier cutoff', 'Dec 30 – Jan 14', '₱13,000.00')
})
