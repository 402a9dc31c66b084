import { addDebt, debtCard, historyRow, openDetail, pay, saveForm } from './support/debts.js'
import { button, expect, figure, openTab, test, text } from './support/test.js'

const PAYDAYS = ['01-10', '01-25', '02-10', '02-25', '03-10', '03-25', '04-10', '04-25', '05-10'].map(day => `2027-${day}`)

// For each payday: the balance that morning, and what is overdue or due before the next payday. They were worked out
// from the rules in docs/calculations.md with exact fractions, by a script that shares nothing with the app.
const ON_PAPER = {
  Visa: {
    balances: [20_000, 25_570, 25_570, 24_149.24, 24_149.24, 22_737.53, 22_737.53, 21_334.68, 21_334.68],
    needs: [1030, 0, 2007.86, 0, 1986.19, 0, 1964.98, 0, 1944.24]
  },
  ShopLater: { balances: [4350, 5300, 5300, 3050, 3050, 800, 800, 0, 0], needs: [1450, 0, 2250, 0, 2250, 0, 800, 0, 0] },
  Unequal: { balances: [6700, 5500, 2100, 0, 0, 0, 0, 0, 0], needs: [1200, 3400, 2100, 0, 0, 0, 0, 0, 0] },
  Coop: {
    balances: [10_000, 9092.31, 8176.24, 7251.71, 6318.65, 5376.98, 4426.61, 3467.47, 2499.48],
    needs: [1000, 1000, 1000, 1000, 1000, 1000, 1000, 1000, 1000]
  },
  Promo: { balances: [10_000, 10_000, 9000, 9000, 8000, 8000, 7240, 7240, 6457.2], needs: [0, 1000, 0, 1000, 0, 1000, 0, 1000, 0] },
  Grace: {
    balances: [20_000, 20_000, 20_000, 20_000, 20_000, 18_460, 18_460, 16_644.6, 16_644.6],
    needs: [0, 0, 0, 0, 2000, 0, 2000, 0, 2000]
  },
  Payroll: {
    balances: [20_000, 20_000, 19_210.34, 19_210.34, 18_415.42, 18_415.42, 17_615.2, 17_615.2, 16_809.64],
    needs: [0, 0, 0, 0, 0, 0, 0, 0, 0]
  },
  // Only ₱3,000 is paid on the first payday. ₱50 a day goes on running.
  QuickApp: { balances: [6950, 4700, 0, 0, 0, 0, 0, 0, 0], needs: [6950, 4700, 0, 0, 0, 0, 0, 0, 0], pays: [3000] },
  // It is renewed on the morning of February 25, with ₱1,800 left.
  Bombay: { balances: [6000, 4500, 3100, 0, 0, 0, 0, 0, 0], needs: [1500, 1400, 1300, 0, 0, 0, 0, 0, 0] },
  Renewed: { balances: [0, 0, 0, 12_000, 11_000, 9700, 8300, 7000, 5800], needs: [0, 0, 0, 1000, 1300, 1400, 1300, 1200, 1300] },
  Nena: { balances: [300, 120, 0, 0, 0, 0, 0, 0, 0], needs: [300, 120, 0, 0, 0, 0, 0, 0, 0] },
  Sister: {
    balances: [5000, 5000, 5000, 5000, 5000, 4000, 4000, 4000, 4000],
    needs: [0, 0, 0, 0, 0, 0, 0, 0, 0],
    pays: [0, 0, 0, 0, 1000]
  }
}

const peso = amount => `₱${amount.toLocaleString('en-US', { minimumFractionDigits: 2, maximumFractionDigits: 2 })}`
const totalOf = (row, payday) => Object.values(ON_PAPER).reduce((total, debt) => total + debt[row][payday], 0)
const often = words => ['How often you pay', words]

/** The app is left open, and notices the new day by itself. */
async function moveTo (page, day) {
  await page.clock.setSystemTime(`${day}T09:00:00+08:00`)
  await page.clock.fastForward('01:00')
}

async function addEveryKind (page) {
  await addDebt(page, 'Credit card', {
    'Lender name': 'Visa',
    'Current balance': '20k',
    'Minimum as % of the bill (optional)': '5',
    'But at least': '850',
    'Due day': '20',
    'Statement day (optional)': '31'
  })
  await addDebt(page, 'Pay later',
    { 'Lender name': 'ShopLater', 'Current balance': '4350', 'Minimum payment': '1450', 'Due day': '15', 'Statement day (optional)': '5' })
  await addDebt(page, 'Loan app', often('Different dates or amounts'), { 'Lender name': 'Unequal', 'Date 1': '2027-01-16', 'Amount 1': '1200' },
    ['Add a payment'], { 'Date 2': '2027-02-01', 'Amount 2': '3400' }, ['Add a payment'], { 'Date 3': '2027-02-16', 'Amount 3': '2100' })
  await addDebt(page, often('Every two weeks'),
    { 'Lender name': 'Coop', 'Current balance': '10000', 'Minimum payment': '1000', 'Next due date': '2027-01-20', 'Monthly interest rate (%)': '2' })
  await addDebt(page, { 'Lender name': 'Promo', 'Current balance': '10000', 'Minimum payment': '1000', 'Due day': '28', 'Monthly interest rate (%)': '0' },
    ['More'], { 'End of a promo rate (optional)': '2027-03-01', 'Rate after the promo (%)': '3' })
  await addDebt(page, 'By the year',
    { 'Lender name': 'Grace', 'Current balance': '20000', 'Minimum payment': '2000', 'Due day': '15', 'Yearly interest rate (%)': '12' },
    ['More'], { 'Date borrowed (optional)': '2027-01-06', 'First due date (optional)': '2027-03-15' })
  await addDebt(page, 'Bank or government loan', 'The balance', 'By the year', { 'Deducted from my pay': true },
    { 'Lender name': 'Payroll', 'Current balance': '20000', 'Minimum payment': '923', 'Due day': '30', 'Yearly interest rate (%)': '8' })
  await addDebt(page, 'Loan app', { 'Lender name': 'QuickApp', 'Current balance': '6750', 'Due date': '2026-11-27' },
    ['Late charges', 'Pesos a day'], { 'Charge for each late day': '50' })
  await addDebt(page, '5-6', { 'Lender name': 'Bombay', 'Number of payments': '60', 'Each payment': '100', 'No payment on Sundays': true })
  await addDebt(page, 'Store tab', { 'Lender name': 'Nena', 'Current balance': '300' })
  await addDebt(page, 'Family or friend', { 'Lender name': 'Sister', 'Current balance': '5000' })
}

async function fromCard (page, lender, action, ...steps) {
  await debtCard(page, lender).click()
  await button(page, action).click()
  await saveForm(page, ...steps)
  await debtCard(page, lender).click()
}

async function livePayday (page, payday) {
  await expect(figure(page)).toHaveText(peso(totalOf('balances', payday)))
  await button(page, 'Payday plan').click()
  await expect(page.getByTestId('plan-need').filter({ visible: true })).toContainText(peso(totalOf('needs', payday)))
  await button(page, 'Back').click()

  for (const [lender, { balances, needs, pays = [] }] of Object.entries(ON_PAPER)) {
    if (balances[payday] > 0) await expect(debtCard(page, lender)).toContainText(peso(balances[payday]))
    const amount = pays[payday] ?? needs[payday]
    if (amount === 0) continue
    await pay(page, lender, { Amount: String(amount) })
    const isCelebrated = amount === balances[payday] && lender !== 'Nena'
    if (isCelebrated) await button(page, 'Back').click()
  }
}

test('four months with every kind of debt, paid on the 10th and 25th, match the sums on paper', async ({ openPhone }) => {
  test.setTimeout(900_000)
  const profile = { payFrequency: 'semimonthly', payCycles: [{ every: 'halfMonth', days: [10, 25] }] }
  const page = await openPhone({ now: '2027-01-06T09:00:00+08:00', viewport: { width: 360, height: 1800 }, profile })
  await addEveryKind(page)
  await expect(debtCard(page, 'QuickApp')).toContainText('40 days overdue')

  for (const [payday, day] of PAYDAYS.entries()) {
    await moveTo(page, day)
    if (day === '2027-02-25') {
      await expect(debtCard(page, 'Bombay')).toContainText('Due today')
      await fromCard(page, 'Bombay', 'Renew', { 'Lender name': 'Renewed', 'Number of payments': '120' })
      await expect(debtCard(page, 'Bombay')).toContainText('Moved to another loan')
    }
    await livePayday(page, payday)
    if (payday > 0) continue

    await moveTo(page, '2027-01-11')
    await expect(debtCard(page, 'QuickApp')).toContainText('45 days overdue')
    await fromCard(page, 'Visa', 'Purchase', { Amount: '6000', 'Months to pay (optional)': '6' })
    await fromCard(page, 'ShopLater', 'Purchase', { Amount: '2400', 'Months to pay': '3' })
    await fromCard(page, 'Nena', 'Purchase', { Amount: '120' })
  }
  await expect(text(page, /overdue/i)).toHaveCount(0)

  await openDetail(page, 'QuickApp')
  await expect(historyRow(page, 'Daily late charges').first()).toContainText('Jan 11 to Jan 25')
  await button(page, 'Back').click()
  await openTab(page, 'Home')
  await expect(figure(page).first()).toHaveText(peso(totalOf('balances', 8) - totalOf('needs', 8)))
})
