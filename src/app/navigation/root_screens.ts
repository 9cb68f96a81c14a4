import type { ComponentType } from 'react'
import { BackupPage } from '@/presentation/backup/pages/backup_page'
import { RestorePage } from '@/presentation/backup/pages/restore_page'
import { DocumentFormPage } from '@/presentation/documents/pages/document_form_page'
import { DocumentPage } from '@/presentation/documents/pages/document_page'
import { PhotoPreviewPage } from '@/presentation/documents/pages/photo_preview_page'
import { EmergencyPage } from '@/presentation/emergency/pages/emergency_page'
import { BoardingKitPage } from '@/presentation/export/pages/boarding_kit_page'
import { ExportPage } from '@/presentation/export/pages/export_page'
import { ExportPreviewPage } from '@/presentation/export/pages/export_preview_page'
import { SharePackPage } from '@/presentation/export/pages/share_pack_page'
import { WalletCardPage } from '@/presentation/export/pages/wallet_card_page'
import { FamilyPage } from '@/presentation/family/pages/family_page'
import { InviteFormPage } from '@/presentation/family/pages/invite_form_page'
import { EndpointFormPage } from '@/presentation/insights/pages/endpoint_form_page'
import { InsightRecordsPage } from '@/presentation/insights/pages/insight_records_page'
import { MedicationFormPage } from '@/presentation/medications/pages/medication_form_page'
import { RefillFormPage } from '@/presentation/medications/pages/refill_form_page'
import type { PageProps, RootRoutes } from '@/presentation/navigation/routes'
import { OnboardingPage } from '@/presentation/onboarding/pages/onboarding_page'
import { PaywallPage } from '@/presentation/paywall/pages/paywall_page'
import { DeceasedFormPage } from '@/presentation/pets/pages/deceased_form_page'
import { PetFormPage } from '@/presentation/pets/pages/pet_form_page'
import { PetProfilePage } from '@/presentation/pets/pages/pet_profile_page'
import { RecentlyDeletedPage } from '@/presentation/pets/pages/recently_deleted_page'
import { HibernationGuidePage } from '@/presentation/reminders/pages/hibernation_guide_page'
import { ReminderFormPage } from '@/presentation/reminders/pages/reminder_form_page'
import { ReminderHistoryPage } from '@/presentation/reminders/pages/reminder_history_page'
import { ScanFlowPage } from '@/presentation/scan/pages/scan_flow_page'
import { CrashLogPage } from '@/presentation/settings/pages/crash_log_page'
import { OwnerContactFormPage } from '@/presentation/settings/pages/owner_contact_form_page'
import { PrivacyPage } from '@/presentation/settings/pages/privacy_page'
import { CloudPage } from '@/presentation/sync/pages/cloud_page'
import { ConnectFormPage } from '@/presentation/sync/pages/connect_form_page'
import { VaccineFormPage } from '@/presentation/vaccines/pages/vaccine_form_page'
import { VetFormPage } from '@/presentation/vets/pages/vet_form_page'
import { VetsPage } from '@/presentation/vets/pages/vets_page'
import { VisitFormPage } from '@/presentation/visits/pages/visit_form_page'
import { WeightFormPage } from '@/presentation/weight/pages/weight_form_page'
import { WidgetPage } from '@/presentation/widget/pages/widget_page'
import { HomeTabs } from './home_tabs'
import { PetTabs } from './pet_tabs'

type ScreenRegistry = {
  [Name in keyof RootRoutes]: { page: ComponentType<PageProps<Name>>; slidesUp?: boolean }
}

/** Maps every route to its page. A form or task slides up; other pages slide in. */
export const ROOT_SCREENS: ScreenRegistry = {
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
  Document: { page: DocumentPage },
  Export: { page: ExportPage },
  WalletCard: { page: WalletCardPage },
  BoardingKit: { page: BoardingKitPage },
  SharePack: { page: SharePackPage },
  Backup: { page: BackupPage },
  RestoreBackup: { page: RestorePage },
  Cloud: { page: CloudPage },
  Family: { page: FamilyPage },
  InsightRecords: { page: InsightRecordsPage },
  Widget: { page: WidgetPage },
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
  DocumentForm: { page: DocumentFormPage, slidesUp: true },
  PhotoPreview: { page: PhotoPreviewPage, slidesUp: true },
  ScanFlow: { page: ScanFlowPage, slidesUp: true },
  ExportPreview: { page: ExportPreviewPage, slidesUp: true },
  ConnectForm: { page: ConnectFormPage, slidesUp: true },
  InviteForm: { page: InviteFormPage, slidesUp: true },
  InsightsSettings: { page: EndpointFormPage, slidesUp: true },
}
