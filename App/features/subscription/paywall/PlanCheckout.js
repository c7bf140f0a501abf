import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { selectIsSignedIn } from '../../account/accountSlice';
import { FooterLink, LegalLinks } from '../../account/LegalLinks';
import { useAccountRefresh } from '../../account/useAccountRefresh';
import { formatPrice, getPlanOffers } from '../products';
import { subscribeToPlan } from '../purchaseThunks';
import { selectHasPendingPlan } from '../subscriptionSlice';
import { useProducts } from '../useProducts';
import { useRestorePurchases } from '../useRestorePurchases';
import { PaywallActions } from './PaywallActions';
import { PendingPlan } from './PendingPlan';
import { PlanPicker } from './PlanPicker';

/** Sells a plan, once the user has signed in and the server has confirmed that the account has none. */
export function PlanCheckout() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const hasPendingPlan = useSelector(selectHasPendingPlan);
  const accountRefresh = useAccountRefresh();
  const { products, isLoading, reloadProducts } = useProducts();
  const [chosenPlanId, setChosenPlanId] = useState(null);
  const startRestore = useRestorePurchases();
  // Subscribing and restoring share one status, so that only one of them runs at a time.
  const { isBusy, error, runAction } = useAsyncAction((storeAction) => storeAction());

  const offers = getPlanOffers(products);
  const offer = offers.find(({ id }) => id === chosenPlanId) ?? offers[0];
  const startPurchase = () => dispatch(subscribeToPlan(offer.id));

  function getButtonProps() {
    if (!isSignedIn) {
      const label = t(offer || isLoading ? 'subscription.signInToSubscribe' : 'account.code.submit');
      return { label, onPress: () => navigation.navigate('SignIn', { reason: 'purchase' }) };
    }
    if (isLoading || accountRefresh.isLoading) return { label: t('subscription.checkingPlan'), isBusy: true };
    if (!offer) return { label: t('common.retry'), onPress: reloadProducts };
    if (accountRefresh.error) return { label: t('common.retry'), onPress: accountRefresh.reloadValue };
    const label = t('subscription.subscribe', { price: formatPrice(offer, i18n.language) });
    return { label, isBusy, onPress: () => runAction(startPurchase) };
  }

  if (hasPendingPlan && !isBusy) return <PendingPlan />;
  return (
    <>
      <PlanPicker
        offers={offers}
        selectedPlanId={offer?.id}
        isLoading={isLoading}
        disabled={isBusy}
        onChange={setChosenPlanId}
      />
      <PaywallActions
        error={(offer && accountRefresh.error) ?? error}
        note={offer && t(`subscription.renewalNotes.${offer.id}`)}
      >
        <Button {...getButtonProps()} />
      </PaywallActions>
      <LegalLinks>
        <FooterLink
          label={t('subscription.restore.action')}
          disabled={isBusy}
          onPress={() => runAction(startRestore)}
        />
      </LegalLinks>
    </>
  );
}
