import { DAYS_TO_CANCEL } from '../services/erasure.js'

const ENGLISH = `
  <p>You can do this in the Ahon app, or in any browser. You do not need to install anything.</p>
  <ol>
    <li><a href="/settings">Open Ahon’s Settings</a> and sign in with the Google account that you use for Ahon.</li>
    <li>To keep a copy, choose <strong>Export all my data</strong> first.</li>
    <li>Choose <strong>Request account deletion</strong>, then <strong>Request deletion</strong>.</li>
  </ol>
  <p>If you can no longer sign in, use the contact below.</p>

  <h2>What is erased</h2>
  <p>
    You are signed out on every phone at once. For ${DAYS_TO_CANCEL} days you can sign in and cancel. After that, and
    within 30 days of your request, the server erases your name, your Google id, your debts, payments, budgets,
    grocery lists and letters, your forum name, your name in a household, and your saves, blocks and reports.
  </p>

  <h2>What stays</h2>
  <ul>
    <li>Your forum posts, signed “deleted user”. Delete them yourself first if you want them gone.</li>
    <li>The items and trips that you shared with a household, without your name, because the other members’ budgets count them.</li>
    <li>A random number that stood for your account. It says nothing about you, and tells your other phones to erase their copy when you next sign in there.</li>
    <li>If a moderator had suspended you, a scrambled form of your Google id, for one year.</li>
    <li>The server’s backups, until the operator deletes them. Ahon’s guide tells operators to do so within ${DAYS_TO_CANCEL} days.</li>
  </ul>`

const FILIPINO = `
  <p>Magagawa mo ito sa Ahon app, o sa kahit anong browser. Wala kang kailangang i-install.</p>
  <ol>
    <li><a href="/settings">Buksan ang Settings ng Ahon</a> at mag-sign in sa Google account na gamit mo sa Ahon.</li>
    <li>Kung gusto mo ng kopya, piliin muna ang <strong>I-export ang lahat ng data ko</strong>.</li>
    <li>Piliin ang <strong>Ipabura ang account</strong>, tapos <strong>Ipabura</strong>.</li>
  </ol>
  <p>Kung hindi ka na makapag-sign in, gamitin ang contact sa ibaba.</p>

  <h2>Ano ang mabubura</h2>
  <p>
    Masa-sign out ka agad sa lahat ng phone. Sa loob ng ${DAYS_TO_CANCEL} araw, puwede kang mag-sign in at mag-cancel. Pagkatapos
    nito, at sa loob ng 30 araw mula sa request mo, buburahin ng server ang pangalan at Google id mo, ang mga utang, bayad, budget,
    listahan ng grocery at sulat mo, ang pangalan mo sa forum at sa listahan ng pamilya, at ang mga save, block at report mo.
  </p>

  <h2>Ano ang mananatili</h2>
  <ul>
    <li>Ang mga post mo sa forum, na nakapangalan sa “naburang user”. Burahin mo muna ang mga ito kung gusto mong mawala.</li>
    <li>Ang mga item at pamimili na na-share mo sa listahan ng pamilya, nang wala ang pangalan mo, dahil bilang ang mga ito sa budget ng ibang member.</li>
    <li>Isang random na numero na kumatawan sa account mo. Wala itong sinasabi tungkol sa iyo. Ito ang nagsasabi sa iba mong phone na burahin ang kopya nila sa susunod mong pag-sign in doon.</li>
    <li>Kung na-suspend ka ng moderator, isang naka-scramble na anyo ng Google id mo, sa loob ng isang taon.</li>
    <li>Ang mga backup ng server, hanggang burahin ng nagpapatakbo nito. Ayon sa gabay ng Ahon, dapat itong gawin sa loob ng ${DAYS_TO_CANCEL} araw.</li>
  </ul>`

export const DELETION_PAGE = {
  en: { title: 'Delete your Ahon account', body: ENGLISH },
  fil: { title: 'Burahin ang Ahon account mo', body: FILIPINO }
}
