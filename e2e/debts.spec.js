import { readFile } from 'node:fs/promises'
import { addDebt, debtCard, fillForm, historyRow, openDetail, pay, saveForm, storedDebt } from './support/debts.js'
import { button, choice, expect, field, figure, openTab, test, text } from './support/test.js'

const now = '2027-01-25T09:00:00+08:00'
const TEN_THOUSAND = { 'Lender name': 'Bangko', 'Current balance': '10,000', 'Monthly interest rate (%)': '3', 'Minimum payment': '1000' }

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
  await button(page, 'Match my statement').click()
  await saveForm(page, { 'Balance on the statement': '9,300' })

  await button(page, 'Record payment').click()
  await fillForm(page, { Date: '2027-01-18' })
  await expect(choice(page, 'No, take it off')).toBeChecked()
  await saveForm(page, 'Yes, already in it')
  await expect(figure(page)).toHaveText('₱9,300.00')
  await expect(historyRow(page, 'Payment On time')).toBeVisible()
})

test('an extension moves a due out of "Due before next payday"', async ({ openPhone }) => {
  const loan = storedDebt('App', { originalAmount: 500_000, minPayment: 0, schedule: { every: 'once', dueOn: '2027-01-20' } })
  const daily = storedDebt('Bombay', { trackedSince: '2027-01-24', minPayment: 300_000, schedule: { every: 'day', amount: 10_000 } })
  const page = await openDebts(openPhone, [loan, daily], { profile: { payFrequency: 'semimonthly' } })
  await button(page, 'Due before next payday').click()
  await expect(figure(page)).toHaveText('₱5,600.00')
  await expect(text(page, '6 daily dues')).toBeVisible()

  await page.getByRole('button', { name: /^App/ }).click()
  await button(page, 'Extension').click()
  await saveForm(page, { 'Extension fee': '500', 'New due date': '2027-02-03' })
  await expect(figure(page)).toHaveText('₱5,500.00')
  await button(page, 'Back').click()
  await expect(figure(page)).toHaveText('₱600.00')
})

test('a payment keeps its day: half past midnight in Manila, and on phones in other zones', async ({ openPhone }) => {
  const manila = await openDebts(openPhone, [storedDebt('Tita')], { now: '2027-04-01T00:30:00+08:00' })
  await button(manila, 'Pay Tita').click()
  await expect(field(manila, 'Date')).toHaveValue('2027-04-01')
  await Promise.all([manila.waitForResponse(answer => answer.request().method() === 'POST'), saveForm(manila)])

  for (const timezoneId of ['Asia/Dubai', 'America/Los_Angeles']) {
    const abroad = await openDebts(openPhone, [], { name: manila.accountName, timezoneId, now: '2027-04-01T00:31:00+08:00' })
    await openDetail(abroad, 'Tita')
    await expect(historyRow(abroad, 'Payment')).toContainText('Apr 1, for Jan 20')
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
  await fillForm(page, { 'Search lenders': 'NINA' })
  await expect(debtCard(page, '₱')).toHaveText([/Aling Niña/])

  await openDetail(page, 'Aling Niña')
  await page.getByRole('button', { name: /^Private log/ }).click()
  await button(page, 'Add to the log').click()
  await saveForm(page, 'Promise', { 'What was said': 'Half on the 30th' })
  await expect(text(page, /Jan 25, 2027, 9:0\d AM/)).toBeVisible()
  await button(page, 'Back').click()

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export history as CSV').click()])
  expect(await readFile(await download.path(), 'utf8')).toContain('Aling Niña,2027-01-06,Opening balance,2000.00')

  await page.getByRole('button', { name: /^Archive/ }).click()
  await expect(text(page, /^In the archive$/)).toBeVisible()
  await button(page, 'Delete debt').click()
  await button(page, 'Delete').click()
  await expect(figure(page)).toHaveText('₱10,000.00')
  await button(page, 'Undo').click()
  await expect(text(page, '₱2,000.00 more in the archive')).toBeVisible()
})
