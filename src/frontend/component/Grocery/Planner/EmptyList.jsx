import { icons } from '../../../theme/icons.js'
import { Card, ListRow, Section, Txt } from '../../Common/index.js'
import { useListStarters } from './useListStarters.js'

const EXAMPLE = '“2 kg bigas 52”'.replace(/ /g, '\u00a0')

export function EmptyList ({ plan }) {
  return (
    <Section title='Nothing on this list yet'>
      <Card flush>
        {useListStarters(plan).map(starter => <ListRow key={starter.title} endIcon={icons.next} {...starter} />)}
      </Card>
      <Txt variant='small' tone='muted'>Or tap Add items and type as you would say it, like {EXAMPLE}.</Txt>
    </Section>
  )
}
