// Takes a code from the keyboard when the camera cannot be used.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { MAX_CODE_LENGTH } from '../../lib/domain/limits'
import { Banner } from '../Banner'
import { IconButton } from '../Button'
import { TextField } from '../form/TextField'

export function TypedCodeForm({ onCode }: { onCode: (code: string) => void }) {
  const { t } = useTranslation()
  const [text, setText] = useState('')
  const code = text.trim()
  const submitCode = () => {
    if (code === '') return
    setText('')
    onCode(code)
  }
  return (
    <>
      <Banner tone="warning" icon="camera-off-outline" message={t('sales.scanner.unavailable')} />
      <TextField
        label={t('sales.scanner.code')}
        value={text}
        onChange={setText}
        onSubmitEditing={submitCode}
        maxLength={MAX_CODE_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          <IconButton
            icon="arrow-right"
            label={t('sales.scanner.useCode')}
            disabled={code === ''}
            onPress={submitCode}
          />
        }
      />
    </>
  )
}
