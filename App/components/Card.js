import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/ThemeContext';
import { RADII } from '../theme/tokens';

/** A bordered group with a separator between its children. */
export function Card({ style, children, ...viewProps }) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, styles.first, styles.last, style]} {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={styles.separator} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a card in a virtualized list, where no single view wraps the rows. */
export function CardSegment({ isFirst, isLast, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}>
      {!isFirst && <View style={styles.separator} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  separator: { height: 1, marginLeft: 14, backgroundColor: colors.border },
}));
