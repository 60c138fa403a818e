// The amount keypad of Quick Sale. Its value is the entered text.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Icon } from '../../components/Icon'
import { Touchable } from '../../components/Touchable'
import {
  applyKeypadKey,
  BACKSPACE_KEY,
  DECIMAL_KEY,
  listKeypadRows,
} from '../../lib/domain/keypadAmount'
import { useFormatter } from '../../lib/hooks/storeSession'
import { useDevice } from '../../lib/services'
import { colors, radius, spacing } from '../../lib/theme/tokens'

export function Keypad({ value, onChange }: { value: string; onChange: (text: string) => void }) {
  const { t } = useTranslation()
  const { haptics } = useDevice()
  const { currency, decimalSeparator } = useFormatter()
  const keyLabels: Record<string, string> = {
    [BACKSPACE_KEY]: t('sales.quickSale.backspace'),
    [DECIMAL_KEY]: t('sales.quickSale.decimal'),
  }
  const pressKey = (key: string) => {
    const text = applyKeypadKey(value, key, currency)
    if (text === value) return
    haptics.playTap()
    onChange(text)
  }
  return (
    <View style={styles.keypad}>
      {listKeypadRows(currency).map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={keyLabels[key] ?? key}
              onPress={() => pressKey(key)}
              onLongPress={key === BACKSPACE_KEY ? () => onChange('') : undefined}
              style={styles.key}
            >
              {key === BACKSPACE_KEY ? (
                <Icon name="backspace-outline" />
              ) : (
                <AppText variant="headline">{key === DECIMAL_KEY ? decimalSeparator : key}</AppText>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 1, gap: spacing.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  key: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
})
