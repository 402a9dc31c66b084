import { readFile } from 'node:fs/promises'
import { CURRENT_RULES } from '../src/shared/debts/records.js'
import { addDebt, debtCard, fillForm, historyRow, openDetail, pay, saveForm, storedDebt } from './support/debts.js'
import { button, choice, expect, field, figure, openTab, test, text } from './support/test.js'

const now = '2027-01-25T09:00:00+08:00'
const TEN_THOUSAND = { 'Lender name': 'Bangko', 'Current balance': '10,000', 'Monthly interest rate (%)': '3', 'Minimum payment': '1000' }

const currentDebt = (id, data) => storedDebt(id, { rules: CURRENT_RULES, ...data })

async function openDebts (openPhone, records, options) {
  const page = await openPhone({ now, records, ...options })
  await openTab(page, 'Debts')
  return page
}

test('check 3: a payment above the balance is refused, until the missing charge is added', async ({ openPhone }) => {
  const page = await openDebts(openPhone)
  await expect(text(page, 'No debts yet.')).toBeVisible()
  await addDebt(page, TEN_THOUSAND)
  await button(page, 'Pay Bangko').click()
  await fillForm(page, { Amount: '12,000' })
  await button(page, 'Save').click()
  await expect(text(page, 'exceeds balance')).toBeVisible()
  await expect(figure(page)).toHaveText('₱10,000.00')

  await button(page, 'Add penalty').click()
  await expect(figure(page)).toHaveText('₱12,000.00')
  await saveForm(page)
  await expect(figure(page)).toHaveText('₱0.00')
})

test('check 4: the final payment makes the debt paid and its bar read 100%', async ({ openPhone }) => {
  const page = await openDebts(openPhone)
  await addDebt(page, TEN_THOUSAND)
  await pay(page, 'Bangko', { Amount: '10000' })
  await expect(text(page, 'Bayad na!')).toBeVisible()
  await expect(text(page, /^Paid$/)).toBeVisible()
  await expect(page.getByRole('progressbar', { name: 'Bangko paid off' })).toHaveAttribute('aria-valuenow', '100')
  await button(page, 'Undo').click()
  await expect(figure(page)).toHaveText('₱10,000.00')
})

test('the payment form says what will be left, and saving leaves just that', async ({ openPhone }) => {
  const page = await openDebts(openPhone, [storedDebt('Tita', { originalAmount: 500_000 })])
  await button(page, 'Pay Tita').click()
  await expect(text(page, '₱4,000.00 left once this is saved.')).toBeVisible()
  for (const [Amount, outcome] of [['5000.01', 'This payment is ₱0.01 too much.'], ['5,000', 'Nothing left'], ['1234.56', '₱3,765.44 left']]) {
    await fillForm(page, { Amount })
    await expect(text(page, outcome)).toBeVisible()
  }
  await fillForm(page, { Date: '2027-01-26' })
  await expect(text(page, 'once this is saved')).toBeHidden()
  await saveForm(page, { Date: '2027-01-25' })
  await expect(figure(page)).toHaveText('₱3,765.44')
})

test('a payment is made in two taps, then edited, deleted and brought back', async ({ openPhone }) => {
  const page = await openDebts(openPhone, [storedDebt('Tita', { originalAmount: 500_000 })])
  await expect(text(page, '5 days overdue')).toBeVisible()
  await pay(page, 'Tita')
  await expect(figure(page)).toHaveText('₱4,000.00')

  await openDetail(page, 'Tita')
  await historyRow(page, 'Payment Late').click()
  await saveForm(page, { Amount: '400' })
  await expect(figure(page)).toHaveText('₱4,600.00')
  await historyRow(page, 'Payment').click()
  await button(page, 'Delete payment').click()
  await expect(figure(page)).toHaveText('₱5,000.00')
  await button(page, 'Undo').click()
  await button(page, 'Back').click()
  await expect(debtCard(page, 'Tita')).toContainText('₱4,600.00')
  await openTab(page, 'Home')
  await expect(figure(page).first()).toHaveText('₱4,600.00')
})

test('interest is corrected, a statement matched, and a payment dated before it is asked about', async ({ openPhone }) => {
  const page = await openDebts(openPhone, [storedDebt('Card', { monthlyRatePct: '3' })])
  await openDetail(page, 'Card')
  await historyRow(page, 'Interest').click()
  await saveForm(page, { 'Interest charged': '280' })
  await expect(figure(page)).toHaveText('₱10,280.00')
  await button(page, 'Update balance').click()
  await saveForm(page, { "The lender's balance": '9,300' })

  await button(page, 'Record payment').click()
  await fillForm(page, { Amount: '1000', Date: '2027-01-18' })
  await expect(choice(page, 'Yes, already in it')).toBeChecked()
  await saveForm(page)
  await expect(figure(page)).toHaveText('₱9,300.00')
  await expect(historyRow(page, 'Payment On time')).toBeVisible()
})

test("an extension's mistyped fee is corrected or deleted together with its payment", async ({ openPhone }) => {
  const loan = currentDebt('App', { originalAmount: 500_000, minPayment: 0, schedule: { every: 'once', dueOn: '2027-01-20' } })
  const page = await openDebts(openPhone, [loan])
  await openDetail(page, 'App')
  await button(page, 'Extension').click()
  await saveForm(page, { 'Extension fee': '6000', 'I paid this fee already': true, 'New due date': '2027-02-03' })
  await expect(text(page, 'Due Feb 3').first()).toBeVisible()
  await historyRow(page, 'Payment').click()
  await saveForm(page, { 'Extension fee': '600' })
  await expect(historyRow(page, 'Payment')).toContainText('−₱600.00')
  await expect(figure(page)).toHaveText('₱5,000.00')

  await historyRow(page, 'Extension').click()
  await button(page, 'Delete entry').click()
  await expect(text(page, '5 days overdue').first()).toBeVisible()
  await expect(historyRow(page, 'Payment')).toHaveCount(0)
  await expect(figure(page)).toHaveText('₱5,000.00')
})

test('four whole debts show on a small phone, each with its five facts', async ({ openPhone }) => {
  const lenders = ['Home Credit', 'BPI Blue Mastercard', 'Cashalo', 'SSS salary loan', 'Aling Nena']
  // Months behind, with five-digit amounts, a card has the most to say.
  const terms = { originalAmount: 9_500_000, minPayment: 1_000_000, behindSince: '2026-09-01', late: { fee: 50_000 } }
  const debts = lenders.map((lender, index) => currentDebt(lender, { ...terms, dueDay: 18 + index * 3 }))
  const page = await openDebts(openPhone, debts)
  const addButton = await button(page, 'Add debt').boundingBox()
  for (const [index, lender] of lenders.slice(0, 4).entries()) {
    const card = page.getByTestId('debt').nth(index)
    await expect(card).toBeInViewport({ ratio: 1 })
    await expect(card).toContainText(new RegExp(`${lender}Due Sep \\d+.*Balance₱95,[05]00.00Minimum ₱10,000.00Overdue ₱`))
    await expect(card.getByRole('progressbar')).toBeVisible()
    const { y, height } = await card.boundingBox()
    expect(y + height, `${lender} is clear of the add button`).toBeLessThanOrEqual(addButton.y)
  }
})

test('the payment form says what an amount covers, and one tap makes it extra', async ({ openPhone }) => {
  const page = await openDebts(openPhone, [currentDebt('Bangko', { monthlyRatePct: '3', dueDay: 10, late: { fee: 20_000 } })])
  const covers = page.getByTestId('covers')
  await button(page, 'Pay Bangko').click()
  await expect(field(page, 'Amount')).toHaveValue('1,200.00')
  await fillForm(page, { Amount: '1600' })
  await expect(covers).toContainText('Late charges₱200.00Covers the due of Jan 10₱1,000.00Part of the due of Feb 10, leaving ₱600.00₱400.00')
  await button(page, 'Count it as extra instead').click()
  await expect(covers).toContainText('Extra, which lowers the balance₱400.00')
  await saveForm(page)
  await expect(page.getByTestId('debt')).toContainText('Minimum ₱1,000.00')
})

test("a card takes the bank's lower minimum in one tap, and a statement's own minimum", async ({ openPhone }) => {
  const terms = { type: 'bank_card', monthlyRatePct: '3', dueDay: 28, schedule: { every: 'month', percent: '10', amount: 50_000 } }
  const page = await openDebts(openPhone, [currentDebt('Visa', terms)])
  await expect(page.getByTestId('debt')).toContainText('Minimum ₱1,030.00')
  await pay(page, 'Visa', { Amount: '900', 'This was the minimum on my statement': true })
  await expect(debtCard(page, 'Visa')).toContainText('Due Feb 28')

  await debtCard(page, 'Visa').click()
  await button(page, 'Match my statement').click()
  await saveForm(page, { 'Balance on the statement': '9400', 'Minimum on the statement (optional)': '777', 'Its due date (optional)': '2027-02-26' })
  await expect(page.getByTestId('debt')).toContainText(/Due Feb 26.*Minimum ₱777.00/)
})

test('late charges are one row that can be zeroed, and a costly small loan links to the caps', async ({ openPhone }) => {
  const page = await openDebts(openPhone)
  await addDebt(page, 'Loan app', { 'Lender name': 'Quick', 'Current balance': '5000', 'Due date': '2027-01-20' },
    ['Late charges', 'Pesos a day'], { 'Charge for each late day': '50' },
    ['More'], { 'Date borrowed (optional)': '2027-01-06', 'Amount received (optional)': '4200' })
  await page.clock.setSystemTime('2027-01-29T09:00:00+08:00')
  await page.clock.fastForward('01:00')
  await expect(figure(page)).toHaveText('₱5,200.00')
  await openDetail(page, 'Quick')
  await expect(text(page, 'effective rate of 45.30% a month')).toBeVisible() // (5,000 ÷ 4,200) ^ (30 ÷ 14) − 1
  await expect(button(page, 'Purchase')).toHaveCount(0)
  await historyRow(page, 'Daily late charges').click()
  await saveForm(page, { 'Amount charged': '0' })
  await expect(figure(page)).toHaveText('₱5,000.00')

  await button(page, 'Check this lender').click()
  await expect(field(page, 'Lender or loan app')).toHaveValue('Quick')
  await button(page, 'Back').click()
  await button(page, 'Read about the caps').click()
  await expect(page).toHaveURL(/small-loan-caps/)
})

test('one coming due is changed by itself, and a deduction that did not happen becomes overdue', async ({ openPhone }) => {
  const page = await openDebts(openPhone, [currentDebt('SSS', { fromPay: true })])
  await expect(figure(page)).toHaveText('₱9,000.00')
  await openDetail(page, 'SSS')
  await page.getByRole('button', { name: /^From your pay on Mar 20/ }).click()
  await saveForm(page, { 'Amount due': '1500', 'Due date': '2027-03-25' })
  await expect(page.getByRole('button', { name: /^From your pay on Mar 25/ })).toContainText('₱1,500.00')
  await expect(page.getByRole('button', { name: /^From your pay on Apr 20/ })).toContainText('₱1,000.00')

  await historyRow(page, 'Deducted from pay').click()
  await saveForm(page, { 'This was not deducted from my pay': true })
  await expect(figure(page)).toHaveText('₱10,000.00')
  await expect(text(page, '5 days overdue').first()).toBeVisible()
})

test('a link to a due that has been paid says so, and offers no amount', async ({ openPhone }) => {
  const page = await openDebts(openPhone, [currentDebt('Tita')])
  await Promise.all([page.waitForResponse(answer => answer.request().method() === 'POST'), pay(page, 'Tita')])
  await page.goto('/debts/Tita/payment?dueOn=2027-01-20')
  await expect(text(page, 'The due of Jan 20 is already covered.')).toBeVisible()
  await expect(field(page, 'Amount')).toHaveValue('')
})

test('a rate typed before the kind is chosen stays in sight', async ({ openPhone }) => {
  const page = await openDebts(openPhone)
  await fillForm(page, ['Add debt'], { 'Monthly interest rate (%)': '5' }, 'Family or friend')
  await expect(field(page, 'Due day')).toBeHidden()
  await expect(field(page, 'Monthly interest rate (%)')).toHaveValue('5')
})

test('a mistyped instalment is mended with its total, and a payment typed twice is pointed out', async ({ openPhone }) => {
  const page = await openDebts(openPhone)
  const loan = { 'Lender name': 'Bangko', 'Number of payments': '12', 'Each payment': '1560', 'Payments already made': '7' }
  await addDebt(page, 'Bank or government loan', loan)
  await openDetail(page, 'Bangko')
  await fillForm(page, ['Edit debt'], { 'Minimum payment': '1650' }, ['Save'])
  await expect(text(page, 'Choose the right total.')).toBeVisible()
  await fillForm(page, 'Becomes ₱19,800.00')
  await expect(text(page, '₱8,250.00')).toBeVisible()
  await saveForm(page)
  await expect(figure(page)).toHaveText('₱8,250.00')

  await saveForm(page, ['Record payment'])
  await button(page, 'Record payment').click()
  await expect(text(page, 'You already recorded ₱1,650.00 on Jan 25.')).toBeVisible()
})

test('a rate that followed another is mended from its own day, or takes the place of both', async ({ openPhone }) => {
  const terms = { minPayment: 100_000, dueDay: 20 }
  const page = await openDebts(openPhone, [currentDebt('Bangko', {
    ...terms,
    originalAmount: 1_000_000,
    trackedSince: '2026-12-01',
    monthlyRatePct: '20',
    earlierTerms: [{ ...terms, monthlyRatePct: '0', replacedOn: '2027-01-01' }]
  })])
  await openDetail(page, 'Bangko')
  await saveForm(page, ['Edit debt'], { 'Monthly interest rate (%)': '2' }, 'From Jan 1')
  await expect(figure(page)).toHaveText('₱10,200.00')

  await button(page, 'Edit debt').click()
  await page.getByRole('switch', { name: 'The earlier terms were a mistake' }).click()
  await saveForm(page)
  await expect(figure(page)).toHaveText('₱10,404.00')
})

test('deleting a renewal brings back what was owed on the old loan', async ({ openPhone }) => {
  const page = await openDebts(openPhone)
  await addDebt(page, '5-6', { 'Lender name': 'Raj', 'Number of payments': '40', 'Each payment': '100' })
  await openDetail(page, 'Raj')
  await saveForm(page, ['Renew'], { 'Lender name': 'Second', 'Number of payments': '120' })
  await debtCard(page, 'Raj').click()
  await openDetail(page, 'Second')
  await button(page, 'Delete debt').click()
  await expect(text(page, 'The ₱4,000.00 that moved into it goes back')).toBeVisible()
  await button(page, 'Delete').click()
  await expect(figure(page)).toHaveText('₱4,000.00')
  await button(page, 'Undo').click()
  await expect(figure(page)).toHaveText('₱12,000.00')
})

test('a store tab is offered as due on the next payday, however often that comes', async ({ openPhone }) => {
  const cycles = {
    'Feb 20': { every: 'month', days: [20] },
    'Jan 30': { every: 'week', weekday: 6 },
    'Jan 28': { every: 'twoWeeks', on: '2026-12-31' }
  }
  for (const [payday, cycle] of Object.entries(cycles)) {
    const page = await openDebts(openPhone, [], { profile: { payCycles: [cycle] } })
    await fillForm(page, ['Add debt'], 'Store tab', { 'Current balance': '850' })
    await expect(text(page, `Next due, ${payday}`)).toBeVisible()
  }
})

test('a spreadsheet is previewed, mended and added once', async ({ openPhone }) => {
  const sheet = 'Mga utang\nKanino,Balanse,Tubo,Hulog,Due date\nBPI card,"20,000",36,1000,20\nTita,5000,0,500,10/25\nTotal,"25,000"'
  const page = await openDebts(openPhone)
  await button(page, 'Bring in a spreadsheet').click()
  await fillForm(page, { 'Paste the cells here': sheet }, ['Read these cells'], 'Yearly')
  await expect(text(page, '3% interest a month')).toBeVisible()
  await expect(button(page, 'Add 2 debts')).toBeDisabled()
  await page.getByRole('button', { name: /^Tita/ }).click()
  await fillForm(page, ['How often you pay', 'Twice a month'], { 'Lender name': 'Tita Baby', 'Due day': '10', 'Second due day': '25' }, ['Done'])
  await expect(text(page, '₱500.00 · Every 10th and 25th')).toBeVisible()
  await button(page, 'Add 2 debts').click()
  await expect(figure(page)).toHaveText('₱25,000.00')

  await button(page, 'Bring in a spreadsheet').click()
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a CSV file').click()])
  await chooser.setFiles({ name: 'utang.csv', mimeType: 'text/csv', buffer: Buffer.from(`${sheet}\nKuya,700`) })
  await fillForm(page, 'Yearly')
  await expect(text(page, 'Already in your debts')).toHaveCount(2)
  await button(page, 'Add 1 debt').click()
  await expect(figure(page)).toHaveText('₱25,700.00')
})

test('a payment keeps its day: half past midnight in Manila, and on phones in other zones', async ({ openPhone }) => {
  const manila = await openDebts(openPhone, [storedDebt('Tita')], { now: '2027-04-01T00:30:00+08:00' })
  await button(manila, 'Pay Tita').click()
  await expect(field(manila, 'Date')).toHaveValue('2027-04-01')
  await Promise.all([manila.waitForResponse(answer => answer.request().method() === 'POST'), saveForm(manila)])

  for (const timezoneId of ['Asia/Dubai', 'America/Los_Angeles']) {
    const abroad = await openDebts(openPhone, [], { name: manila.accountName, timezoneId, now: '2027-04-01T00:31:00+08:00' })
    await openDetail(abroad, 'Tita')
    await expect(historyRow(abroad, 'Payment')).toContainText('Apr 1, for')
  }
})

test('debts are searched, sorted, logged, exported, archived and deleted', async ({ openPhone }) => {
  const page = await openDebts(openPhone, [storedDebt('Aling Niña', { originalAmount: 200_000, dueDay: 10 }), storedDebt('Bangko')])
  const firstCard = debtCard(page, '₱').first()
  await expect(firstCard).toContainText('Aling Niña')
  await button(page, 'Sort and filter').click()
  await choice(page, 'Largest balance').click()
  await button(page, 'Done').click()
  await expect(firstCard).toContainText('Bangko')
  await button(page, 'Search lenders').click()
  await fillForm(page, { 'Search lenders': 'NINA' })
  await expect(debtCard(page, '₱')).toHaveText([/Aling Niña/])

  await openDetail(page, 'Aling Niña')
  await page.getByRole('button', { name: /^Private log/ }).click()
  await button(page, 'Add to the log').click()
  await fillForm(page, 'Promise', { 'Amount promised': '500', 'Pay by': '2027-01-30', Date: '2072-01-25' }, ['Save'])
  await expect(text(page, 'Choose today or an earlier date.')).toBeVisible()
  await saveForm(page, { Date: '2027-01-25' })
  await expect(text(page, /Jan 25, 2027, 9:0\d AM/)).toBeVisible()
  await button(page, 'Back').click()

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export history as CSV').click()])
  expect(await readFile(await download.path(), 'utf8')).toContain('Aling Niña,2027-01-06,Opening balance,2000.00')

  await page.getByRole('button', { name: /^Archive/ }).click()
  await expect(text(page, /^In the archive$/)).toBeVisible()
  await button(page, 'Delete debt').click()
  await button(page, 'Delete').click()
  await button(page, 'Close the search').click()
  await expect(figure(page)).toHaveText('₱10,000.00')
  await button(page, 'Undo').click()
  await expect(text(page, 'In the archive').locator('..')).toContainText('₱2,000.00')
})
