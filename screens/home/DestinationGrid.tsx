// The tiles that lead from Home to the other screens.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Icon } from '../../components/Icon'
import { Touchable } from '../../components/Touchable'
import { useIsShortWindow } from '../../components/useIsShortWindow'
import { colors, radius, spacing } from '../../lib/theme/tokens'

const DESTINATIONS = [
  { screen: 'SalesLog', icon: 'receipt-text-outline' },
  { screen: 'Products', icon: 'tag-outline' },
  { screen: 'Expenses', icon: 'cash-multiple' },
  { screen: 'Customers', icon: 'account-multiple-outline' },
  { screen: 'Reports', icon: 'poll' },
  { screen: 'Settings', icon: 'cog-outline' },
] as const

export function DestinationGrid() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const isShortWindow = useIsShortWindow()
  return (
    <View style={[styles.grid, isShortWindow && styles.compactGrid]}>
      {DESTINATIONS.map(({ screen, icon }) => (
        <Touchable
          key={screen}
          onPress={() => navigate(screen)}
          style={[styles.tile, isShortWindow && styles.compactTile]}
        >
          <Icon name={icon} size={26} />
          <AppText variant="label" align="center">
            {t(`home.destination.${screen}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: '28%',
    minHeight: 104,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  compactGrid: { gap: spacing.sm },
  compactTile: { minHeight: 72, gap: spacing.xs },
})
