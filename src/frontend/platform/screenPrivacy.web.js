import { msg } from '@lingui/core/macro'

// A page has no say in the picture that a browser keeps of it.
export const SCREEN_PRIVACY_NOTE = msg`A browser shows each tab as you left it, so choose Lock now or close the tab before you lend the phone.`

export const hideFromAppSwitcher = () => () => {}
