// The tax fields that Store Setup and Settings share.

import { useEffect, type ReactNode } from 'react'
import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { SwitchField } from '../../components/form/ChoiceFields'
import { FieldFrame, insetStyles } from '../../components/form/FieldFrame'
import { Icon } from '../../components/Icon'
import { Touchable } from '../../components/Touchable'
import type { TaxMethod } from '../../lib/domain/store'
import { spacing } from '../../lib/theme/tokens'

const TAX_METHODS = ['vietnamHousehold', 'includedInPrice'] as const

type TaxMethodFieldProps = {
  value: TaxMethod | null
  onChange: (value: TaxMethod) => void
  hint?: string
  errorMessage?: string
}

export function TaxMethodField({ value, onChange, ...frameProps }: TaxMethodFieldProps) {
  const { t } = useTranslation()
  const label = t('settings.tax.method')
  return (
    <FieldFrame label={label} {...frameProps}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {TAX_METHODS.map((method) => (
          <Touchable
            key={method}
            role="radio"
            aria-checked={method === value}
            onPress={() => onChange(method)}
            style={[insetStyles.inset, styles.option, method === value && insetStyles.focused]}
          >
            <Icon name={method === value ? 'radiobox-marked' : 'radiobox-blank'} />
            <View style={styles.optionText}>
              <AppText variant="rowStrong">{t(`settings.tax.${method}.title`)}</AppText>
              <AppText variant="caption" tone="secondary">
                {t(`settings.tax.${method}.description`)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  )
}

export function ThresholdExpectationField({
  year,
  ...field
}: {
  year: number
  value: boolean
  onChange: (value: boolean) => void
}) {
  const { t } = useTranslation()
  return (
    <SwitchField
      {...field}
      label={t('settings.tax.expectsAboveThreshold', { year })}
      hint={t('settings.tax.expectsAboveThresholdHint')}
    />
  )
}

type FieldGroupProps = { name: string; title: string; hint: string; children: ReactNode }

/** The fields under `name`, which one tax method shows. Hiding them clears their errors. */
export function FieldGroup({ name, title, hint, children }: FieldGroupProps) {
  const { clearErrors } = useFormContext()
  useEffect(() => () => clearErrors(name), [clearErrors, name])
  return (
    <View style={styles.group}>
      <View style={styles.optionText}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {hint}
        </AppText>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: { alignItems: 'flex-start', gap: spacing.md, paddingVertical: spacing.md },
  optionText: { flexShrink: 1, gap: 2 },
  group: { gap: spacing.md },
})
