import { readFileSync } from 'node:fs'
import { extractText } from 'unpdf'
import { debtData } from '../test/support/debtData.js'
import { storedText } from './support/account.js'
import { storedDebt } from './support/debts.js'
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
  await field(page, 'What you can pay each month').fill('750')
  await button(page, 'Write the letter').click()
  await expect(field(page, 'Letter')).toHaveValue(/<b>A&B<\/b>[\s\S]*₱10,000\.00[\s\S]*₱750\.00 every month/)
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

test("a complaint's blanks are asked as questions, and closing them keeps the answers", async ({ openPhone }) => {
  const page = await startLetter(openPhone, 'Complaint')
  await button(page, 'Fill in 8 blanks').click()
  await field(page, 'What they did').fill('They texted my boss')
  await button(page, 'Put in the letter').click()
  await button(page, 'Fill in 7 blanks').click()
  await field(page, 'Account or loan number').fill('A-17')
  await page.keyboard.press('Escape')
  await expect(field(page, 'Letter')).toHaveValue(/concerning account A-17\. They texted my boss\.\n/)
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

test('a draft is copied, kept as it is typed, deleted and brought back', async ({ openPhone }) => {
  const page = await startLetter(openPhone, 'Other letter', { permissions: ['clipboard-read', 'clipboard-write'] })
  await field(page, 'Letter').fill('My own words')
  await pastDisclaimer(page, 'Copy')
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('My own words')

  await expect.poll(() => storedText(page)).toContain('My own words')
  await page.reload()
  await expect(field(page, 'Letter')).toHaveValue('My own words')
  await page.goto('/documents')
  await page.getByRole('button', { name: `Other letter: ${LENDER}` }).click()
  await button(page, 'Delete draft').click()
  await expect(text(page, 'No drafts yet.')).toBeVisible()
  await button(page, 'Undo').click()
  await page.getByRole('button', { name: `Other letter: ${LENDER}` }).click()
  await expect(field(page, 'Letter')).toHaveValue('My own words')
})

test('a letter open on two phones keeps the paragraph of one and the title of the other', async ({ openPhone }) => {
  const draft = { collection: 'drafts', id: 'letter', data: { templateKey: 'other_letter', title: 'First title', body: 'Hello.' } }
  const first = await openPhone({ records: [draft] })
  const second = await openPhone({ name: first.accountName })
  for (const page of [first, second]) {
    await button(page, 'Documents').click()
    await page.getByRole('button', { name: 'First title' }).click()
    await page.context().setOffline(true)
  }
  await field(second, 'Letter').fill('Hello.\n\nA new paragraph.')
  await field(first, 'Title, for your list only').fill('Second title')

  // A phone syncs when its connection comes back.
  await expect(async () => {
    for (const page of [second, first]) {
      await page.context().setOffline(true)
      await page.context().setOffline(false)
    }
    await expect(field(first, 'Letter')).toHaveValue('Hello.\n\nA new paragraph.', { timeout: 3000 })
    await expect(field(second, 'Title, for your list only')).toHaveValue('Second title', { timeout: 3000 })
  }).toPass()
})

test('a proposal offers no more than the budget allows, and none is offered for a paid debt', async ({ openPhone }) => {
  const line = (category, amount) => ({ collection: 'budgetLines', data: { category, label: category, amount, date: '2027-01-15', repeat: 'month' } })
  const records = [storedDebt('Owed'), storedDebt('Cleared', { openingBalance: 0 }), line('income', 900_000), line('household', 840_000)]
  const page = await openPhone({ now: '2027-01-16T09:00:00+08:00', records })
  await button(page, 'Documents').click()
  await button(page, 'Write a letter').click()
  for (const [lender, proposals] of [['Cleared', 0], ['Owed', 1]]) {
    await page.getByRole('button', { name: 'About which debt' }).click()
    await page.getByRole('radio', { name: lender }).click()
    await expect(page.getByRole('radio', { name: 'Payment proposal' })).toHaveCount(proposals)
  }
  await button(page, 'Start the letter').click()
  await expect(field(page, 'What you can pay each month')).toHaveValue('600.00')
  await field(page, 'What you can pay each month').fill('601')
  await button(page, 'Write the letter').click()
  await expect(text(page, 'That is more than your budget allows: ₱600.00.')).toBeVisible()
})
