export function EmailSettingsCard(): null {
  return null;
}
