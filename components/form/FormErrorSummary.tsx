// Says above a long form's action that a field has an error, since that field may be out of view.

import { useTranslation } from 'react-i18next'
import { AppText } from '../AppText'

export function FormErrorSummary({ errors }: { errors: object }) {
  const { t } = useTranslation()
  if (Object.keys(errors).length === 0) return null
  return (
    <AppText variant="label" tone="error" align="center">
      {t('common.checkFields')}
    </AppText>
  )
}
