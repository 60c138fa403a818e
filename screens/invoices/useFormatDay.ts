// Names a business date relative to today.

import { useTranslation } from 'react-i18next'
import { addDays, getYear } from '../../lib/domain/businessDate'
import { useFormatter } from '../../lib/hooks/storeSession'
import { useToday } from '../../lib/hooks/useToday'
import type { DateStyle } from '../../lib/i18n/formatter'

/** `style` applies to the current year. A date of another year always shows its year. */
export function useFormatDay(style: DateStyle): (date: string) => string {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const today = useToday()
  return (date) => {
    if (date === today) return t('common.today')
    if (date === addDays(today, -1)) return t('common.yesterday')
    return formatDate(date, getYear(date) === getYear(today) ? style : 'date')
  }
}
