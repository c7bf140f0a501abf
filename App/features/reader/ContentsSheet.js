import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { normalizeWebUrl, splitFragment } from '../../network/webUrl';
import { pushSamePageEntry } from '../tabs/navigationThunks';
import { selectActiveTab } from '../tabs/tabsSlice';
import { getOutline } from './getOutline';
import { selectExpansion } from './readerSlice';
import { positionEntryAtBlock } from './scrolling/positionThunks';
import { getReadingBlockIndex } from './scrolling/scrollPosition';
import { PagedCard } from './sheets/PagedCard';

const ROW_PADDING = 14;
const INDENT_WIDTH = 16;

/** Returns the URL with the heading's own fragment where it has one, so that a bookmark returns to the section. */
function getSectionUrl(page, blockIndex, url) {
  const { documentUrl } = splitFragment(url);
  const anchor = page.anchors.find(({ start }) => start === blockIndex);
  return (anchor && normalizeWebUrl(`#${anchor.name}`, documentUrl)) ?? documentUrl;
}

/** Lists the page's headings, with the section on screen marked. Choosing one scrolls to it, and Back returns. */
export function ContentsSheet({ pageView, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { page } = pageView.pageLoad;
  const { entry } = useSelector(selectActiveTab);
  const expansion = useSelector((state) => selectExpansion(state, pageView.id));
  const headings = useMemo(() => getOutline(page, expansion), [page, expansion]);
  const readingBlockIndex = getReadingBlockIndex(pageView, entry.id);
  const currentHeading =
    headings.findLast(({ blockIndex }) => blockIndex <= readingBlockIndex) ?? headings[0];

  function openSection(blockIndex) {
    onClose();
    const sectionEntry = dispatch(pushSamePageEntry(getSectionUrl(page, blockIndex, entry.url)));
    dispatch(positionEntryAtBlock(pageView, sectionEntry, blockIndex));
  }

  function renderHeading(heading) {
    const isCurrent = heading === currentHeading;
    return (
      <Row
        key={heading.blockIndex}
        title={heading.text}
        titleColor={isCurrent ? 'accent' : 'text'}
        aria-selected={isCurrent}
        lineCount={2}
        onPress={() => openSection(heading.blockIndex)}
        style={{ paddingLeft: ROW_PADDING + heading.depth * INDENT_WIDTH }}
      />
    );
  }

  return (
    <Sheet title={t('menu.contents')} onClose={onClose}>
      {headings.length > 0 ? (
        <PagedCard items={headings} renderItem={renderHeading} />
      ) : (
        <AppText color="textSecondary">{t('reader.noHeadings')}</AppText>
      )}
    </Sheet>
  );
}
