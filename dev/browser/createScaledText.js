import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

// A nested Text inherits these values from its ancestor.
const InheritedTextContext = createContext({
  allowFontScaling: true,
  maxFontSizeMultiplier: 0,
  fontSize: 14,
});

/** Wraps the render function of `Text` or `TextInput` so that it applies the system text scale as a device does. */
export function createScaledText(renderText, fontScale) {
  return function ScaledText(props, ref) {
    const inherited = useContext(InheritedTextContext);
    const { fontSize = inherited.fontSize, lineHeight } = StyleSheet.flatten(props.style);
    const allowFontScaling = props.allowFontScaling ?? inherited.allowFontScaling;
    const maxFontSizeMultiplier = props.maxFontSizeMultiplier ?? inherited.maxFontSizeMultiplier;

    const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
    const scaledStyle = {
      fontSize: fontSize * multiplier,
      lineHeight: lineHeight && lineHeight * multiplier,
    };
    return (
      <InheritedTextContext value={{ allowFontScaling, maxFontSizeMultiplier, fontSize }}>
        {renderText({ ...props, style: [props.style, scaledStyle] }, ref)}
      </InheritedTextContext>
    );
  };
}
