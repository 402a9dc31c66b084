import { storedLine } from './support/budget.js'
import { storedDebt } from './support/debts.js'
import { joinForum, post } from './support/forum.js'
import { tickBox } from './support/grocery.js'
import { button, choice, expect, field, figure, keptOffline, openTab, signIn, test, text } from './support/test.js'
import { LOCALES, speaking } from './support/words.js'

const SHORT_PAYDAY = {
  now: '2027-02-10T10:00:00+08:00',
  viewport: { width: 360, height: 1300 },
  profile: { payFrequency: 'semimonthly', payCycles: [{ every: 'halfMonth', days: [10, 25] }] },
  records: [
    storedLine('Sweldo', 'income', 1_300_000, '2027-01-10', 'cutoff'),
    storedLine('Bahay', 'household', 1_000_000, '2027-01-10', 'cutoff'),
    storedDebt('Tindahan', { originalAmount: 900_000, minPayment: 300_000, dueDay: 20, trackedSince: '2027-02-01' })
  ]
}

async function pesosShown (page) {
  const texts = await text(page, /₱\d/).allInnerTexts()
  return texts.join().match(/₱[\d,]+\.\d\d/g).sort()
}

/** Adds a debt, plans a short payday, shops and posts. Gives every amount that each step showed. */
async function liveAPayday (page, say) {
  const shown = {}
  const tap = (english, values) => button(page, say(english, values)).click()
  const type = (english, typed) => field(page, say(english)).fill(typed)

  await openTab(page, say('Debts'))
  await tap('Add debt')
  await type('Lender name', 'Bangko')
  await type('Current balance', '10.000')
  await type('Monthly interest rate (%)', '3')
  await type('Minimum payment', '1000')
  await type('Due day', '18')
  await tap('Save')
  await expect(text(page, say('Centavos take two digits. For thousands use a comma, like 1,500.'))).toBeVisible()
  await type('Current balance', '10,000')
  await tap('Save')
  await expect(figure(page)).toHaveText('₱19,000.00')
  shown.debts = await pesosShown(page)

  // ₱3,000 is shared between needs of ₱1,000 and ₱3,000.
  await openTab(page, say('Home'))
  await tap('Payday plan')
  await tap('Pay {amount} to {lender}', { amount: '₱750.00', lender: 'Bangko' })
  await tap('Save')
  await expect(page.getByTestId('plan-cash').filter({ visible: true })).toHaveText('₱2,250.00')
  shown.plan = await pesosShown(page)
  await tap('Back')

  await openTab(page, say('Grocery'))
  await tap('Add items')
  for (const line of ['dalawang kilo bigas @52', 'itlog 6 pcs @9']) {
    await type('Item to add', line)
    await page.keyboard.press('Enter')
  }
  await tap('Done')
  await tap('Shop')
  await button(page, 'Palengke').click()
  await tickBox(page, 'bigas').click()
  await tap('Finish trip')
  await field(page, say('Date')).waitFor()
  await tap('Finish')
  await expect(text(page, say('Trip finished: {amount}.', { amount: '₱104.00' }))).toBeVisible()
  shown.grocery = await pesosShown(page)

  await openTab(page, say('Forum'))
  await tap('Join the forum')
  await tap('Start a thread')
  await type('Title', 'Kulang ang sweldo ngayong cutoff')
  await type('Details', 'Text ninyo ako sa 0917 000 0123')
  await tap('Post')
  await expect(text(page, say('Not posted yet. {problem}', { problem: say('Remove contact details.') }))).toBeVisible()
  await type('Details', 'Sino ang inuuna ninyong bayaran?')
  await tap('Post')
  await expect(post(page, 'Sino ang inuuna ninyong bayaran?')).toBeVisible()
  return shown
}

test('a debt, a short payday, a trip and a post give the same figures in Filipino as in English', async ({ openPhone }) => {
  const english = await liveAPayday(await openPhone(SHORT_PAYDAY), speaking('en'))
  const page = await openPhone({ ...SHORT_PAYDAY, locale: LOCALES.fil })
  await expect(text(page, 'Kabuuang utang')).toBeVisible()
  expect(await liveAPayday(page, speaking('fil'))).toEqual(english)
})

test('a phone set to Tagalog downloads no English, and speaks Filipino with no signal', async ({ openPhone }) => {
  const page = await openPhone({ locale: 'tl' })
  await keptOffline(page)
  const downloaded = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map(name => caches.open(name)))
    const answers = await Promise.all(stores.map(store => store.matchAll()))
    return (await Promise.all(answers.flat().map(answer => answer.text()))).join()
  })
  const sentences = ['Walang nakukulong', 'Nobody is jailed', 'Add your first debt']
  expect(sentences.filter(sentence => downloaded.includes(sentence))).toEqual(['Walang nakukulong'])

  await page.context().setOffline(true)
  await page.goto('/help/cannot-pay')
  await expect(text(page, 'Hindi ka nag-iisa')).toBeVisible()
  await expect(page.locator('html')).toHaveAttribute('lang', 'fil')
})

test('a language chosen at sign-in is kept, says the server\'s refusals, and can be changed in Settings', async ({ openPhone, server }) => {
  const say = speaking('fil')
  const page = await openPhone({ signedIn: false })
  await choice(page, 'Filipino').click()
  await expect(text(page, 'Wika')).toBeVisible()
  await signIn(page, page.accountName)
  await button(page, say('Skip')).click()
  await page.getByRole('tab', { name: 'Utang' }).waitFor()

  const { pseudonym } = await joinForum(server)
  await page.goto('/forum')
  await field(page, say('Forum name')).fill(pseudonym)
  await button(page, say('Join the forum')).click()
  await expect(text(page, 'May gumagamit na ng pangalang iyan')).toBeVisible()

  await page.goto('/settings')
  await choice(page, 'English').click()
  await expect(text(page, 'Reminder time')).toBeVisible()
})

test('the privacy page opens in the app\'s language, and offers the other', async ({ openPhone }) => {
  const page = await openPhone({ signedIn: false })
  await choice(page, 'Filipino').click()
  await expect(text(page, 'Wika')).toBeVisible()
  const [opened] = await Promise.all([page.context().waitForEvent('page'), button(page, 'Privacy').click()])
  await opened.getByRole('link', { name: 'Burahin ang account mo', exact: true }).click()
  await expect(opened.getByRole('heading', { name: 'Ano ang mananatili' })).toBeVisible()
  await opened.getByRole('link', { name: 'English' }).click()
  await expect(opened.getByRole('heading', { name: 'What stays' })).toBeVisible()
})
