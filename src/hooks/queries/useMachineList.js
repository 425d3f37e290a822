import { hashKey, keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useRepository } from "@/contexts/RepositoryContext";
import { FIRST_PAGE_SIZE, readMachinePage, shareMachinesById } from "./machinePage";
import { MACHINES_KEY } from "./queryClient";

/**
 * Reads the start of a list; `loadNextPage` doubles its length. One growing page, unlike several
 * fixed ones, is re-read by a single statement, so a row never appears twice or goes missing.
 * After `filter` changes, `page` stays the previous result until the new one is ready.
 */
export function useMachineList({ filter = {}, order }) {
  const repository = useRepository();
  const filterKey = hashKey([filter]);
  const [pageLimit, setPageLimit] = useState({ filterKey, limit: FIRST_PAGE_SIZE });
  if (pageLimit.filterKey !== filterKey) setPageLimit({ filterKey, limit: FIRST_PAGE_SIZE });
  const { limit } = pageLimit;

  const { data: page, isError } = useQuery({
    queryKey: [MACHINES_KEY, "page", filter, order, limit],
    queryFn: () => readMachinePage(repository, { filter, order, limit }),
    placeholderData: keepPreviousData,
    structuralSharing: shareMachinesById,
  });

  function loadNextPage() {
    const loadedCount = page.machines.length;
    if (loadedCount < page.totalCount) setPageLimit({ filterKey, limit: 2 * loadedCount });
  }

  return { page, isError, hasRows: !isError && page?.totalCount > 0, loadNextPage };
}
