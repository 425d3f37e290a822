import { getCalendars, useLocales } from "expo-localization";
import { createContext, useContext, useMemo, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { createLocalization } from "@/utils/localization";

const LocalizationContext = createContext(null);

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

const get24HourSetting = () => getCalendars()[0].uses24hourClock;

export function LocalizationProvider({ children }) {
  const deviceLocales = useLocales();
  // Android sends no locale event for the clock setting, so it is read again on each resume.
  const uses24hourClock = useSyncExternalStore(subscribeToAppState, get24HourSetting);
  const localization = useMemo(
    () => createLocalization(deviceLocales, uses24hourClock),
    [deviceLocales, uses24hourClock],
  );
  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}

export const useLocalization = () => useContext(LocalizationContext);
