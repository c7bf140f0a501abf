import { NO_ATTRIBUTES } from '../tokenizer/readTag';
import {
  collapseWhitespace,
  createElement,
  getChildElements,
  getKeyword,
  getTextContent,
} from '../tree/element';
import { CONTROL } from '../tree/tags';
import { getVisibility } from './visibility';

const MAX_FIELD_COUNT = 100;
const MAX_OPTION_COUNT = 1000;
const MAX_LABEL_LENGTH = 200;
const OWN_KINDS = ['search', 'select', 'checkbox', 'radio', 'hidden'];
const BUTTON_TYPES = ['submit', 'image', 'button', 'reset'];
/** A GET form would put these in the address, and so in the history. */
const UNSUPPORTED_TYPES = ['password', 'file'];

function getControlType(element) {
  if (element.name === 'input') return getKeyword(element, 'type') || 'text';
  return element.name === 'button' ? getKeyword(element, 'type') || 'submit' : element.name;
}

/** Older pages label a checkbox or radio button by the text after it. This gives that text a label element. */
function wrapTrailingLabel(parent, index) {
  const text = parent.children[index];
  if (typeof text !== 'string' || text.trim() === '' || text.length > MAX_LABEL_LENGTH) return undefined;
  const label = {
    ...createElement('label', 0, NO_ATTRIBUTES),
    parent,
    children: [text],
    textLength: text.length,
  };
  parent.children[index] = label;
  return label;
}

function isCheckable(type) {
  return type === 'checkbox' || type === 'radio';
}

function collectControls(parent, found, enclosingLabel, isParentHidden) {
  for (let index = 0; index < parent.children.length; index += 1) {
    const element = parent.children[index];
    if (typeof element === 'string') continue;
    if (!((element.flags | element.descendantFlags) & CONTROL) || element.name === 'form') continue;
    if (element.name === 'label') {
      const label = element.textLength <= MAX_LABEL_LENGTH ? element : undefined;
      if (element.attributes.for) found.labelsById.set(element.attributes.for, label);
      collectControls(element, found, label, isParentHidden);
      continue;
    }
    const isHidden = isParentHidden || getVisibility(element, false) === 'omitted';
    if (!(element.flags & CONTROL)) {
      collectControls(element, found, enclosingLabel, isHidden);
    } else if (element.attributes.disabled === undefined) {
      const type = getControlType(element);
      const label = enclosingLabel ?? (isCheckable(type) ? wrapTrailingLabel(parent, index + 1) : undefined);
      found.controls.push({ element, type, label, isHidden });
    }
  }
}

function readOptions(select) {
  const elements = getChildElements(select)
    .flatMap((child) => (child.name === 'optgroup' ? getChildElements(child) : [child]))
    .filter(({ name, attributes }) => name === 'option' && attributes.disabled === undefined)
    .slice(0, MAX_OPTION_COUNT);
  const options = elements.map((option) => {
    const text = getTextContent(option);
    return { label: option.attributes.label || text, value: option.attributes.value ?? text };
  });
  const selectedIndex = elements.findIndex(({ attributes }) => attributes.selected !== undefined);
  return { options, value: options[Math.max(selectedIndex, 0)]?.value ?? '' };
}

function readField({ element, type, label, isHidden }) {
  const { attributes } = element;
  const kind = OWN_KINDS.includes(type) ? type : 'text';
  const labelText = (label && getTextContent(label)) || attributes['aria-label'] || attributes.title || '';
  return {
    kind: isHidden && !isCheckable(type) && type !== 'select' ? 'hidden' : kind,
    name: attributes.name,
    value: attributes.value ?? (isCheckable(type) ? 'on' : getTextContent(element)),
    label: collapseWhitespace(labelText),
    placeholder: attributes.placeholder ?? '',
    isChecked: attributes.checked !== undefined,
    options: [],
    ...(type === 'select' && readOptions(element)),
  };
}

function readSubmitButton(button) {
  if (button === undefined) return { label: '', name: '', value: '' };
  const { name = '', value = '', alt, 'aria-label': ariaLabel } = button.attributes;
  const label = (button.name === 'input' ? value : getTextContent(button)) || ariaLabel || alt || '';
  return { label: collapseWhitespace(label).slice(0, MAX_LABEL_LENGTH), name, value };
}

function isSubmittedByGet(element) {
  const isHandledByScript = /^(?:javascript:|mailto:|#$)/.test(getKeyword(element, 'action'));
  return !isHandledByScript && !['post', 'dialog'].includes(getKeyword(element, 'method'));
}

/**
 * @param {import('../tree/element').Element} element
 * @returns {{ form: import('../pageModel').Form, usedElements: Set<object> } | null} The form and
 *   the labels and button whose text it shows, or null when the form can't be submitted by GET.
 */
export function readForm(element) {
  if (!isSubmittedByGet(element)) return null;
  const found = { controls: [], labelsById: new Map() };
  collectControls(element, found, undefined, false);
  const { controls, labelsById } = found;
  if (controls.some(({ type }) => UNSUPPORTED_TYPES.includes(type))) return null;
  // Sign-up and contact forms that name no target are sent by a script.
  const action = element.attributes.action?.trim() ?? '';
  if (action === '' && controls.some(({ type }) => type === 'email' || type === 'textarea')) return null;

  const fieldControls = controls
    .filter((control) => control.element.attributes.name && !BUTTON_TYPES.includes(control.type))
    .map((control) => ({
      ...control,
      label: labelsById.get(control.element.attributes.id) ?? control.label,
    }));
  if (fieldControls.length > MAX_FIELD_COUNT) return null;
  const fields = fieldControls.map(readField);
  if (fields.every(({ kind }) => kind === 'hidden')) return null;

  const button = controls.find(({ type }) => type === 'submit' || type === 'image')?.element;
  const isScriptFilter =
    action === '' && button === undefined && !fields.some(({ kind }) => kind === 'text' || kind === 'search');
  if (isScriptFilter) return null;
  return {
    form: { action, fields, submitButton: readSubmitButton(button) },
    usedElements: new Set([button, ...fieldControls.map(({ label }) => label)]),
  };
}
