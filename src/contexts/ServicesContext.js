import { createContext, useContext } from "react";

/** The platform services that the entry point passes to `App`. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
