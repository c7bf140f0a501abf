import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { useCopyText } from '../useCopyText';

const MAX_PREVIEW_LENGTH = 500;

/** Offers to copy `text`, whose `kind` is 'text' or 'code'. */
export function CopySheet({ kind, text, onClose }) {
  const { t } = useTranslation();
  const copyText = useCopyText(kind);
  return (
    <ActionSheet
      title={t(`reader.${kind}.title`)}
      subtitle={text.slice(0, MAX_PREVIEW_LENGTH)}
      actions={[{ label: t(`reader.${kind}.copy`), icon: Copy, onPress: () => copyText(text) }]}
      onClose={onClose}
    />
  );
}
