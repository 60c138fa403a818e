// The controls of the stand-in printer, and the paper that it has printed.

import { ScrollView, StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { AppText } from '../../components/AppText'
import { SwitchField } from '../../components/form/ChoiceFields'
import { toSvgPathData, type Bitmap } from '../../lib/printing/bitmap'
import { colors, spacing } from '../../lib/theme/tokens'

const POINTS_PER_DOT = 0.55

export type PrinterState = {
  isBluetoothOn: boolean
  isPermissionGranted: boolean
  isPrinterOn: boolean
  /** Newest first. */
  receipts: Bitmap[]
}

type PrinterControlsProps = {
  state: PrinterState
  onChange: (changes: Partial<PrinterState>) => void
}

function Paper({ receipt }: { receipt: Bitmap }) {
  const { width, height } = receipt
  return (
    <View role="img" aria-label="Printed receipt" style={styles.paper}>
      <Svg
        width={width * POINTS_PER_DOT}
        height={height * POINTS_PER_DOT}
        viewBox={`0 0 ${width} ${height}`}
      >
        <Path d={toSvgPathData(receipt)} fill={colors.primary} />
      </Svg>
    </View>
  )
}

export function PrinterControls({ state, onChange }: PrinterControlsProps) {
  const { receipts } = state
  return (
    <View style={styles.panel}>
      <SwitchField
        label="Bluetooth on"
        value={state.isBluetoothOn}
        onChange={(isBluetoothOn) => onChange({ isBluetoothOn })}
      />
      <SwitchField
        label="Bluetooth permission"
        value={state.isPermissionGranted}
        onChange={(isPermissionGranted) => onChange({ isPermissionGranted })}
      />
      <SwitchField
        label="Printer on"
        value={state.isPrinterOn}
        onChange={(isPrinterOn) => onChange({ isPrinterOn })}
      />
      <ScrollView tabIndex={0} style={styles.tray} contentContainerStyle={styles.trayContent}>
        {receipts.length === 0 && <AppText tone="secondary">Nothing printed yet</AppText>}
        {receipts.map((receipt, index) => (
          <Paper key={receipts.length - index} receipt={receipt} />
        ))}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1 },
  tray: { marginTop: spacing.sm, backgroundColor: colors.track },
  trayContent: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  paper: {
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.lg,
    backgroundColor: colors.card,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
})
