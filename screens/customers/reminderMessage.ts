// The message that reminds a customer of the balance.

import type { TFunction } from 'i18next'
import type { BankAccount, Store } from '../../lib/domain/store'
import { listBanks } from '../../lib/domain/vietQr'
import type { Formatter } from '../../lib/i18n/formatter'

type Reminder = { store: Store; customerName: string; balanceDue: number; date: string }

function describeBankAccount({ bankBin, accountNumber, accountName }: BankAccount): string {
  const bankName = listBanks().find(({ bin }) => bin === bankBin)?.shortName
  return [bankName, accountNumber, accountName && `(${accountName})`].filter(Boolean).join(' ')
}

export function buildReminderMessage(
  t: TFunction,
  { formatDate, formatMoney }: Formatter,
  { store, customerName, balanceDue, date }: Reminder,
): string {
  const lines = [
    t('customers.reminder.message', {
      name: customerName,
      storeName: store.name,
      amount: formatMoney(balanceDue),
      date: formatDate(date),
    }),
    store.bankAccount &&
      t('customers.reminder.bankAccount', { account: describeBankAccount(store.bankAccount) }),
    t('customers.reminder.thanks'),
  ]
  return lines.filter(Boolean).join('\n')
}
