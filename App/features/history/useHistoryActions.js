import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { HISTORY_ENTRIES } from '../../store/tables/tableSchemas';
import { useUndoableDeletion } from '../../store/useUndoableDeletion';
import { useTabActions } from '../tabs/useTabActions';

export function useHistoryActions() {
  const { t } = useTranslation();
  const { shareLink } = useServices();
  const { openPageInNewTab } = useTabActions();
  const deleteEntry = useUndoableDeletion(HISTORY_ENTRIES, t('history.deleted'));

  const getMenuActions = ({ id, title, url }) => [
    { icon: Plus, label: t('history.openInNewTab'), onPress: () => openPageInNewTab(url) },
    { icon: Share, label: t('common.share'), onPress: () => shareLink({ title, url }) },
    { icon: Trash, label: t('common.delete'), isDestructive: true, onPress: () => deleteEntry(id) },
  ];

  return { deleteEntry, getMenuActions };
}
