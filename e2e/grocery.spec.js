import AxeBuilder from '@axe-core/playwright'
import { buildSampleHousehold } from '../src/shared/sample/household.js'
import { debtRecord } from '../test/support/records.js'
import {
  budgetGroceries, enterPrice, heading, itemRow, menuRow, pasteList, priceButton, shopTotals, startTrip, tickBox, typeItems
} from './support/grocery.js'
import { button, choice, expect, field, figure, openTab, test, text } from './support/test.js'

const MARKET_LIST = '- 2 kg bigas 52\n- 1/2 kilo baboy @320\n\n- itlog x12 ₱8.50\n- kamatis ₱20\n- 2 sachet shampoo 7'

const TAB = debtRecord('tab', { monthlyRatePct: '0' })

const summary = page => page.getByRole('button', { name: /^(Planned|Spent)/ })

async function openPlanner (openPhone, options) {
  const page = await openPhone({ profile: { payFrequency: 'semimonthly' }, ...options })
  await openTab(page, 'Grocery')
  return page
}

test('check 6: two food items of ₱300 and ₱200 in a cutoff plan total ₱500, and so does the grocery line', async ({ openPhone }) => {
  const page = await openPlanner(openPhone, { profile: undefined })
  await choice(page, 'Cutoff').click()
  await typeItems(page, 'bigas ₱300')
  await button(page, 'Add items').click()
  await button(page, 'Use a form').click()
  await field(page, 'Name').fill('Manok')
  await field(page, 'Price estimate (optional)').fill('200')
  await button(page, 'Save').click()
  await button(page, 'Done').click()

  await expect(heading(page, 'Food, ₱500.00')).toBeVisible()
  await expect(await budgetGroceries(page)).toContainText('₱500.00')
})

test('a line is shown as it was read, a suggestion completes it, and the keyboard stays', async ({ openPhone }) => {
  const page = await openPlanner(openPhone)
  await button(page, 'Add items').click()
  const entry = field(page, 'Item to add')
  const preview = page.getByRole('status', { name: 'Read as' })

  await entry.fill('1/2 kilo lie 180')
  await expect(preview).toContainText('1/2 kg for ₱180.00 · Food')
  await page.getByRole('button', { name: /^Make it 1\/2 kg at ₱180.00 a kilo/ }).click()
  await button(page, 'Add Liempo').click()
  await expect(itemRow(page, 'Liempo')).toContainText('1/2 kg × ₱180.00')
  await expect(entry).toBeFocused()

  await button(page, 'Add Bigas').click()
  await expect(itemRow(page, 'Bigas')).toContainText('1 kg')
  await expect(entry).toBeFocused()

  await entry.fill('gatas 52,50')
  await expect(preview).toContainText('A comma needs three digits')
  await button(page, 'Back').click()
  await expect(text(page, 'Leave without saving?')).toBeVisible()
})

test('a whole list pasted into the one-line field keeps its lines, and what was typed', async ({ openPhone }) => {
  const page = await openPlanner(openPhone, { permissions: ['clipboard-read', 'clipboard-write'] })
  await button(page, 'Add items').click()
  await field(page, 'Item to add').fill('asin ₱10')
  await page.evaluate(list => navigator.clipboard.writeText(list), MARKET_LIST)
  await page.keyboard.press('ControlOrMeta+V')
  await button(page, 'Add 6 items · ₱410.00').click()
  await expect(heading(page, 'Food, ₱386.00')).toBeVisible()
})

test('an item is resized, edited, deleted and brought back', async ({ openPhone }) => {
  const page = await openPlanner(openPhone)
  await typeItems(page, '2 kg bigas 52')
  await itemRow(page, 'bigas').click()
  await button(page, 'More bigas').click()
  await expect(figure(page)).toHaveText('₱156.00')

  await button(page, 'Edit bigas').click()
  await field(page, 'Quantity').fill('1.15')
  await field(page, 'Price estimate (optional)').fill('52,50')
  await button(page, 'Save').click()
  await expect(text(page, 'A comma needs three digits')).toBeVisible()
  await field(page, 'Price estimate (optional)').fill('52.50')
  await button(page, 'Save').click()
  await expect(figure(page)).toHaveText('₱60.38')

  await button(page, 'Delete bigas').click()
  await expect(figure(page)).toHaveText('₱0.00')
  await button(page, 'Undo').click()
  await expect(figure(page)).toHaveText('₱60.38')
})

test('shopping offline, no tick, price or move shifts a row, and the bar keeps count', async ({ openPhone }) => {
  const page = await openPlanner(openPhone)
  await pasteList(page, MARKET_LIST)
  await summary(page).click()
  await field(page, 'Limit (optional)').fill('410')
  await button(page, 'Save').click()
  await startTrip(page)
  await shopTotals(page).waitFor()
  expect(await button(page, 'Undo').count()).toBe(0)
  await expect(shopTotals(page)).toHaveText('This trip₱0.00Still to buy₱400.00Left₱10.00')
  const places = () => Promise.all(['baboy', 'bigas', 'itlog', 'kamatis', 'shampoo'].map(name => tickBox(page, name).boundingBox()))
  const before = await places()
  const moveButton = button(page, 'Move kamatis to the next list')
  const calmIcon = await moveButton.innerHTML()

  await page.context().setOffline(true)
  await tickBox(page, 'baboy').click()
  await priceButton(page, 'bigas').click()
  await expect(field(page, 'Price paid')).toBeFocused()
  await page.keyboard.type('125')
  await page.keyboard.press('Enter')
  await expect(shopTotals(page)).toHaveText('This trip₱285.00Still to buy₱136.00Over limit₱11.00')
  expect(await moveButton.innerHTML()).toBe(calmIcon)
  await moveButton.click()
  await expect(shopTotals(page)).toHaveText('This trip₱285.00Still to buy₱116.00Left₱9.00')
  expect(await places()).toEqual(before)
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([])

  await button(page, 'Bring back kamatis').click()
  await expect(shopTotals(page)).toContainText('Over limit₱11.00')
})

test('a cash trip leaves the list open, and a later trip on the tab adds only its own pesos', async ({ openPhone }) => {
  const page = await openPlanner(openPhone, { now: '2027-01-16T10:00:00+08:00', records: [TAB] })
  await pasteList(page, `${MARKET_LIST}\nbaon 50 x 10 days`)
  await startTrip(page)
  await tickBox(page, 'bigas').click()
  await button(page, 'Finish trip').click()
  await expect(text(page, '4 items stay on the list')).toBeVisible()
  await button(page, 'Finish').click()
  await expect(summary(page)).toContainText('Planned₱900.00Spent₱104.00Left₱796.00₱56.85 a day for 14 days')

  await page.clock.setSystemTime('2027-01-20T10:00:00+08:00')
  await startTrip(page, 'Sari-sari store')
  await expect(tickBox(page, 'bigas')).toHaveCount(0)
  await tickBox(page, 'itlog').click()
  await button(page, 'Finish trip').click()
  await expect(field(page, 'Date')).toHaveValue('2027-01-20')
  await choice(page, 'Aling Nena').click()
  await field(page, 'Date').fill('2028-01-20')
  await button(page, 'Finish').click()
  await expect(text(page, 'A trip cannot be later than today.')).toBeVisible()
  await field(page, 'Date').fill('2027-01-20')
  await button(page, 'Finish').click()

  await expect(await budgetGroceries(page)).toContainText('₱798.00')
  await openTab(page, 'Debts')
  await expect(figure(page)).toHaveText('₱10,102.00')
})

test('a purchase dated before its tab was entered says that the debt will not grow', async ({ openPhone }) => {
  const page = await openPlanner(openPhone, { records: [TAB] })
  await button(page, 'Just bought').click()
  await field(page, 'Amount').fill('450')
  await choice(page, 'Aling Nena').click()
  await button(page, 'More').click()
  await field(page, 'Date').fill('2026-01-05')
  await expect(text(page, 'That debt will not grow: this trip is taken to be in its balance of Jan 6 already.')).toBeVisible()
  await button(page, 'Save').click()
  await expect(text(page, 'Saved ₱450.00 of groceries.')).toBeVisible()
  await openTab(page, 'Debts')
  await expect(figure(page)).toHaveText('₱10,000.00')
})

test('an unplanned purchase goes on the tab in three taps, and is corrected and deleted from the past trips', async ({ openPhone }) => {
  const page = await openPlanner(openPhone, { records: [TAB] })
  await typeItems(page, '1 kg bangus @240')
  await button(page, 'Just bought').click()
  await expect(field(page, 'Amount')).toBeFocused()
  await page.keyboard.type('450')
  await choice(page, 'Aling Nena').click()
  await button(page, 'Save').click()
  await expect(summary(page)).toContainText('Spent₱450.00')

  const trip = page.getByRole('button', { name: /Put on Aling Nena/ })
  await button(page, 'Past trips').click()
  await trip.click()
  await button(page, 'Change its items').click()
  await tickBox(page, 'bangus').click()
  await button(page, 'Finish trip').click()
  await button(page, 'Make the total ₱690.00').click()
  await button(page, 'Save').click()
  await expect(trip).toContainText('₱690.00')

  await trip.click()
  await button(page, 'Delete this trip').click()
  await button(page, 'Delete').click()
  await expect(text(page, 'No trips yet')).toBeVisible()
  await button(page, 'Undo').click()
  await button(page, 'Back').click()
  await openTab(page, 'Debts')
  await expect(figure(page)).toHaveText('₱10,690.00')
})

test('a receipt total with nothing ticked asks which items it covered', async ({ openPhone }) => {
  const page = await openPlanner(openPhone)
  await pasteList(page, MARKET_LIST)
  await startTrip(page)
  await button(page, 'Finish trip').click()
  await field(page, 'Receipt total (optional)').fill('270')
  await button(page, 'Finish').click()
  await expect(text(page, 'Choose one, so that nothing counts twice.')).toBeVisible()
  await choice(page, 'Some items').click()
  for (const name of ['baboy', 'bigas']) await tickBox(page, name).click()
  await button(page, 'Finish').click()
  await expect(summary(page)).toContainText('Planned₱406.00Spent₱270.00Left₱136.00')
})

test('unticking what an earlier trip bought asks first, and needing more keeps what was spent', async ({ openPhone }) => {
  const page = await openPlanner(openPhone)
  await typeItems(page, '1 kg manok @200')
  await startTrip(page)
  await priceButton(page, 'manok').click()
  await field(page, 'Quantity bought (kg)').fill('1.4')
  await expect(field(page, 'Price paid')).toHaveValue('280.00')
  await button(page, 'Save').click()
  await button(page, 'Finish trip').click()
  await button(page, 'Finish').click()

  await page.getByRole('checkbox', { name: 'Bought manok' }).click()
  await button(page, 'I need more').click()
  await expect(summary(page)).toContainText('Planned₱560.00Spent₱280.00Left₱280.00')
})

test('3 of 10 kilos are bought, and the other 7 wait for the next trip', async ({ openPhone }) => {
  const page = await openPlanner(openPhone)
  await typeItems(page, '10 kg bigas @50')
  await startTrip(page)
  await priceButton(page, 'bigas').click()
  await field(page, 'Quantity bought (kg)').fill('3')
  await expect(text(page, 'The other 7 kg')).toBeVisible()
  await button(page, 'Save').click()
  await expect(shopTotals(page)).toContainText('This trip₱150.00Still to buy₱350.00')
})

test('left open over payday, the planner shows the new list and offers to carry over', async ({ openPhone }) => {
  const page = await openPlanner(openPhone, { now: '2027-01-29T22:00:00+08:00' })
  await pasteList(page, MARKET_LIST)
  await expect(figure(page)).toHaveText('₱400.00')
  await page.clock.fastForward('03:00:00')
  await expect(text(page, '5 items of Jan 15 – Jan 29 were not bought')).toBeVisible()
  await expect(figure(page)).toHaveText('₱0.00')
  await button(page, 'Carry over').click()
  await expect(figure(page)).toHaveText('₱400.00')
})

test('the next list starts from the prices paid, and shows what went up and what it costs at each store', async ({ openPhone }) => {
  const page = await openPlanner(openPhone, { now: '2027-01-20T10:00:00+08:00' })
  await pasteList(page, MARKET_LIST)
  await startTrip(page)
  await enterPrice(page, 'bigas', '100')
  await enterPrice(page, 'itlog', '96')
  await button(page, 'Back').click()

  await button(page, 'Later cutoff').click()
  await page.getByRole('button', { name: /^Copy last list/ }).click()
  await expect(figure(page)).toHaveText('₱390.00')
  await button(page, 'List options').click()
  await menuRow(page, 'Cost at each store').click()
  await expect(itemRow(page, 'Palengke')).toContainText('Its prices for 2 of 5 items₱390.00')
  await button(page, 'Back').click()

  await button(page, 'Shop').click()
  await field(page, 'Store (optional)').fill('Puregold')
  await button(page, 'Start shopping').click()
  await page.reload()
  await enterPrice(page, 'bigas', '112')
  await expect(page.getByRole('img', { name: 'Up ₱6.00 a kilo since last time' })).toBeVisible()

  await page.goto('/grocery/insights?planId=cutoff:2027-01-30')
  await expect(text(page, '₱12.00 more')).toBeVisible()
  await button(page, 'Prices you paid').click()
  await button(page, 'Search items').click()
  await field(page, 'Search items').fill('rice')
  await expect(itemRow(page, 'itlog')).toHaveCount(0)
  await expect(itemRow(page, 'bigas')).toContainText('Latest: ₱56.00 a kilo at PuregoldLowest: ₱50.00 a kilo at Palengke')
  await itemRow(page, 'bigas').click()
  await expect(text(page, /^Cheapest at Palengke/)).toBeVisible()
})

test('a pasted line with two likely readings is marked, and the other is one tap away', async ({ openPhone }) => {
  const page = await openPlanner(openPhone)
  await page.getByRole('button', { name: /^Paste a list/ }).click()
  await field(page, 'Your list').fill('kamatis ₱20\n2 widget 90')
  await expect(text(page, '1 line is marked.')).toBeVisible()
  await expect(text(page, 'it can be read two ways')).toHaveCount(1)
  await page.getByRole('button', { name: /^Make it 2 for ₱90.00/ }).click()
  await expect(text(page, '1 line is marked.')).toHaveCount(0)
  await button(page, 'Add 2 items · ₱110.00').click()
  await expect(figure(page)).toHaveText('₱110.00')
})

const SCATTERED = [['food', 2], ['pantry', 2], ['household', 1], ['personal_care', 3]].flatMap(([category, count]) =>
  Array.from({ length: count }, (_, index) => ({
    collection: 'groceryItems',
    data: { planId: 'cutoff:2027-01-15', name: `${category} ${index}`, category, quantity: 2000, price: 125_050, bought: index === 1 }
  })))

for (const [name, records] of [['the sample', buildSampleHousehold({ today: '2027-01-20' })], ['four categories', SCATTERED]]) {
  test(`at 360 × 740, six whole items of ${name} show with no scrolling`, async ({ openPhone }) => {
    const page = await openPlanner(openPhone, { now: '2027-01-20T10:00:00+08:00', records })
    await expect(page.getByRole('checkbox').nth(5)).toBeInViewport({ ratio: 1 })
  })
}

test('a staple joins the next list', async ({ openPhone }) => {
  const page = await openPlanner(openPhone)
  await typeItems(page, '5 kg bigas 52')
  await itemRow(page, 'bigas').click()
  await page.getByRole('checkbox', { name: 'Staple' }).click()
  await button(page, 'Later cutoff').click()
  await typeItems(page, 'kamatis ₱20')
  await expect(figure(page)).toHaveText('₱280.00')
})

test('a shared list pastes into another account as the same list', async ({ openPhone }) => {
  async function share (page) {
    await button(page, 'List options').click()
    await menuRow(page, 'Share as text').click()
    await expect(text(page, 'List copied.')).toBeVisible()
    return page.evaluate(() => navigator.clipboard.readText())
  }
  const permissions = ['clipboard-read', 'clipboard-write']
  const sender = await openPlanner(openPhone, { permissions })
  await pasteList(sender, MARKET_LIST)
  const sent = await share(sender)
  expect(sent).toContain('☐ bigas — 2 kg, ₱52.00 a kilo')

  const receiver = await openPlanner(openPhone, { permissions })
  await pasteList(receiver, sent)
  expect(await share(receiver)).toBe(sent)
})
