// A short message to a lender who gets less than is due. Its language is the lender's, not the app's.
import { dayOfMonth, formatLongDay } from '../calendar.js'
import { formatMoney } from '../money.js'

const FILIPINO_MONTHS = 'Enero Pebrero Marso Abril Mayo Hunyo Hulyo Agosto Setyembre Oktubre Nobyembre Disyembre'.split(' ')

const WORDS = {
  en: {
    formatDay: formatLongDay,
    payday: 'my next payday',
    greeting: (lender, name) => `Good day, ${lender}.${name ? ` This is ${name}.` : ''}`,
    short: due => `I cannot pay the full ${due} on time.`,
    now: amount => `I can pay ${amount} now.`,
    allTheRest: (amount, day) => `I can pay the remaining ${amount} on ${day}.`,
    partOfTheRest: (amount, day) =>
      `I can pay ${amount} on ${day}, and will tell you then what I can do about the rest.`,
    noneOfTheRest: day => `I will write again by ${day}, to say what I can pay.`,
    request: 'Please hold any late charges meanwhile, and confirm in writing. Thank you.'
  },
  fil: {
    formatDay: day => `${FILIPINO_MONTHS[Number(day.slice(5, 7)) - 1]} ${dayOfMonth(day)}, ${day.slice(0, 4)}`,
    payday: 'sa susunod kong sweldo',
    greeting: (lender, name) => `Magandang araw po, ${lender}.${name ? ` Ako po si ${name}.` : ''}`,
    short: due => `Hindi ko po mababayaran nang buo ang ${due} sa due date.`,
    now: amount => `Kaya ko pong magbayad ng ${amount} ngayon.`,
    allTheRest: (amount, day) => `Mababayaran ko po ang natitirang ${amount} sa ${day}.`,
    partOfTheRest: (amount, day) =>
      `Makakapagbayad po ako ng ${amount} sa ${day}, at ipapaalam ko po noon ang kaya ko para sa natitira.`,
    noneOfTheRest: day =>
      `Magme-message po ako ulit pagdating ng ${day}, para sabihin kung magkano ang kaya ko.`,
    request: 'Sana po ay huwag munang patawan ng penalty, at paki-confirm po sa text o e-mail. Maraming salamat po.'
  }
}

export const MESSAGE_LANGUAGES = [{ value: 'en', label: 'English' }, { value: 'fil', label: 'Filipino' }]

/** How much of the `rest` may be promised for the next payday: no more than its budget can give. */
export const promisable = ({ rest, restAffordable = rest }) => Math.max(0, Math.min(rest, restAffordable))

function describeRest (words, figures) {
  const later = promisable(figures)
  const date = words.formatDay(figures.restOn)
  const day = figures.earnsDaily ? date : `${date}, ${words.payday}`
  if (later === 0) return words.noneOfTheRest(day)
  return (later === figures.rest ? words.allTheRest : words.partOfTheRest)(formatMoney(later), day)
}

/**
 * `figures` are `{ now, rest, restOn, restAffordable?, earnsDaily? }`: what is paid today, what is left, and the next
 * payday, which is only a date to one who earns by the day.
 */
export function writeLenderMessage (language, { lender, name, ...figures }) {
  const words = WORDS[language]
  return [
    words.greeting(lender, name),
    words.short(formatMoney(figures.now + figures.rest)),
    figures.now > 0 && words.now(formatMoney(figures.now)),
    describeRest(words, figures),
    words.request
  ].filter(Boolean).join(' ')
}
