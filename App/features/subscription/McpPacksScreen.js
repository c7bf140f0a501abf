import Lock from 'lucide-react-native/icons/lock';
import Monitor from 'lucide-react-native/icons/monitor';
import Package from 'lucide-react-native/icons/package';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { ScreenSubtitle } from '../../components/ScreenSubtitle';
import { showToast } from '../../components/showToast';
import { useAsyncAction } from '../../components/useAsyncAction';
import { selectIsSignedIn } from '../account/accountSlice';
import { FigureCard } from '../account/FigureCard';
import { getErrorMessage } from '../account/getErrorMessage';
import { RefreshNotice } from '../account/RefreshNotice';
import { CALLS_PER_PACK, formatPrice, MCP_PACK_ID } from './products';
import { buyMcpPack } from './purchaseThunks';
import { selectHasPendingPurchase, selectIsPlusActive, selectMcpBalance } from './subscriptionSlice';
import { useProducts } from './useProducts';

export function McpPacksScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const isPlusActive = useSelector(selectIsPlusActive);
  const hasPendingPurchase = useSelector(selectHasPendingPurchase);
  const { products, isLoading, reloadProducts } = useProducts();
  const pack = products.find((product) => product.id === MCP_PACK_ID);

  const purchase = useAsyncAction(async () => {
    const isCredited = await dispatch(buyMcpPack());
    if (isCredited) showToast(t('subscription.packs.credited', { size: CALLS_PER_PACK }));
  });

  return (
    <ScrollScreen title={t('subscription.packs.title')}>
      <ScreenSubtitle>{t('subscription.packs.summary')}</ScreenSubtitle>
      <BalanceCard />
      <RefreshNotice isPurchasing={purchase.isBusy} />
      <Card style={styles.section}>
        <Row
          icon={Monitor}
          title={t('subscription.packs.desktopOnly')}
          subtitle={t('subscription.packs.desktopOnlyNote')}
        />
        <Row
          icon={Package}
          title={t('subscription.packs.callCount', { count: CALLS_PER_PACK })}
          subtitle={t('subscription.packs.oneTime')}
          value={pack && formatPrice(pack, i18n.language)}
        />
      </Card>
      {!isPlusActive && (
        <Notice
          icon={Lock}
          message={t('subscription.packs.needsPlus')}
          action={{ label: t('subscription.seePlans'), onPress: () => navigation.navigate('Paywall') }}
        />
      )}
      {isPlusActive && !isLoading && !pack && (
        <Notice
          icon={Store}
          message={t('account.errors.unavailable')}
          action={{ label: t('common.retry'), onPress: reloadProducts }}
        />
      )}
      <Button
        label={t('subscription.packs.buy', { size: CALLS_PER_PACK })}
        disabled={!isPlusActive || !pack || hasPendingPurchase}
        isBusy={purchase.isBusy || (isPlusActive && isLoading)}
        style={styles.section}
        onPress={purchase.runAction}
      />
      <ErrorText message={getErrorMessage(t, purchase.error)} style={styles.error} />
    </ScrollScreen>
  );
}

function BalanceCard() {
  const { t } = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const balance = useSelector(selectMcpBalance);
  return (
    <FigureCard
      label={t('subscription.packs.balance')}
      figureKey={balance === null ? 'account.unknownFigure' : 'subscription.packs.balanceFigure'}
      figureValues={{ count: balance ?? 0 }}
      note={t(isSignedIn ? 'subscription.packs.balanceNote' : 'subscription.packs.signedOutNote')}
    />
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 20 },
  error: { paddingTop: 12, textAlign: 'center' },
});
