import { screen, within } from '@testing-library/react-native'
import { Linking, Modal } from 'react-native'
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

const asMember = answers => renderApp({
  answers: { 'GET /forum/profile': { profile: author, suspension: null }, 'GET /threads': list([]), 'GET /threads/t1': thread, ...answers }
})

test('a newcomer reads the guides first, joins, asks, and is offered the guide that fits', async () => {
  let profile = null
  let asked
  await asMember({
    'GET /forum/profile': () => ({ profile, suspension: null }),
    'PUT /forum/profile': fields => (profile = fields),
    'GET /threads/similar': list([]),
    'POST /threads': fields => (asked = { ...thread, ...fields, isMine: true, replyCount: 0, authorStanding: 'new' })
  })
  await open('Forum')
  expect(screen.getByText('House rules')).toBeTruthy()
  await press('Read first')
  await settle()
  expect(screen.getByText('Guides from Ahon')).toBeTruthy()

  await press('Start a thread')
  await press('Join the forum')
  type('Title', 'Ipapakulong daw ako')
  await settle()
  expect(screen.getByText('This guide from Ahon may help')).toBeTruthy()
  await press('Post')
  expect(asked.title).toBe('Ipapakulong daw ako')
  expect(screen.getByText('New member')).toBeTruthy()
})

test('the crisis line opens inside the reply sheet, since iOS shows no modal over another', async () => {
  await asMember({ 'GET /threads/t1/view': { thread, replies: list([]) } })
  await open('Thread', { threadId: 't1' })
  await settle()
  await press('Write a reply')
  type('Your reply', 'Salamat po')
  await press('Crisis line')
  const [sheet, ...others] = screen.UNSAFE_getAllByType(Modal).filter(modal => modal.props.visible)
  expect(others).toEqual([])
  expect(within(sheet).getByRole('button', { name: '1553' })).toBeTruthy()
  await press('Back to my post')
  expect(screen.getByLabelText('Your reply').props.value).toBe('Salamat po')
})

test('a link opens only after its real site is named', async () => {
  const href = 'https://sec.gov.ph@example.com/loan'
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue().mockClear()
  await asMember({ 'GET /threads/t1/view': { thread, replies: list([{ ...reply, body: `Dito: ${href}` }]) } })
  await open('Thread', { threadId: 't1' })
  await settle()
  await press('example.com')
  expect(screen.getByText('Open example.com?')).toBeTruthy()
  expect(openURL).not.toHaveBeenCalled()
  await press('Open the site')
  expect(openURL).toHaveBeenCalledWith(href)
})

test('a moderator removes a reported post in one tap', async () => {
  const card = {
    targetType: 'reply', targetId: 'r1', threadId: 't1', threadTitle: thread.title, author, status: 'under_review', body: 'Pautang dito', reportedTexts: [], reportCount: 3, firstReportedAt: createdAt
  }
  const reasons = [{ reason: 'kapitbahay ko ito', count: 2 }, { reason: 'Spam', count: 1 }]
  const resolve = jest.fn(() => ({ actionId: 'a1' }))
  await renderApp({ user: { isModerator: true }, answers: { 'GET /reports': list([{ ...card, reasons }]), 'POST /reports/resolution': resolve } })
  await open('Moderation')
  await press('Remove')
  expect(resolve).toHaveBeenCalledWith({ targetType: 'reply', targetId: 'r1', status: 'upheld', reason: 'Spam' })
  expect(screen.getByRole('button', { name: 'Undo' })).toBeTruthy()
})
