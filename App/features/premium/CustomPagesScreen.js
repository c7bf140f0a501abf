import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { FormExitGuard } from '../../components/FormExitGuard';
import { FormTextField } from '../../components/FormTextField';
import { ScreenSubtitle } from '../../components/ScreenSubtitle';
import { SectionNote } from '../../components/SectionLabel';
import { showToast } from '../../components/showToast';
import { resolveAddress } from '../address/resolveAddress';
import { selectSettings, updateSettings } from '../settings/settingsSlice';
import { PremiumScreen } from './PremiumScreen';

const FIELD_NAMES = ['homeUrl', 'newTabUrl'];

/** Returns an object with `getResult(address)` for each field, where `address` is from `resolveAddress`. */
function mapAddresses(values, getResult) {
  return Object.fromEntries(FIELD_NAMES.map((name) => [name, getResult(resolveAddress(values[name] ?? ''))]));
}

export function CustomPagesScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { homeUrl, newTabUrl } = useSelector(selectSettings);

  function validateValues(values) {
    return mapAddresses(values, ({ kind }) =>
      kind === 'url' || kind === 'empty' ? undefined : t('premium.pages.invalidUrl'),
    );
  }

  function savePages(values) {
    dispatch(updateSettings(mapAddresses(values, ({ url }) => url)));
    showToast(t('premium.pages.saved'));
  }

  return (
    <PremiumScreen title={t('premium.pages.title')}>
      <ScreenSubtitle>{t('premium.pages.summary')}</ScreenSubtitle>
      <Form
        initialValues={{ homeUrl: homeUrl ?? '', newTabUrl: newTabUrl ?? '' }}
        validate={validateValues}
        onSubmit={savePages}
        component={PageFields}
      />
    </PremiumScreen>
  );
}

function PageFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.fields}>
        {FIELD_NAMES.map((name) => (
          <FormTextField
            key={name}
            name={name}
            label={t(`premium.pages.${name}`)}
            placeholder={t('premium.pages.placeholder')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        ))}
      </View>
      <SectionNote>{t('premium.pages.note')}</SectionNote>
      <Button label={t('common.save')} style={styles.save} onPress={form.submit} />
      <FormExitGuard messageKey="premium.pages" />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 16, paddingTop: 4 },
  save: { marginTop: 20 },
});
