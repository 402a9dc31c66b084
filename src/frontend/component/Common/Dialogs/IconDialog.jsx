import { t } from '@lingui/core/macro'
import { Dialog } from 'react-native-paper'
import { say } from '../../../../shared/words.js'
import { View } from '../../../platform/primitives'
import { themedStyles } from '../../../styles/themedStyles.js'
import { icons } from '../../../theme/icons.js'
import { Button } from '../Button.jsx'
import { Icon } from '../Icon.jsx'
import { Row } from '../Layout.jsx'
import { Scroller } from '../Scroller.jsx'
import { Txt } from '../Txt.jsx'
import { Overlay } from './Overlay.jsx'

const useStyles = themedStyles(({ colors, radius, space, type }) => ({
  box: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '92%',
    flexShrink: 1,
    borderRadius: radius.sheet,
    backgroundColor: colors.background
  },
  content: { gap: space.md, padding: 20, paddingBottom: space.sm },
  disc: { alignSelf: 'center', padding: space.md, borderRadius: 32, backgroundColor: colors.card },
  title: { ...type.title, marginTop: 0, marginBottom: 0, marginHorizontal: 0, textAlign: 'center', color: colors.primary },
  actions: { padding: 20, paddingTop: space.md }
}))

function DialogBox ({ icon, tone, title, message, actions, children }) {
  const styles = useStyles()
  return (
    <View style={styles.box}>
      <Scroller contentContainerStyle={styles.content}>
        <View style={styles.disc}><Icon icon={icon} size={32} tone={tone} /></View>
        <Dialog.Title style={styles.title}>{say(title)}</Dialog.Title>
        {message ? <Txt centered>{message}</Txt> : null}
        {children}
      </Scroller>
      <Row wrap style={styles.actions}>{actions}</Row>
    </View>
  )
}

/** A dialog topped by an icon. It shows while it is rendered. Give its `actions` (Buttons) `grow`. */
export function IconDialog ({ onClose, overAnyScreen, ...box }) {
  return (
    <Overlay label={box.title} onClose={onClose} overAnyScreen={overAnyScreen} justifyContent='center'>
      <DialogBox {...box} />
    </Overlay>
  )
}

/**
 * Asks before an action. `danger` is for one that destroys something. While `busy` it stays open, as closing would
 * stop nothing.
 */
export function ConfirmDialog ({ icon, danger, confirmLabel, cancelLabel = t`Cancel`, busy, onConfirm, onClose, ...dialog }) {
  return (
    <IconDialog
      icon={icon ?? (danger ? icons.delete : icons.info)}
      tone={danger ? 'danger' : 'primary'}
      onClose={() => busy || onClose()}
      actions={
        <>
          <Button grow kind='secondary' disabled={busy} onPress={onClose}>{cancelLabel}</Button>
          <Button grow kind={danger ? 'danger' : 'primary'} busy={busy} onPress={() => onConfirm()}>{confirmLabel}</Button>
        </>
      }
      {...dialog}
    />
  )
}
