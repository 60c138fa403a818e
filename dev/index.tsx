// The dev entry: the app on the Firebase emulators, with test logins.

import { registerRootComponent } from 'expo'
import { lazy } from 'react'
import { Platform } from 'react-native'

// A lazy import keeps the browser from evaluating the native-only modules of NativeRoot.
const Root = lazy(() => (Platform.OS === 'web' ? import('./BrowserRoot') : import('./NativeRoot')))

registerRootComponent(() => <Root />)
