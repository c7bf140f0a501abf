export function BookmarkButton() {
  return null;
}
