// In a browser the stock navigators wrap each screen in a dozen parts for headers and transitions that the app does not use.
// They also cover a screen with display: none, after which going back must lay it out and measure its lists again.
import { StackRouter, TabRouter, createNavigatorFactory, useNavigationBuilder } from '@react-navigation/native'
import { memo, useState } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

const FRAME = { position: 'relative', zIndex: 0, flex: 1 }
const OPEN = { position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column', contain: 'strict' }
// Out of sight and out of a keyboard's reach, with its layout kept and nothing inside restyled.
const COVERED = { ...OPEN, zIndex: -1, contentVisibility: 'hidden' }

const Page = memo(function Page ({ descriptor, isOpen, lazy }) {
  const [isBuilt, setIsBuilt] = useState(isOpen || !lazy)
  if (isOpen && !isBuilt) setIsBuilt(true)
  return isBuilt && <div aria-hidden={!isOpen} style={isOpen ? OPEN : COVERED}>{descriptor.render()}</div>
})

/** A `lazy` page is built when it is first opened. */
function Pages ({ state, descriptors, lazy }) {
  const pages = state.routes.map(({ key }, index) => <Page key={key} descriptor={descriptors[key]} isOpen={index === state.index} lazy={lazy} />)
  return <div style={FRAME}>{pages}</div>
}

function Stack (options) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, options)
  return render(<Pages state={state} descriptors={descriptors} />)
}

function Tabs ({ tabBar, ...options }) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, options)
  const insets = useSafeAreaInsets()
  return render(<><Pages lazy state={state} descriptors={descriptors} />{tabBar({ state, navigation, insets })}</>)
}

export const createStack = createNavigatorFactory(Stack)
export const createTabs = createNavigatorFactory(Tabs)
