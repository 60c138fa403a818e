// A dialog above the app. It renders outside the app's providers, as a system dialog would.

import type { ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { IconButton } from '../../components/Button'
import { createI18n } from '../../lib/i18n/createI18n'
import { colors, radius, spacing } from '../../lib/theme/tokens'

type DevDialogProps = { title: string; onClose: () => void; children: ReactNode }

const i18n = createI18n('en')

export function DevDialog({ title, onClose, children }: DevDialogProps) {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View style={styles.dialog}>
          <View style={styles.header}>
            <AppText variant="total" role="heading">
              {title}
            </AppText>
            <IconButton icon="close" tone="secondary" label="Close" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled">
            <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '92%',
    maxWidth: 420,
    maxHeight: '90%',
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
})
