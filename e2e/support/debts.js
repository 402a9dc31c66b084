// A borrower's steps on the debt screens.
import { debtData } from '../../test/support/debtData.js'
import { button, choice, field, openTab } from './phone.js'

async function pick (page, label, option) {
  if (!option) return button(page, label).click()
  await page.getByRole('button', { name: new RegExp(`^${label}: `) }).click()
  await choice(page, option).click()
}

const enter = (page, label, typed) => (typed === true ? page.getByRole('switch', { name: label }).click() : field(page, label).fill(typed))

/**
 * The form's steps in order. A string is a choice to tap, `[name]` a button, and `[label, option]` a pick from a list.
 * An object is fields to fill by their labels, where `true` flips a switch.
 */
export async function fillForm (page, ...steps) {
  for (const step of steps) {
    if (typeof step === 'string') await choice(page, step).click()
    else if (Array.isArray(step)) await pick(page, ...step)
    else for (const [label, typed] of Object.entries(step)) await enter(page, label, typed)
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

/** A line of the history, by its first words. */
export const historyRow = (page, words) => page.getByRole('button', { name: new RegExp(`^${words}.*Balance`) })

export const storedDebt = (id, data) => ({ collection: 'debts', id, data: debtData({ lenderName: id, ...data }) })
