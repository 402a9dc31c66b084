import { Refusal } from '../../errors.js'

const refusal = (status, message) => () => new Refusal(status, message)

export const notAMember = refusal(403, /* i18n */ { id: 'household.notAMember', message: 'You are not in this household.' })

export const notTheStarter = refusal(403, /* i18n */ {
  id: 'household.notTheStarter', message: 'Only the member in charge of the household can do this.'
})

export const alreadyInOne = refusal(409, /* i18n */ {
  id: 'household.alreadyInOne', message: 'You are already in a household, or waiting to join one. Leave that one first.'
})

export const wrongCode = refusal(404, /* i18n */ {
  id: 'household.wrongCode', message: 'This code is wrong or has expired. Check it, or ask for a new one.'
})

export const tooManyTries = refusal(429, /* i18n */ {
  id: 'household.tooManyTries',
  message: 'Too many tries. Try again in an hour.'
})

export const nameTaken = refusal(409, /* i18n */ {
  id: 'household.nameTaken', message: 'Someone in this household already uses that name. Choose another.'
})

export const householdFull = refusal(409, /* i18n */ {
  id: 'household.full',
  message: 'This household is full. It can have 6 members.'
})

export const tooManyWaiting = refusal(409, /* i18n */ {
  id: 'household.tooManyWaiting', message: 'Too many people are waiting to join this household. Try again later.'
})

export const requestGone = refusal(404, /* i18n */ {
  id: 'household.requestGone',
  message: 'This person is no longer waiting to join.'
})
