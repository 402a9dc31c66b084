import { t } from '@lingui/core/macro'
import { mdiFilePdfBox, mdiShareVariantOutline } from '@mdi/js'
import { useState } from 'react'
import { useSavedPdfs } from '../../hooks/useSavedPdfs.js'
import { icons } from '../../theme/icons.js'
import { Card, ConfirmDialog, IconButton, ListRow, Section, showUndoBar } from '../Common/index.js'

/** The PDFs kept on a phone. Sharing one again needs no unlock, so a cancelled share costs nothing. */
export function SavedPdfs () {
  const { names, share, remove } = useSavedPdfs()
  const [removing, setRemoving] = useState(null)
  if (names.length === 0) return null

  function confirmRemoval () {
    remove(removing)
    setRemoving(null)
  }

  return (
    <Section title={t`PDFs saved on this phone`}>
      <Card flush>
        {names.map(name => (
          <ListRow
            key={name}
            icon={mdiFilePdfBox}
            title={name}
            endIcon={mdiShareVariantOutline}
            label={t`Share ${name}`}
            onPress={() => share(name).catch(() => showUndoBar(t`The PDF could not be shared. Try again.`))}
            trailing={<IconButton icon={icons.delete} label={t`Remove ${name}`} onPress={() => setRemoving(name)} />}
          />
        ))}
      </Card>
      {removing && (
        <ConfirmDialog
          danger
          title={t`Remove this PDF?`}
          message={t`The letter itself stays in Documents.`}
          confirmLabel={t`Remove`}
          onConfirm={confirmRemoval}
          onClose={() => setRemoving(null)}
        />
      )}
    </Section>
  )
}
