import { mdiLightbulbOnOutline } from '@mdi/js'
import { memo, useMemo } from 'react'
import { tipsFor } from '../../../shared/roadmap/tips.js'
import { useCapacity } from '../../hooks/useRoadmap.js'
import { Card, ListRow, Section } from '../Common/index.js'

export const Tips = memo(function Tips ({ standing, roadmap, alternative }) {
  const { open, comparison, today } = standing
  const { capacity } = useCapacity(roadmap, today)
  const tips = useMemo(
    () => tipsFor({ debts: open, roadmap, alternative, comparison, capacity, today }),
    [open, roadmap, alternative, comparison, capacity, today]
  )
  if (tips.length === 0) return null
  return (
    <Section title='What to improve'>
      <Card flush>{tips.map(({ title, text }) => <ListRow key={title} icon={mdiLightbulbOnOutline} title={title} subtitle={text} />)}</Card>
    </Section>
  )
})
