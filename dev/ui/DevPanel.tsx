// A tab at the screen's edge that opens the controls of the browser's stand-ins.

import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { SwitchField } from '../../components/form/ChoiceFields'
import { Icon } from '../../components/Icon'
import { Touchable } from '../../components/Touchable'
import { colors, radius, spacing } from '../../lib/theme/tokens'
import { useObservable } from '../observable'
import { getLanguageCode } from '../standIns/createBrowserDevice'
import { settings, updateSettings } from '../standIns/settings'
import { DevDialog } from './DevDialog'
import { RecordList, useVisibleRecords } from './RecordList'

const SWITCHES = [
  { name: 'isOffline', label: 'Offline' },
  { name: 'isCameraDenied', label: 'Camera denied' },
  { name: 'areNotificationsDenied', label: 'Notifications denied' },
  { name: 'hasMailApp', label: 'Mail app installed' },
] as const

function restartInLanguage(languageCode: string): void {
  updateSettings({ languageCode })
  location.reload()
}

export function DevPanel({ children }: { children: ReactNode }) {
  const currentSettings = useObservable(settings)
  const recordCount = useVisibleRecords().length
  const [isOpen, setIsOpen] = useState(false)
  if (currentSettings.isPanelHidden) return null

  if (!isOpen) {
    return (
      <Touchable aria-label="Dev panel" onPress={() => setIsOpen(true)} style={styles.tab}>
        <Icon name={currentSettings.isOffline ? 'wifi-off' : 'wrench'} size={12} tone="onPrimary" />
        {recordCount > 0 && (
          <AppText variant="captionStrong" tone="onPrimary">
            {recordCount}
          </AppText>
        )}
      </Touchable>
    )
  }
  return (
    <DevDialog title="Dev panel" onClose={() => setIsOpen(false)}>
      <RecordList />
      <View style={styles.controls}>
        {SWITCHES.map(({ name, label }) => (
          <SwitchField
            key={name}
            label={label}
            value={currentSettings[name]}
            onChange={(value) => updateSettings({ [name]: value })}
          />
        ))}
        <SwitchField
          label="System language: Vietnamese"
          value={getLanguageCode() === 'vi'}
          onChange={(isVietnamese) => restartInLanguage(isVietnamese ? 'vi' : 'en')}
        />
        {children}
      </View>
    </DevDialog>
  )
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  tab: {
    position: 'absolute',
    top: '45%',
    left: 0,
    width: spacing.lg,
    alignItems: 'center',
    paddingVertical: spacing.lg,
    borderTopRightRadius: radius.control,
    borderBottomRightRadius: radius.control,
    backgroundColor: colors.secondary,
  },
})
