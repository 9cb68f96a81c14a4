export { createSyncStandIns as createSyncBrowserStandIns } from './sync_stand_ins'
