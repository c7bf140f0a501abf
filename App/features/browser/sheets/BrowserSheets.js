import { ContentsSheet } from '../../reader/ContentsSheet';
import { TextSettingsSheet } from '../../settings/TextSettingsSheet';
import { MenuSheet } from './MenuSheet';
import { PageStatsSheet } from './PageStatsSheet';

/** Shows the menu, or the sheet that one of its rows opens. `onChange` takes the next sheet's name, or null. */
export function BrowserSheets({ openSheetName, onChange, tab, pageView }) {
  const closeSheet = () => onChange(null);
  switch (openSheetName) {
    case 'menu':
      return <MenuSheet tab={tab} pageView={pageView} onOpenSheet={onChange} onClose={closeSheet} />;
    case 'textSettings':
      return <TextSettingsSheet onClose={closeSheet} />;
    case 'contents':
      return pageView && <ContentsSheet pageView={pageView} onClose={closeSheet} />;
    case 'pageStats':
      return pageView && <PageStatsSheet pageLoad={pageView.pageLoad} onClose={closeSheet} />;
    default:
      return null;
  }
}
