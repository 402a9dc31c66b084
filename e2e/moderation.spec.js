import { replyTarget, signInModerator } from '../test/support/forum.js'
import { chooseOption, joinForum, openThread, post, uniqueWord } from './support/forum.js'
import { button, choice, expect, openTab, test, text } from './support/test.js'

async function openQueue (openPhone, options) {
  const page = await openPhone({ name: 'moderator', ...options })
  await button(page, 'Menu').click()
  await text(page, 'Moderation').last().click()
  await choice(page, 'Queue').waitFor()
  return page
}

async function threadWithReply (server) {
  const [asker, author] = [await joinForum(server), await joinForum(server)]
  const thread = await asker.ask()
  const reply = await author.reply(thread, `Magbayad ka, tamad ${uniqueWord()}`)
  return { asker, author, thread, reply }
}

test('check 10: three reports hide a reply on screens that are open and put it in the moderator’s queue', async ({ openPhone, server }) => {
  test.slow()
  const { asker, author, thread, reply } = await threadWithReply(server)
  await asker.reply(thread, 'Totoo ba ito?', { quoteId: reply.id })
  const members = [author, asker, await joinForum(server), await joinForum(server)]
  const [writing, ...reporters] = await Promise.all(members.map(({ name }) => openPhone({ name })))
  await Promise.all([writing, ...reporters].map(page => openThread(page, thread)))
  const moderating = await openQueue(openPhone)

  for (const page of reporters) {
    await expect(text(reporters[0], reply.body)).toHaveCount(2)
    await button(page, `Options for ${author.pseudonym}’s post`).click()
    await button(page, 'Report').click()
    await choice(page, 'Scam or loan offer').click()
    await button(page, 'Send report').click()
    await expect(text(page, 'Reported.')).toBeVisible()
  }

  for (const page of reporters) await expect(page.getByText(reply.body)).toHaveCount(0)
  await expect(reporters[0].getByRole('heading', { name: '1 reply' })).toBeVisible()
  await expect(post(writing, reply.body)).toContainText('Under review')
  await expect(post(moderating, reply.body)).toContainText(/3 reports.*Scam or loan offer × 3/)

  await button(post(moderating, reply.body), 'Keep').click()
  await expect(text(reporters[0], reply.body)).toHaveCount(2)
})

test('a verdict can be undone, is logged, and its author is told why', async ({ openPhone, server }) => {
  const { asker, author, reply } = await threadWithReply(server)
  await asker.report(replyTarget(reply), 'Scam or loan offer')
  await author.ok('PATCH', `/replies/${reply.id}`, { body: 'Wala akong sinabi' })
  const page = await openQueue(openPhone)
  await expect(post(page, reply.body)).toContainText(/Wala akong sinabi.*As it was when reported/)

  await button(post(page, reply.body), 'Remove').click()
  await button(page, 'Undo').click()
  await button(post(page, reply.body), 'Remove').click()
  await expect(button(page, 'Undo')).toBeVisible()
  await choice(page, 'Log').click()
  await expect(post(page, author.pseudonym)).toContainText([/Post removed.*Undo this/s, /Post removed.*Undone/])

  const writing = await openPhone({ name: author.name })
  await openTab(writing, 'Forum')
  await expect(text(writing, 'A moderator removed your reply.')).toBeVisible()
  await expect(text(writing, 'Reason: Scam or loan offer')).toBeVisible()
  await button(writing, 'Got it').click()
  await expect(text(writing, 'A moderator removed your reply.')).toHaveCount(0)
})

test('a second moderator is told that a post is already reviewed', async ({ openPhone, server }) => {
  const { asker, reply } = await threadWithReply(server)
  await asker.report(replyTarget(reply))
  const page = await openPhone({ name: 'moderator' })
  await page.routeWebSocket(/\/ws/, link => link.close())
  await page.goto('/moderation')
  await post(page, reply.body).waitFor()

  const otherModerator = await signInModerator(server)
  await otherModerator.resolve(replyTarget(reply), 'dismissed')
  await button(post(page, reply.body), 'Remove').click()
  await expect(text(page, 'Already reviewed.')).toBeVisible()
  await expect(post(page, reply.body)).toHaveCount(0)
})

test('when another moderator takes a card away, the buttons rest before the next one can be judged', async ({ openPhone, server }) => {
  const [first, second] = [await threadWithReply(server), await threadWithReply(server)]
  for (const { asker, reply } of [first, second]) await asker.report(replyTarget(reply))
  const page = await openQueue(openPhone, { now: new Date() })
  const remove = button(post(page, second.reply.body), 'Remove')
  await expect(remove).toBeEnabled()

  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000))
  await (await signInModerator(server)).resolve(replyTarget(first.reply), 'dismissed')
  await expect(async () => {
    await page.clock.runFor(5)
    expect(await post(page, first.reply.body).count()).toBe(0)
  }).toPass({ intervals: [200] })
  await expect(remove).toBeDisabled()
  await page.clock.resume()
  await remove.click()
  await expect(text(page, 'Post removed')).toBeVisible()
})

test('a reported reply can still be judged after its thread is deleted', async ({ openPhone, server }) => {
  const { asker, thread, reply } = await threadWithReply(server)
  await asker.report(replyTarget(reply))
  await asker.ok('DELETE', `/threads/${thread.id}`)
  const page = await openQueue(openPhone)
  await expect(post(page, reply.body)).toContainText('Reply in a deleted thread')
  await expect(button(post(page, reply.body), 'Open thread')).toHaveCount(0)
  await button(post(page, reply.body), 'Remove').click()
  await expect(text(page, 'Post removed')).toBeVisible()
})

test('from a thread, a moderator suspends a member with their posts and locks it; a member has no such tools', async ({ openPhone, server }) => {
  const { asker, author, thread, reply } = await threadWithReply(server)
  await joinForum(server, { name: 'moderator' })
  const pages = await Promise.all(['moderator', asker.name, author.name].map(name => openPhone({ name })))
  await Promise.all(pages.map(page => openThread(page, thread)))
  const [moderating, asking, writing] = pages

  await chooseOption(moderating, reply.body, 'Suspend the author')
  await moderating.getByRole('switch', { name: 'Also hide all their posts' }).click()
  await choice(moderating, 'Spam').click()
  await button(moderating, 'Suspend member').click()
  await expect(post(asking, reply.body)).toHaveCount(0)
  await expect(text(writing, 'You are suspended from posting.')).toBeVisible()
  await writing.goto('/forum/write')
  await expect(text(writing, 'You are suspended from posting.')).toBeVisible()
  await expect(button(writing, 'Post')).toHaveCount(0)

  await chooseOption(moderating, thread.body, 'Lock')
  await expect(text(asking, 'This thread takes no new replies.')).toBeVisible()
  await asking.goto('/moderation')
  await expect(text(asking, 'This is for moderators.')).toBeVisible()
})
