import { CopySheet } from './CopySheet';
import { FootnoteSheet } from './FootnoteSheet';
import { LinkSheet } from './LinkSheet';

/**
 * Shows the sheet that a block asked for.
 *
 * @param {{ sheet: { kind: 'link' | 'footnote' | 'text' | 'code', href?: string, text?: string } }} props
 */
export function ReaderSheet({ sheet: { kind, href, text }, isIncognito, onClose }) {
  switch (kind) {
    case 'link':
      return <LinkSheet href={href} text={text} isIncognito={isIncognito} onClose={onClose} />;
    case 'footnote':
      return <FootnoteSheet href={href} onClose={onClose} />;
    default:
      return <CopySheet kind={kind} text={text} onClose={onClose} />;
  }
}
