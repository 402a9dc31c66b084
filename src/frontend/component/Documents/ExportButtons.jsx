import { msg, plural, t } from '@lingui/core/macro'
import { mdiContentCopy, mdiFilePdfBox } from '@mdi/js'
import { useState } from 'react'
import { countBlanks } from '../../../shared/letters/blanks.js'
import { TEMPLATES } from '../../../shared/letters/templates.js'
import { say } from '../../../shared/words.js'
import { useDraftActions } from '../../hooks/useDrafts.js'
import { useUnlock } from '../../hooks/useUnlock.js'
import { Button, ConfirmDialog, Notice, Row, showUndoBar } from '../Common/index.js'
import { SponsorOffer } from '../Sponsor/SponsorOffer.jsx'

const DISCLAIMER = msg`This is a draft for your own review. It is not legal advice and promises no result. Check every name, date and amount before you use it.`

/** Copy and Save PDF for the text as it stands, each behind the disclaimer. `children` join them in the row. */
export function ExportButtons ({ draft, children }) {
  const { copyDraft, saveDraftAsPdf } = useDraftActions()
  const { offer, busy, withUnlock } = useUnlock()
  const [asking, setAsking] = useState(null)
  const [problem, setProblem] = useState(null)
  const blanks = asking ? countBlanks(draft.body) : 0

  const copy = () => copyDraft(draft).then(() => showUndoBar(t`Letter copied.`))
  const savePdf = () => saveDraftAsPdf(draft).then(() => showUndoBar(t`PDF saved.`))
  const EXPORTS = { copy, pdf: TEMPLATES[draft.templateKey].freePdf ? savePdf : () => withUnlock('pdf', savePdf) }

  function accept () {
    setAsking(null)
    setProblem(null)
    EXPORTS[asking]().catch(error => setProblem(error.message))
  }

  return (
    <>
      {problem && <Notice tone='danger'>{problem}</Notice>}
      <Row wrap gap='xs'>
        <Button kind='quiet' icon={mdiContentCopy} onPress={() => setAsking('copy')}>{t`Copy`}</Button>
        <Button kind='quiet' icon={mdiFilePdfBox} busy={busy} onPress={() => setAsking('pdf')}>{t`Save PDF`}</Button>
        {children}
      </Row>
      {asking && (
        <ConfirmDialog
          title={t`Review it first`}
          message={say(DISCLAIMER)}
          confirmLabel={t`I understand`}
          onConfirm={accept}
          onClose={() => setAsking(null)}
        >
          {blanks > 0 && (
            <Notice tone='warning'>
              {plural(blanks, {
                1: 'It still has # blank in [square brackets].',
                other: 'It still has # blanks in [square brackets].'
              })}
            </Notice>
          )}
        </ConfirmDialog>
      )}
      {offer && <SponsorOffer offer={offer} />}
    </>
  )
}
