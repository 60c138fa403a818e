// PLACEHOLDER
import { Screen } from '../../components/Screen'

export default function TaxSettingsScreen() {
  return <Screen title="TaxSettings">{null}</Screen>
}
