import { chooseOption, joinForum, openThread, post, typeReply, uniqueWord } from './support/forum.js'
import { button, choice, expect, field, openTab, test, text } from './support/test.js'

test('check 9: a thread with a phone number is blocked with "Remove contact details."', async ({ openPhone, server }) => {
  const page = await openPhone({ name: 'marites' })
  await openTab(page, 'Forum')
  await expect(field(page, 'Forum name')).toHaveValue(/^[A-Za-z]+\d+$/)
  await choice(page, 'Jeepney').click()
  await button(page, 'Join the forum').click()

  await button(page, 'Start a thread').click()
  await field(page, 'Title').fill('Tinatawagan ang pamilya ko')
  await field(page, 'Details').fill('Salamat po.\n\nIngat\n\n0917 000 0123')
  await expect(page.getByTestId('match')).toBeInViewport()
  await field(page, 'Details').fill('Text ninyo ako sa 0917 000 0123, salamat')
  await expect(page.getByTestId('match')).toHaveText('0917 000 0123')
  await button(page, 'Post').click()
  await expect(text(page, 'Not posted yet. Remove contact details.')).toBeVisible()
  const { call } = await server.signIn('marites')
  expect((await call('GET', '/threads?view=mine')).body.items).toEqual([])

  await button(page, 'Remove it').click()
  await button(page, 'Post').click()
  await expect(post(page, 'Text ninyo ako sa [removed], salamat')).toBeVisible()
})

test('a taken name is refused, and the composer warns of a real name and offers the crisis line without blocking', async ({ openPhone, server }) => {
  await joinForum(server, { pseudonym: 'AteLola' })
  const page = await openPhone({ profile: { fullName: 'Luzviminda Dimaculangan' } })
  await openTab(page, 'Forum')
  await field(page, 'Forum name').fill('AteLoIa')
  await button(page, 'Join the forum').click()
  await expect(page.getByRole('alert')).toContainText('taken')
  await button(page, 'Suggest another').click()
  await button(page, 'Join the forum').click()

  await button(page, 'Start a thread').click()
  await field(page, 'Title').fill('Hirap na hirap na')
  await field(page, 'Details').fill('Ako si Luzviminda. Ayoko nang mabuhay.')
  await expect(text(page, 'This looks like your real name.')).toBeVisible()
  await expect(text(page, 'at any hour: 1553')).toBeInViewport()
  await text(page, 'at any hour: 1553').click()
  await expect(button(page, '1553')).toBeVisible()
  await button(page, 'Back to my post').click()
  await button(page, 'Post').click()
  await expect(post(page, 'Ayoko nang mabuhay.')).toBeVisible()
})

test('a profile link blocks a reply, and what only may be an address earns a warning', async ({ openPhone, server }) => {
  const member = await joinForum(server)
  const thread = await member.ask()
  const page = await openPhone({ name: member.name })
  await openThread(page, thread)
  await typeReply(page, 'PM m.me/juanexample o bunso at example.com')
  await expect(text(page, 'Remove contact details.')).toBeVisible()
  await button(page, 'Remove it').click()
  await expect(text(page, 'If this leads to you')).toBeVisible()
  await button(page, 'Post reply').click()
  await expect(post(page, 'PM [removed] o bunso at example.com')).toBeVisible()
})

test('a reader who joins in order to reply is brought back to the thread', async ({ openPhone, server }) => {
  const thread = await (await joinForum(server)).ask()
  const page = await openPhone()
  await page.goto(`/forum/threads/${thread.id}`)
  await button(page, 'Join the forum to reply').click()
  await button(page, 'Join the forum').click()
  await typeReply(page, 'Bago lang ako rito')
  await button(page, 'Post reply').click()
  await expect(post(page, 'Bago lang ako rito')).toBeVisible()
})

test('a conversation is live: replies, quotes, the Help card, "this helped", the answer, edits and deletes', async ({ openPhone, server }) => {
  const [asker, helper] = [await joinForum(server), await joinForum(server)]
  const thread = await asker.ask()
  const [asking, helping] = [await openPhone({ name: asker.name }), await openPhone({ name: helper.name })]
  await Promise.all([openThread(asking, thread), openThread(helping, thread)])

  await typeReply(helping, 'Magreklamo ka sa <b>SEC</b>')
  await helping.getByRole('switch', { name: 'Attach the Help card' }).click()
  await button(helping, 'Post reply').click()
  await post(asking, 'Magreklamo ka sa <b>SEC</b>').getByRole('button', { name: 'Help card' }).click()
  await expect(button(asking, '1-4732')).toBeVisible()
  await button(asking, 'Close').click()

  await post(asking, 'Magreklamo').getByRole('checkbox', { name: 'This helped' }).click()
  await button(asking, 'Accept as the answer').click()
  await expect(post(helping, 'Magreklamo')).toContainText(/helped 1.*Accepted answer/)

  await button(asking, 'Quote').click()
  await field(asking, 'Your reply').fill('Salamat po')
  await button(asking, 'Post reply').click()
  await expect(post(helping, 'Salamat po')).toContainText(/Asker.*Magreklamo ka/)

  await chooseOption(asking, 'Salamat po', 'Edit')
  await field(asking, 'Your reply').fill('Maraming salamat')
  await button(asking, 'Save changes').click()
  await expect(post(helping, 'Maraming salamat')).toContainText('edited')

  await chooseOption(asking, 'Maraming salamat', 'Delete')
  await button(asking, 'Delete').click()
  await expect(post(helping, 'Maraming salamat')).toHaveCount(0)

  await chooseOption(asking, thread.body, 'Edit')
  await field(asking, 'Title').fill('Nalutas na ito')
  await button(asking, 'Save changes').click()
  await expect(helping.getByRole('heading', { name: 'Nalutas na ito' })).toBeVisible()

  await chooseOption(asking, thread.body, 'Delete')
  await button(asking, 'Delete').click()
  await expect(text(helping, 'This thread is not here any more.')).toBeVisible()
  await expect(button(asking, 'Start a thread')).toBeVisible()
})

test('the tab counts unread threads, and a thread opens at its first unread reply', async ({ openPhone, server }) => {
  const [asker, helper] = [await joinForum(server), await joinForum(server)]
  const thread = await asker.ask({ body: 'Mahabang kuwento. '.repeat(60) })
  for (let number = 1; number <= 30; number++) await helper.reply(thread, `Sagot ${number}.`)
  await asker.ok('PUT', `/threads/${thread.id}/read`, { number: 28 })

  const page = await openPhone({ name: asker.name })
  await openTab(page, 'Forum, 1 unread')
  await text(page, '2 new').click()
  await expect(post(page, 'Sagot 29.')).toBeInViewport()
  await expect.poll(async () => (await asker.get('/forum/unread')).threads).toBe(0)
  await button(page, 'Show earlier replies').click()
  await expect(post(page, 'Sagot 7.')).toBeVisible()
  await button(page, 'Back').click()
  await expect(page.getByRole('tab', { name: 'Forum', exact: true })).toBeVisible()
  await expect(text(page, '2 new')).toHaveCount(0)

  await helper.reply(thread)
  await expect(page.getByRole('tab', { name: 'Forum, 1 unread' })).toBeVisible()
  await expect(page.getByRole('button', { name: thread.title })).toContainText(/31 replies.*1 new/)
})

test('replying in a long thread leaves its unread replies unread', async ({ openPhone, server }) => {
  const [asker, helper] = [await joinForum(server), await joinForum(server)]
  const thread = await asker.ask()
  for (let number = 1; number <= 35; number++) await helper.reply(thread, `Sagot ${number}.`)
  const page = await openPhone({ name: asker.name })
  await openThread(page, thread)
  await typeReply(page, 'Babasahin ko mamaya')
  await button(page, 'Post reply').click()
  await expect(post(page, 'Babasahin ko mamaya')).toBeInViewport()
  // Longer than the app waits before it marks what is in view as read.
  await page.waitForTimeout(1000)
  expect((await asker.get(`/threads/${thread.id}`)).unreadCount).toBeGreaterThan(25)
})

test('threads are found by scrolling, search, category, saving and a similar title', async ({ openPhone, server }) => {
  const word = uniqueWord()
  const [reader, ...writers] = [await joinForum(server), await joinForum(server), await joinForum(server), await joinForum(server)]
  const oldest = await writers[0].ask({ category: 'tips', title: `Paano humingi ng palugit ${uniqueWord()}` })
  await writers[1].reply(oldest, `Nag${word} ako kahapon`)
  for (let index = 0; index < 24; index++) await writers[index % 3].ask()

  const page = await openPhone({ name: reader.name })
  await openTab(page, 'Forum')
  await text(page, 'Tanong').first().hover()
  // Steps of less than a screen, since a row that is scrolled past is no longer drawn.
  await expect(async () => {
    await page.mouse.wheel(0, 300)
    await expect(text(page, oldest.title)).toBeVisible({ timeout: 200 })
  }).toPass({ intervals: [50] })

  await button(page, 'Search the forum').click()
  await field(page, 'Search the forum').fill(word)
  await text(page, `In a reply: Nag${word}`).click()
  await button(page, 'Save thread').click()
  await button(page, 'Back').click()
  await button(page, 'Close the search').click()
  await button(page, 'Sort and filter').click()
  await choice(page, 'Saved').click()
  await button(page, 'Done').click()
  await expect(text(page, oldest.title)).toBeVisible()
  await choice(page, 'Experience').click()
  await expect(text(page, 'Nothing saved here yet.')).toBeVisible()

  await button(page, 'Start a thread').click()
  await field(page, 'Title').fill('humingi ng palugit')
  const similar = page.getByRole('button', { name: oldest.title })
  await expect(similar).toBeVisible()
  await writers[0].ok('DELETE', `/threads/${oldest.id}`)
  await expect(similar).toHaveCount(0)
})

test('a blocked member disappears until unblocked', async ({ openPhone, server }) => {
  const [asker, pest] = [await joinForum(server), await joinForum(server)]
  const thread = await asker.ask()
  await pest.reply(thread, 'Magbayad ka na')
  const page = await openPhone({ name: asker.name })
  await openThread(page, thread)

  await chooseOption(page, 'Magbayad ka na', `Block ${pest.pseudonym}`)
  await button(page, 'Block').click()
  await expect(post(page, 'Magbayad ka na')).toHaveCount(0)
  await pest.reply(thread, 'Magbayad ka na sabi')
  await asker.reply(thread, 'May balita na')
  await expect(post(page, 'May balita na')).toBeVisible()
  await expect(post(page, 'Magbayad ka na')).toHaveCount(0)

  await button(page, 'Back').click()
  await button(page, 'My forum profile').click()
  await button(page, 'Blocked members').click()
  await button(page, `Unblock ${pest.pseudonym}`).click()
  await expect(text(page, 'You have blocked nobody.')).toBeVisible()
})

test('a thread can name a lender, and leads to its entry', async ({ openPhone, server }) => {
  const member = await joinForum(server)
  const [lender] = (await member.get('/lenders')).items
  const page = await openPhone({ name: member.name })
  await openTab(page, 'Forum')
  await button(page, 'Start a thread').click()
  await field(page, 'Title').fill('May nakasubok na ba?')
  await button(page, 'Name a lender').click()
  await field(page, 'Lender or app').fill(lender.name)
  await page.getByRole('dialog').getByRole('button', { name: lender.name }).first().click()
  await button(page, 'Post').click()
  await button(page, lender.name).click()
  await expect(page.getByRole('button', { name: 'May nakasubok na ba?' })).toBeVisible()
})

test('in a long thread, a member jumps past deleted replies to the latest and sees their own arrive', async ({ openPhone, server }) => {
  const [asker, reader] = [await joinForum(server), await joinForum(server)]
  const thread = await asker.ask()
  for (let count = 0; count < 25; count++) await asker.ok('DELETE', `/replies/${(await asker.reply(thread)).id}`)
  for (let number = 1; number <= 45; number++) await asker.reply(thread, `Sagot ${number}.`)
  const page = await openPhone({ name: reader.name })
  await openThread(page, thread)
  await button(page, 'Jump to latest').click()
  await expect(post(page, 'Sagot 41.')).toBeInViewport()
  await typeReply(page, 'Huli na ako')
  await button(page, 'Post reply').click()
  await expect(post(page, 'Huli na ako')).toBeInViewport()
})
