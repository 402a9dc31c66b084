import { screen } from '@testing-library/react-native'
import { open, press, renderApp, settle, type } from './support/app.jsx'

const list = items => ({ items, nextCursor: null })
const author = { pseudonym: 'MatatagNarra42', avatarKey: 'tarsier' }
const createdAt = '2027-01-05T02:00:00.000Z'
const post = { author, isMine: false, createdAt, editedAt: null, helpedCount: 0, helpedMe: false, hidden: false, status: 'visible' }
const thread = {
  ...post, id: 't1', category: 'ask', title: 'Paano humingi ng palugit?', body: 'Kulang ang sahod.', lastActivityAt: createdAt, replyCount: 1, unreadCount: 0, firstUnreadNumber: null
}
const reply = { ...post, id: 'r1', threadId: 't1', number: 1, body: 'Sumulat ka sa lender.', helpCard: true, quote: null }

test('a member joins, reads a thread, and cannot post a phone number', async () => {
  let profile = null
  const postReply = jest.fn(fields => ({ ...reply, ...fields, number: 2, isMine: true }))
  await renderApp({
    answers: {
      'GET /forum/profile': () => ({ profile, suspension: null }),
      'PUT /forum/profile': fields => (profile = fields),
      'GET /threads': list([thread]),
      'GET /threads/t1': thread,
      'GET /threads/t1/view': { thread, replies: list([reply]) },
      'POST /replies': postReply
    }
  })
  await open('Forum')
  await press('Jeepney', 'radio')
  await press('Join the forum')
  expect(profile.avatarKey).toBe('jeepney')

  await settle()
  await press(/Paano humingi ng palugit/)
  await settle()
  expect(screen.getByText('Sumulat ka sa lender.')).toBeTruthy()

  await press('Write a reply')
  type('Your reply', 'Text mo ako 0917 000 0123')
  await press('Post reply')
  expect(screen.getByText('Remove contact details.')).toBeTruthy()
  expect(postReply).not.toHaveBeenCalled()

  await press('Remove it')
  await press('Post reply')
  expect(screen.getByText('Text mo ako [removed]')).toBeTruthy()
})

test('a moderator upholds a report in one tap', async () => {
  const card = {
    targetType: 'reply', targetId: 'r1', threadId: 't1', threadTitle: thread.title, author, status: 'under_review', body: 'Pautang dito', reportedTexts: [], reportCount: 3, firstReportedAt: createdAt
  }
  const reasons = [{ reason: 'kapitbahay ko ito', count: 2 }, { reason: 'Spam', count: 1 }]
  const resolve = jest.fn(() => ({ actionId: 'a1' }))
  await renderApp({ user: { isModerator: true }, answers: { 'GET /reports': list([{ ...card, reasons }]), 'POST /reports/resolution': resolve } })
  await open('Moderation')
  await press('Uphold')
  expect(resolve).toHaveBeenCalledWith({ targetType: 'reply', targetId: 'r1', status: 'upheld', reason: 'Spam' })
  expect(screen.getByRole('button', { name: 'Undo' })).toBeTruthy()
})
