import { readFileSync } from 'node:fs'
import { extractText } from 'unpdf'
import { debtData } from '../test/support/debtData.js'
import { button, expect, field, test, text, todayOnPhone } from './support/test.js'

const LENDER = '<b>A&B</b>'
const debt = {
  collection: 'debts',
  data: debtData({ lenderName: LENDER, type: 'online_app', originalAmount: 1200000, openingBalance: 1000000, monthlyRatePct: '3', trackedSince: todayOnPhone() })
}

async function startLetter (openPhone, template, options) {
  const page = await openPhone({ records: [debt], profile: { fullName: 'Niño Peña' }, ...options })
  await button(page, 'Documents').click()
  await button(page, 'Write a letter').click()
  await page.getByRole('radio', { name: template }).click()
  await button(page, 'Start the letter').click()
  return page
}

async function pastDisclaimer (page, action) {
  await button(page, action).click()
  await expect(text(page, 'It is not legal advice')).toBeVisible()
  await button(page, 'I understand').click()
}

async function readDownload (page, act) {
  const [download] = await Promise.all([page.waitForEvent('download', { timeout: 60_000 }), act()])
  const { totalPages, text } = await extractText(new Uint8Array(readFileSync(await download.path())), { mergePages: true })
  return { totalPages, words: text.replace(/\s+/g, ' ') }
}

test('check 11: a payment proposal is filled from the debt and saved as a PDF after the disclaimer', async ({ openPhone }) => {
  const page = await startLetter(openPhone, 'Payment proposal')
  await expect(field(page, 'Letter')).toHaveValue(/<b>A&B<\/b>[\s\S]*₱10,000\.00/)
  await expect(page.getByTestId('banner').filter({ visible: true })).toHaveCount(0)

  await pastDisclaimer(page, 'Save PDF')
  const { words } = await readDownload(page, () => button(page, 'Watch').click())
  expect(words).toContain(`my account with ${LENDER}.`)
  expect(words).toContain('the balance is ₱10,000.00')
  expect(words).toContain('Respectfully, Niño Peña')

  await pastDisclaimer(page, 'Save PDF')
  await expect(text(page, 'Watch a short video?')).toBeVisible()
})

test('a complaint is free, also offline, and a long one breaks across pages', async ({ openPhone }) => {
  const page = await startLetter(openPhone, 'Complaint')
  const lines = Array.from({ length: 150 }, (_, index) => `Line ${index} (ñ) \\ ₱${index}`)
  await field(page, 'Letter').fill(lines.join('\n'))
  await page.route('**/unlocks', route => route.abort())
  const { totalPages, words } = await readDownload(page, () => pastDisclaimer(page, 'Save PDF'))
  expect(totalPages).toBe(4)
  expect(words).toBe(lines.join(' '))
})

test('a video that twice fails to load grants the unlock, and a failed export does not spend it', async ({ openPhone }) => {
  const page = await startLetter(openPhone, 'Request', { serviceWorkers: 'block' })
  let loads = 0
  await page.route('**/*.mp4', route => route.fulfill({ status: 404 }, loads++))
  await field(page, 'Letter').fill('Salamat 🙏 po')
  await pastDisclaimer(page, 'Save PDF')
  await button(page, 'Watch').click()
  await expect(text(page, 'A PDF cannot show 🙏')).toBeVisible()
  expect(loads).toBe(2)

  await field(page, 'Letter').fill('Salamat po')
  expect((await readDownload(page, () => pastDisclaimer(page, 'Save PDF'))).words).toBe('Salamat po')
})

test('the affidavit-style template needs internet and a video watched to its end', async ({ openPhone }) => {
  const page = await startLetter(openPhone, 'Affidavit-style draft')
  await button(page, 'Watch').click()
  await button(page, 'Stop watching').click()

  await page.context().setOffline(true)
  await button(page, 'Start the letter').click()
  await expect(text(page, 'Needs internet.')).toBeVisible()

  await page.context().setOffline(false)
  await button(page, 'Start the letter').click()
  await button(page, 'Watch').click()
  await expect(field(page, 'Letter')).toHaveValue(/AFFIDAVIT/, { timeout: 30_000 })
})

test('a draft is copied, saved, kept from being lost, deleted and brought back', async ({ openPhone }) => {
  const page = await startLetter(openPhone, 'Other letter', { permissions: ['clipboard-read', 'clipboard-write'] })
  await field(page, 'Letter').fill('My own words')
  await pastDisclaimer(page, 'Copy')
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('My own words')

  await button(page, 'Back').click()
  await button(page, 'Keep editing').click()
  await button(page, 'Delete draft').click()
  await button(page, 'Cancel').click()
  await button(page, 'Save').click()
  await expect(text(page, 'Draft saved.')).toBeVisible()
  await button(page, 'Delete draft').click()
  await expect(text(page, 'No drafts yet.')).toBeVisible()
  await button(page, 'Undo').click()
  await page.getByRole('button', { name: `Other letter: ${LENDER}` }).click()
  await expect(field(page, 'Letter')).toHaveValue('My own words')
})
