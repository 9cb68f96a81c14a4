export function FamilySettingsRow(): null {
  return null
}
