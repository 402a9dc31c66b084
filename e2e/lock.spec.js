import { home, inDialog, row, storedText } from './support/account.js'
import { PIN, setPin, tapPin } from './support/lock.js'
import { button, expect, field, signIn, test, text } from './support/test.js'

async function openWithLock (openPhone) {
  const page = await openPhone({ now: Date.now(), profile: { fullName: 'Private Name' } })
  return { page, recoveryCode: await setPin(page) }
}

const setVisibility = (page, state) => page.evaluate(value => {
  Object.defineProperty(document, 'visibilityState', { value, configurable: true })
  document.dispatchEvent(new Event('visibilitychange'))
}, state)

test('the lock survives reloading and signing in again, and slows guessing', async ({ openPhone }) => {
  const { page } = await openWithLock(openPhone)
  await page.goto('/settings')
  await button(page, 'Sign out').click()
  await expect(text(page, 'You need internet to sign in again.')).toBeVisible()
  await inDialog(page, 'Sign out').click()
  await signIn(page, page.accountName)
  await expect(text(page, 'Enter your PIN')).toBeVisible()
  // The app starts up behind the lock.
  await page.locator('[role=tablist]').waitFor({ state: 'attached' })
  expect(await page.content()).not.toContain('Private Name')

  for (let miss = 0; miss < 5; miss++) await tapPin(page, '111111')
  await expect(text(page, 'Too many wrong tries')).toBeVisible()
  await page.reload()
  await expect(button(page, '1')).toBeDisabled()

  await page.clock.fastForward(31_000)
  await tapPin(page, PIN)
  await expect(home(page)).toBeVisible()
})

test('after a minute away the app is hidden, dialogs too, and typed text is kept', async ({ openPhone }) => {
  const { page } = await openWithLock(openPhone)
  await button(page, 'Back').click()
  await row(page, 'Profile').click()
  await field(page, 'Full name').fill('Half typed')
  await button(page, 'Back').click()
  await expect(page.getByRole('dialog')).toBeVisible()

  await setVisibility(page, 'hidden')
  await page.clock.fastForward(61_000)
  await expect(text(page, 'Enter your PIN')).toBeVisible()
  await setVisibility(page, 'visible')
  await expect(field(page, 'Full name')).toHaveCount(0)
  await expect(page.getByRole('dialog')).toHaveCount(0)

  await tapPin(page, PIN)
  await button(page, 'Keep editing').click()
  await expect(field(page, 'Full name')).toHaveValue('Half typed')
})

test('a short absence does not lock, and a long one does even if no timer ran', async ({ openPhone }) => {
  const { page } = await openWithLock(openPhone)
  await setVisibility(page, 'hidden')
  await page.clock.fastForward(30_000)
  await setVisibility(page, 'visible')
  await page.clock.fastForward(60_000)
  await expect(row(page, 'Lock now')).toBeVisible()

  await setVisibility(page, 'hidden')
  await page.clock.setSystemTime(Date.now() + 3_600_000)
  await setVisibility(page, 'visible')
  await expect(text(page, 'Enter your PIN')).toBeVisible()
})

test('no digit of a typed PIN lands in the field that it uncovers', async ({ openPhone }) => {
  const { page } = await openWithLock(openPhone)
  await page.goto('/grocery/add')
  await text(page, 'Enter your PIN').waitFor()
  await page.locator('[role=tablist]').waitFor({ state: 'attached' })
  await page.keyboard.type(PIN)
  await expect(field(page, 'Item to add')).toBeFocused()
  await expect(field(page, 'Item to add')).toHaveValue('')
})

test('"Lock now" locks the other tabs too', async ({ openPhone }) => {
  const { page } = await openWithLock(openPhone)
  const otherTab = await page.context().newPage()
  await otherTab.goto('/')
  await tapPin(otherTab, PIN)
  await expect(home(otherTab)).toBeVisible()

  await row(page, 'Lock now').click()
  await expect(text(otherTab, 'Enter your PIN')).toBeVisible()
  await tapPin(page, PIN)
  await expect(row(page, 'Lock now')).toBeVisible()
  await expect(home(otherTab)).toBeHidden()
})

test('the PIN outlasts a deletion request, so that nobody else can cancel it and read the records', async ({ openPhone }) => {
  const { page } = await openWithLock(openPhone)
  await button(page, 'Back').click()
  await row(page, 'Request account deletion').click()
  await inDialog(page, 'Request deletion').click()
  await expect.poll(() => storedText(page)).not.toContain('Private Name')

  await signIn(page, page.accountName)
  await expect(text(page, 'Enter your PIN')).toBeVisible()
  await tapPin(page, PIN)
  await expect(button(page, 'Cancel the deletion request')).toBeVisible()
})

test('the recovery code removes the PIN and keeps the records', async ({ openPhone }) => {
  const { page, recoveryCode } = await openWithLock(openPhone)
  await page.goto('/settings')
  await button(page, 'Forgot PIN?').click()
  await field(page, 'Recovery code').fill(recoveryCode.toLowerCase().replaceAll('-', ' '))
  await button(page, 'Remove the PIN').click()
  await expect(row(page, 'Profile')).toContainText('Private Name')
  await expect(row(page, 'App lock')).toContainText('Off')
})

test('moving the phone\'s clock does not end the wait, and the owner hears of the request', async ({ openPhone }) => {
  const { page } = await openWithLock(openPhone)
  await row(page, 'Lock now').click()
  await button(page, 'Forgot PIN?').click()
  await button(page, 'Start the wait').click()
  await expect(button(page, 'The wait is over')).toBeVisible()
  await page.clock.setSystemTime(Date.now() + 5 * 86_400_000)
  await button(page, 'The wait is over').click()
  await expect(text(page, 'The wait is not over yet.')).toBeVisible()

  await button(page, 'Back').click()
  await tapPin(page, PIN)
  await expect(text(page, 'Someone asked to remove your PIN')).toBeVisible()
  await button(page, 'OK').click()
  await expect(row(page, 'Lock now')).toBeVisible()
})
