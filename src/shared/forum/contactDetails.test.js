import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import fc from 'fast-check'
import { findContactDetails, removeSpans } from './contactDetails.js'

// Every number and address here is made up.
const BLOCKED = {
  'mobile numbers': [
    'text me 09170000123', '0917-000-0123 po', '+63 917 000 0123', '639170000123', 'tawag sa 9170000123', '917 000 0123',
    '0895 000 0123', '0817 000 0123', '+63 (0) 917 000 0123', '0063 917 000 0123', 'wa.me/639170000123', '0917 500 1000',
    'call09170000123lang', 'ko09170000123', 'ref 09170000123', '₱500 09170000123', 'viber 9170000123 o 500',
    'GCash account no. 9170000123', 'Maya acct # 917 000 0123', 'account no. 639170000123', 'cp ko 920 500 1000', '+63 920 500 1000',
    'Need a loan? 917 000 0123', 'pa-order 9170000123', 'text 920 900 5000'
  ],
  'any separator': [
    '0917.000.0123', '0 9 1 7 0 0 0 0 1 2 3', '0917/000/0123', '0917,000,0123', '0917_000_0123', '0917 - 000 - 0123',
    '0917\n000\n0123', '0917🌸000🌸0123', '09-17-00-00-123', '09.17.10.20.123', '0917 dash 000 dash 0123', '0917x000x0123', '(0917) 0000123',
    '0917          000          0123', '0917 tapos 000 tapos 0123'
  ],
  'disguised digits': [
    'O917 OOO O123', '09l7 ooo ol23', '０９１７００００１２３', '0917\u200b000\u200b0123', '𝟎𝟗𝟏𝟕𝟎𝟎𝟎𝟎𝟏𝟐𝟑', '⓪⑨①⑦⓪⓪⓪⓪①②③', '٠٩١٧٠٠٠٠١٢٣', '\u041e917 000 \u041e123',
    [...'09170000123'].map(digit => `${digit}\ufe0f\u20e3`).join(''),
    'zero nine one seven 000 0123', 'sero siyam isa pito 000 0123'
  ],
  'numbers read aloud or in parts': [
    '0917 triple zero 0123', 'zero nine seventeen, triple zero, zero one twenty three', 'zeronineoneseven0000123', 'sero nuybe uno syete 000 0123',
    'O92B 555 O1S3', 'una 0917 sunod 000 dulo 0123', 'account ko text mo 9170000123'
  ],
  'landlines and numbers abroad': [
    '(02) 8000 0123', '(032) 000-0123', '02-8000-0123', '+63 2 8000 0123', 'tawag sa 8000-0123', 'tawag po kayo 8000-0123', '1-800-10-000-0123',
    'landline nila 8123 4567', 'numero ng opisina 723-4567', 'ito sila 8123-4567',
    '+971 50 000 0123', '+1 (415) 555-0123', '415-555-0123', '+85260000123', '00966 50 000 0123', '+65 6000 0123'
  ],
  'e-mail addresses': [
    'juan@example.com', 'JUAN.cruz+utang@example.com.ph', 'juan @ example.com', 'juan (at) example (dot) com', 'juan[at]example[.]org',
    'juan at gmail dot com', 'juan at gmail.com', 'juan at example dot com', 'juan＠example．com', 'juan@gmail', 'juan@example . com',
    'juan_88 at yahoo', 'email ko juan at example.com', 'niño@example.museum', 'j u a n @ g m a i l . c o m', 'juan@example,com',
    'email ko juan88 sa gmail', 'juan.cruz sa gmail', 'email ko bunso.ganda sa gmail', 'bunso.ganda at gmail', 'bunso.ganda at example.com',
    'bunso @example.com.ph', 'bunso @example.net', 'bunso @example.co.uk'
  ],
  'addresses with a plain "at" and any domain': [
    'juan at example.com', 'pm lang, MariaSantos at unknown-domain.com.ph', 'jdelacruz at example.net po', 'mary-jane at example.org', 'bunso88 at example.store',
    'contact me at bunso at example.com', 'kontakin nyo ako sa bunso at example.com', 'bunso at examplemail.com', 'bunso at live.com', 'bunso at yahoo.co.uk'
  ],
  'links to a profile or chat': [
    'add mo ako fb.com/juan.example', 'https://www.facebook.com/profile.php?id=100000000000123', 'm.facebook.com/juan.example/', 'FB.ME/JuanExample',
    'https://web.facebook.com/share/1AbCdEf/', 'm.me/juanexample', '(t.me/juan_example)', 'https://t.me/+AbCdEf', 'wa.me/message/ABCDEF', 'wa.me/97150000012',
    'chat.whatsapp.com/AbCdEf', 'viber://chat?number=%2B639170000123', 'https://invite.viber.com/?g2=AbCd', 'vb.me/juanexample', 'messenger.com/t/juanexample',
    'instagram.com/juan.example', 'tiktok.com/@juanexample', 'vt.tiktok.com/ZSabc/', 'x.com/juanexample', 'youtube.com/@juanexample', 'signal.me/#eu/abc',
    'fb dot com slash juanexample', 't . me / juanexample', 'fb(.)com/juanexample', 'ｔ．ｍｅ／juanexample', 'pm:m.me/helpful.juan'
  ]
}

const DOUBTFUL = {
  'bunso at example.com': 'bunso at example.com',
  'I spoke to Mark at example.com': 'Mark at example.com',
  'Nagtext sila.Pati sa yahoo ko': 'sila.Pati sa yahoo',
  'sobrang hirap.trabaho at bahay.online selling na lang': 'hirap.trabaho at bahay.online',
  'Tama ka @Alon.Online lahat sila': 'ka @Alon.Online',
  'telegram @juan_example po': '@juan_example',
  'IG ko juan.example salamat': 'juan.example',
  'fb ko: Juan Example': 'Juan Example',
  'my Facebook name is Juan Example': 'Juan Example',
  'sali kayo facebook.com/groups/123abc.': 'facebook.com/groups/123abc'
}

const ALLOWED = {
  amounts: [
    'bumaba from 8750-4325', 'dalawang 950 at tatlong 1200', 'twenty five hundred, nine fifty, one twenty',
    'utang ko ₱15,000.00', 'naging 9,171,234.00 na', '91,712,345.00', 'hulog ko 1500 2000 2500', 'mga 5000-10000 lang', '8000-9000 kada buwan',
    '950 950 1000', '900, 1000, 500', '500 o 950 1000 200', '5000 + 1500 + 2000', '+1500 2000 2500', '2 kilo @ 52.50', '950.50 12345', 'P917 P123 P4567',
    'tawag sa 8000-9000', '6390 1500 2000', '9500 9500 50', 'hulog 925 925 1850', '9999 1250 75',
    '985, 1241, 763', '923+1245+678', '9251\n3176\n81', '952 tapos 1234 tapos 567', 'tubo +15% 2026-2027',
    '925 × 12 = 11100', '9850 - 1275 = 8575', '(975 + 125) x 3 = 3300', '9125/25 = 365 + 12', 'dagdag +1250, +3175, +425'
  ],
  dates: ['due sa 2027-01-15', '09/15/2026 ang due', '09/15/2026 500', '09-15-26 15000', '2025-2026 pa ito', '09/15 - 10/15 500', '03/20/2026 09:30', '9/15/2026 750', 'tumawag sa 2025-2026',
    '9-10 9-25 10-10', '03-25, 04-10, 04-25'],
  references: [
    'O.R. # 9123456780', 'Ang loan account number ko po sa Tala ay 9123456780',
    'SEC no. CS201825672', 'reg. 2021090025243-01', 'ref no. 1009 876 543210', 'ref no. 9012345678', '9012 345 678901', 'TIN 123-456-789-000', 'RA 11765 at MC 18',
    'Loan no. 9012345678', 'ticket #9012345678', 'ang ref ko po ay 9012345678', 'confirmation code 9012345678', 'policy no. 0212345678',
    'acct # 9012345678', 'account number ko sa loan ay 0321234567', 'account number 8123 4567'
  ],
  'ordinary talk': [
    '5-6 ang inutangan ko, 15/30 ang sweldo', 'tumawag sa 1553 o 911', 'bayad at interes, dot com daw sila', 'file at privacy.gov.ph',
    'facebook at gmail ko', 'bili @ palengke. Mura doon', 'salamat @MatatagNarra42', 'loooooooooool', '1 2 3 4 5 6 7 8 9 10 11 12', '',
    'punta sa sec.gov.ph at bsp.gov.ph', 'nag-email ako at gmail ang gamit nila', 'Salamat @Maya. Me too', 'nag-login sa gmail.com',
    'utang at interes', 'si Juan at Maria', 'bigas @52.50/kilo', '@AteLola tama ka', 'bayad ni Juan at ako. Me too', 'until 8 p.m. Me/my wife will pay',
    'pinost nila sa fb ko ang utang', 'my facebook is hacked', 'Messenger: puro banta', 'tinawagan ako sa viber at telegram',
    'Salamat @Maya. PH law ba ito?', 'My email address at Gmail was leaked', 'They contact me daily at outlook', 'noong Jan5 sa Gmail ko',
    'Ana at Mark.co-maker ko sila', 'I can’t.Me/my husband lost our jobs'
  ],
  'phones and masked numbers': ['Oppo A15 at Gmail lang gamit ko', 'galing sa 0917-***-0123', '+63917xxx0123'],
  'sites that are nobody’s profile': [
    'I complained at sec.gov.ph', 'look at cashalo.com', 'I borrowed at cashalo.com', 'nag-apply at cashalo.com', 'contact support at cashalo.com',
    'reklamo kay Juan at sec.gov.ph', 'https://imessage.sec.gov.ph/report', 'nasa facebook.com sila', 'facebook.com/help/1234', 'facebook.com/tiktok.com',
    'email Cashalo at cashalo.com', 'email SEC at sec.gov.ph', 'netflix.com/account', 'cashmart.me/loans', 'youtube.com/watch?v=abc'
  ]
}

for (const [kind, texts] of Object.entries(BLOCKED)) {
  test(`finds ${kind}`, () => assert.deepEqual(texts.filter(text => findContactDetails(text).sure.length !== 1), []))
}

for (const [kind, texts] of Object.entries(ALLOWED)) {
  test(`lets ${kind} pass`, () => assert.deepEqual(texts.filter(text => Object.values(findContactDetails(text)).flat().length > 0), []))
}

test('the worked texts are blocked or let pass', () => {
  for (const file of ['contact-details.json', 'forum-text.json']) {
    const { blocked, allowed } = JSON.parse(readFileSync(new URL(`../../../test/cases/${file}`, import.meta.url)))
    const isBlocked = text => findContactDetails(text).sure.length > 0
    assert.deepEqual([blocked.filter(text => !isBlocked(text)), allowed.filter(isBlocked)], [[], []])
  }
})

test('what could be an address or ordinary words is pointed at, and not blocked', () => {
  for (const [text, doubtful] of Object.entries(DOUBTFUL)) {
    const { sure, possible } = findContactDetails(text)
    assert.deepEqual([sure, possible.map(({ start, end }) => text.slice(start, end))], [[], [doubtful]], text)
  }
})

test('a link is removed whole, and the sentence keeps its punctuation', () => {
  const text = 'PM (https://www.facebook.com/juan.example?mibextid=AbC), o wa.me/639170000123.'
  assert.equal(removeSpans(text, findContactDetails(text).sure), 'PM ([removed]), o [removed].')
})

test('points into the text as it was typed', () => {
  const text = 'ﬁrst 🌸 (02) 8000 0123, ０９１７\u200b000 0123 o Juan@Example.com.'
  const spans = findContactDetails(text).sure
  assert.deepEqual(spans.map(({ start, end }) => text.slice(start, end)), ['(02) 8000 0123', '０９１７\u200b000 0123', 'Juan@Example.com'])
  assert.equal(removeSpans(text, spans), 'ﬁrst 🌸 [removed], [removed] o [removed].')
})

test('finds any mobile number with any one separator, and removing it leaves a clean text', () => {
  const number = fc.stringMatching(/^(0|\+63)9\d{9}$/)
  const separator = fc.constantFrom('', ' ', '-', '.', ' - ', '*', '_', '~', '\u200b', '🙂')
  fc.assert(fc.property(number, separator, (digits, between) => {
    const text = `text mo ako ${[digits.slice(0, -7), digits.slice(-7, -4), digits.slice(-4)].join(between)} salamat`
    assert.equal(removeSpans(text, findContactDetails(text).sure), 'text mo ako [removed] salamat')
  }), { seed: 5, numRuns: 500 })
})

test('gives ordered spans inside any text', () => {
  const piece = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('0917', '0000123', '@', 'a.com', ' at ', '+', 't.me/'))
  fc.assert(fc.property(fc.array(piece), pieces => {
    const text = pieces.join('')
    const offsets = [0, ...findContactDetails(text).sure.flatMap(({ start, end }) => [start, end]), text.length]
    assert.deepEqual(offsets, [...offsets].sort((left, right) => left - right))
  }), { seed: 5 })
})
