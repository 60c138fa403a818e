import { httpsCallable } from 'firebase/functions'
import { callableInputSchemas } from '../../lib/firebase/callableSchemas'
import { createEmulatorClients, signInNewUser } from '../../testing/emulatorUsers'

describe.each(Object.keys(callableInputSchemas))('%s', (name) => {
  test('rejects a signed-out caller', async () => {
    const callable = httpsCallable(createEmulatorClients().functions, name)
    await expect(callable(null)).rejects.toMatchObject({ code: 'functions/unauthenticated' })
  })

  test('rejects input that its schema does not accept', async () => {
    const callable = httpsCallable((await signInNewUser()).clients.functions, name)
    await expect(callable({ storeId: 'a/b' })).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    })
  })
})
