import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Initial';
import { NavigationRow } from '../../components/NavigationRow';
import { useFormatters } from '../../i18n/useFormatters';
import { selectSavedPages } from './savedPagesSlice';

/** The row at the top of Bookmarks that opens the saved pages. Renders nothing while there are none. */
export function SavedPagesCard({ style }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const savedPageCount = useSelector(selectSavedPages).length;
  if (savedPageCount === 0) return null;
  return (
    <Card style={style}>
      <NavigationRow
        leading={<IconTile icon={Download} color="accent" />}
        title={t('savedPages.title')}
        value={formatNumber(savedPageCount)}
        onPress={() => navigation.navigate('SavedPages')}
      />
    </Card>
  );
}
