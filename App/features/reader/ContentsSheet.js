export function ContentsSheet() {
  return null;
}
