import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useDispatch, useSelector } from 'react-redux';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createStylesHook } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { useReader } from './ReaderContext';
import { isRegionExpanded, selectExpansion, setRegionExpanded } from './readerSlice';

/** The button that expands and collapses a region. While that is expanded, its last row draws the closing line. */
export function RegionToggle({ regionIndex, label, style, children }) {
  const dispatch = useDispatch();
  const styles = useStyles();
  const { pageViewId } = useReader();
  const isExpanded = useSelector((state) =>
    isRegionExpanded(selectExpansion(state, pageViewId), regionIndex),
  );
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={() => dispatch(setRegionExpanded({ pageViewId, regionIndex, isExpanded: !isExpanded }))}
      style={[styles.toggle, isExpanded && styles.expanded, style]}
    >
      {children}
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  expanded: { borderColor: 'transparent' },
}));
