import Folder from 'lucide-react-native/icons/folder';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { FormExitGuard } from '../../components/FormExitGuard';
import { FormTextField } from '../../components/FormTextField';
import { NavigationRow } from '../../components/NavigationRow';
import { ScrollScreen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';

/** The fields of `BookmarkFormScreen`. */
export function BookmarkForm({
  heading,
  isFolder,
  autoFocus,
  folderTitle,
  hasFolderChanged,
  onChooseFolder,
  handleSubmit,
  submitError,
}) {
  const { t } = useTranslation();
  const urlInputRef = useRef(null);
  const submitForm = () => handleSubmit();

  return (
    <ScrollScreen isModal title={heading}>
      <FormTextField
        name="title"
        label={isFolder ? t('bookmarks.form.folderName') : t('bookmarks.form.title')}
        autoFocus={autoFocus}
        enterKeyHint={isFolder ? 'done' : 'next'}
        submitBehavior="submit"
        onSubmitEditing={isFolder ? submitForm : () => urlInputRef.current.focus()}
        style={styles.titleField}
      />
      {!isFolder && (
        <FormTextField
          ref={urlInputRef}
          name="url"
          label={t('bookmarks.form.url')}
          placeholder="example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={submitForm}
          style={styles.section}
        />
      )}
      <SectionLabel>{t('bookmarks.form.folder')}</SectionLabel>
      <Card>
        <NavigationRow
          aria-label={t('bookmarks.form.folderButton', { title: folderTitle })}
          icon={Folder}
          title={folderTitle}
          lineCount={1}
          onPress={onChooseFolder}
        />
      </Card>
      <ErrorText message={submitError} style={styles.section} />
      <Button label={t('common.save')} onPress={submitForm} style={styles.saveButton} />
      <FormExitGuard messageKey="bookmarks.form" hasOtherChanges={hasFolderChanged} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  titleField: { marginTop: 4 },
  section: { marginTop: 20 },
  saveButton: { marginTop: 24 },
});
