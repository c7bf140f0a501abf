import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { showToast } from '../../components/showToast';
import { selectIsSignedIn } from '../account/accountSlice';
import { restorePurchases } from './purchaseThunks';

/** Returns the Restore Purchases action, which asks for sign-in first and reports its result in a toast. */
export function useRestorePurchases() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);

  return async function startRestore() {
    if (!isSignedIn) {
      navigation.navigate('SignIn', { reason: 'purchase' });
      return;
    }
    const result = await dispatch(restorePurchases());
    showToast(t(`subscription.restore.results.${result}`));
  };
}
