// Fields whose value is chosen and not typed.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'
import { useFormatter } from '../../lib/hooks/storeSession'
import { useDevice } from '../../lib/services'
import { colors, MIN_TOUCH_SIZE, spacing } from '../../lib/theme/tokens'
import { AppText } from '../AppText'
import { Icon, type IconName } from '../Icon'
import { OptionSheet } from '../OptionSheet'
import { SegmentedControl, type Option } from '../SegmentedControl'
import { Touchable } from '../Touchable'
import { FieldFrame, insetStyles, type FieldProps } from './FieldFrame'

type ChoiceProps<Value> = FieldProps & {
  value: Value
  onChange: (value: Value) => void
  disabled?: boolean
}
type OptionProps<Value> = ChoiceProps<Value> & { options: readonly Option<Value>[] }

type PickerFieldProps = FieldProps & {
  text: string | undefined
  placeholder?: string
  icon?: IconName
  disabled?: boolean
  onPress: () => void
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  text,
  placeholder,
  icon = 'chevron-down',
  disabled,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text ?? placeholder ?? ''}`}
        disabled={disabled}
        onPress={() => onPress()}
        style={[insetStyles.inset, fieldProps.errorMessage ? insetStyles.invalid : null]}
      >
        <AppText
          variant="row"
          tone={text === undefined ? 'secondary' : 'primary'}
          numberOfLines={2}
          style={styles.text}
        >
          {text ?? placeholder}
        </AppText>
        <Icon name={icon} tone="secondary" />
      </Touchable>
    </FieldFrame>
  )
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...pickerProps
}: OptionProps<Value> & { placeholder?: string }) {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <PickerField
        {...pickerProps}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={pickerProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

export function SegmentedField<Value extends string | number>({
  options,
  value,
  onChange,
  disabled,
  ...fieldProps
}: OptionProps<Value>) {
  return (
    <FieldFrame {...fieldProps}>
      <SegmentedControl
        label={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        disabled={disabled}
      />
    </FieldFrame>
  )
}

/** `value` is a business date. */
export function DateField({
  value,
  onChange,
  maximumDate,
  ...pickerProps
}: ChoiceProps<string> & { maximumDate?: string }) {
  const { DatePicker } = useDevice()
  const { formatDate } = useFormatter()
  const [isOpen, setIsOpen] = useState(false)
  const pickDate = (date: string) => {
    setIsOpen(false)
    onChange(date)
  }
  return (
    <>
      <PickerField
        {...pickerProps}
        icon="calendar-blank-outline"
        text={formatDate(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={pickerProps.label}
          date={value}
          maximumDate={maximumDate}
          onPick={pickDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

export function SwitchField({ label, hint, value, onChange, disabled }: ChoiceProps<boolean>) {
  return (
    <View style={styles.switchRow}>
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" tone="secondary">
            {hint}
          </AppText>
        )}
      </View>
      <Switch
        accessibilityLabel={label}
        color={colors.primary}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  switchRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
})
