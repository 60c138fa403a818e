// The tabs of Reports. They scroll sideways when large text does not fit.

import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Touchable } from '../../components/Touchable'
import { colors, MIN_TOUCH_SIZE, spacing } from '../../lib/theme/tokens'

const REPORT_TABS = ['revenue', 'tax', 'sales', 'expenses'] as const

export type ReportTab = (typeof REPORT_TABS)[number]

type ReportTabBarProps = { tab: ReportTab; onChange: (tab: ReportTab) => void }

export function ReportTabBar({ tab: selectedTab, onChange }: ReportTabBarProps) {
  const { t } = useTranslation()
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.scrollContent}
    >
      <View role="tablist" style={styles.tabs}>
        {REPORT_TABS.map((tab) => {
          const isSelected = tab === selectedTab
          return (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(tab)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <AppText
                variant={isSelected ? 'labelStrong' : 'label'}
                tone={isSelected ? 'primary' : 'secondary'}
              >
                {t(`reports.tabs.${tab}`)}
              </AppText>
            </Touchable>
          )
        })}
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  tabs: {
    flexGrow: 1,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.primary },
})
