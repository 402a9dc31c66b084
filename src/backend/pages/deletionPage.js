import { DAYS_TO_CANCEL } from '../services/erasure.js'
import { page } from './page.js'

const BODY = `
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

export const deletionPage = ({ operatorContact }) => page({ title: 'Delete your Ahon account', body: BODY, operatorContact })
