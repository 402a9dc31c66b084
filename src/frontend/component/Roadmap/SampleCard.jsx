import { t } from '@lingui/core/macro'
import { mdiAccountGroupOutline } from '@mdi/js'
import { useSample } from '../../hooks/useSample.js'
import { Button, Notice, showUndoBar } from '../Common/index.js'

export function SampleCard () {
  const { isPresent, isOffered, add, remove } = useSample()

  if (isPresent) {
    const removeIt = () => showUndoBar(t`Sample household removed.`, remove().undo)
    return (
      <Notice
        tone='warning'
        icon={mdiAccountGroupOutline}
        title={t`Sample household`}
        actions={<Button kind='secondary' onPress={removeIt}>{t`Remove sample`}</Button>}
      >
        {t`These figures include made-up debts, budget lines and groceries. Removing them keeps your own.`}
      </Notice>
    )
  }
  if (!isOffered) return null
  return (
    <Notice
      icon={mdiAccountGroupOutline}
      title={t`Just looking?`}
      actions={<Button kind='secondary' onPress={add}>{t`Try a sample household`}</Button>}
    >
      {t`Look around with a made-up family’s debts, budget and groceries. One tap removes them.`}
    </Notice>
  )
}
