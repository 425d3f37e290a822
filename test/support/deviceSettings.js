import { getCalendars, useLocales } from "expo-localization";
import { Dimensions } from "react-native";

export function setDeviceSettings({
  languageTag = "en-US",
  uses24hourClock = false,
  fontScale = 1,
}) {
  const [languageCode, regionCode] = languageTag.split("-");
  useLocales.mockReturnValue([{ languageCode, regionCode }]);
  getCalendars.mockReturnValue([{ uses24hourClock }]);
  const window = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window, screen: window });
}
