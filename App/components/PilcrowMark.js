import { AppText } from './AppText';

/** The app's ¶ mark at a font size of `size` points. */
export function PilcrowMark({ size }) {
  return (
    <AppText
      aria-hidden
      allowFontScaling={false}
      variant="screenTitle"
      color="accent"
      style={{ fontSize: size, lineHeight: size * 1.15 }}
    >
      ¶
    </AppText>
  );
}
