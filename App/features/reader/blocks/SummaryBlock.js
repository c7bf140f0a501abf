import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useReader } from '../ReaderContext';
import { RegionToggle } from '../RegionToggle';
import { findRegionIndex } from '../rows';
import { RichText } from '../text/RichText';
import { getRowDirectionStyle } from './blockLayout';

/** The summary of a `details` element, which toggles the region after it. */
export const SummaryBlock = memo(function SummaryBlock({ block, blockIndex, format }) {
  const regionIndex = findRegionIndex(useReader().page, blockIndex + 1);
  return (
    <RegionToggle regionIndex={regionIndex} label={block.text} style={getRowDirectionStyle(block)}>
      {/* A Text with a press handler would take the toggle's touches. */}
      <RichText
        block={block}
        blockIndex={blockIndex}
        format={format}
        onLongPress={undefined}
        style={styles.text}
      />
    </RegionToggle>
  );
});

const styles = StyleSheet.create({ text: { flex: 1 } });
