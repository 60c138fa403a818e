// A choice of one among a few options, side by side.

import { StyleSheet, View } from 'react-native'
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../lib/theme/tokens'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

export type Option<Value> = { value: Value; label: string; description?: string }

type SegmentedControlProps<Value> = {
  label: string
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
  /** What the control sits on, which decides the colour of its track. */
  surface?: 'card' | 'page'
  disabled?: boolean
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  surface = 'card',
  disabled,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, surface === 'page' && styles.trackOnPage]}
    >
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant={isSelected ? 'labelStrong' : 'label'}
                tone={isSelected ? 'onPrimary' : 'primary'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  trackOnPage: { backgroundColor: colors.track },
  touchArea: {
    flexGrow: 1,
    flexShrink: 1,
    // Keeps a one-word label from breaking when large text shrinks the segments.
    minWidth: 48,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control - 2,
  },
  selected: { backgroundColor: colors.primary },
})
