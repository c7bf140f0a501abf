import { createContext, useContext } from 'react';

/**
 * @typedef {object} ReaderApi What blocks need from their Reader. It never changes, so it causes no render.
 * @property {string} pageViewId
 * @property {import('../../page/pageModel').Page} page
 * @property {import('../../network/loadPage').PageLoad} pageLoad
 * @property {Map<number, object>} horizontalOffsets The shared scroll offset of each table and listing, by its id.
 * @property {(href: string) => void} openLink
 * @property {(sheet: object) => void} openSheet Takes the `sheet` of `ReaderSheet`.
 * @property {(blockIndex: number, lineTop: number) => void} revealLine
 */

export const ReaderContext = createContext(null);
export const TypographyContext = createContext(null);

/** @returns {ReaderApi} */
export function useReader() {
  return useContext(ReaderContext);
}

/** @returns {import('./typography').Typography} */
export function useTypography() {
  return useContext(TypographyContext);
}
