// PLACEHOLDER
import { Screen } from '../../components/Screen'

export default function ProductEditScreen() {
  return <Screen title="ProductEdit">{null}</Screen>
}
