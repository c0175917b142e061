import { StyleSheet, View } from 'react-native'
import { Typography } from '../Typography'
import { getMeterPosition, METER_FLOOR_DB } from './meterScale'

const LABELLED_LEVELS_DB = [METER_FLOOR_DB, -60, -48, -36, -24, -12, -6, 0]
const LABEL_WIDTH = 28

function getLabelStyle(levelDb: number) {
  if (levelDb === METER_FLOOR_DB) return styles.first
  if (levelDb === 0) return styles.last
  return [
    styles.inner,
    { left: `${100 * getMeterPosition(levelDb)}%` as const },
  ]
}

/** The labels keep their size with large text, because they would overlap. */
export function MeterScaleLabels() {
  return (
    <View aria-hidden style={styles.scale}>
      {LABELLED_LEVELS_DB.map((levelDb) => (
        <Typography
          key={levelDb}
          variant="figureSmall"
          color="muted"
          allowFontScaling={false}
          style={[styles.label, getLabelStyle(levelDb)]}
        >
          {String(levelDb).replace('-', '−')}
        </Typography>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  scale: { height: 14 },
  label: { position: 'absolute', fontSize: 10 },
  first: { left: 0 },
  last: { right: 0 },
  inner: {
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  },
})
