// The dock of New Sale: the payment choice, Save draft and Complete.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet } from 'react-native'
import { Banner, ErrorBanner } from '../../components/Banner'
import { Button, ButtonRow } from '../../components/Button'
import { useShowToast } from '../../components/Toast'
import { Touchable } from '../../components/Touchable'
import { isDiscountAboveSubtotal } from '../../lib/domain/cart'
import { useCartTotals, type CartEditor } from '../../lib/hooks/cart'
import type { PartPayment } from './PartPaymentSheet'
import { PaymentChoice } from './PaymentChoice'
import { RunningTotal } from './RunningTotal'
import { SaveDraftSheet } from './SaveDraftSheet'
import { useCompleteSale } from './useCompleteSale'

type CheckoutDockProps = {
  editor: CartEditor
  /** Shows only the total and Complete, to leave room for the keyboard. */
  isCompact: boolean
  onCompleted: (invoiceId: string) => void
}

export function CheckoutDock({ editor, isCompact, onCompleted }: CheckoutDockProps) {
  const { t } = useTranslation()
  const showToast = useShowToast()
  const { cart, editCart } = editor
  const { total } = useCartTotals(cart)
  const [partPayment, setPartPayment] = useState<PartPayment>()
  const [isSavingDraft, setIsSavingDraft] = useState(false)
  const { submitSale, isPending, error, variables: submitted } = useCompleteSale()
  const isEmpty = cart.lines.length === 0
  const isSubmittedUnchanged = submitted?.cart === cart && submitted.partPayment === partPayment

  const finishDraft = () => {
    setIsSavingDraft(false)
    editor.clearCart()
    showToast(t('sales.drafts.saved'))
  }

  return (
    <>
      {isDiscountAboveSubtotal(cart) ? (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={t('errors.rule.discountAboveSubtotal')}
        />
      ) : (
        <ErrorBanner error={(isSubmittedUnchanged && error) || editor.error} />
      )}
      <PaymentChoice
        terms={cart}
        partPayment={partPayment}
        total={total}
        isHidden={isCompact || isEmpty}
        onTermsChange={(terms) => editCart((currentCart) => ({ ...currentCart, ...terms }))}
        onPartPaymentChange={setPartPayment}
      />
      <ButtonRow>
        {isCompact ? (
          <Touchable
            accessibilityHint={t('sales.cart.show')}
            onPress={Keyboard.dismiss}
            style={styles.total}
          >
            <RunningTotal cart={cart} />
          </Touchable>
        ) : (
          <Button
            variant="outlined"
            label={t('sales.saveDraft')}
            disabled={isEmpty}
            onPress={() => setIsSavingDraft(true)}
            style={styles.saveDraft}
          />
        )}
        <Button
          flex={1}
          label={t('sales.complete')}
          disabled={isEmpty}
          isLoading={isPending}
          onPress={() => submitSale({ cart, partPayment }, onCompleted)}
        />
      </ButtonRow>
      {isSavingDraft && (
        <SaveDraftSheet
          cart={cart}
          title={t('sales.saveDraft')}
          saveLabel={t('common.save')}
          onSaved={finishDraft}
          onClose={() => setIsSavingDraft(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  total: { flex: 1, justifyContent: 'center' },
  saveDraft: { minWidth: 120 },
})
