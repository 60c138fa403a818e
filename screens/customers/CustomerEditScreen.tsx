// PLACEHOLDER
import { Screen } from '../../components/Screen'

export default function CustomerEditScreen() {
  return <Screen title="CustomerEdit">{null}</Screen>
}
