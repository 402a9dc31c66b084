// The app's own short guides: general information, as of FACTS_CHECKED, and never a verdict on a loan or a lender.
import { SOURCES } from '../philippines.js'

/**
 * @typedef {object} Guide
 * @property {string} id
 * @property {object} title A Message, as each of the `paragraphs` is.
 * @property {object[]} paragraphs
 * @property {object[]} sources
 * @property {string[]} offices The keys of the OFFICES to turn to.
 * @property {string} [screen] The part of the app that helps with it.
 */
export const GUIDES = [
  {
    id: 'threats-of-jail',
    title: /* i18n */ { id: 'guide.threats-of-jail', message: 'They say I will go to jail' },
    paragraphs: [
      /* i18n */ {
        id: 'guide.threats-of-jail.1',
        message: 'Nobody is jailed for not paying a debt. The Constitution says so (Article III, section 20).'
      },
      /* i18n */ {
        id: 'guide.threats-of-jail.2',
        message: 'Fraud and bouncing cheques are different: those are crimes. If you gave a cheque, or a paper comes from a real court, do not ignore it. Ask the Public Attorney’s Office for help.'
      },
      /* i18n */ {
        id: 'guide.threats-of-jail.3',
        message: 'A lending or financing company may not threaten you with something that it cannot lawfully do, or trick you into paying (SEC Memorandum Circular 18 of 2019).'
      },
      /* i18n */ {
        id: 'guide.threats-of-jail.4',
        message: 'Keep a picture of each threat, with its date and number. You can report it to the SEC. If you are in danger, call 911.'
      }
    ],
    sources: [SOURCES.collectionRules],
    offices: ['pao', 'sec', 'pnp']
  },
  {
    id: 'collectors',
    title: /* i18n */ { id: 'guide.collectors', message: 'Collectors contact my family or work' },
    paragraphs: [
      /* i18n */ {
        id: 'guide.collectors.1',
        message: 'To collect your loan, a lender may contact only a guarantor who agreed to be one. It may not collect from your other contacts (NPC Circulars 20-01 and 2022-02).'
      },
      /* i18n */ {
        id: 'guide.collectors.2',
        message: 'A lending or financing company may not threaten or insult you, or publish your name, picture or debt. It may not contact you between 10 p.m. and 6 a.m., unless you agreed or are over 15 days late (SEC Memorandum Circular 18 of 2019).'
      },
      /* i18n */ {
        id: 'guide.collectors.3',
        message: 'Save the messages and posts, and note each call in the debt’s log. Tell the people they reached that they need not answer.'
      },
      /* i18n */ {
        id: 'guide.collectors.4',
        message: 'Write to the lender and ask it to stop. If it does not put things right in 15 days, you can complain to the National Privacy Commission. You can also report it to the SEC.'
      }
    ],
    sources: [SOURCES.collectionRules, SOURCES.advisory, SOURCES.privacyComplaints],
    offices: ['npc', 'sec'],
    screen: 'Documents'
  },
  {
    id: 'small-loan-caps',
    title: /* i18n */ { id: 'guide.small-loan-caps', message: 'Is this interest too high?' },
    paragraphs: [
      /* i18n */ {
        id: 'guide.small-loan-caps.1',
        message: 'There are limits for a small loan from a lending or financing company: one of up to ₱10,000, for up to four months, with nothing pledged.'
      },
      /* i18n */ {
        id: 'guide.small-loan-caps.2',
        message: 'Interest may be at most 6% a month, and a late penalty at most 5% a month. All interest, fees and penalties together may not be more than the amount you borrowed.'
      },
      /* i18n */ {
        id: 'guide.small-loan-caps.3',
        message: 'With the fees counted in, the limit is 15% a month for loans from March 3, 2022, and 12% a month for loans from April 1, 2026 (SEC Memorandum Circulars 3 of 2022 and 14 of 2025).'
      },
      /* i18n */ {
        id: 'guide.small-loan-caps.4',
        message: 'A credit card may charge at most 3% a month (BSP Circular 1165, last seen confirmed in August 2023).'
      },
      /* i18n */ {
        id: 'guide.small-loan-caps.5',
        message: 'A lender must show you the full cost in writing before the loan (RA 3765), and you may pay early (RA 11765). If the charges look too high, ask the lender for a breakdown, then ask the SEC. Only the office can say whether a rule was broken.'
      }
    ],
    sources: [SOURCES.smallLoanCaps],
    offices: ['sec', 'bsp'],
    screen: 'Documents'
  },
  {
    id: 'cannot-pay',
    title: /* i18n */ { id: 'guide.cannot-pay', message: 'I cannot pay everything' },
    paragraphs: [
      /* i18n */ {
        id: 'guide.cannot-pay.1',
        message: 'You are not alone, and there is a way through. Food, a home, medicine and fares to work come first.'
      },
      /* i18n */ {
        id: 'guide.cannot-pay.2',
        message: 'Next, keep up the debts that would cost you most to miss: one backed by your home, your means of work, a cheque or a guarantor. Goods bought on instalments under a mortgage, such as a motorcycle, can be taken back after two missed payments (Civil Code, Article 1484).'
      },
      /* i18n */ {
        id: 'guide.cannot-pay.3',
        message: 'Share what is left among the other lenders. Tell each one early what you can pay and when, and ask it to stop the interest. Promise only what your budget allows, and get any deal in writing.'
      },
      /* i18n */ {
        id: 'guide.cannot-pay.4',
        message: 'If you owe ₱100,000 or more on cards from two or more banks, ask about the Interbank Debt Relief Program. Each card must be six months old and owe at least ₱10,000. SSS has also offered to cancel penalties on late loans before, so ask whether it does now.'
      }
    ],
    sources: [SOURCES.whichDebtsFirst, SOURCES.fairShares, SOURCES.cardRelief, SOURCES.sssPenalties],
    offices: ['pao', 'ncmh'],
    screen: 'PaydayPlan'
  },
  {
    id: 'borrowing-to-repay',
    title: /* i18n */ { id: 'guide.borrowing-to-repay', message: 'Should I borrow to pay another loan?' },
    paragraphs: [
      /* i18n */ {
        id: 'guide.borrowing-to-repay.1',
        message: 'A new loan that pays an old one only moves the debt. Its fees and interest are added, so you usually owe more than before.'
      },
      /* i18n */ {
        id: 'guide.borrowing-to-repay.2',
        message: 'Loan apps often take their fees out first. To pay off ₱5,000 you may have to borrow ₱6,000, and that is due again within weeks.'
      },
      /* i18n */ {
        id: 'guide.borrowing-to-repay.3',
        message: 'Before you borrow, ask the lender you already owe for more time or smaller payments.'
      },
      /* i18n */ {
        id: 'guide.borrowing-to-repay.4',
        message: 'One new loan in place of several can help only if it costs less in all and each payment fits your budget. Check the offer in the roadmap before you sign.'
      }
    ],
    sources: [SOURCES.smallLoanCaps, SOURCES.fairShares],
    offices: [],
    screen: 'Roadmap'
  },
  {
    id: 'advance-fee-scams',
    title: /* i18n */ { id: 'guide.advance-fee-scams', message: 'They want a fee before the loan' },
    paragraphs: [
      /* i18n */ {
        id: 'guide.advance-fee-scams.1',
        message: 'Be very careful if someone asks you to send money before you get a loan. They may call it a processing fee, insurance or a deposit. People who pay often get no loan and are asked for more.'
      },
      /* i18n */ {
        id: 'guide.advance-fee-scams.2',
        message: 'Be just as careful of anyone who offers, for a fee, to erase your debt or your record.'
      },
      /* i18n */ {
        id: 'guide.advance-fee-scams.3',
        message: 'Never give out a one-time PIN, a password or a picture of your ID in a chat. Never send money to a member of this forum.'
      },
      /* i18n */ {
        id: 'guide.advance-fee-scams.4',
        message: 'If you already paid, send nothing more. Keep the receipts and messages, tell your e-wallet or bank at once, and report it.'
      }
    ],
    sources: [SOURCES.advisory],
    offices: ['cyber', 'pnp', 'nbi']
  },
  {
    id: 'where-to-complain',
    title: /* i18n */ { id: 'guide.where-to-complain', message: 'Where can I complain?' },
    paragraphs: [
      /* i18n */ {
        id: 'guide.where-to-complain.1',
        message: 'For a loan app or a lending or financing company, go to the SEC. For a bank, card or e-wallet, complain to the company first and then to the BSP.'
      },
      /* i18n */ {
        id: 'guide.where-to-complain.2',
        message: 'For shaming, or misuse of your contacts or pictures, go to the National Privacy Commission. You normally write to the lender first and give it 15 days to answer.'
      },
      /* i18n */ {
        id: 'guide.where-to-complain.3',
        message: 'For threats and scams, go to the PNP Anti-Cybercrime Group or the NBI, or call 1326.'
      },
      /* i18n */ {
        id: 'guide.where-to-complain.4',
        message: 'Have these ready: the lender’s name, your loan papers, receipts, and pictures of messages with their dates. Ahon can draft the letter for you.'
      }
    ],
    sources: [SOURCES.advisory, SOURCES.bankComplaints, SOURCES.privacyComplaints],
    offices: ['sec', 'bsp', 'npc', 'pnp', 'nbi'],
    screen: 'Documents'
  },
  {
    id: 'checking-a-lender',
    title: /* i18n */ { id: 'guide.checking-a-lender', message: 'How do I check a lender?' },
    paragraphs: [
      /* i18n */ {
        id: 'guide.checking-a-lender.1',
        message: 'Find the name of the company behind the app. It should be in the loan papers. Different apps can have nearly the same name.'
      },
      /* i18n */ {
        id: 'guide.checking-a-lender.2',
        message: 'A lending company needs a Certificate of Authority as well as SEC registration (RA 9474). Look for it on the SEC’s lists, and for a bank on the BSP’s.'
      },
      /* i18n */ {
        id: 'guide.checking-a-lender.3',
        message: 'Registered does not mean safe, and missing from a list does not always mean illegal.'
      },
      /* i18n */ {
        id: 'guide.checking-a-lender.4',
        message: 'Ask for the full cost in writing before you agree: what you will receive, what you will pay back, and when. Be careful with an app that asks for all your contacts or pictures.'
      }
    ],
    sources: [SOURCES.advisory],
    offices: ['sec', 'bsp'],
    screen: 'LoanChecker'
  }
]
