import { useEffect, useImperativeHandle, useRef } from 'react';

function* measureCharacters(element) {
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const node = walker.currentNode;
    for (let index = 0; index < node.length; index++) {
      range.setStart(node, index);
      range.setEnd(node, index + 1);
      yield { character: node.data[index], rect: range.getBoundingClientRect() };
    }
  }
}

function measureLines(element) {
  const origin = element.getBoundingClientRect();
  const lines = [];
  for (const { character, rect } of measureCharacters(element)) {
    const { width, height } = rect;
    const y = rect.y - origin.y;
    const line = lines.at(-1);
    if (line && y + height / 2 <= line.y + line.height) {
      line.text += character;
      line.width += width;
    } else {
      lines.push({ text: character, x: rect.x - origin.x, y, width, height });
    }
  }
  return lines;
}

/** Implements `onTextLayout`. Returns the ref for the text's element, which `forwardedRef` also receives. */
export function useTextLayout(onTextLayout, forwardedRef) {
  const elementRef = useRef(null);
  const reportedLinesRef = useRef(null);
  useImperativeHandle(forwardedRef, () => elementRef.current, []);

  useEffect(() => {
    if (!onTextLayout) {
      reportedLinesRef.current = null;
      return undefined;
    }
    const observer = new ResizeObserver(([{ target }]) => {
      const lines = measureLines(target);
      // React Native emits the event only when the lines change.
      if (JSON.stringify(lines) === JSON.stringify(reportedLinesRef.current)) return;
      reportedLinesRef.current = lines;
      onTextLayout({ nativeEvent: { lines } });
    });
    observer.observe(elementRef.current);
    return () => observer.disconnect();
  });

  return elementRef;
}
