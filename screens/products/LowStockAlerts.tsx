// Alerts the user when a product falls to its low-stock threshold.

import { useTranslation } from 'react-i18next'
import { useShowToast } from '../../components/Toast'
import { useLowStockListener } from '../../lib/hooks/catalog'
import { useFormatter } from '../../lib/hooks/storeSession'
import { useDevice } from '../../lib/services'

const MAX_LISTED_PRODUCTS = 4

/** The returned function resolves to whether notifications can be shown, and never rejects. */
export function useRequestAlertPermission(): () => Promise<boolean> {
  const { t } = useTranslation()
  const { notifications } = useDevice()
  return () => notifications.requestPermission(t('products.alert.channel')).catch(() => false)
}

/** Mounted once per store session, outside the navigator. */
export function LowStockAlerts() {
  const { t } = useTranslation()
  const { notifications } = useDevice()
  const { formatQuantity } = useFormatter()
  const showToast = useShowToast()
  const requestAlertPermission = useRequestAlertPermission()

  useLowStockListener(async (events) => {
    const title = t('products.alert.title', { count: events.length })
    const body = events
      .slice(0, MAX_LISTED_PRODUCTS)
      .map(({ productName, onHandThousandths, unit }) =>
        t('products.alert.line', {
          name: productName,
          quantity: formatQuantity(onHandThousandths, unit),
        }),
      )
      .join('\n')
    const showInApp = () => showToast(`${title}\n${body}`)
    if (await requestAlertPermission()) {
      await notifications.showNotification({ title, body }).catch(showInApp)
    } else showInApp()
  })
  return null
}
