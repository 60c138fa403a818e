// A search field for products, with a scan button that fills it.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SearchField } from '../../components/SearchField'
import { spacing } from '../../lib/theme/tokens'
import { ScanButton } from './ScanButton'

type ProductSearchBarProps = {
  query: string
  onChange: (query: string) => void
  /** Receives a code from the camera, or from a keyboard scanner, which ends it with Enter. */
  onCode?: (code: string) => void
}

export function ProductSearchBar({ query, onChange, onCode = onChange }: ProductSearchBarProps) {
  const { t } = useTranslation()
  return (
    <View style={styles.bar}>
      <SearchField
        label={t('products.list.search')}
        value={query}
        onChangeText={onChange}
        onSubmitEditing={() => onCode(query)}
      />
      <ScanButton isFilled onCode={onCode} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm },
})
