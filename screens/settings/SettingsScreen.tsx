// The list of settings. Staff see only what belongs to this device and to their account.

import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { RowCard, Section } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { OptionSheet } from '../../components/OptionSheet'
import { Screen } from '../../components/Screen'
import { useShowToast } from '../../components/Toast'
import { getYear } from '../../lib/domain/businessDate'
import { getTaxYear } from '../../lib/domain/store'
import { useChooseLanguage } from '../../lib/hooks/language'
import {
  useFormatter,
  useHasOwnerRole,
  useStore,
  useStoreSession,
} from '../../lib/hooks/storeSession'
import { useSyncStatus } from '../../lib/hooks/useSyncStatus'
import { useToday } from '../../lib/hooks/useToday'
import { describeError } from '../../lib/i18n/describeError'
import { DeleteAccountSheet, OwnerHasStoreSheet, SignOutSheet } from './AccountSheets'
import { DeleteStoreSheet, LeaveStoreSheet } from './StoreExitSheets'

type AccountSheetName = 'signOut' | 'deleteStore' | 'leave' | 'deleteAccount' | 'ownerHasStore'

/** Each language is named in itself, so that a user who cannot read the current one finds theirs. */
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'vi', label: 'Tiếng Việt' },
] as const

function StoreSection() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const store = useStore()
  const { taxMethod } = getTaxYear(store, getYear(useToday()))
  return (
    <Section title={t('settings.storeSection')}>
      <RowCard>
        <ListRow
          icon="storefront-outline"
          title={t('settings.store.title')}
          subtitle={store.name}
          hasChevron
          onPress={() => navigate('StoreSettings')}
        />
        <ListRow
          icon="percent-outline"
          title={t('settings.tax.title')}
          subtitle={t(`settings.tax.${taxMethod}.title`)}
          hasChevron
          onPress={() => navigate('TaxSettings')}
        />
        {store.currency === 'VND' && (
          <ListRow
            icon="qrcode"
            title={t('settings.bankAccount')}
            subtitle={store.bankAccount?.accountNumber ?? t('settings.bankAccountHint')}
            hasChevron
            onPress={() => navigate('BankAccount')}
          />
        )}
        <ListRow
          icon="account-group-outline"
          title={t('settings.staff.title')}
          subtitle={t('settings.staff.hint')}
          hasChevron
          onPress={() => navigate('Staff')}
        />
        <ListRow
          icon="tray-arrow-down"
          title={t('settings.exportData')}
          subtitle={t('settings.exportDataHint')}
          hasChevron
          onPress={() => navigate('DataExport')}
        />
      </RowCard>
    </Section>
  )
}

function DeviceSection() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { language } = useFormatter()
  const showToast = useShowToast()
  const chooseLanguage = useChooseLanguage()
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false)
  const languageName = LANGUAGE_OPTIONS.find(({ value }) => value === language)?.label
  return (
    <Section title={t('settings.deviceSection')}>
      <RowCard>
        <ListRow
          icon="printer-outline"
          title={t('settings.printer')}
          hasChevron
          onPress={() => navigate('PrinterSettings')}
        />
        <ListRow
          icon="cloud-sync-outline"
          title={t('settings.sync')}
          hasChevron
          onPress={() => navigate('Sync')}
        />
        <ListRow
          icon="translate"
          title={t('settings.language')}
          subtitle={languageName}
          hasChevron
          onPress={() => setIsChoosingLanguage(true)}
        />
      </RowCard>
      {isChoosingLanguage && (
        <OptionSheet
          title={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(value) =>
            chooseLanguage.mutate(value, { onError: (error) => showToast(describeError(t, error)) })
          }
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </Section>
  )
}

function AccountSection() {
  const { t } = useTranslation()
  const { email, role } = useStoreSession()
  const { pendingCount } = useSyncStatus()
  const [sheet, setSheet] = useState<AccountSheetName | null>(null)
  const closeSheet = () => setSheet(null)
  return (
    <Section title={t('settings.account')}>
      <RowCard>
        <ListRow icon="account-outline" title={email} subtitle={t(`common.role.${role}`)} />
        <ListRow
          icon="logout"
          title={t('settings.signOut.action')}
          onPress={() => setSheet('signOut')}
        />
        {role === 'owner' ? (
          <ListRow
            icon="store-remove-outline"
            tone="error"
            title={t('settings.deleteStore.action')}
            onPress={() => setSheet('deleteStore')}
          />
        ) : (
          <ListRow
            icon="exit-run"
            tone="error"
            title={t('settings.leave.action')}
            onPress={() => setSheet('leave')}
          />
        )}
        <ListRow
          icon="account-remove-outline"
          tone="error"
          title={t('settings.deleteAccount.action')}
          onPress={() => setSheet(role === 'owner' ? 'ownerHasStore' : 'deleteAccount')}
        />
      </RowCard>
      {sheet === 'signOut' && <SignOutSheet unsyncedCount={pendingCount} onClose={closeSheet} />}
      {sheet === 'deleteStore' && <DeleteStoreSheet onClose={closeSheet} />}
      {sheet === 'leave' && <LeaveStoreSheet onClose={closeSheet} />}
      {sheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
      {sheet === 'ownerHasStore' && (
        <OwnerHasStoreSheet onDeleteStore={() => setSheet('deleteStore')} onClose={closeSheet} />
      )}
    </Section>
  )
}

export default function SettingsScreen() {
  const { t } = useTranslation()
  const hasOwnerRole = useHasOwnerRole()
  return (
    <Screen title={t('settings.title')}>
      {hasOwnerRole && <StoreSection />}
      <DeviceSection />
      <AccountSection />
    </Screen>
  )
}
