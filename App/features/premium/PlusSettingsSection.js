export function PlusSettingsSection() {
  return null;
}
