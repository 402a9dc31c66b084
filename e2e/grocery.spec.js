import AxeBuilder from '@axe-core/playwright'
import { debtRecord } from '../test/support/records.js'
import {
  budgetGroceries, enterPrice, heading, itemRow, menuRow, pasteList, priceButton, shopTotals, tickBox, typeItems
} from './support/grocery.js'
import { button, choice, expect, field, figure, openTab, test, text } from './support/test.js'

const MARKET_LIST = '- 2 kg bigas 52\n- 1/2 kilo baboy @320\n\n- itlog x12 ₱8.50\n- kamatis ₱20\n- 2 sachet shampoo 7'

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
  await expect(preview).toContainText('1/2 kg at ₱180.00 a kilo')
  await page.getByRole('button', { name: /^Make it ₱180.00 in all/ }).click()
  await button(page, 'Add Liempo').click()
  await expect(itemRow(page, 'Liempo')).toContainText('1/2 kg for ₱180.00')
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
  await button(page, 'Set a limit').click()
  await field(page, 'Limit (optional)').fill('410')
  await button(page, 'Save').click()
  await button(page, 'Shop').click()
  await shopTotals(page).waitFor()
  expect(await button(page, 'Undo').count()).toBe(0)
  await expect(shopTotals(page)).toHaveText('Spent₱0.00Still to buy₱400.00Left₱10.00')
  const places = () => Promise.all(['baboy', 'bigas', 'itlog', 'kamatis', 'shampoo'].map(name => tickBox(page, name).boundingBox()))
  const before = await places()

  await page.context().setOffline(true)
  await tickBox(page, 'baboy').click()
  await priceButton(page, 'bigas').click()
  await expect(field(page, 'Price paid')).toBeFocused()
  await page.keyboard.type('125')
  await page.keyboard.press('Enter')
  await expect(shopTotals(page)).toHaveText('Spent₱285.00Still to buy₱136.00Over limit₱11.00')
  await button(page, 'Move kamatis to next time').click()
  await expect(shopTotals(page)).toHaveText('Spent₱285.00Still to buy₱116.00Left₱9.00')
  expect(await places()).toEqual(before)
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([])

  await button(page, 'Bring back kamatis').click()
  await expect(shopTotals(page)).toContainText('Over limit₱11.00')
})

test('a trip put on a tab is one purchase there, and the rest waits on the next list', async ({ openPhone }) => {
  const page = await openPlanner(openPhone, { records: [debtRecord('tab', { monthlyRatePct: '0' })] })
  await pasteList(page, MARKET_LIST)
  await button(page, 'Shop').click()
  await tickBox(page, 'bigas').click()
  await button(page, 'Finish trip').click()
  await field(page, 'Receipt total (optional)').fill('110')
  await page.getByRole('button', { name: /^Paid with/ }).click()
  await choice(page, 'Aling Nena').click()
  await button(page, 'Finish').click()
  await expect(text(page, '₱110.00 is on Aling Nena')).toBeVisible()

  await button(page, 'Later cutoff').click()
  await expect(figure(page)).toHaveText('₱296.00')
  await expect(await budgetGroceries(page)).toContainText('₱0.00')
  await openTab(page, 'Debts')
  await expect(figure(page)).toHaveText('₱10,110.00')
})

test('a list begun days before is dated when it is shopped, and its baon stays in the budget', async ({ openPhone }) => {
  const page = await openPlanner(openPhone, { now: '2027-01-15T10:00:00+08:00', records: [debtRecord('tab', { monthlyRatePct: '0' })] })
  await typeItems(page, '5 kg bigas 260', 'baon 50 x 10 days')
  await page.clock.setSystemTime('2027-01-23T10:00:00+08:00')
  await button(page, 'Shop').click()
  await tickBox(page, 'bigas').click()
  await button(page, 'Finish trip').click()
  await expect(field(page, 'Shopping date')).toHaveValue('2027-01-23')
  await page.getByRole('button', { name: /^Paid with/ }).click()
  await choice(page, 'Aling Nena').click()
  await button(page, 'Finish').click()
  await expect(text(page, '₱260.00 is on Aling Nena')).toBeVisible()
  await expect(await budgetGroceries(page)).toContainText('₱500.00')
})

test('the next list starts from the prices paid, and shows what went up and where it is cheapest', async ({ openPhone }) => {
  const page = await openPlanner(openPhone)
  async function buyRice (pesos, store) {
    await button(page, 'Shop').click()
    await priceButton(page, 'bigas').click()
    await field(page, 'Price paid').fill(pesos)
    await page.getByRole('button', { name: /Change$/ }).click()
    await field(page, 'Store (optional)').fill(store)
    await button(page, 'Save').click()
  }

  await pasteList(page, MARKET_LIST)
  await buyRice('100', 'Palengke')
  await enterPrice(page, 'itlog', '96')
  await button(page, 'Filter by store').click()
  await choice(page, 'Palengke').click()
  await button(page, 'Done').click()
  await expect(page.getByRole('checkbox')).toHaveCount(2)
  await button(page, 'Back').click()

  await button(page, 'Later cutoff').click()
  await page.getByRole('button', { name: /^Copy last list/ }).click()
  await expect(figure(page)).toHaveText('₱390.00')
  await buyRice('112', 'Puregold')
  await expect(page.getByRole('img', { name: 'Up ₱6.00 a kilo since last time' })).toBeVisible()
  await button(page, 'Back').click()

  await button(page, 'Spending and prices').click()
  await expect(text(page, '₱12.00 more')).toBeVisible()
  await button(page, 'Prices you paid').click()
  await itemRow(page, 'bigas').click()
  await expect(text(page, /^Cheapest at Palengke/)).toBeVisible()
})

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
