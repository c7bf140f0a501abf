import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Initial';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { SectionLabel, SectionNote } from '../../components/SectionLabel';
import { useAnnouncement } from '../../components/useAnnouncement';
import { CollectionSwitch } from './CollectionSwitch';
import { selectNeedsSetup } from './syncSelectors';
import { COLLECTION_NAMES } from './syncSlice';
import { useSyncStatus } from './useSyncStatus';

export function SyncSettingsSection() {
  const { t } = useTranslation();
  const status = useSyncStatus();
  // Before setup, a switch that is on would claim that something syncs. The setup sheet has both.
  const needsSetup = useSelector(selectNeedsSetup);

  return (
    <>
      <SectionLabel>{t('sync.title')}</SectionLabel>
      <Card>
        {status && <StatusRow status={status} />}
        {status?.action && <ActionRow status={status} />}
        {!needsSetup && COLLECTION_NAMES.map((name) => <CollectionSwitch key={name} name={name} />)}
      </Card>
      {status && <SectionNote>{t('sync.privacyNote')}</SectionNote>}
    </>
  );
}

function StatusRow({ status: { icon, iconColor, title, text, fraction } }) {
  return (
    <View accessible>
      <Row
        leading={<IconTile icon={icon} color={iconColor} />}
        title={title}
        subtitle={text}
        style={styles.status}
      />
      {fraction !== undefined && <ProgressBar fraction={fraction} style={styles.progress} />}
    </View>
  );
}

/** Most runs start by themselves, so screen readers announce the status only once the user has acted on it. */
function ActionRow({ status: { title, action } }) {
  const [hasBeenPressed, setHasBeenPressed] = useState(false);
  useAnnouncement(hasBeenPressed && title);

  function runAction() {
    setHasBeenPressed(true);
    action.onPress();
  }

  return <Row titleColor="link" {...action} onPress={runAction} />;
}

const styles = StyleSheet.create({
  status: { paddingVertical: 12 },
  progress: { marginHorizontal: 14, marginBottom: 14 },
});
