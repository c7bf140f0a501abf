import { getLines, parse } from '../testHelpers';

function getFields(controls) {
  return parse(`<form action="/find">${controls}</form>`).blocks[0].form.fields;
}

test('turns a search form into one block', () => {
  const { blocks } = parse(
    '<form action="/find"><input type="hidden" name="lang" value="en"><label>Stop <input name="q"></label><button>Go</button></form>',
  );

  expect(blocks).toMatchObject([
    {
      type: 'form',
      form: {
        action: '/find',
        fields: [
          { kind: 'hidden', name: 'lang', value: 'en' },
          { kind: 'text', name: 'q', value: '', label: 'Stop' },
        ],
        submitButton: { label: 'Go', name: '' },
      },
    },
  ]);
});

test('reads the options of a select', () => {
  expect(
    getFields(
      '<label for="d">Day</label><select id="d" name="d"><option>Mon<optgroup><option value="2" selected>Tue</select>',
    ),
  ).toMatchObject([
    {
      kind: 'select',
      label: 'Day',
      value: '2',
      options: [
        { label: 'Mon', value: 'Mon' },
        { label: 'Tue', value: '2' },
      ],
    },
  ]);
});

test('reads checkboxes and radio buttons', () => {
  expect(
    getFields('<input type="CHECKBOX" name="a" checked><input type="radio" name="b" value="1">'),
  ).toMatchObject([
    { kind: 'checkbox', value: 'on', isChecked: true },
    { kind: 'radio', value: '1', isChecked: false },
  ]);
});

test('labels a radio button by the text after it', () => {
  const { blocks } = parse(
    '<form action="/find"><input type="radio" name="b" value="1"> Bus <input type="radio" name="b" value="2"> Ferry</form>',
  );

  expect(blocks).toMatchObject([{ form: { fields: [{ label: 'Bus' }, { label: 'Ferry' }] } }]);
});

test('leaves out disabled and unnamed controls', () => {
  expect(getFields('<input name="a" disabled><input><input name="q">')).toMatchObject([{ name: 'q' }]);
});

test.each([
  ['only a script submits', '<form><label>Name <input type="radio" name="a"></label></form>'],
  ['is posted', '<form method="POST"><label>Name <input name="a"></label><button>Send</button></form>'],
  [
    'asks for a password',
    '<form action="/in"><label>Name <input name="a"></label><input type="password" name="p"></form>',
  ],
])('shows only the text of a form that %s', (_, html) => {
  expect(parse(html).blocks).toMatchObject([{ type: 'paragraph', text: 'Name' }]);
});

test.each(['get', 'post'])('hides nothing in a %s form around the whole page', (method) => {
  expect(
    getLines(`<form method="${method}"><h1>Tides</h1><input name="q"><p>High at six.</p></form>`),
  ).toEqual(['Tides', 'High at six.']);
});
