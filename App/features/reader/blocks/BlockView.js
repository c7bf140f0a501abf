import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SEARCH_BLOCK_COMPONENTS } from '../../search/duckDuckGoResults/searchBlockComponents';
import { FormBlock } from '../forms/FormBlock';
import { useReader, useTypography } from '../ReaderContext';
import { getTextFormat } from '../typography';
import { BlockGutter } from './BlockGutter';
import { getIndentWidth, getRowDirectionStyle, getSpaceAbove, QUOTE_INDENT } from './blockLayout';
import { CodeBlock } from './CodeBlock';
import { FigureBlock } from './FigureBlock';
import { HeadingBlock } from './HeadingBlock';
import { ParagraphBlock } from './ParagraphBlock';
import { RuleBlock } from './RuleBlock';
import { SummaryBlock } from './SummaryBlock';
import { TableRowBlock } from './TableRowBlock';

/** Each takes `block`, `blockIndex`, its `TextFormat` as `format`, and the `width` that its indent leaves. */
const BLOCK_COMPONENTS = {
  heading: HeadingBlock,
  paragraph: ParagraphBlock,
  caption: ParagraphBlock,
  summary: SummaryBlock,
  code: CodeBlock,
  tableRow: TableRowBlock,
  media: FigureBlock,
  form: FormBlock,
  rule: RuleBlock,
  ...SEARCH_BLOCK_COMPONENTS,
};

/** Draws a row's block with the component of its type, spaced from the previous block and indented. */
export function BlockView({ row }) {
  const { block, blockIndex, previousBlock } = row;
  const typography = useTypography();
  const format = useMemo(() => getTextFormat(block, typography), [block, typography]);
  // A plain text document is read from end to end, so its lines wrap as they do in other browsers.
  const isPlainText = useReader().pageLoad.format === 'text';
  const BlockComponent = isPlainText ? ParagraphBlock : BLOCK_COMPONENTS[block.type];
  const spaceAbove = Math.round(getSpaceAbove(block, previousBlock) * typography.em);
  const gutterWidth = getIndentWidth(block.indentDepth, typography) + block.quoteDepth * QUOTE_INDENT;
  return (
    <View style={getRowDirectionStyle(block)}>
      {gutterWidth > 0 && <BlockGutter row={row} format={format} spaceAbove={spaceAbove} />}
      <View style={[styles.content, { paddingTop: spaceAbove }]}>
        <BlockComponent
          block={block}
          blockIndex={blockIndex}
          format={format}
          width={typography.columnWidth - gutterWidth}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
