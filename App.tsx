import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import type { ContentPack } from './content/ContentPack';
import { ServicesContext } from './hooks/useServices';
import { useStartup } from './hooks/useStartup';
import { AppShell } from './screens/Shell/AppShell';
import { PresentationProvider } from './screens/Shell/PresentationProvider';
import { StatusScreen } from './screens/Shell/StatusScreen';
import type { Services } from './services/Services';

// The first screen hides the splash screen once it has mounted, so no blank frame comes between.
void preventAutoHideAsync();

type Props = { services: Services; contentPack: ContentPack };

export function App({ services, contentPack }: Props): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({
    Archivo_400Regular,
    Archivo_600SemiBold,
    Poppins_600SemiBold,
  });
  const [startup, retryStartup] = useStartup(services, contentPack);
  if (startup.status === 'loading' || (!areFontsLoaded && !fontError)) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          {startup.status === 'ready' ? (
            <Provider store={startup.store}>
              <AppShell />
            </Provider>
          ) : (
            <PresentationProvider locale={services.getDeviceLocale()} appearance="system">
              <StatusScreen status={startup.status} onRetry={retryStartup} />
            </PresentationProvider>
          )}
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
