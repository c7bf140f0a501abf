import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorText } from '../../components/ErrorText';
import { NavigationRow } from '../../components/NavigationRow';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { ScreenSubtitle } from '../../components/ScreenSubtitle';
import { SectionLabel } from '../../components/SectionLabel';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useTheme } from '../../theme/ThemeContext';
import { McpPacksRow } from '../subscription/McpPacksRow';
import { selectPlanId } from '../subscription/subscriptionSlice';
import { useRestorePurchases } from '../subscription/useRestorePurchases';
import { selectSession } from './accountSlice';
import { signOut } from './accountThunks';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { getErrorMessage } from './getErrorMessage';
import { QuotaCard } from './QuotaCard';
import { RefreshNotice } from './RefreshNotice';

export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const session = useSelector(selectSession);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (session === null && isFocused) navigation.goBack();
  }, [isFocused, navigation, session]);

  return (
    <ScrollScreen title={t('account.title')}>
      {session && (
        <>
          <ScreenSubtitle>{session.email}</ScreenSubtitle>
          <QuotaCard />
          <RefreshNotice />
          <PlanSection onOpenPlan={() => navigation.navigate('Paywall')} />
          <SessionSection />
        </>
      )}
    </ScrollScreen>
  );
}

function PlanSection({ onOpenPlan }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const planId = useSelector(selectPlanId);
  const restore = useAsyncAction(useRestorePurchases());
  return (
    <>
      <SectionLabel>{t('account.plan')}</SectionLabel>
      <Card>
        <NavigationRow
          title={t('account.currentPlan')}
          value={t(`subscription.plans.${planId}`)}
          onPress={onOpenPlan}
        />
        <McpPacksRow />
        <Row
          title={t('subscription.restore.action')}
          aria-busy={restore.isBusy}
          trailing={restore.isBusy && <ActivityIndicator color={colors.textSecondary} />}
          onPress={restore.runAction}
        />
      </Card>
      <ErrorText message={getErrorMessage(t, restore.error)} style={styles.error} />
    </>
  );
}

function SessionSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  return (
    <>
      <Card style={styles.sessionCard}>
        <Row title={t('account.signOut.action')} onPress={() => setOpenSheetName('signOut')} />
        <Row
          title={t('account.deletion.action')}
          titleColor="danger"
          onPress={() => setOpenSheetName('deletion')}
        />
      </Card>
      {openSheetName === 'signOut' && (
        <ConfirmSheet
          title={t('account.signOut.title')}
          message={t('account.signOut.message')}
          confirmLabel={t('account.signOut.action')}
          onConfirm={() => dispatch(signOut())}
          onClose={closeSheet}
        />
      )}
      {openSheetName === 'deletion' && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingTop: 8, paddingHorizontal: 4 },
  sessionCard: { marginTop: 20 },
});
