import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import Bell from 'lucide-react-native/icons/bell'
import PawPrint from 'lucide-react-native/icons/paw-print'
import ScanText from 'lucide-react-native/icons/scan-text'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactElement } from 'react'
import { TabBar } from '@/presentation/components/screen/tab_bar'
import type { HomeTabRoutes } from '@/presentation/navigation/tab_routes'
import { PetsPage } from '@/presentation/pets/pages/pets_page'
import { RemindersPage } from '@/presentation/reminders/pages/reminders_page'
import { ScanPage } from '@/presentation/scan/pages/scan_page'
import { SettingsPage } from '@/presentation/settings/pages/settings_page'
import { useExternalNavigation } from './use_external_navigation'

const Tabs = createBottomTabNavigator<HomeTabRoutes>()

const TAB_ICONS = { Pets: PawPrint, Reminders: Bell, Scan: ScanText, Settings }

export function HomeTabs(): ReactElement {
  // This screen stays mounted from the end of onboarding on, with the vault loaded.
  useExternalNavigation()
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} iconsByRouteName={TAB_ICONS} />}
    >
      <Tabs.Screen name="Pets" component={PetsPage} />
      <Tabs.Screen name="Reminders" component={RemindersPage} />
      <Tabs.Screen name="Scan" component={ScanPage} />
      <Tabs.Screen name="Settings" component={SettingsPage} />
    </Tabs.Navigator>
  )
}
