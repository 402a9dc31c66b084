import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useSavePlan } from '../../hooks/useRoadmap.js'
import { Button, ConfirmDialog, showUndoBar } from '../Common/index.js'
import { MODULES } from '../Main/modules.js'

/** Saves `choice` as the plan. Replacing one that has begun starts the comparison again, so it asks first. */
export function SavePlanButton ({ standing: { isFollowed, comparison }, choice, isSaved, disabled, onSaved }) {
  const savePlan = useSavePlan()
  const [asking, setAsking] = useState(false)
  const hasBegun = isFollowed && comparison.planned + comparison.actual > 0

  function save () {
    setAsking(false)
    showUndoBar(t`Plan saved.`, savePlan(choice).undo)
    onSaved()
  }

  return (
    <>
      <Button
        kind={isSaved ? 'secondary' : 'primary'}
        disabled={disabled}
        onPress={hasBegun ? () => setAsking(true) : save}
      >
        {isSaved ? t`Restart plan from today` : t`Save this plan`}
      </Button>
      {asking && (
        <ConfirmDialog
          icon={MODULES.Roadmap.icon}
          title={t`Replace your plan?`}
          message={t`Planned versus actual starts again from today’s balances. Your payments stay as they are.`}
          confirmLabel={t`Replace`}
          onConfirm={save}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}
