// PLACEHOLDER
import { Screen } from '../../components/Screen'

export default function StoreSettingsScreen() {
  return <Screen title="StoreSettings">{null}</Screen>
}
