// A card that leads with one amount.

import type { ReactNode } from 'react'
import { View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Card, Divider } from '../../components/Card'
import { HeroAmount } from '../../components/HeroAmount'
import { useFormatter } from '../../lib/hooks/storeSession'

type HeroCardProps = { label: string; amount: number; children?: ReactNode }

export function HeroCard({ label, amount, children }: HeroCardProps) {
  const amountText = useFormatter().formatMoney(amount)
  return (
    <Card variant="report">
      <View accessible role="group" aria-label={`${label} ${amountText}`}>
        <AppText tone="secondary">{label}</AppText>
        <HeroAmount>{amountText}</HeroAmount>
      </View>
      {children ? <Divider /> : null}
      {children}
    </Card>
  )
}
