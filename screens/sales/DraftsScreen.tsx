// PLACEHOLDER
import { Screen } from '../../components/Screen'

export default function DraftsScreen() {
  return <Screen title="Drafts">{null}</Screen>
}
