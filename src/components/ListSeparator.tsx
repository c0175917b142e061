import { View } from 'react-native'
import { createThemedStyles, spacing } from './theme'

export function ListSeparator() {
  return <View style={useStyles().separator} />
}

const useStyles = createThemedStyles((colors) => ({
  separator: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.line,
  },
}))
