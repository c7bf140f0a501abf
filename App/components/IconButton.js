import { createStylesHook } from '../theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A square button that shows `icon`, or `children` in its place. `label` is for screen readers. */
export function IconButton({ icon, label, size, color, isFilled, style, children, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      pressedStyle={styles.pressed}
      {...touchableProps}
    >
      {children ?? <Icon icon={icon} size={size} color={color} isFilled={isFilled} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  pressed: { backgroundColor: colors.border },
}));
