// A decorative Material icon. The control that holds it carries the label.

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { StyleSheet, View } from 'react-native'
import { colors, radius, type Tone } from '../lib/theme/tokens'

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap

type IconProps = { name: IconName; size?: number; tone?: Tone }

export function Icon({ name, size = 22, tone = 'primary' }: IconProps) {
  return <MaterialCommunityIcons name={name} size={size} color={colors[tone]} aria-hidden />
}

export function IconCircle({
  name,
  size = 36,
  tone,
  surface = colors.inset,
}: IconProps & { surface?: string }) {
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: surface }]}>
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  )
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
})
