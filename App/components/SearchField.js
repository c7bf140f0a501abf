import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../theme/ThemeContext';
import { RADII } from '../theme/tokens';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** A search input. `label` is its placeholder and accessible name; `trailing` replaces the clear button. */
export function SearchField({ label, value, onChangeText, trailing, style, ...inputProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const clearButton = value !== '' && (
    <IconButton
      icon={X}
      size={18}
      color="textSecondary"
      label={t('common.clearText')}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <View style={[styles.field, style]}>
      <Icon icon={Search} size={20} color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, value === '' && styles.emptyInput]}
        {...inputProps}
      />
      {trailing ?? clearButton}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
  input: { flex: 1, marginLeft: 8 },
  emptyInput: { marginRight: 8 },
}));
