// Says what voiding an invoice changes, and takes the reason.

import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { z } from 'zod'
import { Banner } from '../../components/Banner'
import { Chip, ChipGroup } from '../../components/Chip'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { FormField } from '../../components/form/FormField'
import { TextField } from '../../components/form/TextField'
import { useShowToast } from '../../components/Toast'
import { voidInvoice } from '../../lib/commands/sales'
import { getMonth } from '../../lib/domain/businessDate'
import { voidReasonSchema } from '../../lib/domain/invoice'
import type { InvoiceView } from '../../lib/domain/receivables'
import { useFormatter } from '../../lib/hooks/storeSession'
import { useCommand } from '../../lib/hooks/useCommand'
import { useToday } from '../../lib/hooks/useToday'
import { spacing } from '../../lib/theme/tokens'

const formSchema = z.object({ reason: voidReasonSchema })

export function VoidSheet({ view, onClose }: { view: InvoiceView; onClose: () => void }) {
  const { t } = useTranslation()
  const { formatDate, formatMoney } = useFormatter()
  const today = useToday()
  const showToast = useShowToast()
  const command = useCommand(voidInvoice)
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { reason: '' },
  })
  const { id, kind, number, businessDate, paymentMethod, total } = view.invoice
  const isSale = kind === 'sale'
  const commonReasons = [
    t('invoices.void.commonReasons.mistake'),
    ...(isSale ? [t('invoices.void.commonReasons.returned')] : []),
  ]

  const finishVoid = () => {
    showToast(t('invoices.void.done'))
    onClose()
  }
  const submit = handleSubmit(({ reason }) =>
    command.mutate({ invoiceId: id, reason }, { onSuccess: finishVoid }),
  )

  return (
    <ConfirmSheet
      title={t('invoices.void.title', { number })}
      message={
        isSale
          ? t('invoices.void.saleMessage', {
              date: formatDate(businessDate),
              amount: formatMoney(total),
            })
          : t('invoices.void.openingBalanceMessage')
      }
      confirmLabel={t('invoices.void.confirm')}
      cancelLabel={t('invoices.void.cancel')}
      isDestructive
      isLoading={command.isPending}
      error={command.error}
      onConfirm={submit}
      onClose={onClose}
    >
      {isSale && getMonth(businessDate) < getMonth(today) && (
        <Banner
          tone="warning"
          icon="calendar-alert-outline"
          message={t('invoices.void.earlierMonth', {
            month: formatDate(businessDate, 'monthYear'),
          })}
        />
      )}
      {paymentMethod === 'credit' && view.paidAmount > 0 && (
        <Banner
          tone="warning"
          icon="cash-refund"
          message={t('invoices.void.refundNotice', { amount: formatMoney(view.paidAmount) })}
        />
      )}
      <FormField control={control} name="reason">
        {(field) => (
          <View style={styles.reason}>
            <TextField {...field} label={t('invoices.void.reason')} />
            <ChipGroup>
              {commonReasons.map((reason) => (
                <Chip
                  key={reason}
                  label={reason}
                  isSelected={field.value === reason}
                  onPress={() => field.onChange(reason)}
                />
              ))}
            </ChipGroup>
          </View>
        )}
      </FormField>
    </ConfirmSheet>
  )
}

const styles = StyleSheet.create({
  reason: { gap: spacing.xs },
})
