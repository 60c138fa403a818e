// What a screen shows in place of content: an icon, one sentence and the action that helps.

import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { colors, spacing } from '../lib/theme/tokens'
import { AppText } from './AppText'
import { Button, type ButtonProps } from './Button'
import { IconCircle, type IconName } from './Icon'

type EmptyStateProps = {
  icon: IconName
  message: string
  action?: ButtonProps
  children?: ReactNode
}

export function EmptyState({ icon, message, action, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconCircle name={icon} size={64} tone="secondary" surface={colors.track} />
      <AppText variant="row" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="outlined" style={styles.action} {...action} />}
      {children}
    </View>
  )
}

/** Stays under the search field, where the keyboard does not cover it. */
export function NoResultsState({ query, action }: { query: string; action?: ButtonProps }) {
  const { t } = useTranslation()
  return (
    <View>
      <EmptyState
        icon="magnify"
        message={t('common.noResults', { query: query.trim() })}
        action={action}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  message: { maxWidth: 264 },
  action: { paddingHorizontal: spacing.xl },
})
