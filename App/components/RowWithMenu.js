import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { IconButton } from './IconButton';

/**
 * Draws the row component `as`, with a button that opens the menu of the item called `name`. Screen readers also get
 * the menu's `actions`, each `{ label, onPress }`, on the row itself.
 */
export function RowWithMenu({ as: RowComponent, name, actions, onOpenMenu, ...rowProps }) {
  const { t } = useTranslation();

  function runAction({ nativeEvent }) {
    actions.find((action) => action.label === nativeEvent.actionName)?.onPress();
  }

  return (
    <View style={styles.container}>
      <RowComponent
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={runAction}
        style={styles.row}
        {...rowProps}
      />
      <IconButton
        icon={Ellipsis}
        color="textSecondary"
        label={t('common.moreActions', { title: name })}
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  row: { minHeight: 56, paddingRight: MIN_TOUCH_SIZE + 4 },
  menuButton: { position: 'absolute', right: 4 },
});
