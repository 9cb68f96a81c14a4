import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import History from 'lucide-react-native/icons/history'
import type { ReactElement } from 'react'
import { usePet } from '@/hooks/use_vault'
import { RECORD_ICONS } from '@/presentation/components/record_icons'
import { TabBar } from '@/presentation/components/screen/tab_bar'
import { DocumentsPage } from '@/presentation/documents/pages/documents_page'
import { MedicationsPage } from '@/presentation/medications/pages/medications_page'
import type { PageProps } from '@/presentation/navigation/routes'
import type { PetTabRoutes } from '@/presentation/navigation/tab_routes'
import { PetHeader } from '@/presentation/pets/components/pet_header'
import { MissingPetPage } from '@/presentation/pets/pages/missing_pet_page'
import { TimelinePage } from '@/presentation/timeline/pages/timeline_page'
import { VaccinesPage } from '@/presentation/vaccines/pages/vaccines_page'
import { VisitsPage } from '@/presentation/visits/pages/visits_page'
import { WeightPage } from '@/presentation/weight/pages/weight_page'

const Tabs = createBottomTabNavigator<PetTabRoutes>()

const TAB_ICONS = {
  Timeline: History,
  Vaccines: RECORD_ICONS.vaccine.icon,
  Visits: RECORD_ICONS.visit.icon,
  Meds: RECORD_ICONS.medication.icon,
  Weight: RECORD_ICONS.weight.icon,
  Docs: RECORD_ICONS.document.icon,
}

export function PetTabs({ navigation, route }: PageProps<'PetDetail'>): ReactElement {
  const pet = usePet(route.params.petId)
  if (!pet) return <MissingPetPage />

  // Each page is keyed by pet, so that a switch resets its filters and scroll position.
  return (
    <>
      <PetHeader
        pet={pet}
        onSwitchPet={(petId) => navigation.setParams({ petId, screen: undefined })}
      />
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} iconsByRouteName={TAB_ICONS} />}
      >
        <Tabs.Screen name="Timeline">{() => <TimelinePage key={pet.id} pet={pet} />}</Tabs.Screen>
        <Tabs.Screen name="Vaccines">{() => <VaccinesPage key={pet.id} pet={pet} />}</Tabs.Screen>
        <Tabs.Screen name="Visits">{() => <VisitsPage key={pet.id} pet={pet} />}</Tabs.Screen>
        <Tabs.Screen name="Meds">{() => <MedicationsPage key={pet.id} pet={pet} />}</Tabs.Screen>
        <Tabs.Screen name="Weight">{() => <WeightPage key={pet.id} pet={pet} />}</Tabs.Screen>
        <Tabs.Screen name="Docs">{() => <DocumentsPage key={pet.id} pet={pet} />}</Tabs.Screen>
      </Tabs.Navigator>
    </>
  )
}
