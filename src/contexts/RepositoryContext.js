import { createContext, useContext } from "react";

export const RepositoryContext = createContext(null);

export const useRepository = () => useContext(RepositoryContext);
