// Asks before the back button or the back swipe discards a form's edits.

import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmSheet } from '../ConfirmSheet'

type DiscardGuardProps = {
  isDirty: boolean
  /** Once this is true the guard lifts and the screen is left. */
  isSaved: boolean
  /** How to leave after saving. By default the stack goes back. */
  onSaved?: () => void
}

export function DiscardGuard({ isDirty, isSaved, onSaved }: DiscardGuardProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(isDirty && !isSaved, ({ data }) => setBlockedAction(data.action))

  const leaveScreen = useEffectEvent(() => (onSaved ?? navigation.goBack)())
  useEffect(() => {
    if (isSaved) leaveScreen()
  }, [isSaved])

  if (!blockedAction) return null
  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  )
}
