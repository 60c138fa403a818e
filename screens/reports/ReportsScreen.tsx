// Reports: revenue, tax, sales and expenses of a day, a month, a quarter or a year.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button, IconButton } from '../../components/Button'
import { PeriodNavigator } from '../../components/PeriodNavigator'
import { Screen } from '../../components/Screen'
import { SegmentedControl } from '../../components/SegmentedControl'
import { getPeriod, PERIOD_TYPES, type Period, type PeriodType } from '../../lib/domain/period'
import { useHasOwnerRole } from '../../lib/hooks/storeSession'
import { useIsHistoryComplete } from '../../lib/hooks/useSyncStatus'
import { useToday } from '../../lib/hooks/useToday'
import { spacing } from '../../lib/theme/tokens'
import type { ScreenProps } from '../../navigation/paramList'
import { ExpensesTab } from './ExpensesTab'
import { ExportSheet } from './ExportSheet'
import { ReportTabBar, type ReportTab } from './ReportTabBar'
import { RevenueTab } from './RevenueTab'
import { SalesLogTab } from './SalesLogTab'
import { TaxTab } from './TaxTab'

export default function ReportsScreen({ navigation, route }: ScreenProps<'Reports'>) {
  const { t } = useTranslation()
  const today = useToday()
  const isOwner = useHasOwnerRole()
  const isHistoryComplete = useIsHistoryComplete()
  const [tab, setTab] = useState<ReportTab>(route.params?.tab ?? 'revenue')
  const [periodType, setPeriodType] = useState<PeriodType>(route.params?.periodType ?? 'month')
  const [date, setDate] = useState(route.params?.date ?? today)
  const [isExportOpen, setIsExportOpen] = useState(false)
  const period = getPeriod(periodType, date)

  const openPeriod = ({ type, to }: Period) => {
    setPeriodType(type)
    setDate(to < today ? to : today)
  }

  const savedFilesAction = (
    <IconButton
      icon="folder-outline"
      label={t('reports.files.title')}
      onPress={() => navigation.navigate('SavedFiles')}
    />
  )
  const exportAction = (
    <Button
      icon="tray-arrow-down"
      label={t('reports.export.action')}
      disabled={!isHistoryComplete}
      onPress={() => setIsExportOpen(true)}
    />
  )

  return (
    <Screen
      title={t('reports.title')}
      layout="fill"
      actions={isOwner && savedFilesAction}
      footer={isOwner && exportAction}
    >
      <View style={styles.controls}>
        <SegmentedControl
          label={t('reports.period.label')}
          surface="page"
          options={PERIOD_TYPES.map((value) => ({
            value,
            label: t(`reports.period.types.${value}`),
          }))}
          value={periodType}
          onChange={setPeriodType}
        />
        <PeriodNavigator period={period} onChange={openPeriod} />
        <ReportTabBar tab={tab} onChange={setTab} />
      </View>
      <View key={`${period.from}/${period.to}`} style={styles.content}>
        {tab === 'revenue' && <RevenueTab period={period} onOpenPeriod={openPeriod} />}
        {tab === 'tax' && <TaxTab period={period} onOpenPeriod={openPeriod} />}
        {tab === 'sales' && <SalesLogTab period={period} />}
        {tab === 'expenses' && <ExpensesTab period={period} />}
      </View>
      {isExportOpen && <ExportSheet period={period} onClose={() => setIsExportOpen(false)} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  content: { flex: 1 },
})
