// The Owner's list of staff and open invitations.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { RowCard } from '../../components/Card'
import { EmptyState } from '../../components/EmptyState'
import { ListRow } from '../../components/ListRow'
import { QueryContent } from '../../components/QueryContent'
import { Screen } from '../../components/Screen'
import type { Member } from '../../lib/domain/store'
import { useStaff } from '../../lib/hooks/staff'
import { InviteStaffSheet, RemoveMemberSheet } from './StaffSheets'

function MemberRow({ member, onPress }: { member: Member; onPress: () => void }) {
  const { t } = useTranslation()
  const isInvited = member.status === 'invited'
  return (
    <ListRow
      title={member.email}
      subtitle={t(isInvited ? 'settings.staff.invited' : 'settings.staff.active')}
      hasChevron
      onPress={onPress}
    />
  )
}

export default function StaffScreen() {
  const { t } = useTranslation()
  const staff = useStaff()
  const [isInviting, setIsInviting] = useState(false)
  const [memberToRemove, setMemberToRemove] = useState<Member | null>(null)
  return (
    <Screen
      title={t('settings.staff.title')}
      footer={
        <Button
          icon="plus"
          label={t('settings.staff.invite')}
          onPress={() => setIsInviting(true)}
        />
      }
    >
      <Banner message={t('settings.staff.permissions')} />
      <QueryContent query={staff}>
        {(members) =>
          members.length === 0 ? (
            <EmptyState icon="account-group-outline" message={t('settings.staff.empty')} />
          ) : (
            <RowCard>
              {members.map((member) => (
                <MemberRow
                  key={member.id}
                  member={member}
                  onPress={() => setMemberToRemove(member)}
                />
              ))}
            </RowCard>
          )
        }
      </QueryContent>
      {isInviting && <InviteStaffSheet onClose={() => setIsInviting(false)} />}
      {memberToRemove && (
        <RemoveMemberSheet member={memberToRemove} onClose={() => setMemberToRemove(null)} />
      )}
    </Screen>
  )
}
