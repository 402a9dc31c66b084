const ENGLISH = `
  <p>
    Ahon helps you keep track of debts, budgets and groceries. It does not lend or collect. It does not sell your
    data, give it to lenders, or read your contacts, messages, photos or location.
  </p>

  <h2>What the server keeps, and why</h2>
  <ul>
    <li>Your Google account’s id and name, to sign you in. Not your e-mail address or photo.</li>
    <li>What you enter: debts, payments, budgets, grocery lists, letters, notes and your profile. This lets you open them on another phone.</li>
    <li>If you are in a household: the name you chose there, and its shared groceries.</li>
    <li>Your forum name, posts, saves, blocks and reports, to run the forum.</li>
    <li>Which sponsor videos earned you an unlock.</li>
  </ul>
  <p>It keeps these until you delete them or your account. Its logs hold nothing that you wrote, and not your internet address.</p>

  <h2>Who can see it</h2>
  <ul>
    <li>Forum members and moderators see your posts, forum name and avatar. They never see your Google name, debts or budget.</li>
    <li>
      Your household, if you join one, sees the name you chose there and the shared lists, staples, trips and prices. If you
      started it, its lists begin on your paydays. It never sees your debts, your budget, how you paid, your earlier trips,
      your Google name or your forum name. Someone who leaves keeps a copy of the groceries that their budget counted.
    </li>
    <li>Whoever runs the server can read its database. Your records are not end-to-end encrypted.</li>
    <li>Google learns that you signed in to Ahon.</li>
    <li>If the phone app was built with crash reports, Bugsnag gets the kind of error, the app’s version and the phone’s model. It gets nothing that you entered.</li>
  </ul>
  <p>There is no ad network and no tracking.</p>

  <h2>On your phone</h2>
  <p>
    Your records are also kept on your phone, so that they work with no signal. Other accounts on that phone cannot
    open them. On a shared phone, turn on <strong>App lock</strong> in Settings, or remove your records when you sign out.
  </p>

  <h2>Your choices</h2>
  <p>
    In Settings you can correct your profile, export all your data, sign out of every phone and
    <a href="/delete-account?lang=en">delete your account</a>. If you think that your data was misused, use the contact below.
    You may also complain to the National Privacy Commission.
  </p>`

const FILIPINO = `
  <p>
    Tinutulungan ka ng Ahon na bantayan ang mga utang, budget at grocery mo. Hindi ito nagpapautang o naniningil. Hindi nito
    ibinebenta ang data mo o ibinibigay sa mga lender, at hindi nito binabasa ang contacts, messages, photos o location mo.
  </p>

  <h2>Ano ang itinatabi ng server, at bakit</h2>
  <ul>
    <li>Ang id at pangalan ng Google account mo, para makapag-sign in ka. Hindi kasama ang e-mail address o photo mo.</li>
    <li>Ang mga inilalagay mo: utang, bayad, budget, listahan ng grocery, sulat, note at profile mo. Para mabuksan mo ang mga ito sa ibang phone.</li>
    <li>Kung kasali ka sa listahan ng pamilya: ang pangalang pinili mo roon, at ang mga grocery na naka-share doon.</li>
    <li>Ang pangalan mo sa forum, at ang mga post, save, block at report mo, para gumana ang forum.</li>
    <li>Kung aling mga sponsor video ang nagbigay sa iyo ng unlock.</li>
  </ul>
  <p>Nakatabi ang mga ito hanggang burahin mo sila o ang account mo. Wala sa logs ng server ang anumang isinulat mo, o ang internet address mo.</p>

  <h2>Sino ang nakakakita</h2>
  <ul>
    <li>Nakikita ng mga member at moderator ng forum ang mga post, pangalan sa forum at avatar mo. Hindi nila kailanman nakikita ang pangalan mo sa Google, mga utang o budget mo.</li>
    <li>
      Kung sasali ka sa listahan ng pamilya, makikita ng mga kasama mo ang pangalang pinili mo roon at ang mga naka-share na
      listahan, laging binibili, pamimili at presyo. Kung ikaw ang gumawa nito, sa mga araw ng sweldo mo nagsisimula ang mga
      listahan. Hindi nila kailanman makikita ang mga utang mo, budget mo, paano ka nagbayad, mga dati mong pamimili, o ang
      pangalan mo sa Google o sa forum. May madadalang kopya ang aalis ng mga grocery na nabilang sa budget niya.
    </li>
    <li>Nababasa ng nagpapatakbo ng server ang database nito. Hindi end-to-end encrypted ang mga record mo.</li>
    <li>Nalalaman ng Google na nag-sign in ka sa Ahon.</li>
    <li>Kung may crash reports ang phone app, natatanggap ng Bugsnag ang uri ng error, version ng app at model ng phone. Wala itong natatanggap sa mga inilagay mo.</li>
  </ul>
  <p>Walang ad network at walang tracking.</p>

  <h2>Sa phone mo</h2>
  <p>
    Nakatabi rin sa phone mo ang mga record mo, para gumana kahit walang signal. Hindi ito mabubuksan ng ibang account sa phone
    na iyon. Kung may kahati ka sa phone, i-on ang <strong>App lock</strong> sa Settings, o alisin ang mga record mo kapag
    nag-sign out ka.
  </p>

  <h2>Mga puwede mong gawin</h2>
  <p>
    Sa Settings, puwede mong itama ang profile mo, i-export ang lahat ng data mo, mag-sign out sa lahat ng phone at
    <a href="/delete-account?lang=fil">burahin ang account mo</a>. Kung sa tingin mo ay ginamit sa mali ang data mo, gamitin ang
    contact sa ibaba. Puwede ka ring magreklamo sa National Privacy Commission.
  </p>`

export const PRIVACY_PAGE = {
  en: { title: 'Privacy in Ahon', body: ENGLISH },
  fil: { title: 'Privacy sa Ahon', body: FILIPINO }
}
