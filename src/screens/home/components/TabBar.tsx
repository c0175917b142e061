import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { useTranslation } from 'react-i18next'
import { Platform, Pressable, View, type ViewProps } from 'react-native'
import { Icon, type IconName } from '@/components/Icon'
import {
  createThemedStyles,
  MAX_FIXED_FONT_SCALE,
  radii,
  spacing,
} from '@/components/theme'
import { Typography } from '@/components/Typography'
import type { TabRoutes } from '@/navigation/types'

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Recordings: 'audio-lines',
  RecentlyDeleted: 'trash-2',
  Settings: 'settings',
}

// iOS has no trait for "tablist" or "tab": VoiceOver reads the buttons of a "tabbar" as tabs.
const IS_IOS = Platform.OS === 'ios'
const BAR_ROLE_PROPS: ViewProps = IS_IOS
  ? { accessibilityRole: 'tabbar' }
  : { role: 'tablist' }

/** Grows with the text size, which the navigator's own fixed-height bar does not. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const isBelowRecordBar = state.routes[state.index]?.name === 'Recordings'
  return (
    <View
      {...BAR_ROLE_PROPS}
      collapsable={false}
      style={[
        styles.bar,
        isBelowRecordBar && styles.unruled,
        { paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes
        const label = t(`common.tabs.${name}`)
        const isSelected = index === state.index
        const color = isSelected ? 'brand' : 'muted'
        return (
          <Pressable
            key={route.key}
            role={IS_IOS ? 'button' : 'tab'}
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            <Icon name={TAB_ICONS[name]} size={22} color={color} />
            <Typography
              variant="tabLabel"
              color={color}
              isCentered
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {label}
            </Typography>
          </Pressable>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.canvas,
  },
  unruled: { borderColor: colors.canvas },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  pressed: { backgroundColor: colors.wash },
}))
