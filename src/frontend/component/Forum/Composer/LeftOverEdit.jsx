import { t } from '@lingui/core/macro'
import { Notice } from '../../Common/index.js'

/** An edit that was abandoned must not pass for what is published. */
export function LeftOverEdit ({ composer }) {
  return composer.isLeftOver && (
    <Notice title={t`These are changes that you did not save.`}>{t`Members still see the post as it was.`}</Notice>
  )
}
