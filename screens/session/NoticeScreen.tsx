// A full-screen notice outside any store, with its actions docked below.

import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { IconCircle, type IconName } from '../../components/Icon'
import { ScreenFrame } from '../../components/ScreenFrame'
import { colors, spacing } from '../../lib/theme/tokens'

type NoticeScreenProps = {
  icon: IconName
  title: string
  message: string
  footer: ReactNode
  children?: ReactNode
}

export function NoticeScreen({ icon, title, message, footer, children }: NoticeScreenProps) {
  return (
    <ScreenFrame header={null} footer={footer}>
      <View style={styles.notice}>
        <IconCircle name={icon} size={72} surface={colors.track} />
        <AppText variant="total" role="heading" align="center">
          {title}
        </AppText>
        <AppText tone="secondary" align="center">
          {message}
        </AppText>
        <View style={styles.details}>{children}</View>
      </View>
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingTop: 2 * spacing.xxxl,
  },
  details: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.sm },
})
