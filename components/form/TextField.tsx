// A labelled text input.

import { useState, type ReactNode, type Ref } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { colors, fonts } from '../../lib/theme/tokens'
import { AppText, MAX_FONT_SCALE } from '../AppText'
import { FieldFrame, insetStyles, type FieldProps } from './FieldFrame'

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style' | 'onChange' | 'onChangeText' | 'value'> & {
    value: string
    onChange: (text: string) => void
    /** A unit or sign after the text. */
    suffix?: string
    /** A control inside the field, such as a scan button. */
    trailing?: ReactNode
    ref?: Ref<TextInput>
  }

export function TextField({
  label,
  isOptional,
  hint,
  errorMessage,
  onChange,
  onBlur,
  suffix,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false)
  return (
    <FieldFrame label={label} isOptional={isOptional} hint={hint} errorMessage={errorMessage}>
      <View
        style={[
          insetStyles.inset,
          isFocused && insetStyles.focused,
          errorMessage ? insetStyles.invalid : null,
          trailing ? styles.withTrailing : null,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={[styles.input, inputProps.readOnly && styles.readOnly]}
          {...inputProps}
        />
        {suffix ? <AppText tone="secondary">{suffix}</AppText> : null}
        {trailing}
      </View>
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  withTrailing: { paddingRight: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.primary,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  readOnly: { color: colors.secondary },
})
