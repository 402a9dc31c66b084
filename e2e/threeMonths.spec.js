import { addCharge, addDebt, debtCard, historyRow, openDetail, pay, saveForm } from './support/debts.js'
import { button, expect, figure, test, text } from './support/test.js'

/** The app is left open, and notices the new day by itself. */
async function moveTo (page, day) {
  await page.clock.setSystemTime(`${day}T09:00:00+08:00`)
  await page.clock.fastForward('01:00')
}

async function catchUpOnDailyDues (page) {
  await button(page, 'Pay Bombay').click()
  await page.getByRole('switch', { name: 'I paid each on its own day' }).click()
  await saveForm(page)
}

const expectBalance = (page, lender, balance) => expect(debtCard(page, lender)).toContainText(balance)

test('three months with five kinds of debt end on the balances worked out on paper', async ({ openPhone }) => {
  test.slow()
  const page = await openPhone({ now: '2027-01-06T09:00:00+08:00', viewport: { width: 360, height: 1400 }, profile: { payFrequency: 'semimonthly' } })
  const borrowedToday = { 'Date borrowed (optional)': '2027-01-06' }
  await addDebt(page, 'Bank or government loan', 'Interest already included',
    { 'Lender name': 'Add-on', 'Original amount': '13,080', 'Minimum payment': '2,180', 'Due day': '15' })
  await addDebt(page, 'Loan app', 'Once',
    { 'Lender name': 'QuickApp', 'Original amount': '5000', 'Due date': '2027-01-20', 'Amount received (optional)': '4200', ...borrowedToday })
  await addDebt(page, 'Credit card', { 'Lender name': 'Visa', 'Current balance': '20k', 'Minimum payment': '1000', 'Due day': '25' })
  await addDebt(page, '5-6', { 'Lender name': 'Bombay', 'Original amount': '12,000', 'Minimum payment': '100', ...borrowedToday })
  await addDebt(page, 'Store tab', { 'Lender name': 'Aling Nena', 'Current balance': '300' })
  await expect(figure(page)).toHaveText('₱50,380.00')

  await moveTo(page, '2027-01-13')
  await expect(text(page, '7 daily dues')).toBeVisible()
  await catchUpOnDailyDues(page)
  await addCharge(page, 'Aling Nena', 'Purchase', '120')

  await moveTo(page, '2027-01-15')
  for (const lender of ['Add-on', 'Visa', 'Aling Nena']) await pay(page, lender)
  await expectBalance(page, 'Aling Nena', '₱0.00')

  await moveTo(page, '2027-01-25')
  await expectBalance(page, 'Visa', '₱19,600.00') // 20,000 − 1,000 paid early + 3% of 20,000
  await expect(text(page, /^5 days overdue$/)).toBeVisible()
  await addCharge(page, 'Aling Nena', 'Purchase', '250')
  await addCharge(page, 'QuickApp', 'Penalty', '250')
  await pay(page, 'QuickApp')
  await expect(historyRow(page, 'Payment Late')).toContainText('−₱5,250.00')
  await expect(text(page, 'effective rate of 45.30% a month')).toBeVisible() // (5,000 ÷ 4,200) ^ (30 ÷ 14) − 1
  await button(page, 'Back').click()

  await moveTo(page, '2027-02-12')
  await addCharge(page, 'Visa', 'Purchase', '1,500')
  await addCharge(page, 'Aling Nena', 'Purchase', '310')
  for (const lender of ['Add-on', 'Aling Nena']) await pay(page, lender) // The tab offers January 30's 250.
  await catchUpOnDailyDues(page)

  await moveTo(page, '2027-03-01')
  await expectBalance(page, 'Visa', '₱21,733.00') // 21,100 + 633
  await pay(page, 'Visa')
  await addCharge(page, 'Aling Nena', 'Purchase', '180')

  await moveTo(page, '2027-03-15')
  for (const lender of ['Add-on', 'Aling Nena']) await pay(page, lender) // The tab offers February 15's 310.
  await pay(page, 'Visa', { Amount: '3000' })

  await moveTo(page, '2027-04-06')
  await addCharge(page, 'Aling Nena', 'Purchase', '95')
  await catchUpOnDailyDues(page)

  await expectBalance(page, 'Add-on', '₱6,540.00') // 13,080 − 3 × 2,180
  await expectBalance(page, 'QuickApp', '₱0.00')
  await expectBalance(page, 'Visa', '₱18,354.99') // 20,733 + 3% of it − 3,000
  await expectBalance(page, 'Bombay', '₱3,000.00') // 12,000 − 90 × 100
  await expectBalance(page, 'Aling Nena', '₱275.00') // 180 + 95
  await expect(figure(page)).toHaveText('₱28,169.99')
  for (const count of ['3 of 6 paid', '90 of 120 paid']) await expect(text(page, count)).toBeVisible()

  await openDetail(page, 'Visa')
  await button(page, 'All 8 entries').click()
  await expect(historyRow(page, 'Payment')).toHaveText([/On time.*for Mar 25/, /Late.*for Feb 25/, /On time.*for Jan 25/])
})
