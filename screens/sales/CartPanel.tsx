// The cart over the product grid. Collapsed, it shows the totals and the line that was added last.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { useIsShortWindow } from '../../components/useIsShortWindow'
import type { Cart } from '../../lib/domain/cart'
import { findMergeableLine } from '../../lib/domain/cartEdits'
import type { CartEditor } from '../../lib/hooks/cart'
import { colors, radius, spacing } from '../../lib/theme/tokens'
import { CartHeader } from './CartHeader'
import { CartLines } from './CartLines'
import { CartTotals } from './CartTotals'
import { CompactCartTotals } from './CompactCartTotals'
import { DiscountSheet } from './DiscountSheet'
import { LineSheet } from './LineSheet'
import type { AddedUnit } from './useProductEntry'

type CartPanelProps = {
  editor: CartEditor
  lastAdded: AddedUnit | null
  /** Hides the panel but not its sheets, which stay open while their fields have the keyboard. */
  isHidden: boolean
}

function getCollapsedRange(cart: Cart, lastAdded: AddedUnit | null, lineCount: number) {
  const addedIndex = lastAdded
    ? findMergeableLine(cart, lastAdded.product.id, lastAdded.unitPrice)
    : -1
  const lastIndex = addedIndex === -1 ? cart.lines.length - 1 : addedIndex
  const start = Math.max(0, lastIndex + 1 - lineCount)
  return { start, end: Math.min(start + lineCount, cart.lines.length) }
}

export function CartPanel({ editor, lastAdded, isHidden }: CartPanelProps) {
  const { t } = useTranslation()
  const { cart, editCart } = editor
  const [isExpanded, setIsExpanded] = useState(false)
  const [editedLineIndex, setEditedLineIndex] = useState<number | null>(null)
  const [openSheet, setOpenSheet] = useState<'discount' | 'clear' | null>(null)
  const closeSheet = () => setOpenSheet(null)
  const isShortWindow = useIsShortWindow()
  const range = getCollapsedRange(cart, lastAdded, isShortWindow ? 1 : 2)
  const Totals = isShortWindow && !isExpanded ? CompactCartTotals : CartTotals
  const editedLine = editedLineIndex === null ? undefined : cart.lines[editedLineIndex]

  return (
    <>
      <View
        role="region"
        aria-label={t('sales.cart.title')}
        style={[styles.panel, isExpanded && styles.expanded, isHidden && styles.hidden]}
      >
        <CartHeader
          cart={cart}
          hasHiddenLines={!isExpanded && cart.lines.length > range.end - range.start}
          isExpanded={isExpanded}
          onExpandedChange={setIsExpanded}
          onClear={() => setOpenSheet('clear')}
        />
        <CartLines
          lines={cart.lines}
          visibleRange={isExpanded ? null : range}
          editCart={editCart}
          onEditLine={setEditedLineIndex}
        />
        <Totals cart={cart} onEditDiscount={() => setOpenSheet('discount')} />
      </View>
      {editedLine && editedLineIndex !== null && (
        <LineSheet
          line={editedLine}
          lineIndex={editedLineIndex}
          editor={editor}
          onClose={() => setEditedLineIndex(null)}
        />
      )}
      {openSheet === 'discount' && <DiscountSheet editor={editor} onClose={closeSheet} />}
      {openSheet === 'clear' && (
        <ConfirmSheet
          title={t('sales.cart.clearTitle')}
          message={t(cart.draftId ? 'sales.cart.clearDraftMessage' : 'sales.cart.clearMessage')}
          confirmLabel={t('sales.cart.clearConfirm')}
          isDestructive
          onConfirm={editor.clearCart}
          onClose={closeSheet}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  panel: {
    // The grid shows behind the rounded corners.
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: `0 -4px 12px -2px ${colors.shadow}`,
  },
  expanded: { position: 'absolute', inset: 0, marginTop: spacing.sm },
  hidden: { display: 'none' },
})
