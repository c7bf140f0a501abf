import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSheetHost } from './SheetContext';

/** The base of every control: shows its pressed and disabled states, and regains focus after a sheet that it opened. */
export function Touchable({
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  disabled,
  onPress,
  ...pressableProps
}) {
  const viewRef = useRef(null);
  const sheetHost = useSheetHost();

  function handlePress() {
    sheetHost?.setFocusOrigin(viewRef);
    onPress();
  }

  return (
    <Pressable
      ref={viewRef}
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.35 },
});
