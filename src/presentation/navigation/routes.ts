import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native'
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack'
import type { CalendarDate } from '@/domain/calendar/calendar_date'
import type { Pet } from '@/domain/pets/pet'
import type { BackupRoutes } from '../backup/backup_routes'
import type { DocumentRoutes } from '../documents/document_routes'
import type { ExportRoutes } from '../export/export_routes'
import type { InsightsRoutes } from '../insights/insights_routes'
import type { ScanRoutes } from '../scan/scan_routes'
import type { SyncRoutes } from '../sync/sync_routes'
import type { WidgetRoutes } from '../widget/widget_routes'
import type { HomeTabRoutes, PetTabRoutes } from './tab_routes'

/** Without `recordId` the form creates a record. */
interface RecordFormParams {
  petId: string
  recordId?: string
}

type PaidDestination =
  ['PetForm', { petId?: string }] | ['DocumentForm' | 'ScanFlow', { petId: string }]

type CoreRoutes = {
  Onboarding: undefined
  Home: NavigatorScreenParams<HomeTabRoutes> | undefined
  PetDetail: { petId: string; screen?: keyof PetTabRoutes }
  PetProfile: { petId: string }
  PetForm: { petId?: string; focusedFieldName?: keyof Pet }
  DeceasedForm: { petId: string }
  RecentlyDeleted: undefined
  VaccineForm: RecordFormParams & { previousDoseId?: string }
  VisitForm: RecordFormParams & { reason?: string }
  MedicationForm: RecordFormParams
  RefillForm: { recordId: string }
  WeightForm: RecordFormParams
  ReminderForm: Partial<RecordFormParams> & { dueOn?: CalendarDate }
  ReminderHistory: undefined
  HibernationGuide: undefined
  Emergency: { petId?: string }
  Vets: undefined
  /** When no vet has `vetId`, the form creates one with that id. */
  VetForm: { vetId?: string; isEmergency?: boolean }
  OwnerContactForm: undefined
  Privacy: undefined
  CrashLog: undefined
  /** `next` opens as soon as the user has Plus. */
  Paywall: { next: PaidDestination } | undefined
}

export type RootRoutes = CoreRoutes &
  WidgetRoutes &
  DocumentRoutes &
  ScanRoutes &
  ExportRoutes &
  BackupRoutes &
  SyncRoutes &
  InsightsRoutes

export type PageProps<Route extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Route>

export function useRootNavigation(): NativeStackNavigationProp<RootRoutes> {
  return useNavigation()
}
