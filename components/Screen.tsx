// A screen of the store's stack, with its app bar.

import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from '../lib/hooks/storeSession'
import { AppBar } from './AppBar'
import { IconButton } from './Button'
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame'

type ScreenProps = Omit<ScreenFrameProps, 'header'> & {
  title: string
  leadingAction?: 'back' | 'close' | 'none'
  /** Up to two IconButtons. */
  actions?: ReactNode
}

export function Screen({ title, leadingAction = 'back', actions, ...frameProps }: ScreenProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { name } = useStore()
  const leading = leadingAction !== 'none' && (
    <IconButton
      icon={leadingAction === 'back' ? 'arrow-left' : 'close'}
      label={t(`common.${leadingAction}`)}
      onPress={navigation.goBack}
    />
  )
  return (
    <ScreenFrame
      header={<AppBar title={title} caption={name} leading={leading} actions={actions} />}
      {...frameProps}
    />
  )
}
