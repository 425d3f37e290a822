import { useContext, useEffect, useRef } from "react";
import { Keyboard } from "react-native";
import { OverlayContext } from "@/contexts/OverlayContext";
import { useServices } from "@/contexts/ServicesContext";

/**
 * While `isOpen`, hides the content of the nearest `OverlayHost` from screen readers.
 * Returns the props for the title of the overlay, which takes the focus once it is laid out.
 */
export function useModalFocus(isOpen) {
  const setOverlayCount = useContext(OverlayContext);
  const { moveAccessibilityFocus } = useServices();
  const titleRef = useRef(null);

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [isOpen, setOverlayCount]);

  return {
    ref: titleRef,
    role: "heading",
    onLayout: () => titleRef.current && moveAccessibilityFocus(titleRef.current),
  };
}
