import { readFile } from 'node:fs/promises'
import { debtRecord } from '../test/support/records.js'
import { home, inDialog, openSettings, row, saveFullName, storedText } from './support/account.js'
import { button, expect, signIn, test, text } from './support/test.js'

const records = [debtRecord('debt', { lenderName: 'Tindahan ni Niño' })]

test('the export holds the records and what only the server keeps', async ({ openPhone }) => {
  const page = await openPhone({ records })
  await openSettings(page)
  const download = page.waitForEvent('download')
  await row(page, 'Export all my data').click()
  const exported = JSON.parse(await readFile(await (await download).path(), 'utf8'))
  expect(exported).toMatchObject({ records: { debts: [{ lenderName: 'Tindahan ni Niño' }] }, forum: { threads: [] } })
})

test('a deletion request clears the phone, and cancelling it brings everything back', async ({ openPhone }) => {
  const page = await openPhone({ records })
  await openSettings(page)
  await page.context().setOffline(true)
  await saveFullName(page, 'Last Edit')
  await row(page, 'Request account deletion').click()
  await inDialog(page, 'Request deletion').click()
  await expect(page.getByRole('dialog')).toContainText('Needs internet.')
  expect(await storedText(page)).toContain('Tindahan')

  await page.context().setOffline(false)
  await inDialog(page, 'Request deletion').click()
  await expect(text(page, 'Your account will be deleted')).toBeVisible()
  await expect.poll(() => storedText(page)).not.toMatch(new RegExp(`Tindahan|Last Edit|${page.accountName}`))

  await signIn(page, page.accountName)
  await button(page, 'Let it go ahead and sign out').click()
  await expect.poll(() => storedText(page)).not.toContain('Tindahan')

  await signIn(page, page.accountName)
  await button(page, 'Cancel the deletion request').click()
  await expect(home(page)).toBeVisible()
  await openSettings(page)
  await expect(row(page, 'Profile')).toContainText('Last Edit')
})

test('"Sync now" tells a fault in the server from a lost connection', async ({ openPhone }) => {
  const page = await openPhone({ serviceWorkers: 'block' })
  await openSettings(page)
  await page.route('**/sync*', route => route.fulfill({ status: 500, json: { message: 'Something went wrong on the server.' } }))
  await row(page, 'Sync now').click()
  await expect(text(page, 'Something went wrong on the server.')).toBeVisible()
  await expect(text(page, 'Needs internet.')).toHaveCount(0)
})

test('an empty answer about the account is not kept, so the app still opens', async ({ openPhone }) => {
  const page = await openPhone({ records, serviceWorkers: 'block' })
  await page.route('**/account', route => route.fulfill({ body: '' }))
  for (let opening = 0; opening < 2; opening++) await Promise.all([page.waitForResponse('**/account'), page.reload()])
  await openSettings(page)
  await expect(row(page, 'Sign out')).toContainText(page.accountName)
})
