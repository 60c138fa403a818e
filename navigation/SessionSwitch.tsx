// Shows the screen of the session's state. Only an open store has a navigation stack.

import type { SessionController } from '../lib/session/sessionController'
import type { SessionState } from '../lib/session/sessionState'
import SignInScreen from '../screens/auth/SignInScreen'
import StoreSetupScreen from '../screens/auth/StoreSetupScreen'
import AccessEndedScreen from '../screens/session/AccessEndedScreen'
import FailureScreen from '../screens/session/FailureScreen'
import { OpenStore } from './OpenStore'

export function SessionSwitch({
  state,
  controller,
}: {
  state: SessionState
  controller: SessionController
}) {
  switch (state.phase) {
    case 'starting':
      return null
    case 'startFailed':
      return <FailureScreen error={state.error} offersSignOut />
    case 'signedOut':
      return <SignInScreen />
    case 'noStore':
      return (
        <StoreSetupScreen
          email={state.user.email}
          createStore={controller.createStore}
          checkForInvite={controller.refreshMembership}
        />
      )
    case 'accessEnded':
      return (
        <AccessEndedScreen
          access={state}
          checkForInvite={controller.refreshMembership}
          dismiss={controller.dismissEndedAccess}
        />
      )
    case 'open':
      return (
        <OpenStore
          key={`${state.user.userId}/${state.session.storeId}`}
          session={state.session}
          refreshMembership={controller.refreshMembership}
        />
      )
  }
}
