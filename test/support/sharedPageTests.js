import assert from 'node:assert/strict'
import { test } from 'node:test'
import { listThreads } from '../../src/backend/services/forum/threadLists.js'
import { viewThread } from '../../src/backend/services/forum/threadViews.js'
import { hideByReports, newMembers, replyTarget, signInModerator, threadTarget } from './forum.js'

/** The services are called directly, since only that makes sure that the reads start together and share a query. */
export function testSharedPages (startServer) {
  test('members who read at the same moment each get the page that they would get alone', async t => {
    const server = await startServer()
    t.after(() => server.stop())
    const members = await newMembers(server, 5)
    const [asker, helper, blocker, saver] = members
    const open = await asker.ask()
    const hidden = await helper.ask()
    await helper.ask()
    await saver.ok('PUT', `/threads/${open.id}/saved`)
    const replies = []
    for (let count = 0; count < 9; count++) replies.push(await helper.reply(open))
    await blocker.ok('POST', '/forum/blocks', replyTarget(replies[0]))
    await hideByReports(server, replyTarget(replies[1]))
    await hideByReports(server, threadTarget(hidden))

    const viewers = [...members, await signInModerator(server)].map(member => member.user)
    const view = (id, at) => viewer => viewThread(server.db, viewer, id, at).catch(refusal => refusal.status)
    const list = view => viewer => listThreads(server.db, viewer, { view })
    const views = [view(open.id), view(hidden.id), view(open.id, 9), view('unknown')]
    const reads = [...views, ...['latest', 'newest', 'mine', 'saved'].map(list)]

    const together = await Promise.all(reads.map(read => Promise.all(viewers.map(read))))
    const alone = []
    for (const read of reads) for (const viewer of viewers) alone.push(await read(viewer))
    assert.deepEqual(together.flat(), alone)

    const [ofOpen, ofHidden, , , ofLatest, , ofMine, ofSaved] = together
    assert.deepEqual(ofOpen.map(page => page.replies.items.length), [8, 9, 0, 8, 8, 9])
    assert.deepEqual(ofHidden.map(page => page.thread?.id ?? page), [404, hidden.id, 404, 404, 404, hidden.id])
    const lengths = pages => pages.map(page => page.items.length)
    assert.deepEqual([ofLatest, ofMine, ofSaved].map(lengths), [[2, 2, 1, 2, 2, 2], [1, 3, 0, 0, 0, 0], [0, 0, 0, 1, 0, 0]])
    const listed = ofLatest.slice(0, 4).map(page => page.items.find(thread => thread.id === open.id))
    assert.deepEqual(
      listed.map(({ isMine, saved, unreadCount, replyCount }) => [isMine, saved, unreadCount, replyCount]),
      [[true, false, 8, 8], [false, false, 0, 8], [false, false, 0, 0], [false, true, 8, 8]]
    )
  })
}
