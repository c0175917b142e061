import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export type TabRoutes = {
  Recordings: undefined
  RecentlyDeleted: undefined
  Settings: undefined
}

export type StackRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined
  MicPicker: undefined
  FormatPicker: undefined
  Record: undefined
  InputReport: undefined
  TakeDetail: { takeId: string }
  Trim: { takeId: string }
  Export: { takeId: string }
  About: undefined
}

export type StackScreenProps<Route extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Route>
