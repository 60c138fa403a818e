// The scrolling body of a tab: the period's report, or its loading or error state.

import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { IncompleteHistoryBanner } from '../../components/Banner'
import { QueryContent } from '../../components/QueryContent'
import type { Period } from '../../lib/domain/period'
import type { Report } from '../../lib/domain/report'
import { useReport } from '../../lib/hooks/reports'
import { spacing } from '../../lib/theme/tokens'

type ReportContentProps = { period: Period; children: (report: Report) => ReactNode }

export function ReportContent({ period, children }: ReportContentProps) {
  const report = useReport(period)
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <IncompleteHistoryBanner />
      <QueryContent query={report}>{children}</QueryContent>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
})
