import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/showToast';
import { useServices } from '../../services/ServicesContext';

/**
 * Returns a function that copies its argument and confirms it in a toast.
 *
 * @param {'link' | 'text' | 'code'} kind
 */
export function useCopyText(kind) {
  const { t } = useTranslation();
  const { copyText } = useServices();
  return (text) => {
    copyText(text);
    showToast(t(`reader.${kind}.copied`));
  };
}
