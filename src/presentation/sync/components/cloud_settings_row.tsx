export function CloudSettingsRow(): null {
  return null
}
