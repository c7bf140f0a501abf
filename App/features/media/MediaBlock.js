export function MediaBlock() {
  return null;
}
