// PLACEHOLDER
import { Screen } from '../../components/Screen'

export default function SavedFilesScreen() {
  return <Screen title="SavedFiles">{null}</Screen>
}
