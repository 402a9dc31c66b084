// What every screen relies on: tappable things, dialogs and covered screens.
import { joinForum } from './support/forum.js'
import { typeItems } from './support/grocery.js'
import { button, expect, field, openTab, test, text } from './support/test.js'

test('a row that is one button fills the width, however few its words', async ({ openPhone, server }) => {
  const member = await joinForum(server)
  const { title } = await member.ask({ body: 'Po?' })
  const page = await openPhone({ name: member.name })
  await openTab(page, 'Forum')
  const { width } = await page.getByRole('button').filter({ hasText: title }).boundingBox()
  expect(width).toBe(360 - 2 * 12)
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

  await button(page, 'Past trips').press('Enter')
  await expect(button(page, 'Back')).toBeVisible()
  for (let step = 0; step < 15; step++) {
    await page.keyboard.press('Tab')
    expect(await page.evaluate(() => document.activeElement.closest('[aria-hidden="true"]')?.outerHTML)).toBeUndefined()
  }
})

test('a keyboard that opens the menu goes round inside it', async ({ openPhone }) => {
  const page = await openPhone()
  await button(page, 'Menu').press('Enter')
  await expect(button(page, 'Close menu')).toBeFocused()
  await page.keyboard.press('Shift+Tab')
  await expect(button(page, 'Settings')).toBeFocused()
  for (const key of ['Tab', 'Tab', 'Tab', 'Enter']) await page.keyboard.press(key)
  await expect(page).toHaveURL('/roadmap')
})

test('a menu that is closed before it takes the focus raises no error', async ({ openPhone }) => {
  const page = await openPhone()
  await button(page, 'Menu').evaluate(async menu => {
    menu.click()
    await Promise.resolve()
    document.querySelector('[aria-label="Close menu"]').click()
    await new Promise(resolve => setTimeout(resolve, 200))
  })
  await expect(button(page, 'Close menu')).toHaveCount(0)
})

test('a finger puts the keyboard away, except to add an item, and no field keeps it once its screen is gone', async ({ openPhone }) => {
  const page = await openPhone()
  await openTab(page, 'Grocery')
  await button(page, 'Add items').tap()
  const composer = field(page, 'Item to add')
  await composer.fill('Bigas 50')
  await composer.evaluate(input => input.addEventListener('blur', () => { input.dataset.blurred = 'yes' }))
  await button(page, 'Add to list').tap()
  await expect(composer).toHaveValue('')
  await expect(composer).not.toHaveAttribute('data-blurred')
  await page.getByRole('checkbox', { name: 'Bought Bigas' }).tap()
  await expect(composer).not.toBeFocused()

  await page.goto('/budget')
  await button(page, 'Add a line').tap()
  await field(page, 'Name').fill('Sweldo')
  await field(page, 'Amount').fill('9000')
  await button(page, 'Save').tap()
  await expect(text(page, 'Sweldo added')).toBeVisible()
  await expect(page.locator('input:focus')).toHaveCount(0)
})

test('a refused save brings back the field that was being typed in, ready to be typed over', async ({ openPhone }) => {
  const page = await openPhone({ viewport: { width: 360, height: 400 } })
  await page.goto('/budget-line?category=household')
  await field(page, 'Name').fill('Kuryente')
  await field(page, 'Amount').fill('5.555')
  await page.getByRole('switch').last().scrollIntoViewIfNeeded()
  await expect(field(page, 'Amount')).not.toBeInViewport()
  await button(page, 'Save').tap()
  await expect(field(page, 'Amount')).toBeInViewport()
  await expect.poll(() => field(page, 'Amount').evaluate(input => input.selectionEnd - input.selectionStart)).toBe('5.555'.length)
})

test('a double tap leaves the dialog that it opened open, and a later tap outside closes it', async ({ openPhone }) => {
  const page = await openPhone()
  await button(page, 'How this works').dblclick({ delay: 60 })
  await expect(text(page, 'Step 1 of 3')).toBeVisible()
  await page.mouse.click(10, 10)
  await expect(page.getByRole('dialog')).toHaveCount(0)
})

/** Ready to save, in the room that a keyboard leaves. */
async function openDebtForm (openPhone) {
  const page = await openPhone({ viewport: { width: 360, height: 420 } })
  await page.goto('/debts')
  await button(page, 'Add debt').click()
  const typed = { 'Lender name': 'Bangko', 'Current balance': '1000', 'Monthly interest rate (%)': '3', 'Minimum payment': '100' }
  for (const [label, value] of Object.entries(typed)) await field(page, label).fill(value)
  return page
}

test('a refused save shows the field at fault and its error whole, above the notice', async ({ openPhone }) => {
  const page = await openDebtForm(openPhone)
  await field(page, 'Due day').fill('40')

  // At the foot of the page first, then scrolled out of view.
  for (const label of ['Due day', 'Lender name']) {
    await field(page, label).evaluate(input => input.scrollIntoView({ block: 'end' }))
    await button(page, 'Save').click()
    await expect(text(page, 'Not saved yet. Check: Due day')).toBeVisible()
    await expect(field(page, 'Due day')).toBeInViewport({ ratio: 1 })
    await expect(text(page, /from 1 to 31/)).toBeInViewport({ ratio: 1 })
  }
})

test('a refused save unfolds a field under More, and goes to it', async ({ openPhone }) => {
  const page = await openDebtForm(openPhone)
  await button(page, 'More').click()
  await field(page, 'Original amount').fill('1,0,0')
  await button(page, 'More').click()
  await button(page, 'Save').click()
  await expect(field(page, 'Original amount')).toBeFocused()
  await expect(text(page, /A comma needs three digits/)).toBeInViewport({ ratio: 1 })
})

test('the Undo of one save does not follow onto the next form', async ({ openPhone }) => {
  const page = await openPhone()
  await page.goto('/budget')
  await button(page, 'Add a line').click()
  await field(page, 'Name').fill('Kuryente')
  await field(page, 'Amount').fill('900')
  await button(page, 'Save').click()
  await expect(button(page, 'Undo')).toBeVisible()

  await button(page, 'Add a line').click()
  await field(page, 'Name').waitFor()
  expect(await button(page, 'Undo').count()).toBe(0)
})
