import { chooseOption, joinForum, openThread, post, typeReply, uniqueWord } from './support/forum.js'
import { button, expect, field, keptOffline, openTab, test, text } from './support/test.js'

/** The next POST to `path` reaches the server, but its answer never reaches the phone. */
async function loseNextAnswer (page, path) {
  let isLost = false
  await page.route(url => url.pathname === path, async route => {
    if (isLost || route.request().method() !== 'POST') return route.continue()
    isLost = true
    await route.fetch()
    await route.abort()
  })
}

/** Holds back each `method` request until the returned function is called. */
async function holdRequests (page, method) {
  let release
  const released = new Promise(resolve => { release = resolve })
  await page.route(url => url.pathname.startsWith('/threads'), async route => {
    if (route.request().method() === method) await released
    await route.continue()
  })
  return release
}

test('offline, the forum says "Needs internet." and a draft survives a restart', async ({ openPhone, server }) => {
  const member = await joinForum(server)
  const page = await openPhone({ name: member.name })
  await keptOffline(page)
  await openTab(page, 'Forum')
  await button(page, 'Start a thread').click()
  await page.context().setOffline(true)
  await field(page, 'Title').fill('Mahina ang signal dito')
  await field(page, 'Details').fill('Sana hindi mawala ito.')
  await button(page, 'Post').click()
  await expect(button(page, 'Retry')).toBeVisible()
  await expect(text(page, 'Needs internet.')).toBeVisible()

  await page.goto('/forum')
  await expect(text(page, 'Needs internet.')).toBeVisible()
  await button(page, 'Continue your draft').click()
  await expect(field(page, 'Details')).toHaveValue('Sana hindi mawala ito.')
  await page.context().setOffline(false)
  await button(page, 'Retry').click()
  await expect(post(page, 'Sana hindi mawala ito.')).toBeVisible()
  await button(page, 'Back').click()
  await expect(button(page, 'Start a thread')).toBeVisible()
})

test('when the answer to a reply is lost, Retry posts it once, with any change made since', async ({ openPhone, server }) => {
  const member = await joinForum(server)
  const thread = await member.ask()
  const page = await openPhone({ name: member.name, serviceWorkers: 'block' })
  await openThread(page, thread)
  await loseNextAnswer(page, '/replies')

  await typeReply(page, 'Isang beses lang')
  await button(page, 'Post reply').click()
  await expect(text(page, 'Needs internet.')).toBeVisible()
  await field(page, 'Your reply').fill('Isang beses lang po')
  await button(page, 'Retry').click()
  await expect(button(page, 'Write a reply')).toBeVisible()
  await expect(post(page, 'Isang beses lang')).toHaveCount(1)
  expect((await member.ok('GET', `/replies?threadId=${thread.id}`)).items.map(({ body }) => body)).toEqual(['Isang beses lang po'])
})

/** Posts, loses the answer, and fails a Retry. */
async function leaveUnconfirmed (page, path, postButton) {
  await loseNextAnswer(page, path)
  await button(page, postButton).click()
  await expect(text(page, 'Needs internet.')).toBeVisible()
  await page.route(url => url.pathname === path, route => route.abort(), { times: 1 })
  const failed = page.waitForEvent('requestfailed')
  await button(page, 'Retry').click()
  await failed
  await expect(button(page, 'Retry')).toBeEnabled()
}

test('after a lost answer and a restart, new words are a second reply, and the accepted one stands', async ({ openPhone, server }) => {
  const [asker, helper] = [await joinForum(server), await joinForum(server)]
  const thread = await asker.ask()
  const page = await openPhone({ name: helper.name, serviceWorkers: 'block' })
  await openThread(page, thread)
  await typeReply(page, 'Unang payo')
  await leaveUnconfirmed(page, '/replies', 'Post reply')
  const repliesNow = async () => (await asker.get('/replies', { threadId: thread.id })).items
  await asker.ok('PUT', `/threads/${thread.id}/answer`, { replyId: (await repliesNow())[0].id })

  await page.goto(`/forum/threads/${thread.id}?write=reply`)
  await field(page, 'Your reply').fill('Ibang payo naman')
  await page.getByRole('button', { name: /^(Retry|Post reply)$/ }).click()
  await expect(post(page, 'Ibang payo naman')).toBeVisible()
  expect((await repliesNow()).map(({ body, isAccepted }) => [body, isAccepted])).toEqual([['Unang payo', true], ['Ibang payo naman', false]])
})

test('after a lost answer and a restart, new words are a second thread', async ({ openPhone, server }) => {
  const member = await joinForum(server)
  const page = await openPhone({ name: member.name, serviceWorkers: 'block' })
  await page.goto('/forum/write')
  await field(page, 'Title').fill('Unang tanong ko')
  await leaveUnconfirmed(page, '/threads', 'Post')

  await page.reload()
  await field(page, 'Title').fill('Unang tanong ko, at isa pa')
  await page.getByRole('button', { name: /^(Retry|Post)$/ }).click()
  await expect(page.getByRole('heading', { name: 'Unang tanong ko, at isa pa' })).toBeVisible()
  const { items } = await member.get('/threads', { view: 'mine' })
  expect(items.map(({ title }) => title)).toEqual(['Unang tanong ko, at isa pa', 'Unang tanong ko'])
})

test('a thread opens with one request, and one Retry brings both it and its replies', async ({ openPhone, server }) => {
  const [asker, helper] = [await joinForum(server), await joinForum(server)]
  const title = `Isang hiling ${uniqueWord()}`
  const thread = await asker.ask({ title })
  await helper.reply(thread, 'Unang sagot')
  const page = await openPhone({ name: helper.name, serviceWorkers: 'block' })
  // A socket that connects fetches everything again.
  await page.routeWebSocket(/\/ws/, link => link.close())
  await page.reload()
  const asked = []
  await page.route(url => url.href.includes(thread.id), route => {
    asked.push(new URL(route.request().url()).pathname)
    return asked.length === 1 ? route.abort() : route.continue()
  })

  await openTab(page, 'Forum')
  await text(page, title).click()
  await button(page, 'Retry').click()
  await expect(post(page, 'Unang sagot')).toBeVisible()
  expect(asked).toEqual(Array(2).fill(`/threads/${thread.id}/view`))
})

test('a refusal shows the server’s message and keeps the text', async ({ openPhone, server }) => {
  const member = await joinForum(server)
  for (let count = 0; count < 10; count++) await member.ask()
  const page = await openPhone({ name: member.name })
  await openTab(page, 'Forum')
  await button(page, 'Start a thread').click()
  await field(page, 'Title').fill('Pang-labing-isa')
  await button(page, 'Post').click()
  await expect(page.getByRole('alert')).toContainText('10 threads')
  await expect(field(page, 'Title')).toHaveValue('Pang-labing-isa')
})

test('replies that came while the socket was down appear when it reconnects', async ({ openPhone, server }) => {
  const member = await joinForum(server)
  const thread = await member.ask()
  const page = await openPhone({ name: member.name })
  const links = []
  let isDown = false
  let refusals = 0
  await page.routeWebSocket(/\/ws/, link => {
    if (isDown) {
      refusals++
      return link.close()
    }
    link.connectToServer()
    links.push(link)
  })
  await page.reload()
  await openThread(page, thread)
  await expect.poll(() => links.length).toBe(1)
  await member.reply(thread, 'Bago maputol')
  await expect(post(page, 'Bago maputol')).toBeVisible()

  isDown = true
  await links[0].close()
  await expect.poll(() => refusals).toBeGreaterThan(0)
  await member.reply(thread, 'Habang putol')
  isDown = false
  await expect(post(page, 'Habang putol')).toBeVisible()
  expect(links).toHaveLength(2)
})

test('a thread that arrives after its composer was left is announced and listed', async ({ openPhone, server }) => {
  const page = await openPhone({ name: (await joinForum(server)).name, serviceWorkers: 'block' })
  const title = `Mabagal ${uniqueWord()}`
  await openTab(page, 'Forum')
  await button(page, 'Start a thread').click()
  await field(page, 'Title').fill(title)
  const release = await holdRequests(page, 'POST')
  await button(page, 'Post').click()
  await button(page, 'Back').click()
  await expect(button(page, 'Continue your draft')).toBeVisible()
  release()
  await expect(text(page, 'Posted.')).toBeVisible()
  await expect(text(page, title)).toBeVisible()
})

test('a slow delete does not close the screen that was opened meanwhile', async ({ openPhone, server }) => {
  const member = await joinForum(server)
  const page = await openPhone({ name: member.name, serviceWorkers: 'block' })
  await openThread(page, await member.ask({ body: 'Buburahin ko ito' }))
  const release = await holdRequests(page, 'DELETE')
  await chooseOption(page, 'Buburahin ko ito', 'Delete')
  await button(page.getByRole('dialog'), 'Delete').click()
  await page.goBack()
  await button(page, 'Start a thread').click()
  await field(page, 'Title').fill('Bagong tanong')
  release()
  await expect(text(page, 'Thread deleted.')).toBeVisible()
  await expect(field(page, 'Title')).toHaveValue('Bagong tanong')
})
