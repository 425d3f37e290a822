import { useContext, useEffect, useRef } from "react";
import { Keyboard } from "react-native";
import { OverlayContext } from "@/contexts/OverlayContext";
import { useServices } from "@/contexts/ServicesContext";

// Outlasts the opening transition: screen readers skip transparent and off-screen elements.
const FOCUS_DELAY_MS = 350;

/**
 * While `isOpen`, hides the content of the nearest `OverlayHost` from screen readers.
 * Returns the props for the title of the overlay, which takes the focus.
 */
export function useModalFocus(isOpen) {
  const setOverlayCount = useContext(OverlayContext);
  const { moveAccessibilityFocus } = useServices();
  const titleRef = useRef(null);

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    const focusTitle = () => titleRef.current && moveAccessibilityFocus(titleRef.current);
    const timeoutId = setTimeout(focusTitle, FOCUS_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      setOverlayCount((count) => count - 1);
    };
  }, [isOpen, setOverlayCount, moveAccessibilityFocus]);

  return { ref: titleRef, role: "heading" };
}
