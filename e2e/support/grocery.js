import { button, field, openTab } from './phone.js'

export const tickBox = (page, name) => page.getByRole('checkbox', { name: new RegExp(`^${name},`) })
export const itemRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name} `) })
export const priceButton = (page, name) => page.getByRole('button', { name: new RegExp(`^Price of ${name}:`) })
export const shopTotals = page => page.getByRole('group', { name: 'Totals' })
export const heading = (page, name) => page.getByRole('heading', { name, exact: true })
export const menuRow = (page, title) => page.getByRole('dialog').getByRole('button', { name: new RegExp(`^${title}`) })

/** From the planner, and back to it. */
export async function typeItems (page, ...lines) {
  await button(page, 'Add items').click()
  for (const line of lines) {
    await field(page, 'Item to add').fill(line)
    await page.keyboard.press('Enter')
  }
  await button(page, 'Done').click()
}

/** From the planner, and back to it. */
export async function pasteList (page, list) {
  await button(page, 'List options').click()
  await menuRow(page, 'Paste a list').click()
  await field(page, 'Your list').fill(list)
  await page.getByRole('button', { name: /^Add \d+ items?/ }).click()
}

/** From the planner, starts a trip at one of the stores that it offers. */
export async function startTrip (page, store = 'Palengke') {
  await button(page, 'Shop').click()
  await button(page, store).click()
}

/** A long list draws only what is near the screen, so this scrolls from the top until `row` is there. */
export async function scrollTo (page, row) {
  await page.mouse.move(180, 300)
  if (await row.count() === 0) await page.mouse.wheel(0, -100_000)
  for (let tries = 0; tries < 200 && await row.count() === 0; tries++) {
    await page.waitForTimeout(100)
    await page.mouse.wheel(0, 300)
  }
  return row
}

export async function enterPrice (page, name, pesos) {
  await (await scrollTo(page, priceButton(page, name))).click()
  await field(page, 'Price paid').fill(pesos)
  await button(page, 'Save').click()
}

export async function budgetGroceries (page) {
  await openTab(page, 'Budget')
  return scrollTo(page, page.getByRole('button', { name: /^Groceries/ }))
}
