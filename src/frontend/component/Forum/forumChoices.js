import { msg } from '@lingui/core/macro'

export const CATEGORIES = [
  { value: 'ask', label: msg({ message: 'Ask', context: 'forum category' }), hint: msg`A question for other borrowers` },
  { value: 'experience', label: msg`Experience`, hint: msg`What happened to you` },
  { value: 'lender_talk', label: msg`Lender talk`, hint: msg`About a lender or loan app` },
  { value: 'tips', label: msg`Tips`, hint: msg`Something that worked` }
]

export const categoryOf = value => CATEGORIES.find(category => category.value === value)

export const CATEGORY_FILTERS = [{ value: undefined, label: msg`All` }, ...CATEGORIES]

const NO_THREADS = [msg`No threads here yet.`, msg`Ask a question, or share what worked for you.`]

export const VIEWS = [
  { value: 'latest', label: msg`Latest activity`, empty: NO_THREADS },
  { value: 'newest', label: msg`Newest`, empty: NO_THREADS },
  {
    value: 'unanswered',
    label: msg`Unanswered`,
    empty: [msg`Nobody is waiting for a reply.`, msg`New questions show here until someone answers.`]
  },
  {
    value: 'mine',
    label: msg`Mine`,
    empty: [msg`You have not posted here yet.`, msg`Threads that you write or answer are kept here.`]
  },
  {
    value: 'saved',
    label: msg({ message: 'Saved', context: 'forum threads that were bookmarked' }),
    empty: [msg`Nothing saved here yet.`, msg`Tap the bookmark on a thread to keep it and hear of its replies.`]
  }
]
