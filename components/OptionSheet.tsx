// Sheets that offer one choice from a list.

import { FlashList } from '@shopify/flash-list'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { filterBySearchText, normalizeSearchText } from '../lib/domain/searchText'
import { spacing } from '../lib/theme/tokens'
import { NoResultsState } from './EmptyState'
import { Icon } from './Icon'
import { ListRow } from './ListRow'
import { SearchField } from './SearchField'
import type { Option } from './SegmentedControl'
import { Sheet } from './Sheet'

const MAX_OPTIONS_WITHOUT_SEARCH = 12

type OptionSheetProps<Value> = {
  title: string
  options: readonly Option<Value>[]
  value: Value | undefined
  /** The sheet calls `onClose` after this. */
  onChange: (value: Value) => void
  onClose: () => void
}

function OptionRow<Value>({
  option,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value> & { option: Option<Value> }) {
  return (
    <ListRow
      title={option.label}
      subtitle={option.description}
      trailing={option.value === value && <Icon name="check" />}
      onPress={() => {
        onChange(option.value)
        onClose()
      }}
    />
  )
}

function SearchableOptions<Value>(props: OptionSheetProps<Value>) {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const items = useMemo(
    () =>
      props.options.map((option) => ({
        option,
        searchText: normalizeSearchText(`${option.label} ${option.description ?? ''}`),
      })),
    [props.options],
  )
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={filterBySearchText(items, query)}
        keyExtractor={({ option }) => String(option.value)}
        renderItem={({ item }) => <OptionRow {...props} option={item.option} />}
        ListEmptyComponent={<NoResultsState query={query} />}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  )
}

/** A long list gets a search field. */
export function OptionSheet<Value>(props: OptionSheetProps<Value>) {
  const isSearchable = props.options.length > MAX_OPTIONS_WITHOUT_SEARCH
  return (
    <Sheet title={props.title} onClose={props.onClose} layout={isSearchable ? 'fill' : 'rows'}>
      {isSearchable ? (
        <SearchableOptions {...props} />
      ) : (
        props.options.map((option) => (
          <OptionRow key={String(option.value)} {...props} option={option} />
        ))
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  search: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
})
