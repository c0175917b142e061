import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { FontScaleLimit } from './FontScaleLimit'
import { createThemedStyles, MAX_CONTENT_WIDTH } from './theme'
import { ToastList } from './toast/ToastList'

type ScreenProps = {
  header: ReactNode
  children: ReactNode
  footer?: ReactNode
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean
}

export function Screen({
  header,
  children,
  footer,
  isTab = false,
}: ScreenProps) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  }
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <View style={styles.column}>
        <FontScaleLimit>{header}</FontScaleLimit>
        <View style={styles.body}>
          {children}
          <ToastList />
        </View>
        <FontScaleLimit>{footer}</FontScaleLimit>
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.canvas },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  body: { flex: 1 },
}))
