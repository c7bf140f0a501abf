import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Asks before a destructive action. `onConfirm` must close the sheet; `children` go above the buttons. */
export function ConfirmSheet({ title, message, confirmLabel, isBusy, onConfirm, onClose, children }) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
