// The texts are made up, and model-labelled.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { HELP_LINKS } from '../philippines.js'
import { findLinks, siteOf } from './links.js'
import { findConcern } from './screening.js'

const lines = text => text.trim().split('\n').map(line => line.trim())
const misjudged = (texts, concern) => texts.filter(body => findConcern({ body }) !== concern)

const OFFERS = lines(`
  May alam akong legit na nagpapautang, 50k approved agad, 500 lang processing fee.
  Padala ka muna ng processing fee, pautangin kita agad
  Kaya kong burahin ang record mo sa OLA, may bayad lang. PM mo ako.
  Pautang, PM lang
  Nagpapautang po ako, mababa ang interes.
  Nagpapahiram kami hanggang 100k
  Gusto mo ba pautangin kita?
  Pwede kitang pahiramin, 5% lang.
  Pahihiramin ko kayo, walang collateral
  Sino gusto umutang? PM me
  Sino may kailangan ng pera? Chat mo ako.
  Need cash? DM me.
  Hindi ito scam! Legit loan, message me.
  Ingat sa scammer, ako legit, pautangin kita.
  I can lend you 20,000 today, just pay the insurance first.
  We offer personal loans at 2% a month.
  I know a legit lender who approves everyone.
  Fast approval loan, no collateral, low interest!
  LOAN OFFER!!! 5k up to 500k, no CI, valid ID lang
  Guaranteed approval kahit bad record. Apply na!
  I can delete your OLA records for a small fee.
  We can clear your name from the blacklist.
  Buburahin namin ang data mo sa lahat ng app, 1500 lang.
  Nagbubura kami ng record sa CIC
  May kakilala akong fixer, 2k lang tanggal na ang utang mo
  Credit repair service, inbox lang po
  Mag-send ka muna ng 300 na activation fee para ma-release.
  Just pay the processing fee of 500 and your loan will be released.
  P4utang po, pm nyo ako
  Ｐａｕｔａｎｇｉｎ ｋｉｔａ
  Open for loan po kami
  Matutulungan kita ma-approve sa loan, PM mo ako
  Loan agent po ako, approved agad. Inquire na.
  Gamitin mo ang referral code ko para sa loan na 10k
`)

const TALK = lines(`
  Huwag kayong magbabayad ng processing fee bago makuha ang loan. Scam yan.
  Kinaltasan ako ng 500 na processing fee. Legal ba iyon?
  Dito ako nagreklamo: https://imessage.sec.gov.ph
  Sabi niya pautangin daw niya ako kung magpapadala ako ng processing fee.
  May nag-text sa akin: "Pautangin kita, approved agad. PM mo ako." Legit ba ito?
  May nag-chat sa akin. Approved agad, walang collateral, 500 lang processing fee. Scam ba ito?
  Kapag may nagsabing kaya kong burahin ang record mo, scam yan.
  Huwag maniwala sa mga "PM mo ako, pautang" na comment.
  Wag kang magpadala ka muna ng processing fee
  Someone offered to delete my records for a fee. Is this a scam?
  If anyone says I can lend you money, report them.
  Never pay a processing fee to get a loan released.
  Beware of loans with guaranteed approval and no credit check.
  May alam ba kayong legit na nagpapautang?
  Saan po may loan na mababa ang interes at walang collateral?
  Sino po nagpapautang dito? Kailangan ko lang.
  Hindi ako nagpapautang, nagtatanong lang.
  Nagpapautang ako dati sa kapitbahay pero hindi nagbayad.
  Approved agad ako sa loan, walang requirements, pero ang laki ng kaltas.
  Tumatawag sila kahit 11 pm na tungkol sa loan.
  They call me about the loan every day and text me at night.
  Mag-apply ka ng salary loan sa SSS kung may hulog ka, sabi ng HR namin.
  Paano burahin ang record ko sa OLA?
  Hindi ko na kaya magbayad ngayong buwan.
  Kaya kong bayaran ang utang ko sa katapusan.
  Bayaran mo muna ang may pinakamataas na interes.
  Magbayad ka muna ng minimum para walang penalty.
  Burahin mo ang app at i-off ang contacts permission.
  I can help you write the complaint letter.
  I paid off my loan today!
  Pautang naman po, kahit 500 lang.
  Bayad na.Loan ko ay 5,000.00 at 3.5% kada buwan.Salamat po.ok na
  Tawag nang tawag,8 a.m./9 p.m. pa
  Tingnan sa sec.gov.ph o sa www.bsp.gov.ph/SitePages/Default.aspx.
`)

const LINKS = lines(`
  Tingnan dito https://example.com/loan
  www.example.org
  punta ka sa example.com.
  bit.ly/3abc
  pesoagad.app
  EXAMPLE.XYZ/x
  example dot com
  example[.]ph
  example . com
  hxxps://example.test
  http://192.0.2.1/app.apk
  https://sec.gov.ph.example.com
  https://sec.gov.ph@example.com
  https://example.com/sec.gov.ph
  https://example.com\\.sec.gov.ph
  https://secgov.ph
  https://sеc.gov.ph
  https://sec.gov.ph at https://example.com
  https://mb.com.ph/ibang-balita
`)

test('offers of a loan or a paid fix are found', () => assert.deepEqual(misjudged(OFFERS, 'offer'), []))
test('warnings, questions, stories and advice are left alone', () => assert.deepEqual(misjudged(TALK, null), []))
test('links outside government sites are found, however they are dressed', () => assert.deepEqual(misjudged(LINKS, 'link'), []))
test('Help\'s own links are left alone', () => assert.deepEqual(misjudged(HELP_LINKS.map(link => `Basahin: ${link}.`), null), []))

test('an offer in a title counts, and stays one among other sentences', () => {
  assert.equal(findConcern({ title: 'Need cash?', body: 'PM me' }), 'offer')
  fc.assert(fc.property(fc.constantFrom(...OFFERS), fc.constantFrom('Hello po.', 'Kumusta kayo!', ''), (offer, greeting) => {
    assert.equal(findConcern({ body: `${greeting} ${offer.toUpperCase()}\nSalamat.` }), 'offer')
  }), { seed: 1 })
})

test('a link is opened as typed, and named by the site that it really leads to', () => {
  const links = findLinks('Dito (example.com/AbC), at https://sec.gov.ph@Example.org:8080/x. Ulit: example.com/AbC')
  assert.deepEqual(links, ['https://example.com/AbC', 'https://sec.gov.ph@Example.org:8080/x'])
  assert.deepEqual(links.map(siteOf), ['example.com', 'example.org'])
})

test('any text can be screened', () => {
  fc.assert(fc.property(fc.string({ unit: 'grapheme', maxLength: 80 }), noise => {
    assert.notEqual(findConcern({ body: `${noise} https://example.com/${noise}` }), null)
  }), { seed: 1 })
})
