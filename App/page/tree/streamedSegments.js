// A streamed React page sends `<template id="B:1">` and a fallback first, and the content later in
// `<div hidden id="S:1">`. A script would swap the two, so the swap is made here.
import { NO_ATTRIBUTES } from '../tokenizer/readTag';
import { addToSummary, createElement } from './element';

/** Stands for the `<!--/$-->` comment that ends a fallback. */
export const BOUNDARY_END = createElement('template', 0, NO_ATTRIBUTES);

// Segments hold slots of their own, so unbounded swapping could build a tree of any depth.
const MAX_SLOT_DEPTH = 64;

export function isStreamedSegment(element) {
  return /^S:[\da-f]+$/.test(element.attributes.id ?? '');
}

function getAncestors(element) {
  const ancestors = [];
  for (let ancestor = element.parent; ancestor !== null; ancestor = ancestor.parent) ancestors.push(ancestor);
  return ancestors;
}

function moveIntoSlot(segment, slot, ancestors) {
  const { children, descendantFlags, textLength } = segment;
  Object.assign(slot, { name: 'slot', flags: 0, children, descendantFlags, textLength });
  segment.children = [];
  for (const child of children) {
    if (typeof child !== 'string' && child !== BOUNDARY_END) child.parent = slot;
  }
  for (const ancestor of ancestors) addToSummary(ancestor, slot);
}

function removeFallbacks(parent) {
  let isFallback = false;
  parent.children = parent.children.filter((child) => {
    if (child.name === 'slot') {
      isFallback = child.attributes.id?.startsWith('B:');
      return true;
    }
    if (child === BOUNDARY_END) isFallback = false;
    return !isFallback;
  });
}

/** Moves each segment into its slot. A segment with no usable slot is shown where it is. */
export function insertStreamedSegments(segments, indexedElements) {
  if (segments.length === 0) return;
  const slots = new Map(
    indexedElements
      .filter(({ name, attributes }) => name === 'template' && /^[BP]:/.test(attributes.id ?? ''))
      .map((slot) => [slot.attributes.id.slice(2), slot]),
  );
  const filledSlots = [];
  const grownElements = new Set();
  for (const segment of segments) {
    const slot = slots.get(segment.attributes.id.slice(2));
    segment.attributes = NO_ATTRIBUTES;
    if (slot?.name !== 'template' || grownElements.has(segment)) continue;
    const ancestors = getAncestors(slot);
    if (ancestors.length > MAX_SLOT_DEPTH || ancestors.includes(segment)) continue;
    moveIntoSlot(segment, slot, ancestors);
    ancestors.forEach((ancestor) => grownElements.add(ancestor));
    filledSlots.push(slot);
  }
  new Set(filledSlots.map((slot) => slot.parent)).forEach(removeFallbacks);
}
