import { Fredoka_500Medium } from '@expo-google-fonts/fredoka/500Medium';
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Fredoka_700Bold } from '@expo-google-fonts/fredoka/700Bold';
import { Jua_400Regular } from '@expo-google-fonts/jua/400Regular';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContent } from '@/app/app-content';
import { createI18n, getParentLanguage } from '@/constants/i18n';
import { THEME } from '@/constants/theme';
import { DatabaseContext } from '@/contexts/database-context';
import { RecognizerContext } from '@/contexts/recognizer-context';
import { ServicesContext } from '@/contexts/services-context';
import { useOpenDatabase } from '@/hooks/use-open-database';
import { createRecognizer } from '@/recognition/recognizer';
import type { Services } from '@/services/types';

const FONTS = {
  Fredoka_500Medium,
  Fredoka_600SemiBold,
  Fredoka_700Bold,
  Jua_400Regular,
  ...Ionicons.font,
};

type Props = { services: Services };

/** The root component. It shows the splash color until the fonts and the stored data are ready. */
export function App({ services }: Props): ReactElement {
  const [i18n] = useState(() =>
    createI18n(getParentLanguage(services.system.getLocale().languageCode)),
  );
  const [recognizer] = useState(() => createRecognizer(services.modelRuntime));
  const { database, reopenDatabase } = useOpenDatabase(services.keyValueStore);
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="dark" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {database && (areFontsLoaded || fontError) && (
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <RecognizerContext value={recognizer}>
                <DatabaseContext value={database}>
                  <AppContent onReopenDatabase={reopenDatabase} />
                </DatabaseContext>
              </RecognizerContext>
            </ServicesContext>
          </I18nextProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: THEME.color.sky },
});
