export type HomeTabRoutes = {
  Pets: undefined
  Reminders: undefined
  Scan: undefined
  Settings: undefined
}

export type PetTabRoutes = {
  Timeline: undefined
  Vaccines: undefined
  Visits: undefined
  Meds: undefined
  Weight: undefined
  Docs: undefined
}
