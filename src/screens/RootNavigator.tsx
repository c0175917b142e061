import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { StatusBar } from 'react-native'
import { useColors, useIsDarkTheme } from '@/components/theme'
import type { StackRoutes } from '@/navigation/types'
import { AboutScreen } from './AboutScreen'
import { ExportScreen } from './ExportScreen'
import { FormatPickerScreen } from './FormatPickerScreen'
import { HomeTabs } from './HomeTabs'
import { InputReportScreen } from './InputReportScreen'
import { MicPickerScreen } from './MicPickerScreen'
import { RecordScreen } from './RecordScreen'
import { TakeDetailScreen } from './TakeDetailScreen'
import { TrimScreen } from './TrimScreen'

const Stack = createNativeStackNavigator<StackRoutes>()

export function RootNavigator() {
  const colors = useColors()
  const isDark = useIsDarkTheme()
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.canvas },
  }
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen
          name="TakeDetail"
          component={TakeDetailScreen}
          // From iOS 26, a rightward drag anywhere goes back, which would compete with scrubbing.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen
          name="Trim"
          component={TrimScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen
          name="Record"
          component={RecordScreen}
          options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
        />
        <Stack.Group
          screenOptions={{
            presentation: 'transparentModal',
            animation: 'fade',
          }}
        >
          <Stack.Screen name="FormatPicker" component={FormatPickerScreen} />
          <Stack.Screen name="MicPicker" component={MicPickerScreen} />
          <Stack.Screen name="InputReport" component={InputReportScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  )
}
