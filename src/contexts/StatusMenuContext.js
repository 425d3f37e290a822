import { createContext, useContext } from "react";

export const StatusMenuContext = createContext(null);

/** Returns a function that opens the status menu for a machine id. */
export const useOpenStatusMenu = () => useContext(StatusMenuContext);
