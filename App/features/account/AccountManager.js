export function AccountManager() {
  return null;
}
