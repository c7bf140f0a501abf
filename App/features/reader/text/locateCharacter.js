/** Returns `{ x, y }` of the character at `offset`, given the `lines` of `onTextLayout`. `x` is approximate. */
export function locateCharacter(lines, offset) {
  let lineStart = 0;
  for (const { text, x, y, width } of lines) {
    if (offset < lineStart + text.length) return { x: x + (width * (offset - lineStart)) / text.length, y };
    lineStart += text.length;
  }
  return { x: 0, y: lines[lines.length - 1]?.y ?? 0 };
}
