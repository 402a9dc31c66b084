import { newMember } from '../test/support/forum.js'
import { button, choice, expect, field, figure, test, text } from './support/test.js'

const NO_ENTRY = 'No entry; be careful and ask the community.'

const openChecker = page => page.getByRole('button', { name: /^Loan checker/ }).first().click()
const search = (page, name) => field(page, 'Lender or loan app').fill(name)

test('check 8: offline, the loan checker says that it needs internet, and works again once connected', async ({ openPhone }) => {
  const page = await openPhone()
  await page.context().setOffline(true)
  await openChecker(page)
  await expect(text(page, /^Needs internet\.$/)).toBeVisible()
  await page.context().setOffline(false)
  await expect(text(page, 'Cash Konek')).toBeVisible()
})

test('an unreachable server says the same, and Retry keeps the search', async ({ openPhone }) => {
  const page = await openPhone()
  await page.route('**/lenders*', route => route.abort())
  await openChecker(page)
  await search(page, 'pesobee')
  await expect(text(page, /^Needs internet\.$/)).toBeVisible()
  await page.unroute('**/lenders*')
  await button(page, 'Retry').click()
  await expect(text(page, 'High warning')).toBeVisible()
})

test('an app\'s name finds its company\'s facts and threads, and a near match finds only a similar name', async ({ openPhone, server }) => {
  const member = await newMember(server)
  const [digido] = (await member.get('/lenders', { q: 'digido' })).items
  await member.ask({ title: 'Sinisingil pa rin ako', category: 'lender_talk', lenderEntryId: digido.id })
  const page = await openPhone()
  await openChecker(page)
  await expect(button(page, 'Add an entry')).toHaveCount(0)

  await search(page, 'Cash Konect')
  await expect(text(page, NO_ENTRY)).toBeVisible()
  await expect(page.getByRole('button', { name: /Cash Konek Similar name/ })).toBeVisible()
  await expect(text(page, 'High warning')).toHaveCount(0)

  await search(page, 'una CASH')
  await expect(text(page, 'May 9, 2025: the SEC revoked')).toBeVisible()
  await expect(button(page, 'mb.com.ph')).toBeVisible()
  await expect(text(page, 'Sinisingil pa rin ako')).toBeVisible()
  await button(page, 'Read or ask about this lender').click()
  await expect(figure(page)).toHaveText('High warning')
  await expect(text(page, 'Sinisingil pa rin ako')).toBeVisible()
})

test('a moderator adds, edits and removes an entry', async ({ openPhone }) => {
  const page = await openPhone({ name: 'moderator' })
  await openChecker(page)
  await search(page, 'halimbawa go')
  await expect(text(page, NO_ENTRY)).toBeVisible()

  await button(page, 'Add an entry').click()
  await field(page, 'Name').fill('<b>A&B</b>')
  await field(page, 'Other names').fill('HalimbawaGo\n\n')
  await field(page, 'Red flags').fill('Isang babala')
  await field(page, 'Sources').fill('example.com')
  await button(page, 'Save').click()
  await expect(text(page, 'Write each link in full')).toBeVisible()
  await field(page, 'Sources').fill('https://example.com/order')
  await button(page, 'Save').click()
  await expect(figure(page)).toHaveText('Caution')
  await expect(text(page, '<b>A&B</b>')).toBeVisible()

  await button(page, 'Edit entry').click()
  await choice(page, 'Low warning').click()
  await field(page, 'Red flags').fill('')
  await button(page, 'Save').click()
  await expect(figure(page)).toHaveText('No warning on record')
  await expect(text(page, 'None recorded')).toBeVisible()

  await button(page, 'Edit entry').click()
  await button(page, 'Remove entry').click()
  await button(page, 'Remove').click()
  await expect(text(page, NO_ENTRY)).toBeVisible()
})
