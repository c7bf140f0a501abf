import { memo } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../../theme/ThemeContext';

export const RuleBlock = memo(function RuleBlock() {
  return <View role="separator" style={useStyles().rule} />;
});

// Short, so that it is not mistaken for the edge of a region or a table.
const useStyles = createStylesHook(({ colors }) => ({
  rule: { width: 64, height: 2, alignSelf: 'center', borderRadius: 1, backgroundColor: colors.border },
}));
