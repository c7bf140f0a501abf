import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { findAnchor } from '../../../page/findAnchor';
import { BlockView } from '../blocks/BlockView';
import { ReaderContext, TypographyContext, useReader, useTypography } from '../ReaderContext';
import { buildBlockRows } from '../rows';

/** The sheet is not virtualized. "Show in page" leads to the rest of a longer note. */
const MAX_BLOCK_COUNT = 20;

/** Shows the note that `href` names, over the page and without scrolling it. */
export function FootnoteSheet({ href, onClose }) {
  const { t } = useTranslation();
  const reader = useReader();
  const typography = useTypography();
  const [columnWidth, setColumnWidth] = useState(typography.columnWidth);
  const { start, end } = findAnchor(reader.page, href.slice(1));
  const rows = buildBlockRows(reader.page.blocks, { start, end: Math.min(end, start + MAX_BLOCK_COUNT) });

  function openLink(linkHref) {
    onClose();
    reader.openLink(linkHref);
  }

  // A sheet renders outside the Reader, so the contexts are provided again.
  return (
    <Sheet title={t('reader.footnote.title')} onClose={onClose}>
      <ReaderContext value={{ ...reader, openLink, revealLine: () => {} }}>
        <TypographyContext value={{ ...typography, columnWidth, margin: 0 }}>
          <View onLayout={({ nativeEvent }) => setColumnWidth(nativeEvent.layout.width)} style={styles.note}>
            {rows.map((row) => (
              <BlockView key={row.key} row={row} />
            ))}
          </View>
        </TypographyContext>
      </ReaderContext>
      <Button variant="secondary" label={t('reader.footnote.showInPage')} onPress={() => openLink(href)} />
    </Sheet>
  );
}

// The first block brings its own space above.
const styles = StyleSheet.create({ note: { marginTop: -16, marginBottom: 8 } });
