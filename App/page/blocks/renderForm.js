import { getKeyword } from '../tree/element';
import { HEADING, MEDIA } from '../tree/tags';
import { readForm } from './readForm';
import { Gap } from './wordBoundaries';

/** Shorter text on a button is a command such as "Copy", which does nothing without a script. */
const MIN_CONTENT_BUTTON_LENGTH = 25;

/** Adds the enclosing form's block where its first visible part stands. */
function addFormBlock(writer) {
  if (writer.form === null || writer.form.isAdded || writer.isSingleBlock) return;
  writer.endBlock();
  writer.marker = null;
  writer.addBlock('form').form = writer.form.form;
  writer.form.isAdded = true;
}

export function renderForm(element, writer, renderChildren) {
  const outerForm = writer.form;
  writer.form = readForm(element);
  renderChildren(element, writer);
  addFormBlock(writer);
  writer.form = outerForm;
}

export function renderControl(element, writer) {
  if (getKeyword(element, 'type') === 'hidden') return;
  writer.inline.addGap(Gap.SPACE);
  const isTaskListBox = writer.marker !== null && element.attributes.disabled !== undefined;
  if (isTaskListBox && getKeyword(element, 'type') === 'checkbox') {
    writer.inline.addText(element.attributes.checked === undefined ? '☐ ' : '☑ ');
  } else {
    addFormBlock(writer);
  }
}

export function renderLabel(element, writer, renderChildren) {
  if (writer.form?.usedElements.has(element)) {
    addFormBlock(writer);
  } else {
    writer.inline.addGap(Gap.SPACE);
    renderChildren(element, writer);
  }
}

/** Accordion titles, words of a sentence and zoomable images are often buttons. */
function holdsContent({ textLength, descendantFlags, parent }, writer) {
  return (
    textLength >= MIN_CONTENT_BUTTON_LENGTH ||
    (descendantFlags & HEADING) !== 0 ||
    ((descendantFlags & MEDIA) !== 0 && textLength === 0) ||
    (writer.textType === 'heading' && writer.inline.text === '') ||
    writer.inline.link !== null ||
    ['dt', 'th', 'summary'].includes(parent.name) ||
    (parent.name === 'p' && writer.inline.text !== '')
  );
}

export function renderButton(element, writer, renderChildren) {
  if (writer.form?.usedElements.has(element)) {
    addFormBlock(writer);
  } else if (!writer.inline.isPreformatted && holdsContent(element, writer)) {
    renderChildren(element, writer);
  }
}
