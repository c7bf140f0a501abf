import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ErrorText } from '../../components/ErrorText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createStylesHook, useTheme } from '../../theme/ThemeContext';
import { RADII } from '../../theme/tokens';

const KIND_ICONS = { image: ImageIcon, video: Play, audio: AudioLines };

/** The labelled box that stands for an item. `action` is a key of the `media.actions` messages. */
export function MediaPlaceholder({ kind, title, action, errorKind, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isLoading = action === 'loading';
  const isUnsupported = action === 'unsupported';
  const kindName = t(`media.kinds.${kind}`);
  const actionText = t(`media.actions.${action}`);
  const errorMessage = errorKind ? t(`media.errors.${errorKind}`) : undefined;
  const label = t('media.placeholderLabel', { kind: kindName, title, action: actionText });

  const content = (
    <>
      <View style={styles.icon}>
        {isLoading ? (
          <ActivityIndicator color={colors.textSecondary} />
        ) : (
          <Icon
            icon={errorKind ? CircleAlert : KIND_ICONS[kind]}
            color={errorKind ? 'danger' : 'textSecondary'}
          />
        )}
      </View>
      <View style={styles.texts}>
        <AppText numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <ErrorText message={errorMessage} />
        <AppText variant="caption" color="textSecondary">
          {`${kindName} · `}
          <AppText variant="captionStrong" color={isLoading || isUnsupported ? 'textSecondary' : 'link'}>
            {actionText}
          </AppText>
        </AppText>
      </View>
    </>
  );

  if (isUnsupported) {
    return (
      <View accessible role="img" aria-label={label} style={styles.box}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      accessibilityHint={errorMessage}
      style={styles.box}
      pressedStyle={styles.pressed}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: `${colors.textSecondary}80`,
    borderRadius: RADII.block,
  },
  pressed: { backgroundColor: colors.fill },
  icon: { width: 24, alignItems: 'center' },
  texts: { flex: 1 },
  title: { fontSize: 15, lineHeight: 20 },
}));
