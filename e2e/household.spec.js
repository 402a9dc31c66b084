import { readFile } from 'node:fs/promises'
import { AxeBuilder } from '@axe-core/playwright'
import { asMember, newMember } from '../test/support/forum.js'
import { PAID_10_AND_25, askToJoin, inviteTo, startHousehold } from '../test/support/household.js'
import { debtRecord } from '../test/support/records.js'
import { inDialog, openSettings, row, storedText } from './support/account.js'
import { budgetGroceries, itemRow, startTrip, tickBox, typeItems } from './support/grocery.js'
import { boughtBox, openCouple, openHousehold } from './support/household.js'
import { button, choice, expect, field, figure, keptOffline, openTab, signIn, test, text, todayOnPhone } from './support/test.js'

const TAB = debtRecord('tab', { monthlyRatePct: '0' })

test.describe.configure({ timeout: 180_000 })

test('household: two accounts shop one list, one offline for a while, and each ends with the right budget and tab', async ({ openPhone }) => {
  const nanay = await openPhone({ profile: { payCycles: PAID_10_AND_25 }, records: [TAB] })
  const tatay = await openPhone({ profile: { payFrequency: 'weekly' } })
  await openTab(nanay, 'Grocery')
  await typeItems(nanay, 'bigas ₱500', 'manok ₱200', 'itlog ₱90', 'sabon ₱30', 'regalo ₱1000')
  await boughtBox(nanay, 'regalo').click()

  await openHousehold(nanay)
  await button(nanay, 'Start a household').click()
  await expect(text(nanay, 'How you paid: cash, card or store tab')).toBeVisible()
  await button(nanay, 'Continue').click()
  await field(nanay, 'Your name in the household').fill('Nanay')
  await button(nanay, 'Start sharing').click()
  await button(nanay, 'Invite someone').click()
  const code = await text(nanay, /^[0-9A-Z]{4}-[0-9A-Z]{4}$/).textContent()

  await openTab(tatay, 'Grocery')
  await openHousehold(tatay)
  await button(tatay, 'I have a code').click()
  await button(tatay, 'Continue').click()
  await field(tatay, 'Invitation code').fill('0000-0000')
  await field(tatay, 'Your name in the household').fill('Tatay')
  await button(tatay, 'Ask to join').click()
  await expect(text(tatay, 'This code is wrong or has expired.')).toBeVisible()
  await field(tatay, 'Invitation code').fill(code.toLowerCase())
  await button(tatay, 'Ask to join').click()
  await expect(text(tatay, 'Waiting for approval')).toBeVisible()
  await button(nanay, 'Approve Tatay').waitFor()
  expect((await new AxeBuilder({ page: nanay }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([])
  await button(nanay, 'Approve Tatay').click()
  await inDialog(nanay, 'Approve').click()
  for (const page of [nanay, tatay]) await button(page, 'Open the shared list').click()
  await expect(itemRow(tatay, 'bigas')).toContainText('Added by Nanay')

  await startTrip(nanay, 'Sari-sari store')
  await startTrip(tatay, 'Palengke')
  await tickBox(tatay, 'manok').click()
  await expect(tickBox(nanay, 'manok')).toContainText('Bought by Tatay')
  await tickBox(nanay, 'manok').click()
  await expect(nanay.getByRole('dialog')).toContainText('Only the member who made this trip can change it.')
  await inDialog(nanay, 'Cancel').click()

  await keptOffline(tatay)
  await tatay.context().setOffline(true)
  await tickBox(tatay, 'itlog').click()
  await button(tatay, 'Finish trip').click()
  await field(tatay, 'Receipt total (optional)').fill('300')
  await button(tatay, 'Finish').click()
  await typeItems(tatay, 'kape ₱80')
  await tatay.reload()
  await tickBox(nanay, 'bigas').click()
  await button(nanay, 'Finish trip').click()
  await choice(nanay, 'Aling Nena').click()
  await button(nanay, 'Finish').click()
  await tatay.context().setOffline(false)

  for (const page of [nanay, tatay]) {
    await expect(row(page, 'Planned')).toContainText('₱910.00Spent₱800.00Left₱110.00')
    for (const name of ['bigas', 'manok', 'itlog']) await expect(boughtBox(page, name)).toBeChecked()
    for (const name of ['sabon', 'kape']) await expect(boughtBox(page, name)).not.toBeChecked()
  }
  await button(tatay, 'Past trips').click()
  await row(tatay, 'Sari-sari store').click()
  await expect(text(tatay, 'Only the member who made this trip can change it.')).toBeVisible()
  expect(await storedText(tatay)).not.toMatch(/Aling Nena|regalo|debtId/)

  // Hers: the earlier gift, his trip and what is still to buy. Her own trip is on the tab.
  await expect(await budgetGroceries(nanay)).toContainText('₱1,410.00')
  await openTab(nanay, 'Debts')
  await expect(figure(nanay)).toHaveText('₱10,500.00')
  await tatay.goto('/debts')
  await expect(text(tatay, 'No debts yet.')).toBeVisible()
  await expect(await budgetGroceries(tatay)).toContainText('₱300.00')
  await tatay.goto('/grocery/household')
  await tatay.getByRole('radio', { name: /^All our groceries/ }).click()
  await button(tatay, 'Open the shared list').click()
  await expect(await budgetGroceries(tatay)).toContainText('₱910.00')
})

test('household: a member removed while offline keeps their changes as their own', async ({ openPhone, server }) => {
  const [nanay, tatay] = await openCouple(server, openPhone)
  await typeItems(nanay, 'bigas ₱500', 'manok ₱200', 'itlog ₱90')
  await boughtBox(tatay, 'itlog').click()
  await expect(itemRow(nanay, 'itlog')).toContainText('Bought by Tatay')
  await tatay.context().setOffline(true)
  await boughtBox(tatay, 'manok').click()

  await button(nanay, 'Members').click()
  await button(nanay, 'Remove Tatay').click()
  await inDialog(nanay, 'Remove').click()
  await button(nanay, 'Open the shared list').click()
  await tatay.context().setOffline(false)

  await expect(text(tatay, 'You are no longer in the household')).toBeVisible()
  await expect(await budgetGroceries(tatay)).toContainText('₱290.00')
  await expect.poll(() => storedText(tatay)).not.toMatch(/bigas|Nanay/)
  await expect(boughtBox(nanay, 'manok')).not.toBeChecked()
  await expect(await budgetGroceries(nanay)).toContainText('₱790.00')
})

test('household: a link leads a newcomer through sign-in to a request, which can be rejected', async ({ openPhone, server }) => {
  const [nanay] = await openCouple(server, openPhone)
  const newcomer = await openPhone({ signedIn: false })
  await button(newcomer, 'Continue with Google').waitFor()
  await newcomer.goto(`/grocery/household/join?invite=${await inviteTo(nanay.account)}`)
  await signIn(newcomer, newcomer.accountName)
  await button(newcomer, 'Skip').click()
  await button(newcomer, 'Continue').click()
  await field(newcomer, 'Your name in the household').fill('Kapitbahay')
  await button(newcomer, 'Ask to join').click()
  await expect(text(newcomer, 'Waiting for approval')).toBeVisible()

  await button(nanay, 'Kapitbahay wants to join').click()
  await button(nanay, 'Reject Kapitbahay').click()
  await inDialog(nanay, 'Reject').click()
  await expect(text(newcomer, 'Your request to join the household was not approved')).toBeVisible()
})

test('household: a member keeps a list to themselves, and can leave only with a signal', async ({ openPhone, server }) => {
  const [nanay, tatay] = await openCouple(server, openPhone)
  await choice(tatay, 'Just mine').click()
  await typeItems(tatay, 'regalo ₱1000')
  await choice(tatay, 'Shared').click()
  await typeItems(tatay, 'kape ₱80')
  await expect(itemRow(nanay, 'kape')).toContainText('Added by Tatay')
  expect(await storedText(nanay)).not.toContain('regalo')

  await button(tatay, 'Members').click()
  await tatay.context().setOffline(true)
  await button(tatay, 'Leave the household').click()
  await inDialog(tatay, 'Leave').click()
  await expect(tatay.getByRole('dialog')).toContainText('Needs internet.')
  await tatay.context().setOffline(false)
  await inDialog(tatay, 'Leave').click()
  await expect(text(tatay, 'You left the household.')).toBeVisible()
  await button(tatay, 'Back').click()
  await expect(figure(tatay)).toHaveText('₱1,000.00')
  await expect(text(tatay, /Just mine|no longer in the household/)).toHaveCount(0)
})

test('household: something just bought can be kept private, and the export holds both kinds', async ({ openPhone, server }) => {
  const [nanay] = await openCouple(server, openPhone)
  await typeItems(nanay, 'bigas ₱500')
  await button(nanay, 'Just bought').click()
  await choice(nanay, 'Just mine').click()
  await nanay.getByRole('textbox').first().fill('120')
  await button(nanay, 'Save').click()
  await expect(text(nanay, 'Saved ₱120.00')).toBeVisible()

  await openSettings(nanay)
  const download = nanay.waitForEvent('download')
  await row(nanay, 'Export all my data').click()
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    household: { members: [{ name: 'Nanay' }, { name: 'Tatay' }] },
    records: { householdItems: [{ name: 'bigas' }], householdTrips: [], groceryTrips: [{ receiptTotal: 12_000 }] }
  })
})

test('household: a phone that lacks the account\'s records starts one only once it has its paydays', async ({ openPhone, server }) => {
  const first = await openPhone({ profile: { payCycles: PAID_10_AND_25 } })
  const page = await openPhone({ signedIn: false })
  await page.route('**/sync*', route => route.abort())
  await signIn(page, first.accountName)
  await button(page, 'Continue without them').click()
  await openTab(page, 'Grocery')
  await openHousehold(page)
  await button(page, 'Start a household').click()
  await button(page, 'Continue').click()
  await field(page, 'Your name in the household').fill('Nanay')
  await button(page, 'Start sharing').click()
  await expect(text(page, 'Needs internet.')).toBeVisible()

  await page.unroute('**/sync*')
  await button(page, 'Start sharing').click()
  await button(page, 'Invite someone').waitFor()
  const { body } = await (await server.signIn(first.accountName)).call('GET', '/household')
  expect(body.membership.payCycles).toEqual(PAID_10_AND_25)
})

test('household: what is being typed when the approval arrives stays private', async ({ openPhone, server }) => {
  const nanay = await newMember(server)
  await startHousehold(nanay)
  const tatay = await openPhone({ profile: { payFrequency: 'weekly' } })
  const { id } = await askToJoin(nanay, asMember(await server.signIn(tatay.accountName)), { today: todayOnPhone() })
  await tatay.goto('/grocery')
  await button(tatay, 'Add items').click()
  await field(tatay, 'Item to add').fill('regalo ₱1000')

  const householdArrives = tatay.waitForResponse('**/household/members/*/sync*')
  await nanay.ok('POST', `/household/requests/${id}/approval`, { today: todayOnPhone() })
  await householdArrives
  await tatay.keyboard.press('Enter')
  await button(tatay, 'Done').click()
  await expect(choice(tatay, 'Just mine')).toBeChecked()
  await expect(itemRow(tatay, 'regalo')).toBeVisible()

  await button(tatay, 'Later week').click()
  await choice(tatay, 'Shared').click()
  await expect(text(tatay, 'This cutoff')).toBeVisible()
  // His budget names his own week's list, which the household does not have.
  await (await budgetGroceries(tatay)).click()
  await expect(text(tatay, 'This cutoff')).toBeVisible()
})
