const MAX_HEADING_LENGTH = 40;
const MAX_LABEL_LENGTH = 30;

const OPENINGS_BY_KIND = {
  related: [
    'related|trending|recommended for|up next|keep reading|don.t miss|customers also',
    'you (?:may|might) (?:also|like)|read (?:next|more)|most (?:read|popular)',
    'more(?: from| stories| articles| like|(?=:?$))',
    '(?:recent|latest|popular|similar) (?:posts|articles|stories|products|threads|topics)',
  ],
  comments: ['leave a (?:reply|comment)|\\d+ (?:comments?|responses?)|customer reviews'],
  share: ['share(?: this|(?=:?$))'],
  other: ['about the author|subscribe to|sign up for'],
};
const KINDS = Object.keys(OPENINGS_BY_KIND);
const OPENING = new RegExp(
  `^(?:${KINDS.map((kind) => `(${OPENINGS_BY_KIND[kind].join('|')})`).join('|')})\\b`,
  'i',
);

/** The kind of boilerplate that an English heading such as "Related stories" announces, or null. */
export function getHeadingKind({ type, text }) {
  if (text.length > (type === 'heading' ? MAX_HEADING_LENGTH : MAX_LABEL_LENGTH)) return null;
  const match = OPENING.exec(text);
  return match === null ? null : KINDS[match.indexOf(match[0], 1) - 1];
}
