import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/**
 * Leaves a form's screen once it is saved, and asks before leaving with unsaved changes. `messageKey` names a group of
 * messages: `discardTitle`, `discardMessage` and `discard`. `hasOtherChanges` covers input outside the form's fields.
 */
export function FormExitGuard({ messageKey, hasOtherChanges = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dirty, submitSucceeded } = useFormState();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove((dirty || hasOtherChanges) && !submitSucceeded, ({ data }) =>
    setBlockedAction(data.action),
  );
  useEffect(() => {
    if (submitSucceeded) navigation.goBack();
  }, [navigation, submitSucceeded]);

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  if (blockedAction === null) return null;
  return (
    <ConfirmSheet
      title={t(`${messageKey}.discardTitle`)}
      message={t(`${messageKey}.discardMessage`)}
      confirmLabel={t(`${messageKey}.discard`)}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
