import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Initial } from '../../../components/Initial';
import { Touchable } from '../../../components/Touchable';
import { getDisplayHost } from '../../../network/displayUrl';
import { RunStyle } from '../../../page/pageModel';
import { createStylesHook } from '../../../theme/ThemeContext';
import { RADII } from '../../../theme/tokens';
import { selectIsFindOpen } from '../../find/findSlice';
import { useReader, useTypography } from '../../reader/ReaderContext';
import { RichText } from '../../reader/text/RichText';
import { createTextFormat } from '../../reader/typography';

const SNIPPET_LINE_COUNT = 3;
const ADDRESS_FORMAT = { scale: 0.78, leading: 1.35, familyId: 'system', color: 'textSecondary' };
const TITLE_FORMAT = { scale: 1.1, leading: 1.28, isBold: true, color: 'link' };
const SNIPPET_FORMAT = { scale: 0.9, leading: 1.45 };

/** One result as a card that is a single link. */
export const SearchResultBlock = memo(function SearchResultBlock({ block, blockIndex }) {
  const styles = useStyles();
  const typography = useTypography();
  const { openLink, openSheet } = useReader();
  // Truncation would hide matches.
  const isTruncated = !useSelector(selectIsFindOpen);
  const { url, address, title, snippet } = block.result;
  const host = getDisplayHost(url);
  const hostRun = { start: 0, end: host.length, style: RunStyle.BOLD, href: null };
  // A Text with a press handler would take the card's touches.
  const textProps = { block, blockIndex, onLongPress: undefined };

  return (
    <Touchable
      role="link"
      aria-label={[title, host, snippet.text].join('\n')}
      onPress={() => openLink(url)}
      onLongPress={() => openSheet({ kind: 'link', href: url, text: title })}
      style={styles.card}
      pressedStyle={styles.pressed}
    >
      <View style={styles.source}>
        <View style={styles.initial}>
          <Initial name={host} />
        </View>
        <RichText
          {...textProps}
          block={{ ...block, direction: 'ltr' }}
          content={{ text: address, runs: [hostRun] }}
          format={createTextFormat(typography, ADDRESS_FORMAT)}
          numberOfLines={isTruncated ? 1 : undefined}
          style={styles.address}
        />
      </View>
      <RichText
        {...textProps}
        content={{ text: title, runs: [] }}
        textOffset={address.length + 1}
        format={createTextFormat(typography, TITLE_FORMAT)}
      />
      {snippet.text !== '' && (
        <RichText
          {...textProps}
          content={snippet}
          numberOfLines={isTruncated ? SNIPPET_LINE_COUNT : undefined}
          textOffset={block.text.length - snippet.text.length}
          format={createTextFormat(typography, SNIPPET_FORMAT)}
        />
      )}
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: 6,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.fill },
  source: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  initial: { margin: -6, transform: [{ scale: 2 / 3 }] },
  address: { flex: 1 },
}));
