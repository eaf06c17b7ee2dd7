import { NavigationContainer } from '@react-navigation/native';
import { useTheme } from '@rneui/themed';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { ErrorBoundary } from './ErrorBoundary';
import { MilestoneToast } from './MilestoneToast';
import { PresentationProvider } from './PresentationProvider';
import { StorageNoticeFrame } from './StorageNoticeFrame';
import { SheetProvider } from '../../components/overlays/SheetProvider';
import { useClockSync } from '../../hooks/useClockSync';
import { useEntitlementSync } from '../../hooks/useEntitlementSync';
import { useReminderSync } from '../../hooks/useReminderSync';
import { useServices } from '../../hooks/useServices';
import { StackNavigator } from '../../navigation/StackNavigator';
import { useAppSelector } from '../../store/hooks';
import { selectAppearance, selectLocale } from '../../store/selectors/base';
import { navigationThemes } from '../../theme';

/** A component of its own, so that the state these hooks select does not render the navigators. */
function DeviceSync(): null {
  const { applyAppearance } = useServices();
  const appearance = useAppSelector(selectAppearance);
  useEffect(() => {
    applyAppearance(appearance);
  }, [applyAppearance, appearance]);
  useClockSync();
  useEntitlementSync();
  useReminderSync();
  return null;
}

function ThemedNavigation(): ReactElement {
  const { mode } = useTheme().theme;
  return (
    <NavigationContainer
      theme={navigationThemes[mode]}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    >
      <StackNavigator />
    </NavigationContainer>
  );
}

/** The root component below the Redux provider. */
export function AppShell(): ReactElement {
  const locale = useAppSelector(selectLocale);
  const appearance = useAppSelector(selectAppearance);
  return (
    <PresentationProvider locale={locale} appearance={appearance}>
      <DeviceSync />
      <ErrorBoundary logError={useServices().logError}>
        <SheetProvider>
          <StorageNoticeFrame>
            <ThemedNavigation />
          </StorageNoticeFrame>
        </SheetProvider>
        <MilestoneToast />
      </ErrorBoundary>
    </PresentationProvider>
  );
}
