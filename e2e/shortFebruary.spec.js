// Paid on the 10th and 25th with ₱4,000 a payday for lenders, a borrower meets ₱7,700 of dues, and does as the screens say.
import { addDays } from '../src/shared/calendar.js'
import { CURRENT_RULES } from '../src/shared/debts/records.js'
import { storedDebt } from './support/debts.js'
import { button, choice, expect, figure, openTab, test, text } from './support/test.js'

const FIRST_DAY = '2027-02-10'
const LAST_DAY = '2027-05-01'

const owing = (id, pesos, terms) =>
  storedDebt(id, { rules: CURRENT_RULES, trackedSince: FIRST_DAY, borrowedOn: '2027-02-01', originalAmount: pesos * 100, ...terms })
const eachPayday = (category, pesos) =>
  ({ collection: 'budgetLines', data: { category, label: category, amount: pesos * 100, date: '2027-01-10', repeat: 'cutoff', monthDays: [10, 25] } })

const RECORDS = [
  owing('Quick app', 5000, { minPayment: 0, schedule: { every: 'once', dueOn: '2027-02-15' }, late: { percentAMonth: '5' } }),
  owing('Slow app', 6000, { minPayment: 150_000, dueDay: 20, late: { fee: 10_000 } }),
  owing('Card', 20_000, { type: 'bank_card', borrowedOn: undefined, monthlyRatePct: '3', minPayment: 100_000, dueDay: 28 }),
  owing('Store', 1200, { type: 'store_credit', minPayment: 0, dueDay: 12, schedule: { every: 'month', inFull: true } }),
  eachPayday('income', 9000),
  eachPayday('household', 5000)
]

const amountsIn = words => [...words.matchAll(/₱([\d,]+)\.(\d\d)/g)].map(([, pesos, centavos]) => Number(pesos.replace(/,/g, '') + centavos))
const sumOf = amounts => amounts.reduce((sum, amount) => sum + amount, 0)
const sumShown = async (page, pattern) => sumOf((await text(page, pattern).allTextContents()).map(words => amountsIn(words).at(-1)))
const planFigure = async (page, name) => amountsIn(await page.getByTestId(`plan-${name}`).filter({ visible: true }).innerText())[0] ?? 0

/** What Home, Debts, the payday plan and the roadmap say, read one after another. */
async function readScreens (page) {
  await openTab(page, 'Debts')
  await text(page, 'Quick app').or(text(page, 'Slow app')).first().waitFor()
  const [owed, overdue = 0] = amountsIn(await figure(page).locator('../..').innerText())

  await openTab(page, 'Home')
  const date = (await text(page, /^Debt-free in/).innerText()).replace('Debt-free in ', '')
  const home = { owed: amountsIn(await figure(page).innerText())[0], need: await planFigure(page, 'need'), date }

  await button(page, 'Payday plan').first().click()
  await text(page, 'This is general planning').waitFor()
  const plan = { need: await planFigure(page, 'need'), rows: await sumShown(page, /[Nn]eeds ₱/), cash: await planFigure(page, 'cash') }
  await button(page, 'Back').click()

  await button(page, 'Roadmap').click()
  await text(page, 'What to pay').waitFor()
  const isShort = await text(page, 'so the rest waits').count() > 0
  const roadmap = { date: await figure(page).innerText(), overdue: await sumShown(page, /^Includes .* overdue$/), isShort }
  await button(page, 'Back').click()
  return { owed, overdue, home, plan, roadmap }
}

async function expectAgreement (page, day) {
  const { owed, overdue, home, plan, roadmap } = await readScreens(page)
  expect({ day, ...home }).toEqual({ day, owed, need: plan.need, date: roadmap.date })
  expect(plan.rows, day).toBe(plan.need)
  expect(plan.need, day).toBeGreaterThanOrEqual(overdue)
  if (roadmap.isShort) expect(roadmap.overdue, day).toBeLessThanOrEqual(overdue)
  else expect(roadmap.overdue, day).toBe(overdue)
  return { overdue, plan }
}

/** Records each row of the payday plan as it is offered. Returns what was paid. */
async function followThePlan (page) {
  await button(page, 'Payday plan').first().click()
  await text(page, 'This is general planning').waitFor()
  const offers = page.getByRole('button', { name: /^Pay ₱.* to / })
  const labels = await offers.evaluateAll(buttons => buttons.map(offer => offer.getAttribute('aria-label')))
  for (const label of labels) {
    await button(page, label).click()
    await button(page, 'Save').click()
    await button(page, 'Save').waitFor({ state: 'hidden' })
    // Clearing a debt is celebrated on its own page.
    await text(page, 'Bayad na!').or(text(page, 'This is general planning')).first().waitFor()
    if (await text(page, 'Bayad na!').count() > 0) await button(page, 'Back').click()
  }
  await expect(offers).toHaveCount(0)
  await button(page, 'Back').click()
  return sumOf(labels.flatMap(amountsIn))
}

async function tellALender (page) {
  await button(page, 'Payday plan').first().click()
  await button(page, 'Message Quick app').click()
  // ₱4,000 shared over ₱5,000, ₱1,500 and ₱1,200.
  await expect(text(page, 'I cannot pay the full ₱5,000.00 on time. I can pay ₱2,598.00 now.')).toBeVisible()
  await choice(page, 'Filipino').click()
  await button(page, 'Copy').click()
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toMatch(/₱2,598\.00 ngayon.*Pebrero 25, 2027/)

  await page.getByRole('button', { name: /^Write a payment proposal/ }).click()
  await button(page, 'Write the letter').click()
  await expect(page.getByLabel('Letter', { exact: true })).toHaveValue(/I can pay ₱2,598\.00 now and ₱[\d,.]+ on February 25, 2027/)
  await button(page, 'Done').click()
  await button(page, 'Back').click()
}

test('a short February is shared out, and by May nothing is overdue, with every screen agreeing on every day', async ({ openPhone }) => {
  test.setTimeout(900_000)
  const profile = { payFrequency: 'semimonthly', payCycles: [{ every: 'halfMonth', days: [10, 25] }] }
  const page = await openPhone({ now: `${FIRST_DAY}T09:00:00+08:00`, records: RECORDS, profile, permissions: ['clipboard-read', 'clipboard-write'] })
  await expect(page.getByTestId('plan-outcome')).toHaveText('₱3,700.00')
  await tellALender(page)

  const overdueOn = {}
  for (let day = FIRST_DAY; day <= LAST_DAY; day = addDays(day, 1)) {
    await page.clock.setSystemTime(`${day}T09:00:00+08:00`)
    await page.clock.fastForward('01:00')
    if (/-(10|25)$/.test(day)) {
      const { plan } = await expectAgreement(page, day)
      await openTab(page, 'Budget')
      await expect(figure(page)).toHaveText(await page.getByTestId('plan-outcome').first().textContent())
      await openTab(page, 'Home')
      expect(await followThePlan(page), day).toBe(Math.min(400_000, plan.need))
    }
    overdueOn[day] = (await expectAgreement(page, day)).overdue
  }
  expect(overdueOn['2027-02-21']).toBeGreaterThan(370_000)
  expect(overdueOn[LAST_DAY]).toBe(0)
})
