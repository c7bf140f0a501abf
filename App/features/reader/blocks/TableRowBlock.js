import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { createStylesHook } from '../../../theme/ThemeContext';
import { useReader, useTypography } from '../ReaderContext';
import { RichText } from '../text/RichText';
import { getRowDirectionStyle } from './blockLayout';
import { CELL_GAP, getColumnEdges } from './getColumnEdges';
import { measureColumns } from './measureColumns';
import { HorizontalScroller } from './HorizontalScroller';
import { useHorizontalOffset } from './useHorizontalOffset';

/** Returns where each cell starts in the row's text, which has one separator between cells. */
function getTextOffsets(cells) {
  const offsets = [0];
  cells.forEach((cell, index) => offsets.push(offsets[index] + cell.text.length + 1));
  return offsets;
}

export const TableRowBlock = memo(function TableRowBlock({ block, blockIndex, format, width }) {
  const styles = useStyles();
  const { fontScale, margin, columnWidth } = useTypography();
  const { table, cells, direction } = block;
  const columnSizes = measureColumns(useReader().page.blocks, blockIndex);
  const edges = getColumnEdges(columnSizes, { em: format.fontSize * fontScale, availableWidth: width });
  const contentWidth = edges[edges.length - 1] - CELL_GAP;
  const { sharedOffset, revealX } = useHorizontalOffset({
    groupId: table.id,
    viewportWidth: width,
    contentWidth,
    direction,
  });
  const textOffsets = getTextOffsets(cells);

  function renderCell(cell, cellIndex) {
    const start = edges[cell.columnIndex];
    const cellWidth = edges[cell.columnIndex + cell.columnSpan] - start - CELL_GAP;
    const left = direction === 'rtl' ? contentWidth - start - cellWidth : start;
    if (cell.text === '') return <View key={cellIndex} style={{ width: cellWidth }} />;
    return (
      <RichText
        key={cellIndex}
        block={block}
        blockIndex={blockIndex}
        content={cell}
        textOffset={textOffsets[cellIndex]}
        format={{ ...format, isBold: cell.isHeader || block.isHeader }}
        onMatchLayout={(x) => revealX(left + x)}
        style={{ width: cellWidth }}
      />
    );
  }

  const row = (
    <View
      style={[
        styles.row,
        block.isHeader && styles.headerRow,
        getRowDirectionStyle(block),
        { width: contentWidth },
      ]}
    >
      {cells.map(renderCell)}
    </View>
  );
  if (contentWidth <= Math.ceil(width)) return row;

  // A wide table runs through the margins to the edge of the screen.
  const overhang = width === columnWidth ? margin : 0;
  return (
    <>
      {block.rowIndex === 0 && (
        <View style={styles.scrollHint}>
          <Icon icon={MoveHorizontal} size={16} color="textSecondary" />
        </View>
      )}
      <HorizontalScroller
        key={table.id}
        sharedOffset={sharedOffset}
        showsHorizontalScrollIndicator={block.rowIndex === table.rowCount - 1}
        style={{ marginHorizontal: -overhang }}
        contentContainerStyle={{ paddingHorizontal: overhang }}
      >
        {row}
      </HorizontalScroller>
    </>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    alignItems: 'flex-start',
    gap: CELL_GAP,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  scrollHint: { alignSelf: 'flex-end', marginVertical: -4 },
  headerRow: { alignItems: 'flex-end', borderColor: colors.textSecondary },
}));
