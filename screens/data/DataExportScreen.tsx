// PLACEHOLDER
import { Screen } from '../../components/Screen'

export default function DataExportScreen() {
  return <Screen title="DataExport">{null}</Screen>
}
