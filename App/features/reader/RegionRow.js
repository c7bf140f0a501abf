import Cookie from 'lucide-react-native/icons/cookie';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Images from 'lucide-react-native/icons/images';
import Menu from 'lucide-react-native/icons/menu';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useReader } from './ReaderContext';
import { RegionToggle } from './RegionToggle';

const REGION_ICONS = { cookieNotice: Cookie, comments: MessageSquare, hidden: EyeOff, media: Images };

function getRegionLabel({ kind, linkCount, mediaCount }, t) {
  const name = t(`reader.regions.${kind}`);
  if (kind === 'media') return `${name} · ${t('reader.mediaCount', { count: mediaCount })}`;
  // A number after "Comments" would read as the number of comments.
  if (kind === 'comments' || linkCount === 0) return name;
  return `${name} · ${t('reader.linkCount', { count: linkCount })}`;
}

/** The quiet row that stands for a region, such as "Site menu · 42 links". */
export function RegionRow({ row: { regionIndex, followsContent } }) {
  const { t } = useTranslation();
  const region = useReader().page.regions[regionIndex];
  const label = getRegionLabel(region, t);
  return (
    <RegionToggle regionIndex={regionIndex} label={label} style={followsContent && styles.afterContent}>
      <Icon icon={REGION_ICONS[region.kind] ?? Menu} size={16} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </RegionToggle>
  );
}

const styles = StyleSheet.create({ afterContent: { marginTop: 8 }, label: { flex: 1 } });
