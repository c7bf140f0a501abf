import { memo } from 'react';
import { RichText } from '../text/RichText';

export const HeadingBlock = memo(function HeadingBlock({ block, blockIndex, format }) {
  return (
    <RichText role="heading" aria-level={block.level} block={block} blockIndex={blockIndex} format={format} />
  );
});
