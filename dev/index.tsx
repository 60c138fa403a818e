// The dev entry: the app on the Firebase emulators, with test logins.

import { registerRootComponent } from 'expo'
import { lazy, Suspense } from 'react'
import { Platform, StyleSheet, Text } from 'react-native'

// A lazy import keeps the browser from evaluating the native-only modules of NativeRoot.
const Root = lazy(() => (Platform.OS === 'web' ? import('./BrowserRoot') : import('./NativeRoot')))

function DevEntry() {
  return (
    <Suspense
      fallback={<Text style={styles.message}>Loading. The first start takes a minute.</Text>}
    >
      <Root />
    </Suspense>
  )
}

const styles = StyleSheet.create({ message: { margin: 'auto' } })

registerRootComponent(DevEntry)
