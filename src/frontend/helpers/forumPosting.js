// Sending a draft whose earlier try may have arrived although its answer was lost.
import { foldText, tidyText } from '../../shared/text.js'

const SHARE_KEPT_IN_A_CORRECTION = 0.6

const textOf = ({ title, body }) => tidyText(`${title ?? ''}\n${body ?? ''}`)
const wordsOf = post => foldText(textOf(post)).split(/[\s.,!?]+/).filter(Boolean)

export const haveSameWords = (left, right) => textOf(left) === textOf(right)

function isCorrection (posted, fields) {
  const [before, after] = [wordsOf(posted), new Set(wordsOf(fields))]
  return before.filter(word => after.has(word)).length >= before.length * SHARE_KEPT_IN_A_CORRECTION
}

const hasBeenAnswered = post => post.isAccepted || post.helpedCount > 0 || post.replyCount > 0

/**
 * @typedef {object} Retry
 * @property {boolean} isSameSitting The composer has stayed open since the try that went unanswered.
 * @property {() => string} renewId Gives the draft a new id, and returns it.
 */

/**
 * Posts a draft under its own id, so that a retry posts once. If the server then answers with other words, those are
 * published, and the draft becomes a second post. Only a correction made on the spot, before anyone has responded,
 * is sent as an edit.
 * @param {{ retry?: Retry, choices: string[] }} options `choices` names the fields besides its words that can be edited.
 */
export async function postOnce (api, path, fields, { retry, choices }) {
  const posted = await api.post(path, fields)
  if (!retry) return posted
  const canEdit = retry.isSameSitting && !posted.hidden
  const edit = () => api.patch(`${path}/${posted.id}`, fields)

  if (haveSameWords(posted, fields)) {
    const hasSameChoices = choices.every(name => (posted[name] ?? null) === (fields[name] ?? null))
    return canEdit && !hasSameChoices ? edit() : posted
  }
  if (canEdit && !hasBeenAnswered(posted) && isCorrection(posted, fields)) return edit()
  return api.post(path, { ...fields, id: retry.renewId() })
}
