import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import licenses from '../../assets/licenses.json';
import { AppText } from '../../components/AppText';
import { CardSegment } from '../../components/Card';
import { NavigationRow } from '../../components/NavigationRow';
import { Screen, ScreenTitle } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { SCREEN_MARGIN } from '../../theme/tokens';

export function LicensesScreen() {
  const { t } = useTranslation();
  const [selectedPackage, setSelectedPackage] = useState(null);

  function renderRow({ item, index }) {
    return (
      <CardSegment isFirst={index === 0} isLast={index === licenses.length - 1}>
        <NavigationRow
          title={item.name}
          subtitle={item.license}
          lineCount={2}
          onPress={() => setSelectedPackage(item)}
        />
      </CardSegment>
    );
  }

  return (
    <Screen>
      <FlashList
        data={licenses}
        renderItem={renderRow}
        ListHeaderComponent={<ScreenTitle>{t('settings.about.licenses')}</ScreenTitle>}
        contentContainerStyle={styles.list}
      />
      {selectedPackage && (
        <Sheet
          title={selectedPackage.name}
          subtitle={selectedPackage.license}
          onClose={() => setSelectedPackage(null)}
        >
          <AppText variant="caption">{selectedPackage.text}</AppText>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
