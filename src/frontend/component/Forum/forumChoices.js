import { CATEGORIES } from '../../../shared/forum/constants.js'

export const categoryOf = value => CATEGORIES.find(category => category.value === value)

export const CATEGORY_FILTERS = [{ value: undefined, label: 'All' }, ...CATEGORIES]

export const VIEWS = [
  { value: 'latest', label: 'Latest activity', empty: ['No threads here yet.', 'Ask a question, or share what worked for you.'] },
  { value: 'newest', label: 'Newest', empty: ['No threads here yet.', 'Ask a question, or share what worked for you.'] },
  { value: 'unanswered', label: 'Unanswered', empty: ['Nobody is waiting for a reply.', 'New questions show here until someone answers.'] },
  { value: 'mine', label: 'Mine', empty: ['You have not posted here yet.', 'Threads that you write or answer are kept here.'] },
  { value: 'saved', label: 'Saved', empty: ['Nothing saved here yet.', 'Tap the bookmark on a thread to keep it and hear of its replies.'] }
]
