import { EmergencyPage } from '@/presentation/emergency/pages/emergency_page'
import { MedicationFormPage } from '@/presentation/medications/pages/medication_form_page'
import { RefillFormPage } from '@/presentation/medications/pages/refill_form_page'
import type { CoreRoutes } from '@/presentation/navigation/routes'
import { OnboardingPage } from '@/presentation/onboarding/pages/onboarding_page'
import { PaywallPage } from '@/presentation/paywall/pages/paywall_page'
import { DeceasedFormPage } from '@/presentation/pets/pages/deceased_form_page'
import { PetFormPage } from '@/presentation/pets/pages/pet_form_page'
import { PetProfilePage } from '@/presentation/pets/pages/pet_profile_page'
import { RecentlyDeletedPage } from '@/presentation/pets/pages/recently_deleted_page'
import { HibernationGuidePage } from '@/presentation/reminders/pages/hibernation_guide_page'
import { ReminderFormPage } from '@/presentation/reminders/pages/reminder_form_page'
import { ReminderHistoryPage } from '@/presentation/reminders/pages/reminder_history_page'
import { CrashLogPage } from '@/presentation/settings/pages/crash_log_page'
import { OwnerContactFormPage } from '@/presentation/settings/pages/owner_contact_form_page'
import { PrivacyPage } from '@/presentation/settings/pages/privacy_page'
import { VaccineFormPage } from '@/presentation/vaccines/pages/vaccine_form_page'
import { VetFormPage } from '@/presentation/vets/pages/vet_form_page'
import { VetsPage } from '@/presentation/vets/pages/vets_page'
import { VisitFormPage } from '@/presentation/visits/pages/visit_form_page'
import { WeightFormPage } from '@/presentation/weight/pages/weight_form_page'
import { HomeTabs } from '../home_tabs'
import { PetTabs } from '../pet_tabs'
import type { ScreenRegistry } from '../screen_registry'

export const CORE_SCREENS: ScreenRegistry<CoreRoutes> = {
  Onboarding: { page: OnboardingPage },
  Home: { page: HomeTabs },
  PetDetail: { page: PetTabs },
  PetProfile: { page: PetProfilePage },
  RecentlyDeleted: { page: RecentlyDeletedPage },
  ReminderHistory: { page: ReminderHistoryPage },
  HibernationGuide: { page: HibernationGuidePage },
  Vets: { page: VetsPage },
  Privacy: { page: PrivacyPage },
  CrashLog: { page: CrashLogPage },
  Paywall: { page: PaywallPage, slidesUp: true },
  Emergency: { page: EmergencyPage, slidesUp: true },
  PetForm: { page: PetFormPage, slidesUp: true },
  DeceasedForm: { page: DeceasedFormPage, slidesUp: true },
  VaccineForm: { page: VaccineFormPage, slidesUp: true },
  VisitForm: { page: VisitFormPage, slidesUp: true },
  MedicationForm: { page: MedicationFormPage, slidesUp: true },
  RefillForm: { page: RefillFormPage, slidesUp: true },
  WeightForm: { page: WeightFormPage, slidesUp: true },
  ReminderForm: { page: ReminderFormPage, slidesUp: true },
  VetForm: { page: VetFormPage, slidesUp: true },
  OwnerContactForm: { page: OwnerContactFormPage, slidesUp: true },
}
