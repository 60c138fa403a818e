// Completes a sale with haptic feedback.

import { Keyboard } from 'react-native'
import { completeSale, type SaleInput } from '../../lib/commands/sales'
import { useCommand } from '../../lib/hooks/useCommand'
import { useDevice } from '../../lib/services'

export function useCompleteSale() {
  const { haptics } = useDevice()
  const { mutate, ...completion } = useCommand(completeSale)
  const submitSale = (sale: SaleInput, onCompleted?: (invoiceId: string) => void) => {
    Keyboard.dismiss()
    mutate(sale, {
      onSuccess: (invoiceId) => {
        haptics.playSuccess()
        onCompleted?.(invoiceId)
      },
      onError: () => haptics.playWarning(),
    })
  }
  return { ...completion, submitSale }
}
