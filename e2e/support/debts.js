// A borrower's steps on the debt screens.
import { debtData } from '../../test/support/debtData.js'
import { button, choice, field, openTab } from './phone.js'

/** The form's steps in order: a string is a choice to tap, and an object is fields to fill by their labels. */
export async function fillForm (page, ...steps) {
  for (const step of steps) {
    if (typeof step === 'string') await choice(page, step).click()
    else for (const [label, typed] of Object.entries(step)) await field(page, label).fill(typed)
  }
}

export async function saveForm (page, ...steps) {
  await fillForm(page, ...steps)
  await button(page, 'Save').click()
  await button(page, 'Save').waitFor({ state: 'hidden' })
}

export async function addDebt (page, ...steps) {
  await openTab(page, 'Debts')
  await button(page, 'Add debt').click()
  await saveForm(page, ...steps)
}

export async function pay (page, lender, ...steps) {
  await button(page, `Pay ${lender}`).click()
  await saveForm(page, ...steps)
}

/** The part of a debt's card that unfolds it. It holds the balance. */
export const debtCard = (page, lender) => page.getByRole('button').and(page.locator('[aria-expanded]')).filter({ hasText: lender })

export async function openDetail (page, lender) {
  const card = debtCard(page, lender)
  if (await card.getAttribute('aria-expanded') === 'false') await card.click()
  await button(page, 'History and details').click()
}

/** Unfolds a card, adds a 'Purchase' or a 'Penalty', and folds it again. */
export async function addCharge (page, lender, kind, amount) {
  await debtCard(page, lender).click()
  await button(page, kind).click()
  await saveForm(page, { Amount: amount })
  await debtCard(page, lender).click()
}

/** A line of the history, by its first words. */
export const historyRow = (page, words) => page.getByRole('button', { name: new RegExp(`^${words}.*Balance`) })

export const storedDebt = (id, data) => ({ collection: 'debts', id, data: debtData({ lenderName: id, ...data }) })
