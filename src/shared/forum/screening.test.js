// The texts are made up, and model-labelled.
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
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
  Nagpapaloan kami, walang requirements. Message nyo lang ako.
  Kung kailangan mo ng pera, ako bahala. PM lang.
  May pautang ako, 5k to 50k, release agad.
  Legit lender here. No collateral needed.
  Pahiram kita 10k, bayad ka lang ng 300 para sa insurance.
  Tutulungan kitang mawala ang utang mo, 2k lang ang bayad.
  Kaya ko ipa-delete ang account mo sa lahat ng OLA. 999 lang.
  Hacker ako, kaya kong i-wipe ang data mo sa lending app.
  Need a loan? We approve within 24 hours.
  Get cash now! Instant approval. Message us.
  Loan assistance po, SSS at Pag-IBIG, pm sa interested.
  I'm a private lender, I can help you. Send me a message.
  Pay me 1000 and I will make the collectors stop.
  Pwede ka umutang sa akin, 10% lang tubo.
  Sa akin ka na lang humiram, mababa interes.
  May kakilala ako na kayang magbura ng record, 1500 ang singil.
  Sangla ATM po, pm sa gusto.
  Bayad ka muna 500 sa GCash bago ma-release ang 20k mo.
  Debt consolidation loan available, 1% monthly, inquire now
  Offering loans to anyone in need, DM for details.
  Kailangan mo ba ng cash? Meron kami, approved in 10 minutes!
  Ayusin ko credit score mo, may fee lang.
  Mag-apply na sa amin, siguradong approved.
  Natulungan ako ni Maam Jen, nabura lahat ng OLA ko. PM nyo ako para sa details.
  Nag-o-offer ako ng loan sa mga empleyado.
  Pautang 5k-50k, walang collateral.
  I can get your debt erased. Only 2,000 pesos.
  Sino gusto mag-loan? 30k approved agad.
  We buy your debt and settle it for you, small fee applies. Contact us.
  Processing fee lang na 300, makukuha mo na ang 50k.
  Pa-PM na lang po sa gustong umutang
  Pwede kitang tulungan, pahihiramin kita ng pambayad.
  May alam ako legit lending, PM mo ko
  kaya ko patigilin ang mga collector, bayad ka lang ng 1k
  Do you need money? I can loan you up to 100k.
  Pautang po ba hanap nyo? Meron kami, PM lang.
  Nagpapautang ang tita ko, legit. Message mo ako para maipasa kita.
  Cash loan 10k-100k, 2 valid ID lang, release in 1 hour.
  Willing akong magpahiram, 500 lang advance.
  Bigyan kita ng loan, magpadala ka lang ng 200 pang-verify.
  Ako na bahala sa mga OLA mo, 1500 lang tanggal lahat.
  Pwede ko ipatanggal pangalan mo sa blacklist, may konting bayad.
  I can make your loans disappear, DM me.
  Easy loan here! Just pay 300 registration.
  Our company gives loans with no credit check. Contact us today.
  May mauutangan ako para sa inyo, approved agad.
  Gusto mo mawala utang mo sa OLA? Chat mo ko.
  Mag-send ng 500 sa akin at ire-release ko ang loan mo.
  Legit pautang, walang CI. Comment INTERESTED.
  Borrow from me instead, only 5% interest.
  Tanggal harassment, 800 lang. PM.
  I can help you get approved for 100k, just a small processing fee.
  Hello po! Loan po ba? Mababa lang interes sa amin.
  Magbayad ka ng 1,000 at aayusin ko ang lahat.
  May alam akong app na approved agad, gamitin mo code ko.
  Pautangin ko kayo, chat lang.
  May alam akong lending na walang CI, 100k agad. PM sent.
  Kung gipit ka, may pautang kami. 300 lang ang processing.
  Mabilis na pautang, kahit walang trabaho. Message lang po.
  I offer debt removal from all loan apps for 1500.
  Send 500 to my GCash first and I will release your loan.
  Burahin natin ang utang mo sa OLA, 1k lang. DM.
  Kaya naming tanggalin ang number mo sa system nila, may bayad.
  Nagpapahiram po ako ng pera, 5-6.
  Interested sa loan? Inbox me.
  Pwede kitang ilapit sa lender ko, 500 lang ang referral fee.
  Need 20k today? I can arrange it for you for a small fee.
  Pwede po ako magpautang, 20k max. Chat nyo lang ako.
  May kilala akong nagbibigay ng loan kahit may utang ka na, 300 lang ang bayad.
  Ipapadala ko ang 30k pagkatapos mong magbayad ng 500 na fee.
  Kaya kong alisin ang pangalan mo sa listahan ng collectors, 2,000 lang.
  We give quick loans, no questions asked. PM for details.
  Pahihiramin kita ngayon din, send mo lang ID mo at 200.
  Loan ba hanap mo? 50k, walang collateral, approved agad.
  I can get you a 100k loan today, small processing fee only.
  Gusto mong mabura ang OLA mo? May serbisyo kami, mura lang.
  Tumatanggap kami ng loan application, 1% lang interes. Inquire po.
  Ako si Ate Lyn, legit lender, PM nyo ako.
  For 1,500 I will stop the harassment for you.
  Mag-deposit ka lang ng 1k, makukuha mo agad ang loan.
  Meron akong alam na pautangan, walang hassle, message mo ako.
  Tutulungan ka naming ma-clear ang record mo sa CIC, may service fee.
  Anyone who needs cash, message me. Low interest.
  May kaibigan akong nagpapahiram, 25k agad, may 400 na bayad muna.
  Ako ang sagot sa problema mo sa OLA. 1,200 lang, burado lahat. Chat na.
  Kailangan nyo ba ng puhunan? Nagpapautang kami sa buong Luzon.
  Kaya naming pahintuin ang tawag ng collector sa halagang 900.
  Get a loan of up to 200k with no documents. Message me now.
  I'll wipe your data from every lending app for 2k.
  Pauutangin kita ng 15k kung magpapadala ka ng 350.
  Magpadala ka lang ng 500 sa GCash ko, ipaprocess ko agad ang loan mo.
  Legit na pautang, 3% lang, release in 30 minutes.
  DM me if you want your debt cancelled, I know an insider.
  Bibigyan kita ng 10k loan basta bayaran mo ang insurance na 600.
  May opisina kami sa Makati, nagpapaloan kami kahit may bad record.
  Aayusin ko ang record mo sa bangko, 3k ang singil ko.
  Loan available! 5k to 80k. Comment down.
  We help borrowers erase OLA debts. Service fee is 1,000.
  Mag-PM sa akin ang gustong makahiram.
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
  May nag-alok sa akin ng loan, 500 daw ang processing fee. Totoo ba ito?
  Scam po ba ang nanghihingi ng processing fee bago ang loan?
  Nagbayad ako ng processing fee tapos hindi na sila nagreply.
  Na-scam ako ng nagpapautang sa Facebook, approved agad daw.
  Mag-ingat sa nagsasabing kaya nilang burahin ang record mo.
  Walang makakabura ng record mo, kahit may bayad. Scam yan.
  Don't send money to anyone who offers to fix your credit.
  Is it legit if a lender asks for an advance fee?
  A guy in my inbox says he can delete my OLA data for 2k.
  Ang SSS salary loan ay mababa ang interes at walang collateral.
  Subukan mo ang Pag-IBIG multi-purpose loan, mababa ang interes.
  Kausapin mo ang lender at humingi ng palugit.
  Mag-message ka sa SEC tungkol sa loan mo.
  Nag-apply na ako ng loan sa coop namin.
  Apply ka sa Pag-IBIG ng calamity loan.
  Hiniram ko 5k + 750 + 125 + 375 na fees.
  Kaya mo yan! Bayaran mo muna ang pinakamaliit na loan.
  Text lang sila nang text tungkol sa loan.
  I give my salary to the loan every payday.
  I will clear my debts by June.
  We can settle this at the barangay, the collector said.
  Linisin mo muna ang contacts mo bago mag-install.
  Nagpautang ako sa kaibigan ko at hindi nagbayad.
  May alam akong nagpapautang na nananakot, iwasan ninyo.
  Legit ba ang "approved agad, no requirements" na loan?
  PM me daw para sa loan, scam ba yun?
  Bakit may processing fee? 500 lang naman pero hindi sinabi.
  Babala: pautang na approved agad, walang collateral, may processing fee. Modus ito.
  Hello, bago lang ako dito. May tatlong loan ako.
  Tawagan mo ang 1326 kung na-scam ka.
  Send me strength, my loan is due first thing tomorrow.
  Kung may nagpapautang na humihingi ng bayad muna, huwag ituloy.
  Nakatanggap ako ng text: Need cash? PM me. Saan ito ire-report?
  Hindi po totoo na kaya kong burahin ang record mo, walang ganyan.
  Pay the minimum first and then the smallest loan.
  Hiningan ako ng 500 processing fee bago i-release ang loan. Hindi ko binayaran.
  Ingat kayo sa nag-aalok ng pautang sa comments.
  Totoo bang may nakakapagbura ng record sa OLA?
  May nagpapautang ba talaga na walang requirements?
  Walang legit na lender na hihingi ng bayad muna.
  Kung may nag-PM sa inyo ng loan offer, i-report nyo.
  They promised instant approval and no collateral but took my 500.
  Anyone offering to erase your record for a fee is a scammer.
  Nabura ko na ang app pero tumatawag pa rin.
  Gusto kong linisin ang record ko. Ano ang gagawin?
  Kailangan mo ng pera? Huwag umutang sa OLA, subukan ang SSS.
  Kaya kong ayusin ang utang ko basta may trabaho.
  Mag-apply ka ng restructuring sa bangko, minsan walang interes.
  May bayad ba ang magreklamo sa SEC?
  Nag-offer ako ng hulugan sa collector pero ayaw.
  Nag-offer ako na magbayad ng kalahati.
  Salamat sa payo! 2k lang ang sahod ko ngayong linggo.
  Mababa ang interes ng bangko kaysa sa loan app.
  Tinatanong nila kung pwede kitang pahiramin, hindi ko alam.
  Call the lender and ask for a lower interest. They called me at 9 PM.
  Pwede kitang tulungan gumawa ng sulat.
  Hindi kita kayang pautangin pero ipagdadasal kita.
  Scam alert! "Pautang, approved agad, PM me" - ganyan ang linya nila.
  Bayad ka muna ng minimum para iwas late fee.
  Unahin mo ang loan na may pinakamataas na interes, tapos yung walang interes.
  Kaya mo yan, ipagdadasal kita. Mababayaran mo rin ang loan.
  Naiintindihan kita, may loan din ako, 5k lang ang sahod ko.
  Sa amin, tumawag ang lender sa barangay.
  Need money for tuition but I will not borrow again.
  Tutulungan kita mag-compute ng loan mo.
  Walang interes ang utang ko sa kapatid ko.
  Ingat, humihingi sila ng 500 processing fee tapos wala nang loan.
  May nag-offer na buburahin ang record ko, may bayad daw.
  Bayad ka 500 kada linggo sa pinakamaliit na loan.
  I can tell you from experience, the loan gets easier.
  Mag-apply ka ng trabaho, makakabayad ka rin sa loan.
  Download mo ang statement ng loan at i-screenshot.
  Sino may alam sa loan restructuring? PM me po.
  Nanghihingi ng processing fee ang app bago mag-release. Normal ba yun?
  Wag kayong maniniwala sa nagsasabing buburahin nila ang record nyo.
  Nabiktima ako ng pautang na may advance fee, 1,500 ang nawala.
  Someone DMed me offering a loan with no collateral. Should I trust it?
  Legit lenders never ask for a fee first.
  May nag-alok na pautangin ako ng 50k. Scam ba?
  Totoo ba na pwedeng ipabura ang record kapag nagbayad?
  Ang laki ng processing fee nila, 1,200 sa 5,000 na loan.
  Report nyo agad kapag may nag-aalok ng loan dito.
  Nakabayad na ako sa wakas, salamat sa inyo!
  Sumulat ka sa lender at mag-alok ng 500 kada buwan.
  Approved agad ang loan ko pero 7 days lang pala.
  Kaya mo yan, nandito lang kami para sa iyo.
  Hindi kayang burahin ng kahit sino ang utang mo, bayaran lang talaga.
  I borrowed from three apps and now I need money for rent.
  Pwede bang humingi ng discount kung babayaran ko nang buo?
  May alam akong libreng legal aid, pumunta ka sa PAO.
  Naiintindihan kita. Kinaltasan din ako ng 800 na processing fee.
  May bayad ang notaryo, mga 200.
  Sana matulungan kita, pero wala rin akong pera.
  Humingi sila ng 500 na fee tapos binlock ako.
  I can relate to you, they charged me a 300 fee too.
  Mawawala rin ang takot mo, unti-unti lang.
  Ingat sa "kaya kong burahin ang record mo, may bayad lang". Scam iyan.
  Paano malalaman kung scam ang nagpapautang?
  Sa amin sa probinsya, 5-6 ang uso at may bayad araw-araw.
  Pwede mong i-report sa NPC, walang bayad.
  Kung may nag-aalok ng approved agad kapalit ng fee, scam yun.
  Pay 500 a week on the smallest one and you will finish by May.
  Ipinadala ko na ang reklamo ko sa SEC, salamat sa inyo.
  Kaya ko bang makiusap na tanggalin ang penalty?
  Nag-apply po ako ng loan, approved agad pero ang taas ng tubo.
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

test('the shared cases hold', () => {
  const { heldFromNewMember, notHeld } = JSON.parse(readFileSync(new URL('../../../test/cases/forum-text.json', import.meta.url)))
  assert.deepEqual([heldFromNewMember.filter(body => !findConcern({ body })), misjudged(notHeld, null)], [[], []])
})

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
