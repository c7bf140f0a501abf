import { Text } from 'react-native';
import { useTheme } from '../../../theme/ThemeContext';
import { useHighlights } from '../../find/useHighlights';
import { useReader } from '../ReaderContext';
import { InlineLink } from './InlineLink';
import { locateCharacter } from './locateCharacter';
import { splitText } from './splitText';
import { getSegmentStyles, getTextStyle } from './textStyles';

const MAX_UNDERLINED_LINK_SHARE = 0.8;

/** Underlines pick links out of prose and set neighbors apart. A heading or a lone link needs only its color. */
function needsUnderlines(block, { text, runs }) {
  const linkRuns = runs.filter(({ href }) => href !== null);
  if (block.type === 'heading' || linkRuns.length === 0) return false;
  const linkLength = linkRuns.reduce((length, { start, end }) => length + end - start, 0);
  return (
    linkLength < text.length * MAX_UNDERLINED_LINK_SHARE ||
    linkRuns.some(({ href }) => href !== linkRuns[0].href)
  );
}

function renderSegment(segment, appearance) {
  const segmentStyles = getSegmentStyles(segment, appearance);
  if (segmentStyles.length === 0) return segment.text;
  return (
    <Text key={segment.start} style={segmentStyles}>
      {segment.text}
    </Text>
  );
}

function renderSpan(span, appearance) {
  if (span.href === null) return span.segments.map((segment) => renderSegment(segment, appearance));
  return <InlineLink key={span.segments[0].start} span={span} appearance={appearance} />;
}

/**
 * A block's text with its inline styles, links and Find highlights. A long press offers to copy it. To draw a part of
 * the block, such as a cell, pass its `{ text, runs }` as `content` and its offset in the block's text as `textOffset`.
 * `onMatchLayout` takes the x coordinate of Find's current match.
 */
export function RichText({
  block,
  blockIndex,
  format,
  content = block,
  textOffset = 0,
  onMatchLayout,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const { openSheet, revealLine } = useReader();
  const { text, runs } = content;
  const highlights = useHighlights({ blockIndex, textOffset, length: text.length });
  const currentHighlight = highlights.find(({ selectionId }) => selectionId !== null);
  const appearance = { format, colors, underlinesLinks: needsUnderlines(block, content) };

  function revealCurrentMatch({ nativeEvent: { lines } }) {
    const { x, y } = locateCharacter(lines, currentHighlight.start);
    revealLine(blockIndex, y);
    onMatchLayout?.(x);
  }

  return (
    <Text
      // A mounted Text reports its lines only when they change, so each new current match remounts it.
      key={currentHighlight?.selectionId}
      onTextLayout={currentHighlight && revealCurrentMatch}
      // Without a role, a Text that handles presses is announced as a link.
      accessibilityRole={block.type === 'heading' ? 'header' : 'text'}
      accessibilityLanguage={block.language ?? undefined}
      suppressHighlighting
      onLongPress={() => openSheet({ kind: 'text', text })}
      style={[getTextStyle(format, colors, block.direction), style]}
      {...textProps}
    >
      {splitText(text, runs, highlights).flatMap((span) => renderSpan(span, appearance))}
    </Text>
  );
}
