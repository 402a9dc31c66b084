import { button, expect, field, figure, keptOffline, openTab, signIn, test, text } from './support/test.js'

const heading = (page, name) => page.getByRole('heading', { name, level: 1 })

test('check 1: a new user sees the add-debt prompt, and every total reads ₱0.00', async ({ openPhone }) => {
  const page = await openPhone({ signedIn: false })
  await signIn(page, page.accountName)
  await button(page, 'Skip').click()

  await expect(button(page, 'Add your first debt')).toBeVisible()
  await expect(button(page, 'Settings')).toBeVisible()
  await expect(figure(page)).toHaveText('₱0.00')
  expect((await page.getByRole('main').innerText()).match(/₱[\d,.]+/g)).toEqual(['₱0.00', '₱0.00'])
})

test('Back, reload and links work in a browser', async ({ openPhone }) => {
  const page = await openPhone()
  await openTab(page, 'Budget')
  await button(page, 'Menu').click()
  await button(page, 'Help').click()
  await expect(page).toHaveURL('/help')

  await page.goBack()
  await expect(heading(page, 'Budget')).toBeVisible()
  await page.goBack()
  await expect(text(page, 'Total debt')).toBeVisible()

  await page.goto('/disclaimers')
  await page.reload()
  await expect(text(page, 'is not a law firm')).toBeVisible()
  await button(page, 'Back').click()
  await expect(text(page, 'Total debt')).toBeVisible()

  await page.goto('/no-such-page')
  await expect(text(page, 'Total debt')).toBeVisible()
})

test("the browser's Back closes the menu and stays on the tab", async ({ openPhone }) => {
  const page = await openPhone()
  await openTab(page, 'Budget')
  await button(page, 'Menu').click()
  await button(page, 'Close menu').waitFor()
  await page.goBack()
  await expect(button(page, 'Close menu')).toHaveCount(0)
  await expect(heading(page, 'Budget')).toBeVisible()
  await page.goBack()
  await expect(text(page, 'Total debt')).toBeVisible()
})

test("the browser's Back asks before typed text is lost", async ({ openPhone }) => {
  const page = await openPhone()
  await button(page, 'Add your first debt').click()
  await field(page, 'Lender name').fill('Half typed')
  await page.goBack()
  await button(page, 'Keep editing').click()
  await expect(field(page, 'Lender name')).toHaveValue('Half typed')

  await button(page, 'Back').click()
  await button(page, 'Leave').click()
  await expect(text(page, 'Total debt')).toBeVisible()
})

test('the second half of a double tap on Save presses nothing on the screen underneath', async ({ openPhone }) => {
  const page = await openPhone()
  await openTab(page, 'Budget')
  await button(page, 'Add a line').click()
  await field(page, 'Name').fill('Sweldo')
  await field(page, 'Amount').fill('100')
  await button(page, 'Save').dblclick({ delay: 60 })
  await expect(figure(page)).toHaveText('₱100.00')
  await expect(page).toHaveURL('/budget')
})

test('after one visit, every tile opens with no connection', async ({ openPhone }) => {
  const page = await openPhone()
  await keptOffline(page)
  await page.context().setOffline(true)
  const tiles = [
    'Debts', 'Grocery', 'Budget', 'Roadmap', 'Payoff progress', 'Cash flow', 'Habit estimate', 'Loan checker', 'Documents', 'Forum', 'Help', 'Settings'
  ]
  for (const tile of tiles) {
    await page.goto('/')
    await button(page, tile).click()
    await expect(heading(page, tile)).toBeVisible()
    await page.reload()
    await expect(heading(page, tile)).toBeVisible()
  }
})

test('the information button tells how a tab works in three steps', async ({ openPhone }) => {
  const page = await openPhone()
  await button(page, 'How this works').click()
  await button(page, 'Next').click()
  await button(page, 'Next').click()
  await expect(text(page, 'Step 3 of 3')).toBeVisible()
  await button(page, 'Got it').click()
  await expect(page.getByRole('dialog')).toHaveCount(0)
})
