import { t } from '@lingui/core/macro'
import { say } from '../../../../shared/words.js'
import { icons } from '../../../theme/icons.js'
import { Card, Column, ListRow, Section, Txt } from '../../Common/index.js'
import { EXAMPLES } from '../Adding/examples.js'
import { KindChooser } from './KindChooser.jsx'
import { useListStarters } from './useListStarters.js'

export function EmptyList ({ list, onShow }) {
  const example = say(EXAMPLES[0].typed).replace(/ /g, '\u00a0')
  return (
    <Column gap='md'>
      <KindChooser period={list.period} onShow={onShow} />
      <Section title={t`Nothing on this list yet`}>
        <Card flush>
          {useListStarters(list).map(starter => <ListRow key={starter.title} endIcon={icons.next} {...starter} />)}
        </Card>
        <Txt variant='small' tone='muted'>{t`Or tap Add items and type as you would say it, like “${example}”.`}</Txt>
      </Section>
    </Column>
  )
}
