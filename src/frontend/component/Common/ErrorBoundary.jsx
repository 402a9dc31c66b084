import { t } from '@lingui/core/macro'
import { Component } from 'react'
import { reportCrash } from '../../platform/crashReports'
import { icons } from '../../theme/icons.js'
import { Button } from './Button.jsx'
import { PlainScreen } from './PlainScreen.jsx'
import { EmptyState } from './States.jsx'

/** Keeps a fault in one screen from taking the app down. `onLeave` adds a way to Home, and `footer` any other way out. */
export class ErrorBoundary extends Component {
  state = { failed: false }

  static getDerivedStateFromError () {
    return { failed: true }
  }

  componentDidCatch (error) {
    reportCrash(error)
  }

  render () {
    const { children, onLeave, footer } = this.props
    if (!this.state.failed) return children
    return (
      <PlainScreen footer={footer}>
        <EmptyState
          icon={icons.alert}
          title={t`This screen ran into a problem.`}
          message={t`Your records are safe on this phone.`}
        >
          <Button onPress={() => this.setState({ failed: false })}>{t`Try again`}</Button>
          {onLeave && <Button kind='quiet' onPress={onLeave}>{t`Go to Home`}</Button>}
        </EmptyState>
      </PlainScreen>
    )
  }
}
