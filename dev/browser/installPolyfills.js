import { Dimensions, Text, TextInput } from 'react-native';
import { createScaledText } from './createScaledText';
import { useLongPress } from './useLongPress';
import { useTextLayout } from './useTextLayout';

function installTextEvents() {
  const renderText = Text.render;
  Text.render = function TextWithEvents(props, ref) {
    const longPressProps = useLongPress(props);
    const layoutRef = useTextLayout(props.onTextLayout, ref);
    return renderText({ ...props, ...longPressProps }, layoutRef);
  };
}

function installFontScale(fontScale) {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  // This listener is the first, so later ones receive the scale too.
  Dimensions.addEventListener('change', (dimensions) => Object.assign(dimensions.window, { fontScale }));
  Text.render = createScaledText(Text.render, fontScale);
  TextInput.render = createScaledText(TextInput.render, fontScale);
}

/** Adds the React Native APIs that the app or its libraries use and react-native-web lacks. */
export function installPolyfills({ fontScale }) {
  // The language selects the Chinese or Japanese form of a glyph.
  document.documentElement.lang = navigator.language;
  TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();
  installTextEvents();
  if (fontScale !== 1) installFontScale(fontScale);
}
