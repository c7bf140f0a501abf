import BookOpen from 'lucide-react-native/icons/book-open';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { SwitchRow } from '../../components/SwitchRow';
import { PremiumRow } from '../premium/PremiumRow';
import { selectEnabledCollections, selectHasConsent, setCollectionEnabled } from './syncSlice';

const ICONS = { bookmarks: BookOpen, history: History };

/** The switch of the collection `name`. It stays usable after a lapse, because it decides whether deletions are sent. */
export function CollectionSwitch({ name }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasConsent = useSelector(selectHasConsent);
  const switchProps = {
    icon: ICONS[name],
    title: t(`sync.collections.${name}`),
    isOn: useSelector(selectEnabledCollections)[name],
    onChange: (isEnabled) => dispatch(setCollectionEnabled({ name, isEnabled })),
  };
  return hasConsent ? <SwitchRow {...switchProps} /> : <PremiumRow as={SwitchRow} {...switchProps} />;
}
