import { button, field, text } from './phone.js'

export const home = page => page.getByRole('tab', { name: 'Home' })
export const row = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) })
export const inDialog = (page, name) => button(page.getByRole('dialog'), name)

export async function openSettings (page) {
  await button(page, 'Menu').click()
  await button(page, 'Settings').last().click()
  await row(page, 'Profile').waitFor()
}

/** From Settings. */
export async function signOut (page, { removeRecords } = {}) {
  await row(page, 'Sign out').click()
  if (removeRecords) await page.getByRole('checkbox', { name: 'Also remove my records from this phone' }).click()
  await inDialog(page, 'Sign out').click()
}

/** From Settings, and back to it. */
export async function saveFullName (page, name) {
  await row(page, 'Profile').click()
  await field(page, 'Full name').fill(name)
  await button(page, 'Save').click()
  await text(page, name).waitFor()
}

/** Everything in the browser's databases and local storage, as one text. */
export const storedText = page => page.evaluate(async () => {
  const resultOf = request => new Promise(resolve => { request.onsuccess = request.onerror = () => resolve(request.result) })
  const found = [{ ...localStorage }]
  for (const { name } of await indexedDB.databases()) {
    const opening = indexedDB.open(name)
    // The app may have just deleted it. Opening must not make it again, with none of its stores.
    opening.onupgradeneeded = () => opening.transaction.abort()
    const database = await resultOf(opening)
    if (!database) continue
    for (const store of database.objectStoreNames) found.push(await resultOf(database.transaction(store).objectStore(store).getAll()))
    database.close()
  }
  return JSON.stringify(found)
})
