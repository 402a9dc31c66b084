import { debtRecord, paymentRecord, pullAll } from '../test/support/records.js'
import { inDialog, openSettings, row, saveFullName, signOut, storedText } from './support/account.js'
import { button, choice, expect, field, figure, keptOffline, openTab, signIn, test, text } from './support/test.js'

async function profileOn (server, page) {
  const { records } = await pullAll(await server.signIn(page.accountName))
  return records.find(({ collection }) => collection === 'profile').data
}

async function openSecondTab (page) {
  const tab = await page.context().newPage()
  await tab.goto('/settings')
  await row(tab, 'Profile').waitFor()
  return tab
}

test('check 7: a debt edited offline appears on a second phone after reconnecting', async ({ openPhone }) => {
  const first = await openPhone({ records: [debtRecord('debt')] })
  const second = await openPhone({ name: first.accountName })
  await openTab(second, 'Debts')
  await keptOffline(first)

  await first.context().setOffline(true)
  await first.goto('/debts/debt')
  await button(first, 'Edit debt').click()
  await field(first, 'Lender name').fill('Mang Tomas')
  await button(first, 'Save').click()
  await expect(text(first, '1 change waiting')).toBeVisible()
  await first.reload()
  await expect(text(first, 'Mang Tomas').first()).toBeVisible()

  await first.context().setOffline(false)
  await expect(async () => {
    // The second phone comes to the front.
    await second.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
    await expect(text(second, 'Mang Tomas').first()).toBeVisible({ timeout: 1000 })
  }).toPass({ timeout: 20_000 })
  await expect(text(first, '1 change waiting')).toHaveCount(0)
})

test('two offline tabs see each other\'s edits, undo none, and sign out together', async ({ openPhone, server }) => {
  const page = await openPhone()
  await keptOffline(page)
  await openSettings(page)
  const tab = await openSecondTab(page)
  await page.context().setOffline(true)

  await saveFullName(page, 'From The First Tab')
  await expect(row(tab, 'Profile')).toContainText('From The First Tab')
  await row(tab, 'Pay frequency').click()
  await choice(tab, 'Weekly').click()
  await button(tab, 'Save').click()
  await expect(row(page, 'Pay frequency')).toContainText('Every Monday')
  await page.reload()
  await expect(text(page, '1 change waiting').first()).toBeVisible()

  await page.context().setOffline(false)
  await expect.poll(() => profileOn(server, page)).toMatchObject({ fullName: 'From The First Tab', payFrequency: 'weekly' })
  for (const each of [page, tab]) await expect(text(each, '1 change waiting')).toHaveCount(0)

  await signOut(page)
  await expect(button(tab, 'Continue with Google')).toBeVisible()
})

test('a tab that missed the news does not overwrite a newer edit when its push is answered', async ({ openPhone }) => {
  const page = await openPhone()
  await openSettings(page)
  await page.context().addInitScript(() => { BroadcastChannel.prototype.postMessage = () => {} })
  const tab = await openSecondTab(page)

  let answer
  const pushed = new Promise(resolve => page.route('**/sync', route => {
    if (route.request().method() !== 'POST') return route.continue()
    answer = () => route.continue()
    resolve()
  }))
  await saveFullName(page, 'Older Edit')
  await pushed
  await tab.route('**/sync*', route => route.abort())
  await saveFullName(tab, 'Newer Edit')
  await expect.poll(() => storedText(tab)).toContain('Newer Edit')

  await answer()
  await expect(row(page, 'Sync now')).toContainText('Nothing is waiting')
  expect(await storedText(page)).toContain('Newer Edit')
})

test('full storage is reported, and the change still reaches the server', async ({ openPhone, server }) => {
  const page = await openPhone()
  await openSettings(page)
  await page.evaluate(() => { IDBObjectStore.prototype.put = () => { throw new DOMException('Full', 'QuotaExceededError') } })
  await saveFullName(page, 'Not Stored')
  await expect(text(page, 'This phone could not store')).toBeVisible()
  await expect.poll(() => profileOn(server, page)).toMatchObject({ fullName: 'Not Stored' })
})

test('a refused change is parked in view, and can be discarded', async ({ openPhone }) => {
  const page = await openPhone({ profile: { fullName: 'Accepted Name' } })
  await openSettings(page)
  // The app never writes what the server refuses, so the record is spoiled on its way.
  await page.route('**/sync', route => route.continue({ postData: route.request().postData()?.replace('"Refused Name"', '7') }))
  await saveFullName(page, 'Refused Name')
  await text(page, 'Tap to review').click()
  await expect(text(page, /fullName/)).toBeVisible()

  await page.getByRole('button', { name: /^Discard/ }).click()
  await inDialog(page, 'Discard').click()
  await expect(text(page, 'Nothing to review')).toBeVisible()
  await button(page, 'Back').click()
  await expect(row(page, 'Profile')).toContainText('Accepted Name')
})

test('after a failed first sync no figure is given as nothing, and a choice made meanwhile wipes nothing', async ({ openPhone, server }) => {
  const payCycles = [{ every: 'month', days: [5] }, { every: 'halfMonth', days: [10, 25], from: '2020-03-10' }]
  const first = await openPhone({ profile: { fullName: 'Ana Reyes', payCycles }, records: [debtRecord('debt')] })
  const page = await openPhone({ signedIn: false })
  await page.route('**/sync*', route => route.abort())
  await signIn(page, first.accountName)
  await button(page, 'Continue without them').click()
  await expect(text(page, 'Some of your records are missing')).toBeVisible()
  await expect(text(page, /sample household|Add your first debt/)).toHaveCount(0)
  for (const tab of ['Debts', 'Budget', 'Home']) {
    await openTab(page, tab)
    await expect(figure(page)).toHaveText('Not known yet')
    await expect(text(page, /₱0\.00|Add your income|No debts yet|once you add a debt/)).toHaveCount(0)
  }

  await openSettings(page)
  await row(page, 'Pay frequency').click()
  await choice(page, 'Weekly').click()
  await button(page, 'Save').click()
  await page.unroute('**/sync*')
  await row(page, 'Sync now').click()

  await expect(row(page, 'Profile')).toContainText('Ana Reyes')
  await expect(text(page, 'Some of your records are missing')).toHaveCount(0)
  await expect.poll(() => profileOn(server, first)).toMatchObject({
    fullName: 'Ana Reyes', payFrequency: 'weekly', payCycles: [...payCycles, { every: 'week' }]
  })
})

test('a debt from a newer version is set aside, and every screen says to update', async ({ openPhone }) => {
  const first = await openPhone({ records: [debtRecord('known'), debtRecord('newer', { lenderName: 'Newer', schedule: { every: 'day' } })] })
  const page = await openPhone({ signedIn: false })
  await page.route('**/sync*', async route => {
    const answer = await (await route.fetch()).text()
    await route.fulfill({ body: answer.replace('"every":"day"', '"every":"quarter"') })
  })
  await signIn(page, first.accountName)
  for (const tab of ['Home', 'Budget', 'Debts']) {
    await openTab(page, tab)
    await expect(text(page, /^Update Ahon/)).toBeVisible()
  }
  await expect(text(page, 'Aling Nena').first()).toBeVisible()
  await expect(text(page, /^Newer/)).toHaveCount(0)
})

test('a push that the server fails is not blamed on the connection', async ({ openPhone }) => {
  const page = await openPhone()
  await openSettings(page)
  await page.route('**/sync', route => route.fulfill({ status: 500, json: { message: 'Something went wrong on our side.' } }))
  await saveFullName(page, 'Ana Reyes')
  await expect(text(page, 'Our server has a problem.')).toBeVisible()
})

test('the browser is asked to keep the records when it is short of space', async ({ openPhone }) => {
  const page = await openPhone()
  await page.addInitScript(() => { navigator.storage.persist = async () => (window.wasAskedToPersist = true) })
  await page.reload()
  await page.waitForFunction(() => window.wasAskedToPersist)
})

test('records that arrived in bulk are there after reopening, and a deleted one leaves no words behind', async ({ openPhone }) => {
  const payments = Array.from({ length: 250 }, (_, index) => paymentRecord(`${index}`, 'kept', { amount: 100 }))
  const page = await openPhone({ records: [debtRecord('kept'), debtRecord('secret', { lenderName: 'Mang Sikreto' }), ...payments] })
  await expect.poll(() => storedText(page)).toContain('sync.pulledOnce')
  await page.route('**/sync*', route => route.abort())
  await page.goto('/debts/secret')
  await button(page, 'Delete debt').click()
  await button(page, 'Delete').click()
  await expect.poll(() => storedText(page)).not.toContain('Mang Sikreto')

  await page.goto('/debts')
  await expect(figure(page)).toHaveText('₱9,750.00')
})
