import { t } from '@lingui/core/macro'
import { mdiAccountCancelOutline } from '@mdi/js'
import { useBlockActions, useBlocks } from '../../../hooks/useBlocks.js'
import { Button, Card, EmptyState, Row, Screen, showUndoBar } from '../../Common/index.js'
import { Byline } from '../Byline.jsx'
import { sayFailure } from '../feedback.js'
import { PagedList } from '../PagedList.jsx'

function BlockRow ({ block }) {
  const { unblock } = useBlockActions()
  const { pseudonym } = block
  const onPress = () => unblock(block).then(() => showUndoBar(t`${pseudonym} is unblocked.`), sayFailure)
  return (
    <Card>
      <Row>
        <Byline author={block} detail={t`Hidden from you`} />
        <Button kind='secondary' label={t`Unblock ${pseudonym}`} onPress={onPress}>{t`Unblock`}</Button>
      </Row>
    </Card>
  )
}

export default function BlockedMembers () {
  const blocks = useBlocks()
  return (
    <Screen title={t`Blocked members`} scroll={false}>
      <PagedList
        list={blocks}
        renderItem={({ item }) => <BlockRow block={item} />}
        empty={
          <EmptyState
            icon={mdiAccountCancelOutline}
            title={t`You have blocked nobody.`}
            message={t`To block a member, open the menu on one of their posts. They are not told.`}
          />
        }
      />
    </Screen>
  )
}
