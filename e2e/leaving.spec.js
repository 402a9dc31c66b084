// Signing out, asking for deletion and a server that forgets: none of them may cost a record unasked.
import AxeBuilder from '@axe-core/playwright'
import { eq } from 'drizzle-orm'
import { users } from '../src/backend/db/schema/users.js'
import { eraseDueAccounts } from '../src/backend/services/erasure.js'
import { debtRecord, pullAll } from '../test/support/records.js'
import { callerAt, startTestServer } from '../test/support/server.js'
import { home, inDialog, openSettings, row, saveFullName, signOut, storedText } from './support/account.js'
import { PIN, setPin, tapPin } from './support/lock.js'
import { button, expect, keptOffline, signIn, test as base, text } from './support/test.js'

// In this process, so that a test can reach into its database.
const test = base.extend({
  server: [async ({ serverName }, use) => {
    const server = await startTestServer()
    await use(server)
    await server.stop()
  }, { scope: 'worker', timeout: 120_000 }]
})

const records = [debtRecord('debt', { lenderName: 'Tindahan ni Niño' })]

const tokenOf = page => page.evaluate(() => JSON.parse(Object.entries(localStorage).find(([key]) => key.endsWith('.signIn'))[1]).accessToken)
const statusWith = async (server, token) => (await callerAt(server.url, token)('GET', '/account')).status
const isAccountOf = page => eq(users.googleSubject, `local:${page.accountName}`)
const onServer = async (server, page) => JSON.stringify(await pullAll(await server.signIn(page.accountName)))

async function loseAccount (server, page) {
  await server.db.delete(users).where(isAccountOf(page))
  await page.reload()
  await expect(text(page, 'Your sign-in has ended')).toBeVisible()
}

async function requestDeletion (page) {
  await row(page, 'Request account deletion').click()
  await inDialog(page, 'Request deletion').click()
}

test('a sign-out made offline ends a copied token once there is a connection', async ({ openPhone, server }) => {
  const page = await openPhone({ records })
  const copied = await tokenOf(page)
  await openSettings(page)
  await page.context().setOffline(true)
  await signOut(page)
  await expect(button(page, 'Continue with Google')).toBeVisible()
  expect(await statusWith(server, copied)).toBe(200)

  await page.context().setOffline(false)
  await expect.poll(() => statusWith(server, copied)).toBe(401)
  await expect.poll(() => storedText(page)).not.toContain(copied)
  expect(await storedText(page)).toContain('Tindahan')
})

test('removing the records at sign-out warns of an only copy first, and the server keeps the rest', async ({ openPhone }) => {
  const page = await openPhone({ records })
  await openSettings(page)
  await page.context().setOffline(true)
  await saveFullName(page, 'Unsent Name')
  await row(page, 'Sign out').click()
  await page.getByRole('checkbox').click()
  await expect(text(page, '1 change is only on this phone')).toBeVisible()

  await page.context().setOffline(false)
  await expect(text(page, 'only on this phone')).toHaveCount(0)
  await inDialog(page, 'Sign out').click()
  await expect.poll(() => storedText(page)).not.toMatch(new RegExp(`Tindahan|Unsent Name|${page.accountName}`))
  await signIn(page, page.accountName)
  await openSettings(page)
  await expect(row(page, 'Profile')).toContainText('Unsent Name')
})

test('signing out everywhere reaches a second phone, and erases nothing there', async ({ openPhone }) => {
  const page = await openPhone({ records })
  const lent = await openPhone({ name: page.accountName })
  await openSettings(page)
  await row(page, 'Lost or lent a phone').click()
  await inDialog(page, 'Sign out everywhere').click()
  await expect(text(page, 'You are signed out everywhere')).toBeVisible()

  await lent.reload()
  await expect(text(lent, 'Your sign-in has ended')).toBeVisible()
  expect(await storedText(lent)).toContain('Tindahan')
})

test('records outlive a server that lost the account, stay behind their PIN, and go up again', async ({ openPhone, server }) => {
  const page = await openPhone({ records })
  await setPin(page)
  await loseAccount(server, page)
  await signIn(page, page.accountName)
  await expect(text(page, 'Enter your PIN')).toBeVisible()
  expect(await onServer(server, page)).not.toContain('Tindahan')

  await tapPin(page, PIN)
  await button(page, 'Bring my records back').click()
  await expect(home(page)).toBeVisible()
  await expect.poll(() => onServer(server, page)).toContain('Tindahan')
  await expect.poll(async () => (await storedText(page)).match(/Tindahan/g).length).toBe(1)
})

test('the offer can wait in Settings, through a second loss too', async ({ openPhone, server }) => {
  const page = await openPhone({ records })
  await loseAccount(server, page)
  await signIn(page, page.accountName)
  await button(page, 'Decide later, in Settings').click()
  await button(page, 'Skip').click()
  await openSettings(page)
  await saveFullName(page, 'Second Self')

  await loseAccount(server, page)
  await signIn(page, page.accountName)
  await button(page, 'Decide later, in Settings').click()
  await button(page, 'Skip').click()
  await openSettings(page)
  await row(page, 'Earlier records').click()
  await inDialog(page, 'Bring my records back').click()
  await expect(row(page, 'Profile')).toContainText('Second Self')
  await expect(row(page, 'Earlier records')).toHaveCount(0)
  await expect.poll(() => onServer(server, page)).toContain('Tindahan')
})

test('a phone erases its copy only once the server confirms that the account was erased', async ({ openPhone, server }) => {
  const page = await openPhone({ records })
  await (await server.signIn(page.accountName)).call('POST', '/account/deletion')
  await page.reload()
  await expect(text(page, 'Its records are still on this phone')).toBeVisible()
  await server.db.update(users).set({ deletionRequestedAt: new Date(0) }).where(isAccountOf(page))
  await eraseDueAccounts(server.db)

  await page.context().route('**/account/former/*', route => route.fulfill({ body: '' }), { times: 1 })
  await signIn(page, page.accountName)
  await expect(page.getByRole('alert')).toContainText('Needs internet.')
  expect(await storedText(page)).toContain('Tindahan')

  await signIn(page, page.accountName)
  await expect(button(page, 'Skip')).toBeVisible()
  expect(await storedText(page)).not.toContain('Tindahan')
})

test('when the answer to a deletion request is lost, the app finds out and says so', async ({ openPhone }) => {
  const page = await openPhone({ records, serviceWorkers: 'block' })
  await openSettings(page)
  await page.route('**/account/deletion', async route => {
    await route.fetch()
    await page.context().setOffline(true)
    await route.abort()
  })
  await requestDeletion(page)
  await expect(text(page, 'Your request may have arrived')).toBeVisible()
  await expect(text(page, 'Nothing was deleted')).toHaveCount(0)

  await page.context().setOffline(false)
  await expect(text(page, 'Your account will be deleted, and its records are off this phone')).toBeVisible()
  await expect.poll(() => storedText(page)).not.toContain('Tindahan')
})

test('a deletion request that never arrived says that nothing was deleted', async ({ openPhone, server }) => {
  const page = await openPhone({ records, serviceWorkers: 'block' })
  await openSettings(page)
  await page.route('**/account/deletion', route => route.abort())
  await requestDeletion(page)
  await expect(text(page, 'Nothing was deleted')).toBeVisible()
  expect((await server.signIn(page.accountName)).user.deletionRequestedAt).toBeNull()
})

test('a change that the server refused is warned of before deletion clears the phone', async ({ openPhone, server }) => {
  const page = await openPhone({ records })
  await openSettings(page)
  await page.context().route('**/sync', async route => {
    const response = await route.fetch({ postData: { records: [] } })
    const results = route.request().postDataJSON().records.map(({ id }) => ({ id, outcome: 'rejected', message: 'Refused.' }))
    await route.fulfill({ json: { ...await response.json(), results } })
  })
  await saveFullName(page, 'Refused Name')
  await text(page, 'could not be synced').first().waitFor()
  await row(page, 'Request account deletion').click()
  await expect(text(page, '1 change is only on this phone')).toBeVisible()
  expect((await server.signIn(page.accountName)).user.deletionRequestedAt).toBeNull()

  await inDialog(page, 'Request deletion').click()
  await expect(text(page, 'Your account will be deleted')).toBeVisible()
})

test('the privacy and deletion pages open from the app, also once it is kept offline', async ({ openPhone }) => {
  const page = await openPhone({ signedIn: false })
  await keptOffline(page)
  const opening = page.context().waitForEvent('page')
  await button(page, 'Privacy').click()
  const opened = await opening
  await expect(opened.getByRole('heading', { name: 'Privacy in Ahon' })).toBeVisible()
  await opened.getByRole('link', { name: 'Delete your account', exact: true }).click()
  await expect(opened.getByRole('heading', { name: 'What stays' })).toBeVisible()
  expect((await new AxeBuilder({ page: opened }).analyze()).violations).toEqual([])
})
