// The hub: today's figures, what needs attention, and the way to every other screen.

import { useTranslation } from 'react-i18next'
import { Button, ButtonRow } from '../../components/Button'
import { QueryContent } from '../../components/QueryContent'
import { Screen } from '../../components/Screen'
import { useHomeFigures } from '../../lib/hooks/home'
import { useToday } from '../../lib/hooks/useToday'
import type { ScreenProps } from '../../navigation/paramList'
import { DownloadProgress } from '../sync/DownloadProgress'
import { HouseholdTaxNotice } from '../tax/HouseholdTaxNotice'
import { DestinationGrid } from './DestinationGrid'
import { CatalogBanner, SignInAgainBanner } from './HomeBanners'
import { RevenueCard } from './RevenueCard'

export default function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation()
  const today = useToday()
  const figuresQuery = useHomeFigures(today)
  const footer = (
    <ButtonRow>
      <Button
        flex={1}
        variant="outlined"
        icon="dialpad"
        label={t('home.quickSale')}
        onPress={() => navigation.navigate('QuickSale')}
      />
      <Button
        flex={2}
        icon="plus"
        label={t('home.newSale')}
        onPress={() => navigation.navigate('NewSale')}
      />
    </ButtonRow>
  )
  return (
    <Screen title={t('home.title')} leadingAction="none" footer={footer}>
      <SignInAgainBanner />
      <QueryContent query={figuresQuery}>
        {(figures) => (
          <>
            <RevenueCard figures={figures} today={today} />
            <DownloadProgress />
            <CatalogBanner figures={figures} />
            <HouseholdTaxNotice />
          </>
        )}
      </QueryContent>
      <DestinationGrid />
    </Screen>
  )
}
