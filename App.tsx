// PLACEHOLDER
import type { Services } from './lib/services'

export default function App(_props: { services: Services }) {
  return null
}
