import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { TabRoutes } from '@/navigation/types'
import { TabBar } from './home/components/TabBar'
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen'
import { RecordingsScreen } from './RecordingsScreen'
import { SettingsScreen } from './SettingsScreen'

const Tabs = createBottomTabNavigator<TabRoutes>()

export function HomeTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Recordings" component={RecordingsScreen} />
      <Tabs.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  )
}
