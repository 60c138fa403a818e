// The sheets that invite and remove staff.

import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { Banner, ErrorBanner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { FormField } from '../../components/form/FormField'
import { TextField } from '../../components/form/TextField'
import { Sheet } from '../../components/Sheet'
import { emailSchema, type Member } from '../../lib/domain/store'
import { useInviteStaff, useRemoveMember } from '../../lib/hooks/staff'

const inviteSchema = z.object({ email: emailSchema })

export function InviteStaffSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const invitation = useInviteStaff()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(inviteSchema),
    defaultValues: { email: '' },
  })
  const submit = handleSubmit(({ email }) => invitation.mutate(email, { onSuccess: onClose }))
  return (
    <Sheet
      title={t('settings.staff.invite')}
      onClose={onClose}
      footer={
        <Button
          label={t('settings.staff.confirmInvite')}
          isLoading={invitation.isPending}
          onPress={submit}
        />
      }
    >
      <FormField control={control} name="email">
        {(field) => (
          <TextField
            {...field}
            label={t('settings.staff.email')}
            hint={t('settings.staff.emailHint')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            onSubmitEditing={submit}
          />
        )}
      </FormField>
      {invitation.error ? (
        <ErrorBanner error={invitation.error} />
      ) : (
        <Banner icon="wifi" message={t('settings.staff.needsNetwork')} />
      )}
    </Sheet>
  )
}

export function RemoveMemberSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { t } = useTranslation()
  const removal = useRemoveMember()
  const action = member.status === 'invited' ? 'cancelInvite' : 'remove'
  return (
    <ConfirmSheet
      title={t(`settings.staff.${action}.title`)}
      message={t(`settings.staff.${action}.message`, { email: member.email })}
      confirmLabel={t(`settings.staff.${action}.action`)}
      cancelLabel={t('settings.staff.keep')}
      isDestructive
      isLoading={removal.isPending}
      error={removal.error}
      onConfirm={() => removal.mutate(member.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  )
}
