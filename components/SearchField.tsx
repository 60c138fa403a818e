// A search box with a clear button. It fills the row that holds it.

import type { Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { colors, fonts, radius, spacing } from '../lib/theme/tokens'
import { MAX_FONT_SCALE } from './AppText'
import { IconButton } from './Button'
import { Icon } from './Icon'

type SearchFieldProps = TextInputProps & {
  /** Also the placeholder. */
  label: string
  value: string
  onChangeText: (text: string) => void
  ref?: Ref<TextInput>
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation()
  return (
    <View style={styles.field}>
      <Icon name="magnify" tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          tone="secondary"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.primary,
    fontFamily: fonts.regular,
    fontSize: 15,
  },
})
