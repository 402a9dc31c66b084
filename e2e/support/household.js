import { asMember } from '../../test/support/forum.js'
import { PAID_10_AND_25, join, startHousehold } from '../../test/support/household.js'
import { menuRow } from './grocery.js'
import { button, choice, todayOnPhone } from './phone.js'

export const boughtBox = (page, name) => page.getByRole('checkbox', { name: `Bought ${name}`, exact: true })

/** From the planner. */
export async function openHousehold (page) {
  await button(page, 'List options').click()
  await menuRow(page, 'Your household').click()
}

/** The phones of Nanay, who started a household, and Tatay, who joined it. Both show its list, and have their `account`. */
export async function openCouple (server, openPhone, options) {
  const pages = [await openPhone({ profile: { payCycles: PAID_10_AND_25 }, ...options }), await openPhone(options)]
  for (const page of pages) page.account = asMember(await server.signIn(page.accountName))
  await startHousehold(pages[0].account)
  await join(pages[0].account, pages[1].account, { today: todayOnPhone() })
  for (const page of pages) {
    await page.goto('/grocery')
    await choice(page, 'Shared').waitFor()
  }
  return pages
}
