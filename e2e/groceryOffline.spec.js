// Prices are from the Department of Agriculture's price monitoring of Metro Manila markets on October 23, 2026:
// the median of five markets as the estimate, and Balintawak's as the price paid. The totals were worked out apart from the app.
import { budgetGroceries, enterPrice, pasteList, scrollTo, shopTotals, startTrip, tickBox, typeItems } from './support/grocery.js'
import { button, expect, figure, keptOffline, openTab, test } from './support/test.js'

const LIST = [
  '1 kg Imported premium rice @56.50', '2 kg Imported rice @48.50', '1.15 kg Premium rice @53.50',
  '5 kg Well-milled rice @49.50', '3 kg Regular rice @46', '1.2 kg Bangus @240', '1 kg Tilapya @150', '1/2 kg Galunggong @310',
  '24 pcs Itlog @8.25', '1/2 kg Ampalaya @100', '3/4 kg Talong @85', '1/2 kg Kamatis @95', '1 kg Repolyo @150',
  '250 g Karot @120', '1 kg Sayote @40', '1/2 kg Petsay Baguio @80', '1/2 kg Patatas @175', '1/2 kg Pulang sibuyas @115',
  '1/4 kg Puting sibuyas @120', '100 g Siling haba @180', '50 g Siling labuyo @330', '1/4 kg Kalamansi @100',
  '1 kg Asukal @78', '1 kg Kasim @280', '1/2 kg Frozen kasim @257.50', '3/4 kg Liempo @370', '1/2 kg Frozen liempo @325',
  '1.35 kg Manok @205', '2 kg Bigas para kay Lola @46', '1/2 kg Tilapya para kay Lola @150', '6 pcs Itlog para kay Lola @8.25',
  '1/4 kg Kamatis para kay Lola @95', '1/2 kg Sayote para kay Lola @40', '1/4 kg Asukal para kay Lola @78',
  '1 kg Manok para kay Lola @205'
]
const PAID = { 'Premium rice': '61.53', Bangus: '264', Itlog: '192', Talong: '60', Kamatis: '30', 'Siling haba': '8', Liempo: '210', Manok: '249.75' }
const NOT_SOLD = ['Galunggong', 'Puting sibuyas', 'Frozen kasim', 'Frozen liempo']

// In the order of the list on screen: sugar is in the pantry, after the food.
const TO_BUY = LIST.map(line => /^\S+ \S+ (.+) @/.exec(line)[1])
  .filter(name => !NOT_SOLD.includes(name))
  .sort((left, right) => left.startsWith('Asukal') - right.startsWith('Asukal') || left.localeCompare(right))

async function buy (page, names) {
  for (const name of names) {
    if (PAID[name]) await enterPrice(page, name, PAID[name])
    else await (await scrollTo(page, tickBox(page, name))).click()
  }
}

test('35 items are planned, shopped offline across a reload, and reach the budget on a second phone', async ({ openPhone }) => {
  test.slow()
  const page = await openPhone({ profile: { payFrequency: 'semimonthly' } })
  await keptOffline(page)
  await openTab(page, 'Grocery')
  await pasteList(page, LIST.map((line, index) => `${index + 1}. ${line}`).join('\n'))
  await expect(figure(page)).toHaveText('₱3,735.53')

  await page.context().setOffline(true)
  await startTrip(page)
  await buy(page, TO_BUY.slice(0, 15))
  await expect(page.getByText('15 of 35 bought', { exact: true })).toBeVisible()
  const midway = await shopTotals(page).textContent()
  await page.reload()
  await expect(shopTotals(page)).toHaveText(midway)
  await buy(page, TO_BUY.slice(15))
  await expect(shopTotals(page)).toContainText('This trip₱3,103.53Still to buy₱476.25')
  await button(page, 'Finish trip').click()
  await button(page, 'Finish').click()

  await page.context().setOffline(false)
  await expect(page.getByText(/changes? waiting/)).toHaveCount(0, { timeout: 30_000 })
  const second = await openPhone({ name: page.accountName })
  await expect(await budgetGroceries(second)).toContainText('₱3,579.78')
  await openTab(second, 'Grocery')
  await expect(second.getByRole('button', { name: /^Planned/ })).toContainText('Spent₱3,103.53Left₱476.25')
})

test('two offline phones tick different items, and both keep theirs', async ({ openPhone }) => {
  const first = await openPhone()
  await openTab(first, 'Grocery')
  const pushed = first.waitForResponse(response => response.request().postData()?.includes('manok'))
  await typeItems(first, 'bigas ₱300', 'kamatis ₱20', 'manok ₱200')
  await pushed
  const second = await openPhone({ name: first.accountName })
  await openTab(second, 'Grocery')

  for (const [page, name] of [[first, 'bigas'], [second, 'manok']]) {
    await page.context().setOffline(true)
    await page.getByRole('checkbox', { name: `Bought ${name}` }).click()
    await expect(page.getByText(/changes? waiting/)).toBeVisible()
  }
  for (const page of [first, second]) {
    // The line about a waiting change goes as soon as the signal is back, before the change has.
    const sent = page.waitForResponse(response => response.request().postData()?.includes('groceryPurchases'))
    await page.context().setOffline(false)
    await sent
  }
  await first.reload()
  for (const page of [first, second]) {
    await expect(page.getByRole('button', { name: /^Planned/ })).toContainText('Spent₱500.00Left₱20.00')
  }
})
