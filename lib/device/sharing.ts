// The share sheet, the mail composer and the dialer.

import { File } from 'expo-file-system'
import { composeAsync, isAvailableAsync as isMailAvailable } from 'expo-mail-composer'
import { shareAsync } from 'expo-sharing'
import { Linking, Share } from 'react-native'
import type { Sharing } from './types'

export const sharing: Sharing = {
  shareFile: ({ uri, name }) =>
    shareAsync(uri, { mimeType: new File(uri).type, dialogTitle: name }),
  async shareText(message) {
    await Share.share({ message })
  },
  canSendMail: isMailAvailable,
  async composeMail({ subject, body, attachments }) {
    await composeAsync({ subject, body, attachments: attachments.map(({ uri }) => uri) })
  },
  callPhoneNumber: (phoneNumber) => Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
}
