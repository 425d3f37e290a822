import { createContext } from "react";

/** The state setter for the number of open overlays in the nearest `OverlayHost`. */
export const OverlayContext = createContext(null);
