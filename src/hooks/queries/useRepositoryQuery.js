import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "@/contexts/ServicesContext";
import { refreshMachineQueries } from "./queryClient";

/** Opens the repository and refreshes every machine query after each of its writes. */
export function useRepositoryQuery() {
  const { openRepository } = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({ queryKey: ["repository"], queryFn: () => openRepository() });
  const repository = query.data;

  useEffect(
    () => repository?.subscribe(() => refreshMachineQueries(queryClient)),
    [repository, queryClient],
  );

  return query;
}
