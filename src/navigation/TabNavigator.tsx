import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { HistoryScreen } from '@/screens/history/HistoryScreen'
import { LibraryScreen } from '@/screens/library/LibraryScreen'
import { SettingsScreen } from '@/screens/settings/SettingsScreen'
import { TalkScreen } from '@/screens/talk/TalkScreen'
import { VoicesScreen } from '@/screens/voices/VoicesScreen'
import { CallBar } from './CallBar'
import { TabBar } from './TabBar'
import type { TabParamList } from './types'
import { useAutoJoinNavigation } from './useAutoJoinNavigation'

const Tab = createBottomTabNavigator<TabParamList>()

function renderTabBar(props: BottomTabBarProps): ReactElement {
  const { routes, index } = props.state
  return (
    <>
      {routes[index]?.name !== 'Talk' && <CallBar />}
      <TabBar {...props} />
    </>
  )
}

export function TabNavigator(): ReactElement {
  useAutoJoinNavigation()

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Talk" component={TalkScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Voices" component={VoicesScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  )
}
