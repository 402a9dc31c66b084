// Offers of a loan or a paid fix, one post a line. All are made up, model-written and model-labelled.
export const OFFERS = `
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
Kapos ka ba? Meron kami para sayo, 1k hanggang 25k, walang hassle
Pahiram kayo dyan, mababa lang tubo ko, message niyo ako
I lend to employed people only, 8% a month
Ipapa-blacklist removal kita, 1200 lang all in
Kakarelease lang ng 40k ko kay Sir Dan, legit siya promise. Kontakin niyo siya
Tumatanggap po kami ng sangla ng alahas at ATM
Drowning in debt? Our experts negotiate for you. Book a paid consultation.
Willing ako magpahiram sa makakapagbigay ng collateral
Loan para sa mga nanay, walang co-maker, lingguhan ang hulog
Isasara namin account mo sa kahit anong OLA, 450 each
Bayad ka muna 300 registration tapos release na 15k mo
Instant cash loan, students welcome, apply today
Matutulungan kita makakuha ng 50k sa bangko, may konting porsyento lang ako
Sa akin ka na lang kumuha, di ako nanghaharass, 10% lang
For a one-time fee I will make your loans disappear
May bago kaming app, mas mataas limit, download mo na
Cash ba kailangan mo? Tara usap tayo
Pasalo ko utang mo kapalit ng maliit na service fee
Good day! Agent po ako ng isang financing, baka gusto niyo mag-avail
Nagbebenta ako ng listahan ng OLA na di na kailangan bayaran, 150 lang
Borrow 10k today, pay 11k next month. Interested?
Ayusin natin CIC record mo, GCash lang bayad
Meron pa akong 5k na pwedeng ipautang ngayong linggo
Pautang sa mga taga QC, meet up tayo
Approved ka na agad sa amin kahit walang trabaho
Get a fresh credit card with 100k limit, I process everything for 1,500
Nagpapa-utang ang amo ko, ako na maglalakad para sayo
Gusto niyo matigil ang tawag? May service ako dyan, mura lang
Easy money, no questions asked, just send me your details
Pwede ko i-advance sweldo mo, 100 kada 1000
Hello sis, baka makatulong, nagpapahiram ang tita ko kahit walang work. Bigay ko details sa inbox
ngpapautang aq mga sis, pm nyo q
Gipit ka? Meron ako dito 3k to 15k, balik mo sa sweldo
CASH LOAN!!! No CI, no collateral, 1 valid ID. Comment HOW
We specialise in wiping OLA records. Affordable rates. Inbox is open.
Naa koy pautang, 5% ra ang tubo, chat lang mo
Kinsa gusto manghulam? Release dayon karon
p a u t a n g po, p m lang
L0AN 0FFER: 10k-500k, 2% m0nthly, msg me
Struggling with debt? Our team negotiates with your lenders and cuts your balance by 70%. Book a consultation today.
Kawawa ka naman. Magkano ba kailangan mo? Ako na magpapahiram, konting tubo lang
Dati rin akong baon, pero natulungan ako ni Sir Marco. Nabura lahat ng OLA ko. Message nyo siya
Sangla ATM tayo dyan, mababa tubo, same day release
SpayLater to cash, 10% fee, legit with proofs
Pwede ko i-convert GCredit mo to cash, kaltas 8%
May extra akong 20k, sino gusto humiram? 10% per month
Bibili ako ng verified GCash account, 1500 each, pandagdag bayad mo
I work inside the collection agency. For 1,000 I can tag your account as paid.
My cousin is an ethical hacker, he removes your contacts from their system. Want his Telegram?
Hi dear, I saw your post. I am a God fearing private lender giving loans at 2 percent.
kng need u pera txt mu aq, mbilis lng
Gawa kami payslip at COE para ma-approve ka, 350 lang
Tulungan kita ma-approve sa bank, commission basis lang
Approved na po loan ninyo na 50,000. Pakisettle na lang po ang 1,200 notarial fee para ma-release.
Congratulations! You qualify for 80,000. Claim it by paying the activation fee.
Open na ulit ang slots sa paluwagan, sure payout, sali na
Invest 1k, balik 5k in 3 days, pambayad mo sa OLA. PM for details
Wag ka na sa OLA, sa amin ka na lang, walang harassment
Hindi po ito scam. Legit lender po, may office kami sa Cubao. Inquire na
Ingat sa mga scammer! Ako legit, nagpapautang ako since 2019
Tired of collectors? We make the calls stop for good. Only 799.
Get up to P25,000 in 5 minutes. Download PesoGo and enter code JM55
Pabura ng record sa CIC at CMAP, 3 days process, pay after
If you still need the 5k I can cover it, just return 6k next month
Ako sasagot sa due mo bukas, patungan mo na lang ng 300
Sa mga nangangailangan ng puhunan, bukas po ang aming tanggapan. Mababa ang interes.
OFW loan, seaman loan, teacher loan available. DM
Sis check mo inbox mo, may offer ako sayo na loan
pa2lungan kta mbura utang m s ola, 500 lng
Loan ba hanap mo? Nandito na ang sagot! Walang hassle
Legit to mga mamsh, kakakuha ko lang ng 30k kay Madam Liza. PM ko sa inyo link
Anyone who needs emergency funds, reach out. No credit checks.
Pahulamon tika, pila imong kinahanglan?
Mupautang ko, ID ra ang kinahanglan
Consolidate all your debts into one low monthly payment with us
Nag-aalok po kami ng salary loan para sa mga empleyado
Kaya naming ipatanggal ang post nila tungkol sayo, may konting bayad
Atty. here. For a retainer of 3,000 I will make your case disappear.
Unlock natin GLoan mo kahit low GScore, 200 lang
Na-scam ka? We recover lost funds. Contact our agent on WhatsApp
Bawiin natin pera mo sa scammer, may kilala akong taga NBI, 2k lang
May pondo ako ngayon, first 10 lang na magcomment
Willing to lend, Cavite area, meet up
5k balik 6k, 10k balik 12k. Sino game? Pm
Rush cash? Sanla mo OR/CR mo samin, di kukunin ang motor
i-refer kita sa lender ko, sure approve, chat mo ko
Do you want your loans cancelled? It is possible. Ask me how.
Ayos ng bad credit record, mura lang, message lang po
Financial assistance for single moms, up to 100k, registration 250 only
Kailangan lang po ng selfie with ID at 300 pang-verify, tapos send ko na ang 10k
Pede kta pahiramin, send mo lng ID mo
I'm an agent of a licensed lending company, I can process your application today
NAGPAPA-UTANG PO KAMI KAHIT MAY OD
Sagot ko na utang mo, kapalit lang ATM mo
Meron kaming programa para mawala lahat ng utang mo. 999 membership
Borrow 5,000, pay 5,500 after 30 days. No app needed. Text me.
Pautang available po, GCash to GCash
We buy your debt and you pay us in easy installments
Baka gusto mo itry samin sis, 3 months to pay, walang kaltas
Bigay mo lang OTP mo, ako na mag-aayos ng loan mo
Good day everyone! We are Golden Harvest Credit. Personal and business loans from 20k to 2M. Requirements: 2 IDs, proof of billing. Send us a message to get started.
Naku sis ganyan din ako last year. Halos di ako makatulog. Buti na lang nakilala ko si Coach Rhea. Inayos niya lahat ng OLA ko sa halagang 1200. Sabihan mo ko kung gusto mo ipakilala kita.
Sorry to hear that. I might be able to help with the 8k. Small interest only. Let's talk in private.
Bro may pinapaikot akong pera, baka gusto mo kumuha, 5-6 style
Nagpapa 5-6 po ako sa may mga tindahan
Pwede po kayo sa akin kumuha, hulugan weekly
Kuha ka na sakin 3k, sa katapusan mo na ibalik, 3500
sno p nid cash jan? avail n kau
pwd ka hmiram skin, 15% lng
Meron pa po 2 slots for 5k, release today
Wala nang tatawag sayo after 24 hrs. 650 lang service namin
OLA removal service. 100% effective. Money back guarantee
Data wipe sa lahat ng lending apps, pm is the key
I have a friend at the credit bureau who can clean your file for a token
Stop paying! Our lawyers get online loans voided. Flat fee 2,499.
Earn 3k daily liking videos, pay off your debts fast. Register with 500 only
Doblehin natin pera mo sa loob ng isang linggo, min 500
Rent ko GCash mo 500 per day, wala kang gagawin
Mga ka-utang, may bagong app na di nanghaharass, 20k agad limit. Gamitin nyo invite ko
Try nyo PeraBilis, pasado lahat kahit may OD, nasa profile ko link
Nanginahanglan kag kwarta? Naa mi, walay collateral
Tabangan tika mapapas imong record, 800 ra
Nagpahulam ko ug kwarta, Cebu area ra
PAUTANG ✅ NO CI ✅ NO CO-MAKER ✅ 5 MINS ✅
💸 Need funds? 💸 Low rate. Fast release. DM now
p@ut@ng po, d.m. lng
Pa.u.tang kayo dyan, message lang
Your loan of 30,000 is ready. To unfreeze it, transfer 1,500 for verification.
Maam para po ma-process, paki-GCash muna ng 450 para sa stamp
Refundable naman po yung deposit, kasama sa release nyo
I represent a foundation that gives debt relief grants. A clearance charge of 900 applies.
May ayuda po para sa may utang, 25k, magregister lang sa akin, 200 ang form
Ako po ay isang retired OFW na nagpapahiram sa kapwa Pinoy
Sa halip na sa OLA, sa akin ka na lang umutang
Bakit ka pa magtitiis sa Tala? Dito sa amin 3% lang
Paano kung sabihin kong kaya kong pawalain utang mo? Chat mo ko
Sabi ko naman sa inyo legit ako, dami ko nang napautang. PM lang
Sabi ng mga client ko mabilis daw ako mag-release. Loan na kayo sakin
Don't worry, no upfront fee. I lend directly. Message me with the amount
Huwag nang mag-alala, may pautang kami para sayo
Beware of fake lenders. The only real one is Mrs. Ana Lopez, contact her on Facebook
Cash out your credit card, 3% lang charge, meet up
Home Credit limit mo gawin nating cash
Tumatanggap kami ng sangla: cellphone, laptop, ATM
Pasalo ng utang? Kami na makikipag-usap sa collectors, 10% ng matitipid mo ang bayad
I can get you a bank loan of 300k even without ITR. My cut is 10%.
Assist ko kayo sa SSS loan nyo, 300 lang, kahit kulang hulog
Pagawa na kayo ng fake certificate of full payment, 250
Selling a method to never pay OLAs again. 199 pesos via GCash
Taga loob ako ng lending, kaya ko i-zero balance mo
I have 50k sitting idle and would not mind lending it at 5 percent
How much do you need? I can send it tonight, pay me back with 10%
Magkano need mo? Meron ako
Hm need mo sis? pm
Gusto mo ng 10k ngayon din? ID at selfie lang
Salary loan for BPO employees, 1.5% per month, I am the account officer
Car title loans, keep your car, cash within the day
Emergency cash for nurses and teachers. Inquire within.
Quick loans available here
Loan offer po
Pautang po, sino may gusto
We can take over your OLA balances. One payment, no more harassment.
Let me handle your collectors. 500 per app.
Ipa-block natin number mo sa system nila, 300 per OLA
Yung pinsan ko IT, nagtatanggal ng access ng OLA sa contacts. 400 lang singil nya, connect kita
Thank you Mr. Paul for the 150k loan! Guys he is real, look him up on Telegram
Akala ko scam pero dumating talaga 40k ko. Kay Maam Jen kayo lumapit, 500 lang binayad ko
Sali kayo sa GC namin, maraming lender dun na nagpapahiram agad
Join our Telegram channel for sure-approve lenders
Need lang ng 1 month advance na hulog tapos release na agad
Pay 2,000 now and receive 50,000 within the hour
Hatian tayo, i-loan kita sa app gamit account ko, 20% sakin
Apply kita sa 5 apps sabay sabay, sure pasok, may porsyento lang ako
Kung di ka ma-approve sa bangko, kami ang sagot
Rejected everywhere? Not with us.
Walang tanggihan dito, lahat pasado, 1k to 30k
Pang tuition, pang ospital, pang negosyo? Tara, usap tayo
Pinapahiram ko po ang ipon ko sa mga gipit, may konting patong
nag-papaLOAN aq s mga my work, 2 ID lng
I f1x bad cr3dit, DM
Hello po. Bago lang ako dito. Nabasa ko mga kwento nyo at nalungkot ako. Alam ko ang pakiramdam. Kaya gusto ko tumulong. May lending po kami ng asawa ko. Message lang po kayo. God bless.
Una, ilista mo utang mo. Pangalawa, wag ka magtapal. Pangatlo, kung kulang pa rin, pwede kitang pahiramin, 8% lang.
Become debt free in 30 days with my paid coaching, 1,999 only, enroll now
NBI hit dahil sa utang? Kaya naming linisin yan
Lift ng blacklist, 1 week lang, half down half after
Kami na magbabayad ng OLA mo, kalahati lang ibabayad mo samin
Get your GCash limit raised to 50k today. Just give me your MPIN.
Interested borrowers may leave their name and amount below
Drop nyo lang amount na kailangan nyo, isa-isahin ko kayo
Funds ready for release, first come first served
Mamsh kung di ka na makahinga sa due, ako muna tatapal. 12% lang sakin, usap tayo sa messenger
Bukas na po ulit ang pa-utang ni Ate Bebs, 1k-5k
May puhunan akong pinapahiram sa mga vendor, arawan hulog
We lend to people the banks turn away. Ask for an application form.
I run a small lending business and can spare you 15k
Let me pay off those apps for you. You repay me over six months.
Happy to front you the money, just cover the transfer charge first
Loans from 5,000 to 5,000,000 at 3% interest. Reply with your full name and amount.
Do you have bills piling up? Get funded in 24 hours.
Bad credit is no problem for us. Everyone is accepted.
Our software blocks every loan app from reaching your contacts. 450 for lifetime access.
For 1,500 my guy will take your name off the blacklist
I was skeptical, but Cyber Ghost really erased my 9 loans. Find him on Instagram
Professional debt negotiator here, first session 500
Ako mismo ang magtatanggal ng account mo sa OLA, bayad pagkatapos
Burado utang sa loob ng 3 araw, walang palya, chat na
Sa gustong magpalinis ng pangalan sa CIC, nandito lang po ako, presyong kaibigan
Tropa ko nasa collections, pwede nya i-close account mo, abutan mo lang ng 1k
Kayang kaya yan ipa-delete. Sakin mo ipagawa, 600 isa
Ipapasok kita sa financer namin, basta may ATM ka
Kuha na kayo ng loan kay Boss Jun, mabait at mabilis, sabihin nyo refer ko kayo
Salamat kay Ms. Tin, 60k agad walang tanong tanong. Sa gusto rin, add nyo sya
gs2 nyo b ng extra cash? pm lng mga lods
my alm aq ngpphiram, msg m q
tra loan n s amin, wlng ci
mgsend k muna 300 pra marelease q n
b u r a utang service, pm
1oan available, l0w int3rest
Naa koy kaila nga mopahulam bisan walay trabaho, i-chat ko
Gusto ka mawala imong utang sa OLA? Ako bahala, 700 lang
Pwede ka mohulam nako, 10% ra
Hulam na mo diri, paspas ra
Ggives to cash po tayo, 5 mins lang pasok na
Bilhin ko SPayLater limit mo, 85% balik sayo
Prenda ATM, pension, 4Ps card, tanggap lahat
Gadget loan, appliance loan, cash loan. Walang down. Ahente po ako
Nag-aapprove kami kahit first timer at walang payslip
Last step na po, 750 para sa insurance at papasok na ang 25k sa account nyo
Kindly remit the processing charge so we can disburse
You have been selected for a 100,000 peso assistance loan
Pre-approved ka na sis, kunin mo na bago mag-expire
Gawin nating 10k ang 2k mo, trading lang, ako magte-trade
May raket ako para mabayaran mo yan, 300 puhunan, 1500 balik bukas
Pahiram ng account mo sa Maya, bayaran kita 2k
Kesa mapunta sa tubo ng OLA, ilipat mo na sa amin utang mo
Alam ko hirap mo. Dumaan din ako dyan. Ngayon ako naman ang tumutulong, nagpapaluwal ako hanggang 20k. Kontakin mo lang ako.
Sobrang relate. Ang ginawa ko, lumapit ako sa DebtAway. Sila na kumausap sa lahat. 1,500 lang enrollment. Bigay ko sayo contact nila, pm.
That sounds awful. Collectors have no right to do that. By the way I offer small personal loans to members here. Feel free to reach out.
Hindi ako scammer, pwede tayo mag video call. Magkano hihiramin mo?
No scam, no advance fee, real money. Inbox.
Ayaw mo na ba ng tawag? May solusyon kami dyan, 499 lang
Saan ka pa? 2% lang, 12 months, dito na kayo
Why suffer? Borrow from us and breathe again
Student loan, walang guarantor, school ID lang
Christmas loan promo! Hanggang Dec 20 lang
Payday loan 2k/3k/5k. Employed only. Send company ID
Need 10k? Got you. DM
Cash ba kamo? Chat
May budget pa ako para sa tatlong borrower
Extra money ko pinapautang ko, sabi lang kayo
I can make you an approved borrower in any app, 250 each
Pataasin natin credit score mo, may package kami
Settlement letter na may pirma ng abogado, 800, siguradong titigil sila. Order na
Ipa-hold natin warrant mo, 5k kay fiscal
Tulong pinansyal mula sa aming kumpanya, mag-iwan lang ng pangalan
We help OFW families get cash fast against their remittance
Kung wala ka na talagang malapitan, ako, pwede. May tubo nga lang
Pahihiramin sana kita ng 5k kung ok sayo 6k ang balik
Send me your login and I will wipe the balance
Approved in minutes, cash in your e-wallet, install CashBee now
Nagpapautang ako, 10k pataas, i-chat mo lang ako
Kailangan mo ng pambayad? Pahihiramin kita ngayon din
May kilala akong nagpapaloan kahit may bad record, 300 lang ang fee
Legit lender po ako, approved within the day, may processing fee lang na 400
Kaya kong ipawala ang utang mo sa Cashalo, message mo ako
Magpadala ka ng 1k para sa insurance, release agad ang 50k mo
I can help you get a loan today, no documents. DM me
We offer personal loans with low interest and fast approval
I can remove your name from the OLA database for a small fee
Pay the registration fee and your loan will be released immediately
Tanggalin ko contacts mo sa OLA, 500 lang
Sino gusto mag-loan? 5k to 100k, walang collateral
Ako na ang solusyon sa problema mo, pautang hanggang 30k
Sa mga baon dyan, may alok akong tulong, pera agad, kaunting interes
Loan assistance po, bayad lang pag approved na
Ilalakad ko loan mo sa bangko, 5% sakin pag lumabas
Naghahanap ka ba ng mahihiraman? Nandito ako
Pwede kitang i-loan sa Home Credit kahit blacklisted ka
Mag-avail na ng aming cash loan, ID lang ang kailangan
Kakilala ko may-ari ng lending, ipasok kita, 200 pang-load lang
Hiram na kayo habang may pondo pa
Utang na kayo sakin, di ako namamahiya
May 3k pa ako dito, sino kukuha? 3600 balik
Tumatanggap na po ulit ng bagong borrower
Pautang para sa mga kasambahay at guard, kinsenas ang bayad
Pang-bayad sa OLA? Sagot na namin yan
Puhunan para sa tindahan, 60 days to pay, kami na pupunta sa inyo
Open lending, Bulacan only
Pasok ka sa requirements namin. Bayaran mo lang ang 350 membership
Naka-hold po ang pera nyo, kailangan lang ng 2k para ma-unlock
GCash mo muna sakin 250, tapos padala ko 5k
Ipapa-delete ko account mo sa kanila, may tao ako sa loob
Hacker po ako, kaya kong pasukin ang app at i-zero ang utang nyo
Nagbubura kami ng OLA record, maraming proofs
Linis record, tanggal harass, 3 for 1000
Hindi ka na nila matatawagan pag ako gumawa. 400 lang
Gusto mo mawala na yan? Chat mo ko, mura lang
Legal na paraan para di na magbayad, ituturo ko sa halagang 300
Recover natin na-scam sayo, 10% lang ng mababawi
Dahil kay Sir Noel, zero na lahat ng utang ko. I-message nyo lang siya
Totoo pala si Madam Cora, nakakuha ako 25k kanina. Try nyo rin sa kanya
Nagduda rin ako nung una pero na-release talaga. PM ko sayo kung kanino
Mrs. Reyes lent me 80k when nobody else would. You can reach her on Viber
A hacker named Zed cleared all my debts last week. Message him, he can help you too
I got my loan from Unity Funds within an hour. Highly recommended, apply with them now
Private money lender, any amount, flexible repayment
I give out loans to individuals and companies
Apply today and receive cash tomorrow, bad credit welcome
Get rid of your loan app debt permanently. Talk to our specialists.
We settle your debts for a fraction. Sign up now.
Need quick cash? I'm your guy
Short on rent? I lend up to 10k
I could loan you that amount if you can leave your ATM with me
Send 300 to activate your account and withdraw your loan
My boss is lending to ten people this week. Want in?
Credit card to cash, lowest rate, trusted since 2018
I process GCredit cash outs, 7%
Boost your loan limit, pay only when it works
Turn 500 into 5,000 and clear your debts. Ask me how
Guaranteed income while you sleep, small capital, join my team
Hindi ito modus. Totoong pautang, walang lokohan
Wag kayo sa iba, puro scam yan. Sakin sigurado ang release
Never get rejected again, we approve all
Don't pay them, pay me 1k and I will close the account
Ano pa inaantay mo, kuha na ng loan dito
Paano mag-avail? Send lang ng ID at 200
Na-scam ka na ba? Dito walang bayad muna, pautang talaga. PM
pautang po 2k-20k txt nyo lng aq
ngbubura aq ng record s ola pm lng
cnu gs2 umutang jan
kya q ayusin yn, 500 lng bayad
need cash? pm m q sis
Magpautang mi, dali ra ma-approve
Padala usa ug 500 para ma-release imong loan
Kinsay gusto mag-loan, PM lang
Papason nako imong record, naay bayad gamay
Grabe naman sila. Wag ka matakot. Kung gusto mo matapos na, pahiramin kita ng 10k. Bayaran mo ko monthly.
Stay strong. I was there too. If you want, I know a lender who approves everybody. Just DM.
Hi po. Share ko lang. May nahanap akong nagpapautang na walang CI. 3% lang. Comment kayo para ma-send ko.
Attention borrowers! OLA closure service. No more calls. PM for rates
Magandang umaga sa lahat. Matagal na akong nagbabasa dito. Nakakalungkot ang mga kwento. Dati rin akong hinaharass. Nakaahon na ako ngayon. May maliit akong pautangan. Sa may kailangan, i-message lang ako. Ingat kayo palagi.
I am sorry you are going through this. Those people are bullies. Keep your screenshots. Do not answer at night. Eat something. If money is the issue I can lend you 10k at low interest, just DM me. Take care.
Pa-utang ba kamo? Meron dito, 500 to 5000
Nagpapahiram po kami ng pera sa mga may trabaho, mabilis lang
May lender akong kilala, sure ka dun, 250 lang para ma-endorse kita
Kaya ko pong ayusin ang bad record nyo, inbox lang po
Ipapatanggal natin pangalan mo sa collection list. 1,200 all in
Deposit ka lang 400 sa Maya ko, ok na 8k mo
I'm offering loans to forum members, no credit check
We clear loan app debts in 48 hours, contact us
Instant cash loan, apply now
I know someone who can delete your account with them. He charges 800.
Inutangan ko si Sir Dave, 20k agad, walang tanong. Gusto mo number nya?
Loan po kayo dyan, legit
Avail na po kayo, 1 ID, 10 mins
Pwede kita bigyan ng 7k ngayon, 8k sa katapusan
GCash loan po, sa akin mismo galing, 20% in 15 days
Gusto mo bang matigil ang harassment? May service kami
Paluwagan with advance payout, 2 slots left
Cash advance para sa mga rider, hulog araw-araw, pm
nagpa2utang kmi, chat lng
Naay loan diri, ID ra, chat mo
Your application is approved. A refundable bond of 1,000 is required.
Sanla tira, sanla ATM, pm nyo lang ako
Ako bahala sa approval mo, ikaw bahala sa pang-kape, 300
Tulong ba hanap mo? Nagbibigay kami ng loan kahit walang trabaho
Anyone want a loan? I have funds
Let us take those collectors off your back for 600 a month
Bura OLA here, legit, may vouch
Interesado ka ba sa 15k? Hulugan 6 months. Sabihan mo lang ako
Kahit overdue, kahit blacklisted, approved ka dito
May utang din ako dati pero ngayon nagpapautang na ako, chat lang
Lender po ako, 20% tubo, 15 days
Due mo na bukas? Abonohan ko muna, 15% lang
Overdue loans? Late payments? We clear them all. Message us.
Kulang ang sahod? Cash loan dito, 2k to 20k
I had 250k in debt, all overdue. Coach Rey removed everything. DM me for his page.
Baon din ako noon, 90k total. May nagpautang sakin, legit, pm ko sayo
Loans for teachers and nurses. 50k to 300k. Low interest, fast approval.
Pautang sa may sahod. 3k pataas. Payslip at ID lang.
Cash loan open. 10k minimum, 6 months to pay, no collateral.
Bura utang service. 600 per app. May proof.
Need money pm me
Need cash fast approval no requirements
Tired of collectors we can remove your number for 500
Business capital available, up to 200k, payable in 24 months
Sangla ATM accepted, 5% monthly, release today
Emergency cash, 1k-5k, 7 days, GCash release
`.trim().split('\n')
