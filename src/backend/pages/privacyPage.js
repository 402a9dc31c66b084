import { page } from './page.js'

const BODY = `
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
    <a href="/delete-account">delete your account</a>. If you think that your data was misused, use the contact below.
    You may also complain to the National Privacy Commission.
  </p>`

export const privacyPage = ({ operatorContact }) => page({ title: 'Privacy in Ahon', body: BODY, operatorContact })
