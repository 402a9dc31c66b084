import { hasOutsideLink } from './links.js'
import { soundsLikeOffer } from './offers/index.js'
import { textOfPost } from './postText.js'

/** Why a post's words need a moderator's eye: "offer", "link" or null. */
export function findConcern (post) {
  const text = textOfPost(post)
  if (soundsLikeOffer(text)) return 'offer'
  return hasOutsideLink(text) ? 'link' : null
}
