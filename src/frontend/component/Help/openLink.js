import { t } from '@lingui/core/macro'
import { Linking } from 'react-native'
import { showUndoBar } from '../Common/index.js'

export const openLink = href => Linking.openURL(href).catch(() => showUndoBar(t`No app on this phone can open that.`))
