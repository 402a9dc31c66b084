import { hasOutsideLink } from './links.js'
import { soundsLikeOffer } from './offers/index.js'

/** Why a post's words need a moderator's eye: "offer", "link" or null. */
export function findConcern ({ title, body }) {
  const text = title ? `${title}\n${body}` : body
  if (soundsLikeOffer(text)) return 'offer'
  return hasOutsideLink(text) ? 'link' : null
}
