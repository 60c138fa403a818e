// Drafts: find a saved sale, and resume or discard it.

import { FlashList } from '@shopify/flash-list'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { CardSegment } from '../../components/Card'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { EmptyState, NoResultsState } from '../../components/EmptyState'
import { QueryContent } from '../../components/QueryContent'
import { Screen } from '../../components/Screen'
import { listContentStyle } from '../../components/ScreenFrame'
import { SearchField } from '../../components/SearchField'
import { discardDraft } from '../../lib/commands/drafts'
import type { Draft } from '../../lib/domain/cart'
import { filterBySearchText, normalizeSearchText } from '../../lib/domain/searchText'
import { useDrafts } from '../../lib/hooks/drafts'
import { useCommand } from '../../lib/hooks/useCommand'
import { spacing } from '../../lib/theme/tokens'
import type { ScreenProps } from '../../navigation/paramList'
import { DraftRow, getDraftName } from './DraftRow'

function toSearchItem(draft: Draft) {
  const names = draft.lines.map(({ nameSnapshot }) => nameSnapshot)
  return { draft, searchText: normalizeSearchText([draft.label, ...names].join(' ')) }
}

function DiscardDraftSheet({ draft, onClose }: { draft: Draft; onClose: () => void }) {
  const { t } = useTranslation()
  const { mutate, isPending, error } = useCommand(discardDraft)
  return (
    <ConfirmSheet
      title={t('sales.drafts.discardTitle')}
      message={t('sales.drafts.discardMessage', { name: getDraftName(draft) })}
      confirmLabel={t('common.discard.confirm')}
      isDestructive
      isLoading={isPending}
      error={error}
      onConfirm={() => mutate(draft.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  )
}

function DraftList({ drafts, onResume }: { drafts: Draft[]; onResume: (draft: Draft) => void }) {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const [draftToDiscard, setDraftToDiscard] = useState<Draft | null>(null)
  const items = useMemo(() => drafts.map(toSearchItem), [drafts])
  const matches = filterBySearchText(items, query)
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('sales.drafts.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={matches}
        keyExtractor={({ draft }) => draft.id}
        renderItem={({ item: { draft }, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
            <DraftRow
              draft={draft}
              onResume={() => onResume(draft)}
              onDiscard={() => setDraftToDiscard(draft)}
            />
          </CardSegment>
        )}
        ListEmptyComponent={<NoResultsState query={query} />}
        contentContainerStyle={listContentStyle}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {draftToDiscard && (
        <DiscardDraftSheet draft={draftToDiscard} onClose={() => setDraftToDiscard(null)} />
      )}
    </>
  )
}

export default function DraftsScreen({ navigation }: ScreenProps<'Drafts'>) {
  const { t } = useTranslation()
  const draftsQuery = useDrafts()
  const resumeDraft = ({ id }: Draft) => navigation.popTo('NewSale', { draftId: id })
  const backToSale = {
    label: t('sales.drafts.backToSale'),
    onPress: () => navigation.popTo('NewSale'),
  }
  return (
    <Screen title={t('sales.drafts.title')} layout="fill">
      <QueryContent query={draftsQuery}>
        {(drafts) =>
          drafts.length > 0 ? (
            <DraftList drafts={drafts} onResume={resumeDraft} />
          ) : (
            <EmptyState
              icon="clipboard-text-outline"
              message={t('sales.drafts.empty')}
              action={backToSale}
            />
          )
        }
      </QueryContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  search: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingTop: spacing.md },
})
