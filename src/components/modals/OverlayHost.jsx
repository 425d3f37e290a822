import { PortalProvider } from "@gorhom/portal";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { OverlayContext } from "@/contexts/OverlayContext";

/**
 * Renders the dialogs and sheets of `children` above them. A native modal screen needs its own
 * host, because on iOS it covers the root one.
 */
export function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayContext value={setOverlayCount}>
      <PortalProvider>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
