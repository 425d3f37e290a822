import { QueryClientProvider } from "@tanstack/react-query";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { ThemeProvider as PaperThemeProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { OPEN_ERROR_CODES } from "@/constants/storage";
import { THEMES } from "@/constants/themes";
import { LocalizationProvider } from "@/contexts/LocalizationContext";
import { RepositoryContext } from "@/contexts/RepositoryContext";
import { ServicesContext } from "@/contexts/ServicesContext";
import { createQueryClient } from "@/hooks/queries/queryClient";
import { useRepositoryQuery } from "@/hooks/queries/useRepositoryQuery";
import { useAppFonts } from "@/hooks/useAppFonts";
import { RootNavigator } from "@/navigation/RootNavigator";
import { ErrorScreen } from "@/screens/ErrorScreen";

// Panel and the error screen hide the splash screen once they have content.
preventAutoHideAsync();

function RenderErrorScreen({ resetErrorBoundary }) {
  return <ErrorScreen kind="render" onRetry={() => resetErrorBoundary()} />;
}

function StartupGate({ children }) {
  const areFontsReady = useAppFonts();
  const { data: repository, error, isPending, refetch } = useRepositoryQuery();

  if (!areFontsReady || isPending) return null;
  if (error) {
    return <ErrorScreen kind={OPEN_ERROR_CODES[error.code] ?? "open"} onRetry={() => refetch()} />;
  }
  return (
    <RepositoryContext value={repository}>
      <ErrorBoundary FallbackComponent={RenderErrorScreen}>{children}</ErrorBoundary>
    </RepositoryContext>
  );
}

/** `services`: `{ openRepository, showToast, triggerHaptic, moveAccessibilityFocus }`. */
export function App({ services }) {
  const [queryClient] = useState(createQueryClient);
  const themes = useColorScheme() === "dark" ? THEMES.dark : THEMES.light;
  const backgroundColor = themes.paper.colors.background;
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor }]}>
      <StatusBar style="auto" />
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <LocalizationProvider>
            <KeyboardProvider>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <PaperThemeProvider theme={themes.paper}>
                  <StartupGate>
                    <RootNavigator theme={themes.navigation} />
                  </StartupGate>
                </PaperThemeProvider>
              </SafeAreaProvider>
            </KeyboardProvider>
          </LocalizationProvider>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
