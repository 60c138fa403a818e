// PLACEHOLDER
import { Screen } from '../../components/Screen'

export default function PrinterSettingsScreen() {
  return <Screen title="PrinterSettings">{null}</Screen>
}
