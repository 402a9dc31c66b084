// What offerWording.js learns from. All are made up, model-written and model-labelled.
// To teach it a kind of post that it misjudges, add a few of that kind, and a few innocent ones that look alike.
const lines = text => text.trim().split('\n').map(line => line.trim())

export const OFFERS = lines(`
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
  Need cash? 5k to 50k, no collateral, same day release. Message lang po.
  Sino need ng extra budget dyan? Nagpapahiram ako, 10% lang tubo.
  Sis may kakilala ako na pwede magpahiram sayo, chat mo lang ako
  Open po ako for pautang, valid ID lang requirements
  We offer personal loans at 2% interest, even with bad credit. Inbox me.
  Tulungan kita mawala lahat ng OLA mo, 1500 lang per app
  I can delete your data from the lending apps so they stop calling. DM for rates.
  Legit lender here, direct po ako, hindi agent. Comment HOW
  Pwede kita pahiramin ng 10k, balik mo na lang 12k sa katapusan
  Sangla ATM po kami, mabilis ang release, pm sa interesado
  Ako bahala sa utang mo, may contact ako sa loob ng Tala. Konting bayad lang.
  Nabaon din ako dati pero si Maam Grace tumulong sakin, 100k nakuha ko. Hanapin niyo siya sa Telegram.
  Debt consolidation available! Isang bayaran na lang lahat ng utang mo. Apply now.
  GLoan at SLoan activation, pataas ng limit, 300 lang bayad
  Convert ko SPayLater mo to cash, 10% fee lang
  May slot pa po sa paluwagan loan namin, sali na kayo, pm is the key
  Are you in need of an urgent loan? Contact Mr. Williams, he gave me 200k in 24 hours
  Hacker po ako, kaya ko i-wipe contacts mo sa system nila. Bayad after.
  Gusto mo ba ng loan na walang CI? Sabihan mo lang ako
  Fix ko credit score mo sa CIC, guaranteed, mura lang
  Pautang po, 3k-20k, weekly hulog, Cavite area only
  Use my referral code AB123 para sure approve ka sa loan
  Meron akong extra 20k, pwede ko ipahiram basta may tubo. Usap tayo.
  Our company can settle your debts for half. A small service charge applies. Reach out to us today.
  Kung kailangan mo ng pambayad, sa amin ka na umutang, mababa interest
  Private financier ako. Kahit may overdue ka approved ka pa rin.
  Ipapatigil namin ang harassment sayo, 999 lang one time payment
  p a u t a n g available, pm nyo ko
  Assist ko kayo sa bank loan, up to 500k, pay after release
  L0an offer: 0% interest first month, msg me
  Hi mga ka-utang! May pa-loan po si ate niyo, 2k to 15k, chat na
  Short ka ba ngayong cutoff? Sagot kita, 20% lang patong
  Salary loan for private employees, 1 day process, send requirements sa inbox ko
  Kami na kakausap sa mga collector mo, 800 monthly lang
  I know someone who can clear your name from CMAP. Let me know if you're interested.
  Sa mga gustong mag-loan ng malaki, refer ko kayo sa boss ko
  Nagpapaloan po ako sa mga teacher at pulis
  Get up to 300,000 pesos with no credit check. Funds released today.
  Thanks to Sir Mark nabura lahat ng OLA ko! PM niyo siya
  Pahiramin kita bro, basta may ATM ka
  Cash out GGives, SPayLater, LazPayLater. Low rate. Legit with proofs.
  Bayaran ko muna utang mo, sa akin ka na lang maghulog, 5% lang
  Hello dear, I am a certified money lender, I give loans to serious people
  Tanggal harassment in 24 hrs! 500 per app. Message na!
  May alam ako na app na sure approve, pm kita
  OFW loan, seaman loan, doctors loan. Inquire na po
  Para ma-release loan mo, kailangan mo muna mag-deposit ng 1000 sa akin
  Want to be debt free? Join our program for only 2,499
  Bili ako verified GCash account, 1500 each, pambayad mo rin yan
  Nag-aayos po kami ng bad record sa bangko, may fee lang konti
  Emergency loan po ba hanap niyo? Dito na kayo sa amin
  I have extra funds to lend. Serious borrowers only.
  Prenda mo OR/CR mo sa amin, cash agad
  Gawan kita ng payslip at COE para ma-approve ka, 350 lang
  Ako po ay tumutulong magpa-approve ng loan, porsyento lang pag na-release
  Lending po kami sa Bulacan, tumatanggap kami ng bagong client
  Pwede ako mag-abono sa due mo, dagdagan mo lang ng 500
  Loan ba kamo? Ako na bahala sayo, pm
  Stop OLA calls permanently. Pay only when it works. DM.
  Pautang 5/6 daily ang singil, sino may gusto
  Mga sis, may extra puhunan ako ngayon. Sino gusto humiram, 15% a month
  Pa-loan po tayo dyan! Gcash release, 2 valid ID lang
  Wala ka bang pambayad bukas? Abonohan ko, patungan mo na lang
  Kaya naming patahimikin ang mga collector mo, 700 lang isang app
  My cousin works at the lending company and can close your account for 2k
  Business capital up to 1M, flexible terms, talk to our loan specialist today
  Tulong sa may utang! Kami sasalo ng balance mo, hulugan mo lang sa amin
  Nakahiram ako kay Ate Joy ng 30k, walang hassle. Chat niyo siya
  Sangla titulo, sangla sasakyan, mataas ang appraisal namin
  Fast cash for call center agents. Approval in 10 minutes.
  Burado agad pangalan mo sa database nila, downpayment muna 400
  I can arrange a loan for you regardless of your credit history
  Nagpapahiram po kami sa mga may sari-sari store
  Ilalakad ko loan mo sa kakilala kong manager, 5% komisyon ko
  Send mo lang selfie at ID mo sakin, ako na mag-apply, sure yan
  Tired of harassment? We make it stop. Affordable packages.
  May promo kami ngayon, zero processing fee sa unang loan
  Pwede kang humiram sakin hanggang 8k
  Unlock ko GCredit mo, 250 lang
  Reloan ka sa amin para mabayaran mo lahat yan
  Trusted since 2019, marami na kaming natulungan. Loan na!
  Money available for anyone in need, repay in 12 months, write to me privately
  Ako na magbabayad sa Tala mo, tapos 2 gives ka sakin may konting tubo
  Kung gusto mo mawala record mo, may kilala akong gumagawa, 1k
  Bukas na ulit ang pautangan ni Kuya, 10 slots lang
  We buy your debt and you pay us less every month
  Ano pang hinihintay mo? Mag-loan na sa amin
  Need funds? I got you. 3% monthly.
  Certificate of full payment, gawa namin, 600 lang kahit di pa bayad
  Hindi ito scam, nagpapautang talaga ako, may proof
`)

export const TALK = lines(`
  May nag-alok sakin na sasaluhin daw utang ko, totoo kaya?
  Wag kayong magse-send ng selfie at ID kahit kanino
  Naloko ako ng nagpakilalang loan specialist, 2500 nawala
  Has anyone used a debt settlement company here?
  Sinangla ko ATM ko at pinagsisihan ko
  Nakahiram ako sa coop namin kaya nabayaran ko ang OLA
  Kausapin mo HR niyo, baka may cash advance sila
  Kaya natin to, isa-isa lang
  Mag-offer ka ng 1000 a month, kadalasan pumapayag sila
  They promised approval in 10 minutes and then took 30% in fees
  If it sounds too good to be true, it is.
  Kami ni mister, hinati namin sweldo sa sobre, epektibo naman
  Samahan kita sa dasal, sis
  Magkano na lahat ng utang mo? Ilagay mo dito para makwenta natin
  Bayaran mo yung may pinakamataas na interest, minimum lang sa iba
  You can ask them to waive the penalties if you pay the principal.
  Tatlong buwan na akong walang trabaho. May utang ako sa apat na app at sa tindahan. Araw-araw silang tumatawag at hindi na ako makatulog. Salamat sa makakabasa.
  Fixers cannot erase anything. Save your money.
  Nag-reloan ako nang nag-reloan hanggang umabot ng 60k
  Pumunta ka sa barangay, libre lang magpa-blotter
  Tip: magbaon ka ng tanghalian, 80 pesos din matitipid mo araw-araw
  Sa akin 2 months lang tumigil na sila
  May amnesty promo ang Home Credit ngayon, tanong mo sa hotline nila
  We are here for you. Take it one day at a time.
  Modus yan, kukunin lang OTP mo
  Ok lang ba humiram sa tita ko para pambayad?
  Naka-5k na akong ipon, first time sa buhay ko
  I-block mo na lang mga number nila at sa email ka makipag-usap
  My loan was approved but I cancelled it after reading the fees
  Ganito gawin mo. Ilista mo lahat ng utang mo. Itabi mo ang pang-upa at pagkain. Yung matitira, hatiin mo sa kanila. Mag-email ka sa bawat isa. Kaya mo yan.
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
  May nag-message sakin na pauutangin daw ako basta magbayad ng 500. Scam ba to?
  Ingat kayo sa nagsasabing kaya nilang burahin ang record niyo, pera lang habol nila
  Nabiktima ako, nagpadala ako ng 1500 processing fee tapos blinock ako
  Is it normal for a lender to ask for an insurance fee before release?
  Saan po pwede umutang na mababa ang interest?
  Never pay anyone who says they can delete your loan record.
  Na-approve ako sa Tala ng 5k pero 4200 lang natanggap ko
  Sabi sa text "no collateral, same day release, pm me". Legit kaya?
  Pinahiram ako ng kapatid ko ng 10k kaya nabayaran ko yung dalawang app
  Try mo mag salary loan sa SSS, mas mababa interest kaysa OLA
  Nag-offer ang Home Credit ng restructuring, 1200 a month. Tatanggapin ko ba?
  I can only pay 500 a week. What should I tell them?
  Kaya mo yan sis, ako nga natapos ko 12 na OLA
  Wag kayo maniwala sa mga nag-aalok ng pautang dito
  Nagpautang ako sa kaibigan ko, hindi na nagbayad, ako tuloy nabaon
  Has anyone tried debt consolidation with BPI? Magkano ang fee?
  Libre ang tulong sa PAO, wala kang babayaran
  Someone offered to fix my credit score for 3000. I said no.
  Yung collector sabi PM ko daw siya para sa discount, safe ba yun?
  Tulungan niyo po ako, hindi ko na alam paano babayaran 50k
  Ang ginawa ko, nag-email ako sa lender at humingi ng waiver ng penalty
  May kapitbahay kaming nagpapautang ng 5-6, doon ako nabaon
  Guaranteed approval is a red flag. Real lenders check your income.
  Pwede ko bang ipabura ang data ko sa app pagkatapos magbayad?
  I-uninstall mo yung app tapos i-off mo contacts permission
  Need ko po ng advice, 3 loans ko overdue na
  Tuturuan kita: ilista mo lahat ng utang mo, unahin ang pinakamaliit
  They keep texting me loan offers even though I paid in full
  Kung may mag-PM sayo na magpapahiram, i-report mo agad
  Nagbayad ako ng 300 na extension fee pero hindi nabawasan ang utang ko
  Ingat kay Maam Grace sa Telegram, hiningan ako ng 2k
  Legit po ba yung nagko-convert ng SPayLater to cash?
  Nag-cash out ako ng GCredit kaya lumaki utang ko
  Weekly hulog ko sa loan ay 650, hindi ko na kaya
  Usap tayo dito sa thread, wag kang mahiya
  Hanapin mo si Kapitan sa barangay, pwede siyang mamagitan
  Yung agent nila bastos, minura ako
  Tumaas limit ko sa GLoan pero di ko na gagamitin
  Kahit overdue ka, hindi ka makukulong sa loan
  5000 loan ko, 3500 lang natanggap ko, 7 days to pay
  A private lender on Facebook wants 2,000 before he releases the money. Should I pay?
  Scammer yung nagpapakilalang hacker, walang nabubura
  Nakatulong sakin ang snowball method, 20k na lang natitira
  Ask the bank for a lower interest and monthly payments you can afford
  Contact the SEC, they answered me in two weeks
  Pinsan ko nagpahiram sakin ng walang tubo
  I paid a fixer 3k and nothing happened
  Sali ka sa coop sa trabaho niyo, mababa ang tubo
  Ipagdadasal kita sis, malalampasan mo rin yan
  Bakit may processing fee na 15%?
  Ang dami nagpi-PM sakin ng loan offer mula nung nag-post ako
  Pwede mo hilingin na tanggalin ang penalty, ginawa ko yan sa Billease
  My employer offers a salary loan with no interest. Is it a good idea?
  Dati akong collector, ito ang totoo: hindi sila pupunta sa bahay mo
  Walang legit na lender na humihingi ng bayad bago mag-release
  Na-convert na sa installment yung credit card ko, 24 months to pay
  Salamat sa inyo, bayad na ako sa lahat ng loan
  Sabihan mo ako dito kung ano sagot nila ha
  Do not send your ID to anyone offering fast cash
  Umutang ako sa financier sa palengke, 20% ang tubo
  Kapit lang, malalampasan mo rin yan
  Ilista mo muna lahat ng utang mo, tapos tingnan natin
  Bayaran mo muna yung pinakamaliit, 500 lang naman pala
  Pareho tayo sis, 8 apps din sa akin
  Nandito lang kami kung kailangan mo ng kausap
  Kami rin ng asawa ko, dalawang taon bago natapos
  Sa amin 300 lang ang budget sa ulam kada araw
  Magtabi ka kahit 20 lang kada araw
  Sabihin mo na principal lang ang kaya mo
  Proud ako sayo, konti na lang
  Mag-email ka sa kanila at humingi ka ng payment plan
  I-screenshot mo lahat ng text nila para may ebidensya ka
  Palitan mo password mo at i-lock ang profile mo
  Unahin mo pagkain at upa, saka na ang loan
  Hingi ka ng certificate of full payment pag bayad ka na
  Welcome po dito, magtanong lang kayo
  Naiintindihan kita, ganyan din ako last year
  Nagbenta kami ng ulam para may pandagdag sa hulog
  Pwede ka mag-sideline, online selling lang muna
  Bigas 45 lang per kilo sa Kadiwa, mas mura sa palengke
  Hanggang 6% lang ang interest kada buwan sa maliit na loan
  Check mo sa SEC list kung registered ang lending nila
  Direkta ka sa app magbayad para may resibo ka
  Update: 3 apps na lang natitira, 12k total
  Salamat po sa tulong niyo, gumaan loob ko
  Kausapin mo pamilya mo bago pa sila matawagan
  Good luck sa inyo, balitaan niyo kami
  You are not alone. We have all been there.
  Pay your rent and food first, then the loans.
  Call your bank and request a restructuring of your card.
  You can file a complaint online for free.
  I know how you feel. It gets better.
  We paid off 80,000 in two years by cooking at home.
  Keep your receipts and get the deal in writing.
  Let us know how it goes.
  Your credit record improves once you pay on time again.
  I can relate, they called my contacts too.
  Congratulations on clearing your debt!
  Sleep first, and make a list of your debts tomorrow.
  The calls stopped after about three months.
`)
