import { useState } from 'react'
import { useSavePlan } from '../../hooks/useRoadmap.js'
import { Button, ConfirmDialog, showUndoBar } from '../Common/index.js'
import { MODULES } from '../Main/modules.js'

/** Saves `choice` as the plan. Replacing one that has begun starts the comparison again, so it asks first. */
export function SavePlanButton ({ standing: { plan, comparison }, choice, isSaved, disabled, onSaved }) {
  const savePlan = useSavePlan()
  const [asking, setAsking] = useState(false)
  const hasBegun = plan !== undefined && comparison.planned + comparison.actual > 0

  function save () {
    setAsking(false)
    showUndoBar('Plan saved.', savePlan(choice).undo)
    onSaved()
  }

  return (
    <>
      <Button kind={isSaved ? 'secondary' : 'primary'} disabled={disabled} onPress={hasBegun ? () => setAsking(true) : save}>
        {isSaved ? 'Restart plan from today' : 'Save this plan'}
      </Button>
      {asking && (
        <ConfirmDialog
          icon={MODULES.Roadmap.icon}
          title='Replace your plan?'
          message='Planned versus actual starts again from today’s balances. Your payments stay as they are.'
          confirmLabel='Replace'
          onConfirm={save}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}
