import { Trans } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { MAX_BAR_FONT_SCALE } from '../../theme/tokens';

/** A card around one large figure, which is the `<figure>` element of the message `figureKey`. */
export function FigureCard({ label, figureKey, figureValues, note, children }) {
  return (
    <Card>
      <View accessible style={styles.content}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText color="textSecondary" style={styles.figureLine}>
          <Trans
            i18nKey={figureKey}
            count={figureValues?.count}
            values={figureValues}
            components={{
              figure: <AppText variant="screenTitle" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} />,
            }}
          />
        </AppText>
        {children}
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 4, padding: 16 },
  figureLine: { lineHeight: 38 },
});
