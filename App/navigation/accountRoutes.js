import { AccountScreen } from '../features/account/AccountScreen';
import { PrivacyScreen, TermsScreen } from '../features/account/LegalScreens';
import { SignInCodeScreen } from '../features/account/signIn/SignInCodeScreen';
import { SignInScreen } from '../features/account/signIn/SignInScreen';
import { MediaPlayerScreen } from '../features/media/MediaPlayerScreen';
import { CustomPagesScreen } from '../features/premium/CustomPagesScreen';
import { FontsAndVibesScreen } from '../features/premium/FontsAndVibesScreen';
import { McpPacksScreen } from '../features/subscription/McpPacksScreen';
import { PaywallScreen } from '../features/subscription/paywall/PaywallScreen';

export const ACCOUNT_ROUTES = [
  { name: 'SignIn', component: SignInScreen, animation: 'slide_from_bottom' },
  { name: 'SignInCode', component: SignInCodeScreen },
  { name: 'Account', component: AccountScreen },
  { name: 'Paywall', component: PaywallScreen, animation: 'slide_from_bottom' },
  { name: 'McpPacks', component: McpPacksScreen },
  { name: 'FontsAndVibes', component: FontsAndVibesScreen, animation: 'slide_from_bottom' },
  { name: 'CustomPages', component: CustomPagesScreen },
  { name: 'MediaPlayer', component: MediaPlayerScreen, animation: 'fade' },
  { name: 'Terms', component: TermsScreen, animation: 'slide_from_bottom' },
  { name: 'Privacy', component: PrivacyScreen, animation: 'slide_from_bottom' },
];
