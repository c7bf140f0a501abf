import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StatusBar, StyleSheet, View } from 'react-native';
import Video from 'react-native-video';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MessageView } from '../../components/MessageView';
import { ScreenFrame } from '../../components/ScreenFrame';
import { getRequestUrl } from '../../network/webUrl';
import { getDisplayHost } from '../../network/displayUrl';
import { PALETTES } from '../../theme/palettes';
import { ThemeContext } from '../../theme/ThemeContext';
import { MAX_BAR_FONT_SCALE, SCREEN_MARGIN } from '../../theme/tokens';
import { selectIsOnline } from '../device/deviceSlice';

// The system's playback controls are drawn for a black background.
const PLAYER_PALETTE = PALETTES.midnight;

/** Plays a video or audio item whose view has been granted. The route has its `url`, `kind` and `title`. */
export function MediaPlayerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { url, kind, title } = route.params;
  const barTextProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
  return (
    <ThemeContext value={PLAYER_PALETTE}>
      <StatusBar barStyle="light-content" />
      <ScreenFrame maxWidth="100%">
        <View style={styles.bar}>
          <View style={styles.fill}>
            <AppText role="heading" variant="bodyStrong" {...barTextProps}>
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary" {...barTextProps}>
              {getDisplayHost(url)}
            </AppText>
          </View>
          <IconButton icon={X} label={t('common.close')} onPress={navigation.goBack} />
        </View>
        <Player url={url} kind={kind} />
      </ScreenFrame>
    </ThemeContext>
  );
}

function Player({ url, kind }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const [source] = useState({ uri: getRequestUrl(url), shouldCache: false });
  const [status, setStatus] = useState('loading');

  if (status === 'failed') {
    return (
      <MessageView
        icon={CircleAlert}
        title={t(`media.playerErrors.${kind}`)}
        message={t(isOnline ? 'media.playerErrorMessage' : 'account.errors.offline')}
      >
        <Button label={t('common.retry')} onPress={() => setStatus('loading')} />
      </MessageView>
    );
  }
  return (
    <View style={styles.fill}>
      <Video
        source={source}
        controls
        resizeMode="contain"
        ignoreSilentSwitch="ignore"
        style={styles.fill}
        onLoad={() => setStatus('ready')}
        onError={() => setStatus('failed')}
      />
      {kind === 'audio' && (
        <View style={[styles.overlay, styles.audioArtwork]}>
          <Icon icon={AudioLines} size={72} color="accent" />
        </View>
      )}
      {status === 'loading' && (
        <View style={styles.overlay}>
          <ActivityIndicator
            aria-label={t('media.actions.loading')}
            size="large"
            color={PLAYER_PALETTE.colors.text}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 8,
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // The system's play button takes the center.
  audioArtwork: { bottom: '40%' },
});
