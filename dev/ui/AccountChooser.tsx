// Offers the test logins in place of Google's account chooser.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { TextField } from '../../components/form/TextField'
import { ListRow } from '../../components/ListRow'
import type { GoogleSignIn } from '../../lib/device/types'
import { spacing } from '../../lib/theme/tokens'
import { createObservable, useObservable } from '../observable'
import { createTestIdToken, TEST_LOGINS } from '../testLogins'
import { DevDialog } from './DevDialog'

type SignInRequest = { resolve(idToken: string | null): void }

const pendingRequest = createObservable<SignInRequest | null>(null)

export const testGoogleSignIn: GoogleSignIn = {
  requestIdToken: () => new Promise((resolve) => pendingRequest.setValue({ resolve })),
  // The chooser remembers no account.
  signOut: async () => {},
}

export function AccountChooser() {
  const request = useObservable(pendingRequest)
  const [typedEmail, setTypedEmail] = useState('')
  if (!request) return null

  const resolveRequest = (email: string | null) => {
    pendingRequest.setValue(null)
    setTypedEmail('')
    request.resolve(email === null ? null : createTestIdToken(email))
  }

  return (
    <DevDialog title="Choose a test account" onClose={() => resolveRequest(null)}>
      {Object.values(TEST_LOGINS).map(({ name, email }) => (
        <ListRow
          key={email}
          icon="account-outline"
          title={name}
          subtitle={email}
          onPress={() => resolveRequest(email)}
        />
      ))}
      <View style={styles.form}>
        <TextField
          label="Another e-mail"
          inputMode="email"
          autoCapitalize="none"
          value={typedEmail}
          onChange={setTypedEmail}
        />
        <Button
          label="Use this e-mail"
          variant="outlined"
          disabled={!typedEmail.includes('@')}
          onPress={() => resolveRequest(typedEmail.trim())}
        />
      </View>
    </DevDialog>
  )
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
})
