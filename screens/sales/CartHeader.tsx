// The top of the cart panel. A tap or a vertical swipe expands and collapses the panel.

import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { PanResponder, StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { IconButton } from '../../components/Button'
import { Icon } from '../../components/Icon'
import { Touchable } from '../../components/Touchable'
import type { Cart } from '../../lib/domain/cart'
import { useDraft } from '../../lib/hooks/drafts'
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../../lib/theme/tokens'
import { useDescribeItemCount } from './useDescribeItemCount'

const MIN_SWIPE_DISTANCE = 12

type CartHeaderProps = {
  cart: Cart
  hasHiddenLines: boolean
  isExpanded: boolean
  onExpandedChange: (isExpanded: boolean) => void
  onClear: () => void
}

export function CartHeader({
  cart,
  hasHiddenLines,
  isExpanded,
  onExpandedChange,
  onClear,
}: CartHeaderProps) {
  const { t } = useTranslation()
  const describeItemCount = useDescribeItemCount()
  const draftLabel = useDraft(cart.draftId)?.label
  const swipe = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dy }) => Math.abs(dy) > MIN_SWIPE_DISTANCE,
        onPanResponderRelease: (_, { dy }) => onExpandedChange(dy < 0),
      }),
    [onExpandedChange],
  )
  return (
    <View style={styles.header} {...swipe.panHandlers}>
      <View style={styles.handle} />
      <Touchable
        aria-label={t(isExpanded ? 'sales.cart.collapse' : 'sales.cart.expand')}
        aria-expanded={isExpanded}
        onPress={() => onExpandedChange(!isExpanded)}
        style={styles.toggle}
      >
        <AppText variant="labelStrong" numberOfLines={1} style={styles.title}>
          {[draftLabel, describeItemCount(cart.lines)].filter(Boolean).join(' · ')}
        </AppText>
        {hasHiddenLines && <AppText tone="secondary">{t('sales.cart.showAll')}</AppText>}
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={20} tone="secondary" />
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        tone="secondary"
        label={t('sales.cart.clear')}
        onPress={onClear}
      />
    </View>
  )
}

const HANDLE_WIDTH = 40

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingRight: spacing.xs },
  handle: {
    position: 'absolute',
    top: 6,
    left: '50%',
    width: HANDLE_WIDTH,
    height: 4,
    marginLeft: -HANDLE_WIDTH / 2,
    borderRadius: radius.round,
    backgroundColor: colors.controlBorder,
  },
  toggle: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingTop: spacing.xs,
  },
  title: { flexShrink: 1 },
})
