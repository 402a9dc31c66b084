import { t } from '@lingui/core/macro'
import { mdiOpenInNew } from '@mdi/js'
import { useMemo, useState } from 'react'
import { findLinks, siteOf } from '../../../shared/forum/links.js'
import { Chip, ConfirmDialog, Row, Txt } from '../Common/index.js'
import { openLink } from '../Help/openLink.js'

const MOST_SHOWN = 5

/** Opens a web page after naming the site that it is on. It asks in a dialog, so it cannot be used inside a Sheet. */
export function OutsideLink ({ href, label }) {
  const [isAsking, setIsAsking] = useState(false)
  const site = siteOf(href)

  function open () {
    setIsAsking(false)
    openLink(href)
  }

  return (
    <>
      <Chip icon={mdiOpenInNew} onPress={() => setIsAsking(true)}>{label ?? site}</Chip>
      {isAsking && (
        <ConfirmDialog
          icon={mdiOpenInNew}
          title={t`Open ${site}?`}
          message={t`This site is not part of Ahon. Never pay a fee to get a loan, and never give anyone your PIN or OTP.`}
          confirmLabel={t`Open the site`}
          onConfirm={open}
          onClose={() => setIsAsking(false)}
        >
          <Txt variant='small' tone='muted' centered numberOfLines={3}>{href}</Txt>
        </ConfirmDialog>
      )}
    </>
  )
}

/** The links in a post, under its words, which stay plain text. */
export function PostLinks ({ text }) {
  const links = useMemo(() => findLinks(text).slice(0, MOST_SHOWN), [text])
  return links.length > 0 && <Row wrap gap='xs'>{links.map(href => <OutsideLink key={href} href={href} />)}</Row>
}
