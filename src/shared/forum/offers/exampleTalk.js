// Warnings, questions, requests, stories and advice, one post a line. All are made up, model-written and model-labelled.
export const TALK = `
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
Scam ba yung hihingi muna ng registration fee?
Huwag kayong kakagat sa blacklist removal, walang ganon
Nagbayad ako sa isang agent para daw ma-close account ko, wala nangyari
Which banks give loans to minimum wage earners?
Nanghiram ako sa amo ko, kaltas sa sweldo
Subukan mo tumawag sa customer service, humingi ka ng extension
Tiwala lang, matatapos din natin to
Pinautang ako ng 10k pero 14k ang balik, sobra naman
Beware of people offering instant cash in the comments
Nag-email ako at pumayag sila sa 3 gives
Benta mo muna mga gamit na di mo kailangan
Your lender must give you a disclosure statement.
Sa amin naman, bumbay ang pumupunta araw-araw
Ipunin mo 13th month mo para sa pinakamalaking utang
I got a text about an easy loan. I deleted it.
Basahin mo muna kontrata bago ka pumirma
Wala kaming ipon kaya umutang kami nung naospital si bunso
We cut our grocery bill to 1,500 a week.
Hindi ka nila pwedeng ipahiya, bawal yan
Tanong lang po, may bayad ba mag-file sa NPC?
Ang laki ng 20% ha, lugi ka dyan
Natapos ko rin sa wakas! 18 months din yun
Talk to your family. You will feel lighter.
Pag-IBIG calamity loan baka pwede ka
Yakap sayo, mahirap talaga pero kakayanin
Nireport ko na yung nag-aalok ng pautang sa thread na to
Kung ako sayo, di ko na dadagdagan ang loan
Try paying weekly, it is easier than one big payment.
Tinuruan ako ng anak ko mag-budget
Salamat admin sa pagbura ng mga nag-aalok
May nag-PM sa akin, pautangin daw ako basta magbayad ng 500. Scam ba to?
Wag kayo maniwala sa "no CI, no collateral, PM me". Nabiktima na ako nyan
Kung may mag-alok na buburahin ang record mo kapalit ng bayad, i-report mo
Sino po nakasubok na ng sangla ATM? Magkano tubo?
Need ko po ng 5k pang ospital, saan kaya pwede
Baka may pwedeng magpahiram sa akin, babayaran ko sa 15
Kaya mo yan sis. Unahin mo pagkain ng mga bata bago ang loan
Message mo ang lender at humingi ka ng extension
I-email mo sila, sabihin mo principal lang kaya mo bayaran
Kung gusto mo ng kausap, nandito lang ako
Nagpautang ako dati sa kumare ko, 10k, di na bumalik
I lent my brother 20k and now I am the one in debt
The ad promised instant approval and zero interest. I ended up paying double.
You can get a Pag-IBIG multi-purpose loan, low interest, payable in 24 months
Sa coop namin 1% lang ang interest, tanong mo sa HR kung meron kayo
Tulungan kita gumawa ng budget, ilista mo dito mga utang mo
I can share the letter I used, it is free in the Documents tab
Bayaran mo muna yung 500 na maliit para mabawasan ang iniisip mo
Ang text nila: Congratulations, approved ka na sa 50k, send 999 fee. Di ko pinatulan
Nabudol ako ng fixer. 2k binayad ko, hindi naman nabura
Is it true that a hacker can delete my data from the apps?
Nobody can erase your record for a fee. Keep your money.
Walang makakabura ng utang mo, kausapin mo na lang ang lender
Ayaw mo tuo anang magpautang kuno unya mangayo ug bayad una
Asa ta pwede manghulam nga gamay ra tubo?
wg kau mgpdala ng fee, scam yn
Fully paid na ako sa Tala! 8 months din yun
Nag-offer ang bank ng restructuring, 0% interest, 36 months to pay. Kunin ko na ba?
They offered me 50% discount if I pay today
Pay the 300 late fee now so it does not grow
Hindi ako nagpapautang, nagtatanong lang po
Please stop sending me PMs offering loans
Mods, may nag-aalok ng pautang sa comments, paki-remove
Bawal po dito ang mag-alok ng loan
Kami ng asawa ko nagbabayad ng 3k kada buwan sa Home Credit
We paid off our loan in two years by cutting groceries
Tawag sila nang tawag kahit 11 pm na
Nagbenta ako ng ukay para may pambayad
Ask for a statement of account, you have the right to see all fees
Pwede mong ipabura ang data mo, sumulat ka sa DPO nila. Libre yun
Ganyan din sakin, 7 days lang tapos 40% ang kaltas
Ipagdadasal kita. Malalampasan mo rin yang utang mo
Naiintindihan kita, 200k din utang ko noon
Sana may magpautang sa akin na walang tubo
Kung may pera lang ako pauutangin kita, kaso baon din ako
I wish I could lend you money but I am broke too
Nagpapautang ang kapitbahay namin ng 5-6, dun ako nabaon
Ano ibig sabihin ng no collateral?
Red flags: guaranteed approval, no requirements, upfront fee, Telegram only
Delete the app and remove its access to your contacts
Libre ang PAO, dalhin mo lang ang ID at certificate of indigency
Do you need help with the computation? Post the amounts here
Kailangan mo ba talaga umutang ulit? Isipin mo muna
Lapit ka sa DSWD, may medical assistance sila hanggang 10k
Dati akong collector. Script lang yang warrant na yan
I work at a bank and I can tell you they prefer restructuring to court
Magkano po ba talaga ang legal na interest sa 5k?
PM sent daw pero wala naman, tapos humingi ng 300
Salamat sa nag-message sa akin, gumaan loob ko
Pinahiram ako ng boss ko ng 15k, walang tubo, kaltas sa sahod
Chat mo lang ang support nila, mabilis sila sumagot
Ginawa ko snowball: 2k muna, tapos 5k, tapos yung card
Sabi ng agent: "kaya kong burahin record mo, 1500 lang". Blinock ko
Someone on Facebook is offering 100k loans with no credit check. Smells fishy.
Offer them 500 a month and ask them to waive the penalty
Send them a written request first, then wait 15 days
Nakuha ko na ang certificate of full payment, 3 days lang
Pautang naman po kahit 1k, pang gatas lang
Modus nila yan. Approved agad, tapos hihingan ka ng insurance fee. Pag nagbayad ka, block ka na.
Tara sabay tayo mag no-spend challenge, comment lang kayo ng progress
Hello po, bago lang ako dito. May 6 akong OLA, total 48k. Sahod ko 14k. Nag-start lang sa 2k na loan pang gamot. Ngayon di ko na alam uunahin. Ano po maipapayo nyo?
Update: nakausap ko na ang bank. Pumayag sila sa 2,500 a month, walang interest. Kaya nyo rin yan, tawag lang kayo sa kanila.
Here is what worked for me. List every loan. Stop borrowing. Email each lender with an amount you can pay. Keep the receipts. It took 14 months but I am done.
Ganito ang scam: magpopost sila ng pautang, no requirements. Pag nag-PM ka, approved ka agad. Tapos hihingi ng 500. Tapos 1500. Walang darating na loan.
Na-scam ako kahapon. Nakita ko sa FB, loan up to 100k, low interest. Nagpadala ako ng 1,200. Blinock na ako.
Legit po ba yung nag-ooffer ng OLA removal?
May nakapagpabura na ba talaga ng record?
Magkano usually ang processing fee sa bank loan?
Pwede ba i-convert ang SPayLater to cash? Safe ba?
Anyone here tried a private lender? How did it go?
Looking for a legit lender, 20k, I have payslips
LF mauutangan, 3k lang, balik ko sa 30
Sino po nagpapautang dito? Need lang talaga
Kinsa naa kaila magpahulam? Kinahanglan kaayo nako
Nailad ko ana, 1500 akong nabayad, wala gyud loan
Bayri una ang gamay nga utang aron mogaan
Tutulungan ka ng PAO, libre lang
Sagot ng PhilHealth ang iba, tanong mo sa Malasakit Center
Kaya natin to mga ka-utang! Laban lang
We have all been there. You are not a bad person for owing money.
We can help you sort it out here, just list the due dates
I will pray for you and your family
Yakap sis. Kung kailangan mo ng makikinig, reply ka lang dito
Sasamahan kita sa laban na to, pareho tayo ng sitwasyon
Turuan kita: punta ka sa Settings, Apps, Permissions, off mo Contacts
Bigyan kita ng tip, wag mo sagutin unknown numbers
I can explain the math: 5,000 at 15% is 750 a month
Kwentahin natin: 3000 hiniram mo, 4200 balik, 40% yan
Magbayad ka lang sa official app, hindi sa personal GCash ng agent
Magtabi ka muna ng 500 kada sahod
Hulugan mo kahit 200 lang kada linggo, basta tuloy-tuloy
Send the screenshots to the SEC, they do act on it
Apply ka ng part time, maraming hiring ngayon
Download mo yung statement mo bago mo i-delete ang app
Try mo kausapin HR nyo, baka may cash advance
Hiram ka muna sa kapatid mo kaysa sa OLA
If you need cash, sell things you do not use before you borrow
Need a break from the calls? Turn on silence unknown callers.
Pagod ka na ba? Pahinga ka muna, bukas ulit
Gipit ka man ngayon, lilipas din yan
Ang GLoan ay may 3% processing fee na kinakaltas agad
Tala gives up to 25k but the fee is high
Billease 3.49% a month, mas mababa kaysa sa iba pero utang pa rin
Banks offer balance conversion, ask yours
May amnesty ang SSS ngayon, tanggal ang penalty
Mawawala rin ang record mo sa CIC ilang taon pagkatapos mong mabayaran
Titigil din ang tawag after 2 to 3 months
Your credit score will recover once you settle
Nagpapautang ako sa tindahan ko pero di sila nagbabayad, paano ko sisingilin?
Nagpapahiram ako noon sa mga katrabaho, ngayon ako na ang nanghihiram
I lend money to my parents every month and it is wrecking my budget
Gusto kong tulungan ka pero wala rin akong pera
Sorry, I cannot lend you anything, but I can listen
Hindi kita mapapautang pero eto ang ginawa ko
Wag mo ibibigay OTP mo kahit kanino
Never pay first to get a loan
No real lender guarantees approval
Yang "PM is the key" na yan, scam yan lahat
Nireport ko na yung nagcomment ng pautang sa post ko
Why do I keep getting texts like Get 50k now, no requirements?
Got this today: CONGRATS! You are approved for 30,000. Pay 600 to claim.. Is it real?
Ito yung chat sakin. Maam approved na po kayo, send lang po 800. Buti di ako nagpadala.
Yung kapitbahay ko nagpa-fixer, ayun nawalan ng 3k
My officemate paid a hacker and the calls got worse
Kami rin dati, 5 apps sabay sabay. Natapos namin in 1 year
May sari-sari store kami, 800 lang kita sa isang araw
May extra akong 2k ngayong buwan, alin uunahin ko?
I have 10k from my 13th month. Card or OLA first?
Nagbebenta ako ng lumpia, 10 pesos isa, nakakadagdag din
Itlog 7 pesos lang sa palengke namin
Tip: bili kayo ng bigas per sako, tipid 200
Monggo, sardinas, malunggay. 100 lang ulam na buong araw
Welcome po sa forum! Basahin muna ang house rules
Thanks, this helped a lot
Up
Same here
Congrats! Sana ako rin
Use the roadmap tab, it shows which loan to pay first
Nag-message na ako sa kanila, wala pang reply
They call me every hour and text my boss
Tinawagan ako, bayaran ko na lang 3k at closed na ang account. Totoo kaya?
Approved ako sa CIMB 80k, ipambabayad ko sa lahat ng OLA
Sinangla ko ATM ko, 10% a month, pinagsisisihan ko
Sumali ako sa paluwagan, tinakbo ng admin
Nag-invest ako sa crypto gamit loan, ubos lahat
Pwede mo ipa-waive ang penalty, sabihin mo principal lang kaya mo
Ask them to remove your contacts from their system. It is your right.
Pwede kang mag-file online, walang bayad, ID lang kailangan
Barangay mediation is quick and costs about 100 pesos
Notaryo 200 lang, ipanotaryo mo ang kasunduan nyo
As a moderator I remove loan offers. Please report any you see.
Wala pong nagpapautang dito, payo lang ang maibibigay namin
Kung legit yan, ibabawas na lang nila ang fee sa loan
Pag pinagbayad ka muna, takbo na
Too good to be true yung 100k na walang requirements
Ang bilis ma-approve, 5 minutes lang, kaya ang bilis din mabaon
Easy approval is how they hook you
Message ko sa inyong lahat: may pag-asa pa
Sino gusto sumabay sa ipon challenge? 20 pesos a day lang
Sa mga nangangailangan ng kausap, tawag kayo sa 1553
Ang laki ng naitulong sakin ng pag-lista ng gastos. Try nyo rin
Ako rin nagsimula sa 3k, ngayon 70k na. Wag nyo akong gayahin
Pwede po ba makiusap sa Home Credit na ilipat ang due date?
May tumawag, taga law office daw, bayaran ko raw 50% ngayon
Nag-chat yung lender, reloan daw ako ng 15k. Ayoko na
Tatlong beses na akong inalok ng pautang sa inbox mula nang magpost ako
A guy in my DMs wants 500 to clear my name. Should I?
She asked me for a deposit and then vanished
Those credit repair pages just take your money
If they ask for your OTP, it is a scam
Anyone offering to erase your debt is lying
Paalala: ang totoong lender ay hindi nanghihingi ng pera bago magpautang
Sa mga nagpapautang dito sa comments, mahiya naman kayo
Kayong mga nag-aalok ng bura record, tigilan nyo kami
Pagbantay mo sa mga nag-offer ug loan sa FB
Tinuod ba nga mapapas ang record?
Nakabayad na ko sa tanan, salamat ninyo
lgit b ung ngppautang s tg?
san pwd mkahiram 2k
d q n alm ggwin, 5 ola q
Kailangan ko ng 10k bukas, may mairerekomenda ba kayo?
Can somebody lend me 1,500 until Friday?
Naghahanap po ako ng sasalo ng motor ko, 3,200 monthly
Pahiram naman ng template ng letter nyo
Pa-PM naman po ng nakaranas na ng small claims, may tanong lang ako
Pwede mo ako i-message kung kailangan mo lang ng kausap
Message me if you just need to vent
Tutulungan ka namin mag-isip, magkano ba sahod mo?
Gawan kita ng sample na sulat, kopyahin mo na lang
Let me check your numbers. You owe 12k and can spare 2k, so six months.
I can walk you through the SEC form
We are rooting for you
I would pay the 2k one first if I were you
Kung ako sayo, yung card muna
Payo ko sayo, wag ka na kumuha ng bago
Bilib ako sayo, 50k nabayaran mo sa isang taon
Ramdam kita sis, ganyan din mga collector ko
Itabi mo agad ang 1k pagkasahod
Bayaran mo lang ang principal, ipa-waive mo ang iba
Mag-send ka ng proof of payment sa email nila
Deposit your payment at 7-Eleven and keep the slip
Register your complaint online, it only takes 10 minutes
Sali ka sa kooperatiba, mababa ang interes at may dibidendo pa
Pag-IBIG loans are approved in a few days and need no collateral
May TUPAD ang DOLE, 10 days na trabaho, tanong ka sa barangay
CARD at ASA nagpapautang sa mga nanay pero weekly ang meeting
Ang bumbay sa amin 20% ang tubo, araw-araw ang singil
Sa pawnshop 3% a month, mas ok kaysa OLA kung may alahas ka
The cap is 6% a month for loans up to 10,000
Zero interest is never really zero, check the fees
Yung 0% installment may patong na sa presyo
Tinaasan nila limit ko to 30k pero di ko ginalaw
Na-reject ako sa lahat ng bank
Released na SSS loan ko, 19k, bayad lahat ng OLA
Kumikita ako ng 400 a day sa paglalaba
Ang kita namin sa tricycle 500 lang
Naniningil ako ng 150 per gupit, yun ang pambayad ko
We sold our TV for 4,000 to make the payment
Our company offers salary loans but I maxed mine
My aunt lends money at 10% and I owe her 30k
Nanay ko ang nag-abono, sa kanya na ako naghuhulog
Pinautang ko pinsan ko gamit GLoan ko, ako ngayon sinisingil
Co-maker lang ako pero ako hinahabol
Binura ko na lahat ng loan app sa phone ko
Natanggal na ang post nila matapos kong i-report
How long before my record is cleared after paying?
Paano linisin ang credit record nang legal?
Get your CIC report from their own site, it costs around 200
Palit ka ng SIM, 40 pesos lang, tahimik na buhay mo
Block mo lang sila, mapapagod din yan
Di ka makukulong sa utang, sure yan
Legit ang Tala, registered sila, pero mahal
Mabilis nga ang release, mabilis din ang harassment
Sardinas 22 lang sa Dali, promo hanggang Linggo
Sino dito taga Cavite? Saan PAO dito?
Sino gusto ng budget template ko? Ipo-post ko dito
Day 45 na walang bagong utang
God bless sa ating lahat
Last year nakakita ako ng post. Pautang, walang requirements, PM lang. Nag-PM ako. Hiningan ako ng 700. Ayun, wala akong napala. Kaya ingat kayo.
I want to share how they got me. The page looked real. They had permits and testimonials. I was told to pay 1,000 for insurance. I never saw the loan.
Magandang gabi. Tricycle driver po ako. May hulog ako sa motor na 2,800 at sa bumbay na 100 araw-araw. Nagkasakit ang bunso. Kulang na talaga. Salamat sa sasagot.
Tatlo lang yan. Alamin mo ang total. Kausapin mo sila. Magbayad ka ng kaya mo. Wag kang mag-alala sa banta.
Ganito ang linya nila, "sure approval po, 300 lang ang fee". Report agad
Is "pay after" OLA removal real or another trick?
Bakit ang daming nag-ooffer ng loan assistance?
May bayad ba ang pag-file sa NPC?
Kung mayaman lang ako babayaran ko utang nyong lahat
I am not a lender, please stop asking me for money
Tinanggihan ko ang alok na 20k, proud ako
Ipon muna bago bili, yan natutunan ko
Huwag magpadala ng pera sa nangangako ng loan
Scam yung mga nagsasabing approved agad basta may fee
Legit ba yung nagpapautang na may processing fee muna?
May nag-alok sakin na buburahin daw record ko. Totoo ba?
Hiningan ako ng 500 bago i-release. Itutuloy ko ba?
Mag-ingat sa nag-PPM ng pautang dito
Do not trust anyone who says they can delete your loan
Is it normal for a lender to ask for a fee first?
Someone messaged me offering 50k with no requirements
I paid a processing fee and never got the loan
Watch out for accounts posting loan offers under every thread
Stay away from private lenders on Telegram
Report anyone who tells you to PM them for a loan
There is no such thing as a record removal service
People who promise guaranteed approval are after your money
Ignore the comment above, that is an advance fee trick
Yung nasa taas na nag-aalok ng loan, wag nyo i-PM
Kalokohan yang bura record, pera lang habol nyan
Di totoo na may hacker na makakapagtanggal ng utang
Lahat ng nag-ooffer ng pautang sa comment, i-block nyo
Daming nagkalat na loan assistance kuno sa FB
Muntik na ako dun sa 100k approved, buti nagtanong ako dito
Nawalan ako ng 3,500 sa ganyang pautang
Kapag sinabing PM is the key, alam na
Pag may bayad bago ang loan, hindi yan loan
Ayaw mo padala ug kwarta una, ilad na
Naa bay legit nga magpautang?
wag kau mniwala s ngbubura ng record
tnong q lng kng legit ung pautang s fb
Saan may mababang interest na loan para sa minimum earner?
May nagpapautang ba na walang payslip?
Sino na nakakuha ng loan sa Tonik? Mabilis ba?
Anong requirements sa Pag-IBIG loan?
Which bank has the lowest rate for debt consolidation?
Does anyone know a lender that accepts freelancers?
I badly need 3k for my son's medicine
Tulong po, kailangan ko ng mahihiraman
Gusto ko sana mag-loan ng 50k para isa na lang babayaran
Kausapin mo ang lender, baka bigyan ka ng discount
Sumulat ka sa kanila na 500 lang kaya mo kada sahod
Unahin mo ang may pinakamalaking tubo
I-screenshot mo lahat tapos ipadala mo sa SEC
Bayaran mo na yung 800, para isa na lang iisipin mo
Magpadala ka muna ng email bago ka magreklamo sa NPC
Mag-deposit ka ng 100 kada linggo sa hiwalay na account
Pay 1,000 now and ask for the rest to be split
Call them today and ask about a payment plan
Go to PAO, the lawyers there are free
Check if your employer has an emergency loan
Try a credit cooperative before any app
Kaya mo yan, nandito kami para sayo
Tulungan ka naming ayusin ang budget mo
Samahan kita sa dasal
Sasagutin ko tanong mo: hindi, hindi ka makukulong
Ikukwento ko sayo paano ko natapos ang 80k
Pwede kitang gabayan sa pag-file, nagawa ko na yan
I can help you make a list, no charge of course
I know how you feel, I owed 150k
We got through it and so will you
Let me know if the letter works
Feel free to ask me anything about small claims
Balitaan mo kami ha
Umutang ako ng 5k, 3,800 lang dumating
Na-approve ako in 5 minutes, yun ang simula ng lahat
Nag-apply ako kahapon, ID lang hiningi, kinabahan tuloy ako
Inalok ako ng bank ng 24 months, 1% interest, tinanggap ko
Tinulungan ako ni Atty. sa PAO, wala akong binayaran
Salamat kay Ate Lorna sa payo, nakausap ko na ang lender
My sister lent me 20k with no interest and I cleared the apps
I finally erased my last debt today
They removed the penalty after I emailed them
Binura nila ang post nung nagreklamo ako
Nagpapautang ako ng load dati, nalugi lang
Nagpapautang nanay ko sa tindahan kaya naubos puhunan
May utang kami sa tindahan, 1,200 lang naman
Meron akong 3 loan, 2k, 5k at 8k
May 500 pa ako hanggang Biyernes
We have two kids and one income
Our rent is 4,500 and it is due today
Ang interest ng card ay 3% kada buwan
A 10% fee on a 7 day loan is over 40% a month
Processing fee is usually deducted from the loan itself
Banks do a credit check, that is why it takes longer
Debt consolidation only helps if the rate is lower
Ang sangla ATM ay delikado, hawak nila sahod mo
Mura ang gulay pag hapon, 20 lang isang tali
Nagtitinda ako ng ice candy, 150 kita araw-araw
Hiring sa amin, encoder, walang placement fee, punta lang sa PESO
May nakita akong ad. Loan up to 50k. No CI. Nag-message ako. Humingi ng 600. Scam pala.
She seemed nice. Approved in minutes. Just send 900 first. I sent it, and she blocked me.
Hi po sa lahat. Single mom ako, dalawa anak. Nagsimula sa Tala, 1,000 lang. Ang bilis ma-approve. Tapos sunod sunod na ang offer. Walang requirements, ID lang. Ngayon 11 apps na. 63k lahat. Sahod ko 12k lang. Ano po gagawin ko?
Long post, sorry. I lost my job in March. I used my card for groceries. Then I took a cash advance. The interest is 3% plus a 200 fee. Now the bank calls daily. I can pay 2,000 a month. I have no assets. Will they accept that? Thank you.
Tips mula sa nakaahon na. Ilista lahat. Itigil ang tapal. Unahin ang pagkain at upa. Mag-email sa bawat lender. Humingi ng discount. Magbayad sa official channel lang. Itago ang resibo. Kumuha ng clearance. Kaya nyo yan.
Budget namin: Bigas 1200. Ulam 3000. Kuryente 900. Tubig 300. Baon 1000. Tala 2500. GLoan 1100. Kulang pa 800
Mga utang ko: Billease 5k. Cashalo 3k, 7 days. SPayLater 8k. Bumbay 100 per day. Kay tita 10k walang tubo. Card 45k. Alin muna?
First, breathe. You will not go to jail. Second, stop borrowing. Third, write to them. Offer what you can. Pay through the app only. Never give your OTP. You can do this. We are here.
Update po. Salamat sa mga payo nyo. Nag-email ako sa kanila. Sumagot agad. Tinanggal ang penalty. Principal na lang. 3 months to pay. Ang gaan sa loob. Try nyo rin.
Nagtitinda kami ng isda. Mahina ang benta ngayon. May puhunan kaming 3k. Galing pa yun sa 5-6. Araw-araw ang hulog. 120 lang naman pero mabigat. May anak pa kaming nag-aaral. Hay buhay.
Pautang po, kahit 300 lang pambili ng bigas
Baka meron po kayong extra, ibabalik ko agad
Need cash for rent, any advice?
Kapitbahay ko nagpapautang, 20% ang patong, grabe
Stop posting loan ads here please
Wag mong i-PM yan, scammer yan
Huwag mag-message sa nagcomment ng pautang
Do not DM that person
Sabay tayo mag-ipon, comment kayo ng goal nyo
Sa 2000 na hiram, 2600 ang balik, 30% yun sis
SLoan has a 2% admin fee and up to 5% interest
Ang daling umutang, ang hirap magbayad
May bayad ang notaryo pero libre ang PAO
Pwede kang humingi ng certificate pag bayad na lahat
Ayusin mo muna ang budget bago ang credit score
Clear the small ones first, it feels good
We help each other here, no judgment
Kami na mag-asawa ang nag-uusap tuwing sahod
Padala mo sa kanila ang resibo para ma-update account mo
Message nyo ang page ng SEC, sumasagot sila
Nasa Help tab ang mga number, click mo lang
I can only pay 500 a week
Kaya ko lang 1k per month
Kaya kong bayaran ang principal pero hindi ang penalty
May alam akong paraan: snowball. Libre, lapis at papel lang
May kilala akong nakulong daw, pero tseke pala ang kaso
Pwede kita samahan sa barangay kung taga Pasig ka
Good luck, sana ma-approve ang request mo
Home Credit cash loan interest
GLoan limit increase
SPayLater late fee
Loan app harassment sa Facebook
Credit card cash advance fee
Sangla ATM, 10% tubo
Processing fee question
Urgent: loan due today
Loan approved, then cancelled
Online lending agent
Debt consolidation program
Customer service ng Tala loan
Bad credit record
Salary loan interest rate
Utang sa GCash, 5k
Lending app na mataas ang interest
Easy loan, hard to pay
Settlement offer from the collector
Private lender problem
Quick question about my loan
Pautang sa tindahan, di nababayaran
Emergency fund, 500 lang muna
Loan sa amin ni misis
Balance transfer offer ng bank
Drowning in debt, 350k total
Struggling with 6 loan apps right now
Hi everyone, newbie here. 28F, call center agent, 120k in debt across 9 apps.
Teacher po ako, 5k na lang ang net pay ko dahil sa mga loan.
Meron akong extra 2k ngayong sahod, ihuhulog ko na agad sa card.
We offer to pay the principal but the collector wants everything today.
May sari-sari store kami at nagpapautang kami sa kapitbahay, kaya naubos ang puhunan.
Nagpapautang kami ng bigas sa mga suki pero hindi nagbabayad
BPI offers balance conversion at 0.99% a month, up to 36 months.
Maya credit overdue. 9,000 limit, fully used. 45 days late. Now with a collection agency.
Want to stop borrowing. I have 4 apps with open limits, 60k total.
Deep in loans. 8 lenders, 210k, 4% to 15% interest.
Factory worker, 52k in loans. Payslip shows 3,100 after deductions.
Waiter po, 19k sa tatlong OLA. Tip lang ang extra.
Virtual assistant, lost my only client. Card balance 88k.
Magsasaka po kami. 45k ang hiram para sa abono, 7% ang tubo, binagyo ang palay.
Karinderya namin, 30k ang puhunan galing lending. Hulugan araw-araw, 360.
Our store is closing. Capital was a 90k loan, payable in 24 months.
We have three loans and one income. Our total is 175k.
We can barely eat after the installments
Kami lang ni lola sa bahay. 8k ang utang namin sa tindahan at sa app.
GCredit sagad na, 10k. GGives 24k. Parehong due ngayong linggo.
LazPayLater 7k, SLoan 15k, 6 months to pay. Hindi na kaya.
Credit limit 45k, balance 47k. Over limit fee every month.
Personal loan 200k, 36 months, 7,900 each. Only 9 paid.
Appliance loan, 18 months, 0% daw. 1,650 per month.
Quick loan from an app, 4,000. 14 days only. Cannot make it.
Instant cash pero 7 days lang. 6k na agad ngayon.
Easy approval got me here. 13 loans in one year.
Urgent. 8,900 due today and only 1,000 on hand.
Need 12k by the 30th. Already sold the TV.
Need tips, 66k debt on minimum wage
Tired of paying interest only. 20k loan, same balance since June.
Short again, 1,700. Third cutoff in a row.
Want to clear my record. Old card debt, 35k, from 2021.
Trying to fix my credit after 2 defaults
Clean slate sana ngayong taon. 58k pa.
Cleared one app today, 3,300. Deleted it right away.
Tanggal na ang isang utang, 5k. Apat pa.
Debt free na, 140k in 2 years. Walang shortcut.
Salary gone in one day. 9,500 to five apps.
Prenda ang ATM, 15k. 1,200 na lang ang kuha ko kada sahod.
Sangla ang cellphone, 2,500. Tubos sa katapusan.
Nakasangla OR/CR ng tricycle, 30k, 5% monthly
Collection agency offer: 40% off, one-time payment, 22,000.
Restructuring offer, 1% interest, 48 months, 2,750 monthly. Thoughts?
Text from a law office. Settle 14,600 within 48 hours.
Demand letter, 27k, 5 days to pay
Agent keeps adding fees. 500 today, 800 tomorrow.
I can give them 1,500 now and the rest next month
I have 20k saved and 75k in loans
May 3k na ako, kulang pa ng 2k para sa due
Meron kaming 5k galing paluwagan, pambayad agad sa bumbay
Kaya kong maghulog ng 800 kada linggo, yun lang talaga
Pwede akong magbayad ng kalahati sa Biyernes
Extra job on Sundays, 900 a day, all for the loans
Investment gone, 70k, all of it borrowed
Trading losses, 190k on two cards
Guarantor for my brother, 40k. Now they want it from me.
Loan under my name, money went to my ex. 33k.
Utang ng asawa, 120k, ngayon ko lang nalaman
Approved ang SSS loan, 19k. Diretso lahat sa OLA.
Denied sa consolidation loan. Bad credit na kasi.
Metrobank has a payment program, low interest, up to 60 months. Ask their hotline.
Salamat Sir Jun at Ma'am Bea sa payo. Bawas 3k ang penalty.
Day 45 without a new loan. Balance now 81k.
Domestic helper in Hong Kong, agency loan 95k, 7 months of deductions
Jeepney driver, 61 anyos. 5-6, 10k, 200 a day.
Tambay ngayon, 4 OLA, 17k. Walang pera kahit pamasahe.
Utang update. Tala 0, Digido 4k, card 31k.
Loan list: app 1, 2,400. App 2, 5,100. Coop, 18,000.
Punta ka sa DSWD, may cash assistance sila para sa ospital, dala ka lang ID.
May medical assistance ang PCSO, valid ID at hospital bill lang ang hinihingi nila
OWWA has cash assistance for returning OFWs. Bring your passport to their office.
Try mo mag-sideline, online selling, walang puhunan.
Try mo magtinda ng yelo o load, maliit lang ang puhunan
`.trim().split('\n')
