// One customer of a list, with the balance.

import { useTranslation } from 'react-i18next'
import { Badge } from '../../components/Badge'
import { ListRow } from '../../components/ListRow'
import type { CustomerView } from '../../lib/database/queries/customers'
import { useFormatter } from '../../lib/hooks/storeSession'

export function CustomerRow({ view, onPress }: { view: CustomerView; onPress: () => void }) {
  const { t } = useTranslation()
  const { formatPlainMoney } = useFormatter()
  const { customer, balanceDue, refundDue } = view
  return (
    <ListRow
      icon="account-outline"
      title={customer.name}
      subtitle={customer.phone}
      value={formatPlainMoney(balanceDue)}
      valueTone={balanceDue > 0 ? 'primary' : 'secondary'}
      trailing={refundDue > 0 && <Badge tone="warning" label={t('customers.refund.due')} />}
      onPress={onPress}
    />
  )
}
