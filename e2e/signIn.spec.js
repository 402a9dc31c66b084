import { pullAll } from '../test/support/records.js'
import { home, openSettings, row, saveFullName, signOut } from './support/account.js'
import { button, choice, expect, field, keptOffline, signIn, test, text } from './support/test.js'

const recordsOf = async (server, page) => (await pullAll(await server.signIn(page.accountName))).records

test('a newcomer signs in and answers onboarding, and a second phone goes straight to Home', async ({ openPhone, server }) => {
  const page = await openPhone({ signedIn: false })
  await expect(text(page, 'Local mode')).toBeVisible()
  expect(page.url()).not.toContain(server.code)
  await button(page, 'Read the full disclaimer').click()
  await expect(text(page, 'not a law firm')).toBeVisible()
  await button(page, 'Close').click()

  await signIn(page, page.accountName)
  await choice(page, 'Weekly').click()
  await field(page, 'Income each payday').fill('3,500')
  await button(page, 'Continue').click()
  await expect(home(page)).toBeVisible()
  await expect.poll(() => recordsOf(server, page)).toMatchObject([
    { collection: 'profile', data: { payFrequency: 'weekly' } },
    { collection: 'budgetLines', data: { category: 'income', amount: 350_000, repeat: 'week' } }
  ])

  const second = await openPhone({ signedIn: false })
  await signIn(second, page.accountName)
  await openSettings(second)
  await expect(row(second, 'Pay frequency')).toContainText('Every Monday')
})

test('skipping onboarding is remembered, and leaves the budget monthly', async ({ openPhone }) => {
  const page = await openPhone({ signedIn: false })
  await signIn(page, page.accountName)
  await button(page, 'Skip').click()
  await expect(home(page)).toBeVisible()
  await page.reload()
  await openSettings(page)
  await expect(row(page, 'Pay frequency')).toContainText('Monthly on the 1st')
})

test('a refused or unreachable sign-in shows the banner, and the code can be typed', async ({ openPhone, server }) => {
  const page = await openPhone({ signedIn: false })
  await page.goto('/#code=wrong')
  await signIn(page, page.accountName)
  await expect(page.getByRole('alert')).toContainText('Could not sign in')

  await field(page, 'Sign-in code').fill(server.code)
  await page.context().setOffline(true)
  await button(page, 'Continue with Google').click()
  await expect(page.getByRole('alert')).toContainText('Needs internet.')

  await page.context().setOffline(false)
  await button(page, 'Continue with Google').click()
  await expect(button(page, 'Skip')).toBeVisible()
})

test('a second account on the phone sees and uploads nothing of the first', async ({ openPhone, server }) => {
  const page = await openPhone()
  await openSettings(page)
  await page.context().setOffline(true)
  await saveFullName(page, 'First Borrower')
  await signOut(page)
  await page.context().setOffline(false)

  const other = await server.signIn(`${page.accountName}-2`)
  await signIn(page, `${page.accountName}-2`)
  await button(page, 'Skip').click()
  await openSettings(page)
  await expect(row(page, 'Profile')).not.toContainText('First Borrower')
  await expect.poll(async () => (await pullAll(other)).records.map(({ data }) => data)).toEqual([{ onboarded: true }])

  await signOut(page)
  await signIn(page, page.accountName)
  await expect(home(page)).toBeVisible()
  await expect.poll(() => recordsOf(server, page)).toMatchObject([{ data: { fullName: 'First Borrower' } }])
})

test('a rejected token returns to sign-in and keeps the waiting records', async ({ openPhone, server }) => {
  const page = await openPhone()
  await openSettings(page)
  await page.context().setOffline(true)
  await saveFullName(page, 'Kept Name')
  await (await server.signIn(page.accountName)).call('POST', '/account/deletion')
  await (await server.signIn(page.accountName)).call('DELETE', '/account/deletion')
  await page.context().setOffline(false)

  await expect(text(page, 'Your sign-in has ended')).toBeVisible()
  await signIn(page, page.accountName)
  await expect.poll(() => recordsOf(server, page)).toMatchObject([{ data: { fullName: 'Kept Name' } }])
})

test('a token that lapses offline locks nobody out, and an ageing one is renewed', async ({ openPhone }) => {
  const page = await openPhone({ now: Date.now() })
  await keptOffline(page)
  await page.context().setOffline(true)
  await page.clock.setSystemTime(Date.now() + 400 * 86_400_000)
  await page.reload()
  await expect(home(page)).toBeVisible()

  const renewal = page.waitForResponse('**/auth/renewal')
  await page.context().setOffline(false)
  expect((await renewal).status()).toBe(200)
})

test('in public mode the token from Google\'s button goes to the server', async ({ browser, server }) => {
  const context = await browser.newContext({ baseURL: server.url, bypassCSP: true, serviceWorkers: 'block' })
  await context.route('**/auth/config', route => route.fulfill({ json: { mode: 'public', googleWebClientId: 'web-client' } }))
  // A stand-in for Google Identity Services, whose token is one that this local server accepts.
  await context.route('https://accounts.google.com/**', route => route.fulfill({
    contentType: 'text/javascript',
    body: `window.google = { accounts: { id: {
      initialize (options) { window.googleOptions = options },
      renderButton: holder => holder.append(Object.assign(document.createElement('button'), {
        textContent: 'Google for ' + googleOptions.client_id,
        onclick: () => googleOptions.callback({ credential: 'local:through-google:${server.code}' })
      }))
    } } }`
  }))
  const page = await context.newPage()
  await page.goto('/')
  await button(page, 'Google for web-client').click()
  await expect(button(page, 'Skip')).toBeVisible()
  await context.close()
})
