// The notices on Home that ask for an action.

import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { Banner, ErrorBanner } from '../../components/Banner'
import type { HomeFigures } from '../../lib/database/queries/home'
import { useAccountActions } from '../../lib/hooks/accountActions'
import { useIsHistoryComplete, useSyncStatus } from '../../lib/hooks/useSyncStatus'

export function SignInAgainBanner() {
  const { t } = useTranslation()
  const { blocker } = useSyncStatus()
  const signIn = useMutation({ mutationFn: useAccountActions().signIn })
  if (blocker !== 'signInRequired') return null
  return (
    <>
      <Banner
        tone="error"
        icon="account-alert-outline"
        message={t('home.signInAgain')}
        onPress={signIn.mutate}
      />
      <ErrorBanner error={signIn.error} />
    </>
  )
}

export function CatalogBanner({
  figures: { productCount, lowStockCount },
}: {
  figures: HomeFigures
}) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const isHistoryComplete = useIsHistoryComplete()
  if (productCount === 0) {
    return (
      <Banner
        icon="tag-plus-outline"
        message={t('home.addFirstProduct')}
        onPress={() => navigate('Products')}
      />
    )
  }
  if (lowStockCount === 0 || !isHistoryComplete) return null
  return (
    <Banner
      tone="warning"
      icon="archive-outline"
      message={t('home.lowStock', { count: lowStockCount })}
      onPress={() => navigate('Products', { isLowStockOnly: true })}
    />
  )
}
