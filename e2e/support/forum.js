import { randomUUID } from 'node:crypto'
import { asMember } from '../../test/support/forum.js'
import { button, field, openTab, text } from './phone.js'

/** A word of letters that no other test has used, so that tests can share one forum. */
export const uniqueWord = () => randomUUID().slice(0, 8).replace(/\d/g, digit => 'ghjkqvwxyz'[digit])

/** A member who acts through the API. Pass its `name` to `openPhone` to put them on a phone too. */
export async function joinForum (server, { name = `member-${uniqueWord()}`, pseudonym = `Kasama_${uniqueWord()}`, avatarKey = 'tarsier' } = {}) {
  const member = asMember(await server.signIn(name))
  await member.ok('PUT', '/forum/profile', { pseudonym, avatarKey })
  return { ...member, name, pseudonym, ask: fields => member.ask({ title: `Tanong ${uniqueWord()}`, ...fields }) }
}

export async function openThread (page, thread) {
  await openTab(page, 'Forum')
  await text(page, thread.title).click()
  await page.getByRole('article').first().waitFor()
}

/** The card of the post that holds these words. */
export const post = (page, words) => page.getByRole('article').filter({ hasText: words })

export async function chooseOption (page, words, option) {
  await post(page, words).getByRole('button', { name: /^Options for/ }).click()
  await button(page.getByRole('dialog'), option).click()
}

export async function typeReply (page, words) {
  await button(page, 'Write a reply').click()
  await field(page, 'Your reply').fill(words)
}
