import { t } from '@lingui/core/macro'
import { icons } from '../../../theme/icons.js'
import { Card, Column, ListRow, Section, Txt } from '../../Common/index.js'
import { KindChooser } from './KindChooser.jsx'
import { useListStarters } from './useListStarters.js'

const example = '“2 kg bigas 52”'.replace(/ /g, '\u00a0')

export function EmptyList ({ list, onShow }) {
  return (
    <Column gap='md'>
      <KindChooser period={list.period} onShow={onShow} />
      <Section title={t`Nothing on this list yet`}>
        <Card flush>
          {useListStarters(list).map(starter => <ListRow key={starter.title} endIcon={icons.next} {...starter} />)}
        </Card>
        <Txt variant='small' tone='muted'>{t`Or tap Add items and type as you would say it, like ${example}.`}</Txt>
      </Section>
    </Column>
  )
}
