// A newcomer in a forum of its own, which starts empty.
import { replyTarget, threadTarget } from '../test/support/forum.js'
import { chooseOption, joinForum, openThread, post, typeReply, uniqueWord } from './support/forum.js'
import { button, expect, field, keptOffline, openTab, test, text } from './support/test.js'
import { LOCALES, speaking } from './support/words.js'

test.use({ serverName: 'first day' })

const GUIDE_OFFER = 'This guide from Ahon may help'
const joinModerator = server => joinForum(server, { name: 'moderator' })

async function search (page, words) {
  await button(page, 'Search the forum').click()
  await field(page, 'Search the forum').fill(words)
}

test('a newcomer reads first, finds guides even offline, and has one under her question until someone answers', async ({ openPhone, server }) => {
  const page = await openPhone()
  await keptOffline(page)
  await openTab(page, 'Forum')
  await expect(text(page, 'No loans or selling')).toBeInViewport()
  await button(page, 'Read first').click()
  await expect(text(page, 'Guides from Ahon')).toBeVisible()

  await page.context().setOffline(true)
  await page.reload()
  await expect(text(page, 'Needs internet.')).toBeVisible()
  await expect(text(page, 'Guides from Ahon')).toBeVisible()
  await search(page, 'kulong')
  await expect(page.getByRole('button', { name: /jail/i })).toBeVisible()
  await page.context().setOffline(false)

  await button(page, 'Start a thread').click()
  await button(page, 'Join the forum').click()
  await field(page, 'Title').fill('Ipapakulong daw ako')
  await expect(text(page, GUIDE_OFFER)).toBeVisible()
  await button(page, 'Crisis line').click()
  await expect(button(page, '1553')).toBeInViewport()
  await button(page, 'Back to my post').click()
  await button(page, 'Post').click()
  await expect(page.getByRole('article')).toContainText('New member')
  await expect(text(page, GUIDE_OFFER)).toBeVisible()

  const moderator = await joinModerator(server)
  await moderator.reply((await moderator.get('/threads', { q: 'ipapakulong' })).items[0], 'Walang nakukulong sa utang.')
  await expect(post(page, 'Walang nakukulong')).toContainText('Moderator')
  await expect(text(page, GUIDE_OFFER)).toHaveCount(0)
})

test('the crisis line stays under a thread written in distress, for its writer alone', async ({ openPhone, server }) => {
  const [writer, reader] = [await joinForum(server), await joinForum(server)]
  const thread = await writer.ask({ body: 'Ayoko na mabuhay.' })
  const [writing, reading] = [await openPhone({ name: writer.name }), await openPhone({ name: reader.name })]
  await Promise.all([openThread(writing, thread), openThread(reading, thread)])
  await text(writing, 'someone will listen').click()
  await expect(button(writing, '1553')).toBeVisible()
  await expect(text(reading, 'someone will listen')).toHaveCount(0)
})

test('a title written in distress keeps the crisis line, whatever the details begin with', async ({ openPhone, server }) => {
  const page = await openPhone({ name: (await joinForum(server)).name })
  await openTab(page, 'Forum')
  await button(page, 'Start a thread').click()
  await field(page, 'Details').fill('Yung collector tawag nang tawag.')
  await field(page, 'Title').fill('Gusto ko nang mamatay')
  await expect(text(page, 'someone will listen')).toBeVisible()
})

test('a held thread opens from its notice, and says that replies are still to come', async ({ openPhone, server }) => {
  const asker = await joinForum(server)
  const thread = await asker.ask({ body: 'Legit ba ang example.com?' })
  const page = await openPhone({ name: asker.name })
  await openTab(page, 'Forum')
  await button(page, 'Open thread').click()
  await expect(post(page, thread.body)).toContainText('Under review')
  await expect(text(page, 'Members can reply once a moderator lets this through.')).toBeVisible()
  await (await joinModerator(server)).resolve(threadTarget(thread), 'dismissed')
  await expect(button(page, 'Write a reply')).toBeVisible()
})

test('in Filipino, the crisis line and Post share one row, which leaves room for the keyboard', async ({ openPhone, server }) => {
  const say = speaking('fil')
  const member = await joinForum(server)
  const thread = await member.ask()
  const page = await openPhone({ name: member.name, locale: LOCALES.fil })
  await openThread(page, thread)
  await button(page, say('Write a reply')).click()
  const leftOf = async name => (await button(page, say(name)).boundingBox()).x
  expect(await leftOf('Post reply')).toBeGreaterThan(await leftOf('Crisis line'))
})

test('a new account’s offer waits, the moderator sees the count at once, and a kept link names its site', async ({ openPhone, server }) => {
  const [asker, seller] = [await joinForum(server), await joinForum(server)]
  const thread = await asker.ask()
  const [asking, selling, moderating] = await Promise.all([asker.name, seller.name, 'moderator'].map(name => openPhone({ name })))
  await Promise.all([openThread(asking, thread), openThread(selling, thread)])
  await typeReply(selling, 'Pautangin kita, apply sa https://example.com/loan')
  await button(selling, 'Post reply').click()
  await expect(post(selling, 'Pautangin kita')).toContainText('Under review')
  await seller.reply(thread, 'Kaya mo yan')
  await expect(post(asking, 'Kaya mo yan')).toBeVisible()
  await expect(post(asking, 'Pautangin kita')).toHaveCount(0)
  await expect(text(asking, 'Never send money to a member.')).toBeVisible()

  await expect(moderating.getByRole('tab', { name: /^Forum,.* 1 to review/ })).toBeVisible()
  await button(moderating, 'Menu').click()
  await text(moderating, '1 to review').click()
  await button(post(moderating, 'Pautangin kita'), 'Keep').click()
  await button(asking, 'example.com').click()
  await expect(text(asking, 'Open example.com?')).toBeVisible()
})

test('a moderator restores in one step what the same reporters hid, and their author’s notices go', async ({ openPhone, server }) => {
  const author = await joinForum(server)
  const threads = [await author.ask(), await author.ask(), await author.ask()]
  for (let count = 0; count < 3; count++) {
    const reporter = await joinForum(server)
    for (const thread of threads) await reporter.report(threadTarget(thread))
  }
  const [writing, moderating] = [await openPhone({ name: author.name }), await openPhone({ name: 'moderator' })]
  await openTab(writing, 'Forum')
  await expect(text(writing, 'Your thread is under review.')).toBeVisible()

  await openTab(moderating, 'Forum')
  await button(moderating, '3 posts to review').click()
  await text(moderating, 'Restore this and 2 more posts').first().click()
  await button(moderating, 'Restore them').click()
  await expect(text(moderating, 'Nothing to review.')).toBeVisible()
  await expect(text(writing, 'Your thread is under review.')).toHaveCount(0)
})

test('hidden words leave open search results and a lender’s page, and Undo takes back the author’s notice', async ({ openPhone, server }) => {
  const [reader, author, moderator] = [await joinForum(server), await joinForum(server), await joinModerator(server)]
  const [lender] = (await reader.get('/lenders')).items
  const thread = await author.ask({ lenderEntryId: lender.id })
  const word = uniqueWord()
  const reply = await author.reply(thread, `Lihim ${word}`)
  const [searching, checking] = [await openPhone({ name: author.name }), await openPhone({ name: reader.name })]
  await openTab(searching, 'Forum')
  await search(searching, word)
  await expect(text(searching, `In a reply: Lihim ${word}`)).toBeVisible()
  await checking.goto(`/loan-checker/${lender.id}`)
  await expect(text(checking, thread.title)).toBeVisible()

  const { actionId } = await moderator.act('hide', replyTarget(reply))
  await expect(text(searching, 'In a reply')).toHaveCount(0)
  await expect(text(searching, 'A moderator removed your reply.')).toBeVisible()
  await moderator.ok('POST', `/moderation/actions/${actionId}/undo`)
  await expect(text(searching, 'A moderator removed your reply.')).toHaveCount(0)
  await moderator.act('hide', threadTarget(thread))
  await expect(text(checking, thread.title)).toHaveCount(0)
})

test('every draft can be found, says what it is, and can be discarded', async ({ openPhone, server }) => {
  const [member, moderator] = [await joinForum(server), await joinModerator(server)]
  const [lender] = (await member.get('/lenders')).items
  const thread = await member.ask()
  await member.reply(thread, 'Unang sagot')
  const page = await openPhone({ name: member.name })
  await openThread(page, thread)
  await chooseOption(page, 'Unang sagot', 'Edit')
  await field(page, 'Your reply').fill('Binagong sagot')
  await button(page, 'Close').click()
  await chooseOption(page, 'Unang sagot', 'Edit')
  await expect(text(page, 'These are changes that you did not save.')).toBeVisible()
  await button(page, 'Close').click()
  await typeReply(page, 'Hindi natapos')
  await button(page, 'Close').click()

  await moderator.act('lock', threadTarget(thread))
  await expect(button(page, 'See your draft')).toBeVisible()
  await post(page, 'Unang sagot').getByRole('button', { name: /^Options for/ }).click()
  await expect(button(page, 'Delete')).toBeVisible()
  await expect(button(page, 'Edit')).toHaveCount(0)

  await page.goto(`/loan-checker/${lender.id}`)
  await button(page, 'Ask about this lender').click()
  await field(page, 'Title').fill('Tungkol sa app')
  await button(page, 'Back').click()
  await button(page, 'Back').click()
  await openTab(page, 'Forum')
  await button(page, '3 drafts').click()
  await expect(post(page, 'Tungkol sa app')).toContainText(`New thread about ${lender.name}`)
  await expect(post(page, 'Hindi natapos')).toContainText(new RegExp(`${thread.title}.*This thread is locked.`))
  await expect(post(page, 'Binagong sagot')).toContainText('Unsaved changes to your reply')
  for (const words of ['Hindi natapos', 'Binagong sagot']) await button(post(page, words), 'Discard draft').click()
  await expect(page.getByRole('article')).toHaveCount(1)
  await button(page, 'Continue').click()
  await expect(field(page, 'Title')).toHaveValue('Tungkol sa app')
})

test('a suspended member is not offered Report', async ({ openPhone, server }) => {
  const [asker, member, moderator] = [await joinForum(server), await joinForum(server), await joinModerator(server)]
  const thread = await asker.ask()
  await moderator.act('suspend', replyTarget(await member.reply(thread)))
  const page = await openPhone({ name: member.name })
  await openThread(page, thread)
  await expect(text(page, 'You are suspended from posting.')).toBeVisible()
  await button(page, `Options for ${asker.pseudonym}’s post`).click()
  await expect(button(page, `Block ${asker.pseudonym}`)).toBeVisible()
  await expect(button(page, 'Report')).toHaveCount(0)
})
