// Inline notices.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useIsHistoryComplete } from '../lib/hooks/useSyncStatus'
import { describeError } from '../lib/i18n/describeError'
import { colors, radius, spacing, statusColors, type StatusTone } from '../lib/theme/tokens'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { Touchable } from './Touchable'

type BannerProps = { message: string; tone?: StatusTone; icon?: IconName; onPress?: () => void }

export function Banner({
  message,
  tone = 'neutral',
  icon = 'information-outline',
  onPress,
}: BannerProps) {
  const { text, surface } = statusColors[tone]
  const style = [styles.banner, { backgroundColor: surface }, tone === 'neutral' && styles.outlined]
  const content = (
    <>
      <Icon name={icon} size={20} tone={text} />
      <AppText variant={onPress ? 'labelStrong' : 'body'} tone={text} style={styles.message}>
        {message}
      </AppText>
    </>
  )
  if (!onPress) {
    return (
      <View role={tone === 'error' ? 'alert' : undefined} accessible style={style}>
        {content}
      </View>
    )
  }
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
      <Icon name="chevron-right" tone={text} />
    </Touchable>
  )
}

/** Shows a failed action in the user's words, or nothing when `error` is null. */
export function ErrorBanner({ error }: { error: unknown }) {
  const { t } = useTranslation()
  return error ? (
    <Banner tone="error" icon="alert-circle-outline" message={describeError(t, error)} />
  ) : null
}

/** Shown during the first download on screens whose figures depend on the history. */
export function IncompleteHistoryBanner() {
  const { t } = useTranslation()
  return useIsHistoryComplete() ? null : (
    <Banner icon="cloud-download-outline" message={t('common.historyIncomplete')} />
  )
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  outlined: { borderWidth: 1, borderColor: colors.border },
  message: { flex: 1 },
})
