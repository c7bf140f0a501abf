import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Toast from 'react-native-toast-message';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ErrorText } from '../../components/ErrorText';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { SectionNote } from '../../components/SectionLabel';
import { Sheet } from '../../components/Sheet';
import { useAsyncAction } from '../../components/useAsyncAction';
import { TABLES } from '../../store/tables/tableSchemas';
import { selectPendingRows } from '../../store/tables/tablesSlice';
import { CollectionSwitch } from './CollectionSwitch';
import { confirmSync } from './setupThunks';
import { COLLECTION_NAMES, selectIsOwnerDeleted, selectOwnerId, setSetupPostponed } from './syncSlice';

const CHOICE_ICONS = { merge: Merge, remove: Trash };

function selectUnsentCount(state) {
  return TABLES.reduce((total, schema) => total + selectPendingRows(state, schema).length, 0);
}

/** Confirms Plus and asks before the first upload. After another account, it also asks what to do with its rows. */
export function SyncSetupSheet({ session }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const ownerId = useSelector(selectOwnerId);
  const [choice, setChoice] = useState(null);
  const isOtherAccount = ownerId !== null && ownerId !== session.userId;
  const removesRows = choice === 'remove';
  const confirmation = useAsyncAction(() => dispatch(confirmSync({ removesRows })));
  const postponeSetup = () => dispatch(setSetupPostponed(true));

  // The toast of the sign-in would cover a switch, and the sheet names the account too.
  useEffect(() => {
    Toast.hide();
  }, []);

  return (
    <Sheet
      title={isOtherAccount ? t('sync.otherAccount.title') : t('sync.setup.title')}
      subtitle={session.email}
      onClose={postponeSetup}
    >
      <AppText color="textSecondary">
        {isOtherAccount ? t('sync.otherAccount.message') : t('sync.setup.message')}
      </AppText>
      {isOtherAccount && <OtherAccountChoice choice={choice} onChange={setChoice} />}
      <Card>
        {COLLECTION_NAMES.map((name) => (
          <CollectionSwitch key={name} name={name} />
        ))}
      </Card>
      <SectionNote style={styles.note}>{t('sync.privacyNote')}</SectionNote>
      <ErrorText message={confirmation.error && t('sync.setup.failed')} />
      <Button
        variant={removesRows ? 'danger' : 'primary'}
        label={removesRows ? t('sync.otherAccount.removeAndStart') : t('sync.setup.start')}
        disabled={isOtherAccount && choice === null}
        isBusy={confirmation.isBusy}
        onPress={confirmation.runAction}
      />
      <Button variant="secondary" label={t('sync.setup.postpone')} onPress={postponeSetup} />
    </Sheet>
  );
}

function OtherAccountChoice({ choice, onChange }) {
  const { t } = useTranslation();
  const unsentCount = useSelector(selectUnsentCount);
  const isOwnerDeleted = useSelector(selectIsOwnerDeleted);
  const subtitles = {
    merge: t('sync.otherAccount.merge.text'),
    // A deleted account keeps no copy.
    remove: isOwnerDeleted ? t('settings.clearData.confirmMessage') : t('sync.otherAccount.remove.text'),
  };
  return (
    <>
      <Card role="radiogroup">
        {Object.entries(CHOICE_ICONS).map(([choiceId, icon]) => (
          <ChoiceRow
            key={choiceId}
            icon={icon}
            title={t(`sync.otherAccount.${choiceId}.title`)}
            subtitle={subtitles[choiceId]}
            isSelected={choice === choiceId}
            trailing={<RadioMark isSelected={choice === choiceId} />}
            onPress={() => onChange(choiceId)}
          />
        ))}
      </Card>
      {choice === 'remove' && unsentCount > 0 && (
        <Notice
          icon={TriangleAlert}
          message={t('sync.otherAccount.unsentWarning', { count: unsentCount })}
          style={styles.warning}
        />
      )}
    </>
  );
}

// Neither option starts selected, so an empty mark shows that there is a choice to make.
function RadioMark({ isSelected }) {
  return <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'accent' : 'textSecondary'} />;
}

const styles = StyleSheet.create({
  note: { paddingTop: 0, paddingBottom: 4 },
  warning: { marginTop: 0 },
});
