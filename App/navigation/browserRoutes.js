import { AddressScreen } from '../features/address/AddressScreen';
import { BrowserScreen } from '../features/browser/BrowserScreen';
import { SavedPagesScreen } from '../features/savedPages/SavedPagesScreen';
import { AboutScreen } from '../features/settings/AboutScreen';
import { ClearDataScreen } from '../features/settings/ClearDataScreen';
import { LicensesScreen } from '../features/settings/LicensesScreen';
import { SearchEngineScreen } from '../features/settings/SearchEngineScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { TextSettingsScreen } from '../features/settings/TextSettingsScreen';
import { TabsScreen } from '../features/tabs/TabsScreen';

export const BROWSER_ROUTES = [
  { name: 'Browser', component: BrowserScreen },
  { name: 'Address', component: AddressScreen, animation: 'fade' },
  { name: 'Tabs', component: TabsScreen, animation: 'fade_from_bottom' },
  { name: 'SavedPages', component: SavedPagesScreen },
  { name: 'Settings', component: SettingsScreen },
  { name: 'TextSettings', component: TextSettingsScreen },
  { name: 'SearchEngine', component: SearchEngineScreen },
  { name: 'ClearData', component: ClearDataScreen },
  { name: 'About', component: AboutScreen },
  { name: 'Licenses', component: LicensesScreen },
];
