// A ring that fills clockwise, around its percentage.

import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { AppText } from '../../components/AppText'
import { useFormatter } from '../../lib/hooks/storeSession'
import { colors, type Tone } from '../../lib/theme/tokens'

const SIZE = 84
const STROKE_WIDTH = 8
const CENTER = SIZE / 2
const RADIUS = (SIZE - STROKE_WIDTH) / 2
const CIRCUMFERENCE = 2 * Math.PI * RADIUS
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH }

type ProgressRingProps = { label: string; percent: number; tone: Tone }

/** `percent` can exceed 100, where the ring is full. */
export function ProgressRing({ label, percent, tone }: ProgressRingProps) {
  const percentText = useFormatter().formatPercent(percent)
  const filledPercent = Math.min(100, percent)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={filledPercent}
      aria-valuetext={percentText}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...CIRCLE} stroke={colors.track} />
        {percent > 0 && (
          <Circle
            {...CIRCLE}
            stroke={colors[tone]}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * filledPercent) / 100, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <AppText variant="title" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
        {percentText}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
})
