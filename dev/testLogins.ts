// The accounts that the account chooser offers.

export const TEST_LOGINS = {
  owner: { name: 'Owner', email: 'mai@example.com' },
  staff: { name: 'Staff', email: 'nam@example.com' },
  newUser: { name: 'New user', email: 'linh@example.com' },
}

/** The Auth emulator accepts unsigned JSON claims as a Google ID token. */
export function createTestIdToken(email: string): string {
  return JSON.stringify({ sub: email.toLowerCase(), email, email_verified: true })
}
