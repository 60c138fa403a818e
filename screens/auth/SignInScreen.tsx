// The first screen: what Tillbook does, and one button to sign in.

import { useMutation } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { AppText } from '../../components/AppText'
import { Banner, ErrorBanner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { IconCircle } from '../../components/Icon'
import { useAccountActions } from '../../lib/hooks/accountActions'
import { colors, spacing } from '../../lib/theme/tokens'
import { BrandMark } from './BrandMark'

const SLOW_SIGN_IN_MS = 10_000

const BENEFITS = [
  { key: 'offline', icon: 'cloud-off-outline' },
  { key: 'debts', icon: 'wallet-outline' },
  { key: 'reports', icon: 'file-document-outline' },
] as const

/** True once the attempt that began at `submittedAt` has been pending for a long time. */
function useIsSlow({
  isPending,
  submittedAt,
}: {
  isPending: boolean
  submittedAt: number
}): boolean {
  const [slowAttempt, setSlowAttempt] = useState<number | null>(null)
  useEffect(() => {
    if (!isPending) return
    const timeout = setTimeout(() => setSlowAttempt(submittedAt), SLOW_SIGN_IN_MS)
    return () => clearTimeout(timeout)
  }, [isPending, submittedAt])
  return isPending && slowAttempt === submittedAt
}

export default function SignInScreen() {
  const { t } = useTranslation()
  const signIn = useMutation({ mutationFn: useAccountActions().signIn })
  const isSlow = useIsSlow(signIn)
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <BrandMark size={64} />
        <AppText variant="hero" role="heading" style={styles.name}>
          {t('auth.signIn.appName')}
        </AppText>
        <AppText variant="headline" tone="secondary">
          {t('auth.signIn.tagline')}
        </AppText>
        <View style={styles.benefits}>
          {BENEFITS.map(({ key, icon }) => (
            <View key={key} style={styles.benefit}>
              <IconCircle name={icon} />
              <AppText variant="row" style={styles.benefitText}>
                {t(`auth.signIn.benefit.${key}`)}
              </AppText>
            </View>
          ))}
        </View>
      </ScrollView>
      <View style={styles.footer}>
        <ErrorBanner error={signIn.error} />
        {isSlow && (
          <Banner icon="timer-sand" message={t('auth.signIn.slow')} onPress={signIn.mutate} />
        )}
        <Button
          variant="outlined"
          icon="google"
          label={t(signIn.isPending ? 'auth.signIn.pending' : 'auth.signIn.action')}
          isLoading={signIn.isPending}
          onPress={signIn.mutate}
        />
      </View>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xxl,
    paddingBottom: 3 * spacing.xxxl,
  },
  name: { marginTop: spacing.xxl, marginBottom: spacing.sm },
  benefits: { gap: spacing.lg, marginTop: spacing.xxxl },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
  footer: { gap: spacing.md, padding: spacing.xxl, paddingTop: spacing.sm },
})
