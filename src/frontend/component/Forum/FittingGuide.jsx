import { t } from '@lingui/core/macro'
import { useDeferredValue, useMemo } from 'react'
import { LIMITS } from '../../../shared/forum/constants.js'
import { textOfPost } from '../../../shared/forum/postText.js'
import { guideFor } from '../../../shared/guides/index.js'
import { GuideLinks } from '../Help/GuideLinks.jsx'

/** The app's own guide that fits a question, if one does. It is found on the phone. */
export function FittingGuide ({ title, body }) {
  const text = useDeferredValue(textOfPost({ title, body }))
  const guide = useMemo(() => guideFor(text.slice(0, LIMITS.title.max + LIMITS.threadBody)), [text])
  return <GuideLinks guides={guide ? [guide] : []} title={t`This guide from Ahon may help`} />
}
