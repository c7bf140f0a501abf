import { memo } from 'react';
import { RichText } from '../text/RichText';

export const ParagraphBlock = memo(function ParagraphBlock({ block, blockIndex, format }) {
  return <RichText block={block} blockIndex={blockIndex} format={format} />;
});
