import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from './theme'

/** Buttons side by side, wrapping when their labels need the room. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  half: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
})

/** Makes two buttons in a ButtonRow equally wide. */
export const halfWidthStyle = styles.half
