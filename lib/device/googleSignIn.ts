// Google's account chooser, through react-native-nitro-google-signin.

import {
  GoogleOneTapSignIn,
  isCancelledResponse,
  isSuccessResponse,
} from 'react-native-nitro-google-signin'
import type { GoogleSignIn } from './types'

export type GoogleClientIds = { webClientId: string; iosClientId: string }

export function createGoogleSignIn(clientIds: GoogleClientIds): GoogleSignIn {
  GoogleOneTapSignIn.configure(clientIds)
  return {
    async requestIdToken() {
      await GoogleOneTapSignIn.checkPlayServices()
      const response = await GoogleOneTapSignIn.presentExplicitSignIn()
      if (isSuccessResponse(response)) return response.data.idToken
      if (isCancelledResponse(response)) return null
      throw new Error(`Google sign-in returned no ID token: response type ${response.type}`)
    },
    signOut: () => GoogleOneTapSignIn.signOut(),
  }
}
