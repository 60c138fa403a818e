// The app bar actions of New Sale: Drafts, with their count, and Quick Sale.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '../../components/Button'
import { useDrafts } from '../../lib/hooks/drafts'
import { CountBadge } from './CountBadge'

export function SaleActions() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const draftCount = useDrafts().data?.length ?? 0
  return (
    <>
      <View>
        <IconButton
          icon="clipboard-text-outline"
          label={t('sales.drafts.open', { draftCount })}
          onPress={() => navigation.navigate('Drafts')}
        />
        {draftCount > 0 && <CountBadge text={String(draftCount)} />}
      </View>
      <IconButton
        icon="dialpad"
        label={t('sales.quickSale.title')}
        onPress={() => navigation.navigate('QuickSale')}
      />
    </>
  )
}
