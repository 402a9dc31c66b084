// The weights are learnt as this module loads, so only the server imports it.
// To teach it a kind of post that it misjudges, add a few of that kind, and a few of the other that look alike.
import { OFFERS } from './exampleOffers.js'
import { TALK } from './exampleTalk.js'
import { judgeFrom } from './judge.js'

/** Whether a post offers a loan or a paid fix, as opposed to warning or asking about one. */
export const soundsLikeOffer = judgeFrom(OFFERS, TALK)
