import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { SheetHost } from '../components/SheetHost';
import { useTheme } from '../theme/ThemeContext';
import { MOTION_DURATION_MS } from '../theme/tokens';
import { ACCOUNT_ROUTES } from './accountRoutes';
import { BROWSER_ROUTES } from './browserRoutes';
import { LIBRARY_ROUTES } from './libraryRoutes';

const Stack = createNativeStackNavigator();

// Each route is `{ name, component, animation }`. None is a native modal, which would cover sheets and toasts.
const ROUTES = [...BROWSER_ROUTES, ...LIBRARY_ROUTES, ...ACCOUNT_ROUTES];

/** The app's screens. `children` render beside them, and can navigate and open sheets. */
export function RootNavigator({ children }) {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false, animationDuration: MOTION_DURATION_MS }}>
          {ROUTES.map(({ name, component, animation = 'default' }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={{ animation: isMotionReduced ? 'none' : animation }}
            />
          ))}
        </Stack.Navigator>
        {children}
      </SheetHost>
    </NavigationContainer>
  );
}
