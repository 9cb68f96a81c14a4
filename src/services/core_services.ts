import type { DevicePorts } from '@/ports/device/device_ports'
import { createCalendarService, type CalendarService } from './calendar/calendar_service'
import { createDeletedPetsService, type DeletedPetsService } from './pets/deleted_pets_service'
import { createPetService, type PetService } from './pets/pet_service'
import {
  createNotificationService,
  type NotificationService,
} from './reminders/notification_service'
import { createReminderService, type ReminderService } from './reminders/reminder_service'
import { createStorageServices, type StorageServices } from './storage_services'
import type { BackgroundService } from './common/background_service'

/** Records and reminders: the services that need only the device. */
export interface CoreServices extends StorageServices {
  calendar: CalendarService
  pets: PetService
  deletedPets: DeletedPetsService
  reminders: ReminderService
  notifications: NotificationService
  /** In starting order. */
  backgroundServices: BackgroundService[]
}

export function createCoreServices(ports: DevicePorts): CoreServices {
  const storageServices = createStorageServices(ports)
  const { crashLog, records, vault, reportError } = storageServices
  const calendar = createCalendarService(ports)
  const deletedPets = createDeletedPetsService(ports, storageServices)
  const reminders = createReminderService(ports, storageServices, calendar.store)
  const notifications = createNotificationService(ports, storageServices, reminders)
  const snapshots: BackgroundService = {
    start: () => ports.lifecycle.onBackground(() => vault.writeSnapshot().catch(reportError)),
  }
  return {
    ...storageServices,
    calendar,
    pets: createPetService(ports, records),
    deletedPets,
    reminders,
    notifications,
    backgroundServices: [crashLog, calendar, snapshots, deletedPets, reminders, notifications],
  }
}
