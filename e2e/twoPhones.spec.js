// Two phones change one record while neither can hear of the other.
import { debtRecord, pullAll } from '../test/support/records.js'
import { openSettings, row } from './support/account.js'
import { storedLine } from './support/budget.js'
import { pay } from './support/debts.js'
import { enterPrice, itemRow, startTrip, typeItems } from './support/grocery.js'
import { button, expect, field, openTab, test, text } from './support/test.js'

const NOW = '2027-01-06T10:00:00+08:00'

async function openTwoPhones (openPhone, options) {
  const first = await openPhone(options)
  return [first, await openPhone({ ...options, records: [], name: first.accountName })]
}

const setOffline = (phones, offline) => Promise.all(phones.map(page => page.context().setOffline(offline)))

/** Reconnects the phones and brings each to the front, which syncs it, until `check` passes. */
async function syncUntil (phones, check) {
  await setOffline(phones, false)
  await expect(async () => {
    for (const page of phones) await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
    await check()
  }).toPass({ timeout: 30_000 })
}

const SOON = { timeout: 1500 }

async function storedData (server, page, collection) {
  const { records } = await pullAll(await server.signIn(page.accountName))
  return records.filter(record => record.collection === collection).map(({ data }) => data)
}

test('a bill corrected on one phone and marked paid on another is both', async ({ openPhone }) => {
  const bill = storedLine('Meralco', 'household', 185_000, '2026-12-10', 'month')
  const phones = await openTwoPhones(openPhone, { now: NOW, records: [{ ...bill, data: { ...bill.data, isBill: true } }] })
  const [first, second] = phones
  for (const page of phones) {
    await openTab(page, 'Budget')
    await row(page, 'Meralco').click()
  }
  await setOffline(phones, true)

  await button(first, 'Edit').click()
  await button(first, 'This time only').click()
  await field(first, 'Amount').fill('2,640')
  await button(first, 'Save').click()
  await button(second, 'Mark as paid').click()

  await syncUntil(phones, async () => {
    for (const page of phones) await expect(row(page, 'Meralco')).toContainText(/paid.*₱2,640\.00/, SOON)
  })
})

test('a debt\'s minimum and its reminder both stay', async ({ openPhone, server }) => {
  const phones = await openTwoPhones(openPhone, { records: [debtRecord('debt', { reminderOn: false })], permissions: ['notifications'] })
  const [first, second] = phones
  for (const page of phones) {
    await page.goto('/debts/debt')
    await button(page, 'Edit debt').click()
  }
  await setOffline(phones, true)

  await field(first, 'Minimum payment').fill('777')
  await button(first, 'Save').click()
  await second.getByRole('switch', { name: 'Remind me' }).click()
  await expect(second.getByRole('switch', { name: 'Remind me' })).toBeChecked()
  await button(second, 'Save').click()

  await syncUntil(phones, async () => {
    expect(await storedData(server, first, 'debts')).toMatchObject([{ minPayment: 77_700, reminderOn: true }])
    await expect(text(second, '₱777.00').first()).toBeVisible(SOON)
  })
})

test('an item\'s price paid and its quantity both stay', async ({ openPhone, server }) => {
  const phones = await openTwoPhones(openPhone, { now: NOW })
  const [first, second] = phones
  for (const page of phones) await openTab(page, 'Grocery')
  await typeItems(first, '2 sardinas @ 25')
  await syncUntil(phones, () => expect(text(second, /^sardinas/i).first()).toBeVisible(SOON))
  await setOffline(phones, true)

  await startTrip(first)
  await enterPrice(first, 'sardinas', '56')
  await itemRow(second, 'sardinas').click()
  await button(second, 'More sardinas').click()

  await syncUntil(phones, async () => {
    expect(await storedData(server, first, 'groceryItems')).toMatchObject([{ quantity: 3000 }])
    expect(await storedData(server, first, 'groceryPurchases')).toMatchObject([{ quantity: 2000, paid: expect.any(Number) }])
    await expect(second.getByRole('button', { name: /^Planned/ })).toContainText('Spent₱56.00Left₱25.00', SOON)
  })
})

test('the address and the reminder time both stay', async ({ openPhone }) => {
  const phones = await openTwoPhones(openPhone)
  const [first, second] = phones
  for (const page of phones) await openSettings(page)
  await setOffline(phones, true)

  await row(first, 'Profile').click()
  await field(first, 'Address').fill('Lahug, Cebu City')
  await field(second, 'Reminder time').fill('18:30')
  await button(first, 'Save').click()

  await syncUntil(phones, () => expect(field(first, 'Reminder time')).toHaveValue('18:30', SOON))
  await syncUntil(phones, () => expect(row(first, 'Sync now')).toContainText('Nothing is waiting', SOON))
  await syncUntil(phones, async () => {
    await row(second, 'Profile').click()
    await expect(field(second, 'Address')).toHaveValue('Lahug, Cebu City', SOON).finally(() => button(second, 'Back').click())
  })
})

test('a debt deleted offline and brought back keeps a payment made on another phone', async ({ openPhone }) => {
  const phones = await openTwoPhones(openPhone, { records: [debtRecord('debt')] })
  const [first, second] = phones
  await first.goto('/debts/debt')
  await button(first, 'Delete debt').click()
  await setOffline([first], true)
  await button(first, 'Delete').click()
  await button(first, 'Undo').click()

  await openTab(second, 'Debts')
  await pay(second, 'Aling Nena', { Amount: '5,000' })
  await openTab(first, 'Debts')
  await syncUntil(phones, async () => {
    for (const page of phones) await expect(text(page, '₱5,000.00').first()).toBeVisible(SOON)
  })
})
