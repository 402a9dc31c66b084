import { openSettings, row } from './account.js'
import { button, figure, text } from './phone.js'

export const PIN = '290417'

export async function tapPin (page, pin) {
  for (const digit of pin) await button(page, digit).click()
}

/** Turns the lock on, stays on its screen, and gives the recovery code. */
export async function setPin (page) {
  await openSettings(page)
  await row(page, 'App lock').click()
  await button(page, 'Set a PIN').click()
  await tapPin(page, PIN)
  await page.keyboard.type(PIN)
  await text(page, 'Your recovery code').waitFor()
  const recoveryCode = await figure(page).last().textContent()
  await button(page, 'I wrote it down').click()
  await row(page, 'Lock now').waitFor()
  return recoveryCode
}
