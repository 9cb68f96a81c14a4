export { createSyncStandIns as createSyncPhoneStandIns } from './sync_stand_ins'
