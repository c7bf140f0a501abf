import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showToast } from '../components/showToast';
import { useServices } from '../services/ServicesContext';
import { deleteRowWithUndo } from './deletionThunks';

/** Returns `deleteRow(id)`, which deletes a row of the table `schema` and shows `message` with Undo. */
export function useUndoableDeletion(schema, message) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { triggerHaptic } = useServices();
  return useCallback(
    (id) => {
      triggerHaptic();
      const undoDeletion = dispatch(deleteRowWithUndo(schema, id));
      showToast(message, { label: t('common.undo'), onPress: undoDeletion });
    },
    [dispatch, message, schema, t, triggerHaptic],
  );
}
