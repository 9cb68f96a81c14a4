export function InsightsSettingsSection(): null {
  return null
}
