// PLACEHOLDER
import { Screen } from '../../components/Screen'

export default function CatalogImportScreen() {
  return <Screen title="CatalogImport">{null}</Screen>
}
