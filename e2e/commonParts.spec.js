// What every screen relies on: lists, tappable things, dialogs and covered screens.
import { budgetLine } from '../test/support/budgetSources.js'
import { joinForum } from './support/forum.js'
import { typeItems } from './support/grocery.js'
import { button, expect, field, openTab, test, text, todayOnPhone } from './support/test.js'

test('a long list keeps drawing only the rows near the screen after one unfolds or is added', async ({ openPhone }) => {
  const records = Array.from({ length: 300 }, (_, index) =>
    ({ collection: 'budgetLines', data: { ...budgetLine('other', 5000, todayOnPhone()), label: `Gastos ${index}` } }))
  const page = await openPhone({ records })
  const rows = page.getByRole('button', { name: /^Gastos/ })
  async function rowsOnceSettled () {
    let count
    await expect.poll(async () => count === (count = await rows.count()), { intervals: [1000] }).toBe(true)
    return count
  }
  await openTab(page, 'Budget')
  await rows.first().click()
  await expect(button(page, 'Edit')).toBeVisible()
  expect(await rowsOnceSettled()).toBeLessThan(40)

  await button(page, 'Add a line').click()
  await field(page, 'Name').fill('Sweldo')
  await field(page, 'Amount').fill('100')
  await button(page, 'Save').click()
  await expect(page.getByRole('button', { name: /^Sweldo/ })).toBeVisible()
  expect(await rowsOnceSettled()).toBeLessThan(40)
})

test('a row that is one button fills the width, however few its words', async ({ openPhone, server }) => {
  const member = await joinForum(server)
  const { title } = await member.ask({ body: 'Po?' })
  const page = await openPhone({ name: member.name })
  await openTab(page, 'Forum')
  const { width } = await page.getByRole('button').filter({ hasText: title }).boundingBox()
  expect(width).toBe(360 - 2 * 16)
})

test('a keyboard ticks with Space or Enter, and never reaches a covered screen', async ({ openPhone }) => {
  const page = await openPhone()
  await openTab(page, 'Grocery')
  await typeItems(page, 'Bigas 50')
  const tick = page.getByRole('checkbox', { name: 'Bought Bigas' })
  await tick.press('Space')
  await expect(tick).toBeChecked()
  await tick.press('Enter')
  await expect(tick).not.toBeChecked()

  await button(page, 'Spending and prices').press('Enter')
  await expect(button(page, 'Back')).toBeVisible()
  for (let step = 0; step < 15; step++) {
    await page.keyboard.press('Tab')
    expect(await page.evaluate(() => document.activeElement.closest('[aria-hidden="true"]')?.outerHTML)).toBeUndefined()
  }
})

test('a double tap leaves the dialog that it opened open, and a later tap outside closes it', async ({ openPhone }) => {
  const page = await openPhone()
  await button(page, 'How this works').dblclick({ delay: 60 })
  await expect(text(page, 'Step 1 of 3')).toBeVisible()
  await page.mouse.click(10, 10)
  await expect(page.getByRole('dialog')).toHaveCount(0)
})
