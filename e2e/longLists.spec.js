import { budgetLine } from '../test/support/budgetSources.js'
import { button, expect, field, openTab, test, todayOnPhone } from './support/test.js'

const rowsOf = page => page.getByRole('button', { name: /^Gastos/ })

async function openLongBudget (openPhone) {
  const records = Array.from({ length: 300 }, (_, index) =>
    ({ collection: 'budgetLines', data: { ...budgetLine('other', 5000, todayOnPhone()), label: `Gastos ${index}` } }))
  const page = await openPhone({ records })
  await openTab(page, 'Budget')
  return page
}

async function onceSettled (measure) {
  let last
  await expect.poll(async () => last === (last = await measure()), { intervals: [1000] }).toBe(true)
  return last
}

const drawnRows = page => onceSettled(() => rowsOf(page).count())

test('a long list keeps drawing only the rows near the screen after one unfolds or is added', async ({ openPhone }) => {
  const page = await openLongBudget(openPhone)
  await rowsOf(page).first().click()
  await expect(button(page, 'Edit')).toBeVisible()
  expect(await drawnRows(page)).toBeLessThan(40)

  await button(page, 'Add a line').click()
  await field(page, 'Name').fill('Sweldo')
  await field(page, 'Amount').fill('100')
  await button(page, 'Save').click()
  await expect(page.getByRole('button', { name: /^Sweldo/ })).toBeVisible()
  expect(await drawnRows(page)).toBeLessThan(40)
})

test('on a slow phone, a list comes to rest after a long scroll, and still knows how long it is', async ({ openPhone }) => {
  const page = await openLongBudget(openPhone)
  const devtools = await page.context().newCDPSession(page)
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: 4 })
  const list = await rowsOf(page).first().evaluateHandle(row => {
    let box = row
    while (getComputedStyle(box).overflowY !== 'auto') box = box.parentElement
    return box
  })

  for (const pixels of [400, -400]) {
    for (let step = 0; step < 15; step++) {
      await list.evaluate((box, by) => { box.scrollTop += by }, pixels)
      await page.waitForTimeout(200)
    }
    expect(await onceSettled(() => list.evaluate(box => box.scrollHeight))).toBeGreaterThan(3000)
    expect(await drawnRows(page)).toBeLessThan(60)
  }
})
