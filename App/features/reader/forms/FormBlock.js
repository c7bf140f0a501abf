import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { SearchField } from '../../../components/SearchField';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { useReader } from '../ReaderContext';
import { selectFormFields, setFormFields } from '../readerSlice';
import { FormField } from './FormField';
import { getSubmissionUrl } from './getSubmissionUrl';

/** Returns `fields` with `changes` applied to `changedField`. Checking a radio button clears the rest of its group. */
function applyChanges(fields, changedField, changes) {
  return fields.map((field) => {
    if (field === changedField) return { ...field, ...changes };
    const isSameGroup =
      changedField.kind === 'radio' && field.kind === 'radio' && field.name === changedField.name;
    return isSameGroup ? { ...field, isChecked: false } : field;
  });
}

function isSearchBox(visibleFields) {
  return visibleFields.length === 1 && ['text', 'search'].includes(visibleFields[0].kind);
}

/** A GET form. Its values live in the store, because the list recycles a row that scrolls out of view. */
export const FormBlock = memo(function FormBlock({ block: { form }, blockIndex }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { pageViewId, pageLoad, openLink } = useReader();
  const fields = useSelector((state) => selectFormFields(state, pageViewId, blockIndex)) ?? form.fields;
  const visibleFields = fields.filter((field) => field.kind !== 'hidden');

  function changeField(field, changes) {
    dispatch(setFormFields({ pageViewId, blockIndex, fields: applyChanges(fields, field, changes) }));
  }

  function submitForm() {
    Keyboard.dismiss();
    openLink(getSubmissionUrl({ ...form, fields }, pageLoad));
  }

  if (isSearchBox(visibleFields)) {
    const [field] = visibleFields;
    return (
      <View style={styles.searchBox}>
        <SearchField
          label={field.label || field.placeholder || t('reader.form.search')}
          value={field.value}
          onChangeText={(value) => changeField(field, { value })}
          onSubmitEditing={submitForm}
          style={styles.searchField}
        />
        <Button
          variant="secondary"
          label={form.submitButton.label || t('reader.form.search')}
          onPress={submitForm}
          style={styles.searchButton}
        />
      </View>
    );
  }
  return (
    <View style={styles.form}>
      {visibleFields.map((field, index) => (
        <FormField
          key={index}
          field={field}
          onChange={(changes) => changeField(field, changes)}
          onSubmit={submitForm}
        />
      ))}
      <Button
        variant="secondary"
        label={form.submitButton.label || t('reader.form.submit')}
        onPress={submitForm}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  form: { gap: 8 },
  // A long or enlarged button label moves the button to its own line, which it then fills.
  searchBox: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  searchField: { flexGrow: 100, flexBasis: 170 },
  searchButton: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, maxWidth: '100%' },
});
