/** Pale and deep tones of eight hues. Light palettes draw deep on pale, and dark palettes the reverse. */
export const INITIAL_TONES = [
  { pale: '#DDF0D9', deep: '#28502A' },
  { pale: '#EAF0D3', deep: '#454D1D' },
  { pale: '#D9DFF2', deep: '#263263' },
  { pale: '#F1D9E9', deep: '#5E2449' },
  { pale: '#E2D9F2', deep: '#3E2B66' },
  { pale: '#D5EFE8', deep: '#1C4F45' },
  { pale: '#F7E2CF', deep: '#613A16' },
  { pale: '#D6EAF4', deep: '#1D475E' },
];

/** Returns stable colors for the initial that stands for `name`, a host or an email address. */
export function getInitialColors(name, isDark) {
  let hash = 0;
  for (let index = 0; index < name.length; index += 1) hash = (hash * 31 + name.charCodeAt(index)) % 65521;
  const { pale, deep } = INITIAL_TONES[hash % INITIAL_TONES.length];
  return isDark ? { background: deep, text: pale } : { background: pale, text: deep };
}
