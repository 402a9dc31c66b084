/** A post's words as one text. The title has a line of its own, so that no rule reads it as part of the first sentence. */
export const textOfPost = ({ title, body }) => [title, body].filter(Boolean).join('\n')
