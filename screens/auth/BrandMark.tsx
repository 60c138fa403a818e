// Tillbook's mark: a receipt with three rising bars.

import Svg, { Path, Rect } from 'react-native-svg'
import { colors } from '../../lib/theme/tokens'

export function BrandMark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={15} fill={colors.primary} />
      <Path d="M19 14h26v37l-4.33-4-4.34 4L32 47l-4.33 4-4.34-4L19 51z" fill={colors.card} />
      <Rect x={24} y={32} width={4} height={8} rx={1} fill={colors.primary} />
      <Rect x={30} y={27} width={4} height={13} rx={1} fill={colors.primary} />
      <Rect x={36} y={21} width={4} height={19} rx={1} fill={colors.success} />
    </Svg>
  )
}
