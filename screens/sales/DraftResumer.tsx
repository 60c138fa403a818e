// Moves a chosen draft into the cart. If the cart holds another sale, it asks what to do with that.

import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import type { Draft } from '../../lib/domain/cart'
import type { CartEditor } from '../../lib/hooks/cart'
import { SaveDraftSheet } from './SaveDraftSheet'
import { useDescribeItemCount } from './useDescribeItemCount'

type DraftResumerProps = { draft: Draft; editor: CartEditor; onFinished: () => void }

export function DraftResumer({ draft, editor, onFinished }: DraftResumerProps) {
  const { t } = useTranslation()
  const describeItemCount = useDescribeItemCount()
  const { cart } = editor
  const isAlreadyOpen = cart.draftId === draft.id
  const hasConflict = cart.lines.length > 0 && !isAlreadyOpen

  const resumeDraft = () => {
    if (!isAlreadyOpen) editor.resumeDraft(draft)
    onFinished()
  }
  const resumeWithoutAsking = useEffectEvent(resumeDraft)
  useEffect(() => {
    if (!hasConflict) resumeWithoutAsking()
  }, [hasConflict])

  if (!hasConflict) return null
  return (
    <SaveDraftSheet
      cart={cart}
      title={t('sales.drafts.conflictTitle')}
      message={t('sales.drafts.conflictMessage', { items: describeItemCount(cart.lines) })}
      saveLabel={t('sales.drafts.saveAndResume')}
      secondaryAction={
        <Button
          variant="dangerOutlined"
          label={t('sales.drafts.discardAndResume')}
          onPress={resumeDraft}
        />
      }
      onSaved={resumeDraft}
      onClose={onFinished}
    />
  )
}
