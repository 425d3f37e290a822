import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useRepository } from "@/contexts/RepositoryContext";
import { shareMachinesById } from "./machinePage";
import { MACHINES_KEY } from "./queryClient";

const RECENT_MACHINE_LIMIT = 5;
const PANEL_SPOT_LIMIT = 4;
const SPOT_SUGGESTION_LIMIT = 6;

/** `data` is null when no machine has `id`, and undefined without an `id`. */
export function useMachine(id) {
  const repository = useRepository();
  return useQuery({
    queryKey: [MACHINES_KEY, "machine", id],
    queryFn: () => repository.get(id),
    enabled: Boolean(id),
  });
}

/** `data` is the result of `select` for `{ free, busy, waiting }`. */
export function useStatusCounts(select) {
  const repository = useRepository();
  return useQuery({
    queryKey: [MACHINES_KEY, "counts"],
    queryFn: () => repository.countByStatus(),
    select,
  });
}

/** One query, so that the sections of Panel appear and change in the same render. */
export function usePanelSummary() {
  const repository = useRepository();
  return useQuery({
    queryKey: [MACHINES_KEY, "panel"],
    queryFn: async () => {
      const [counts, spots, machines] = await Promise.all([
        repository.countByStatus(),
        repository.listSpots({ limit: PANEL_SPOT_LIMIT }),
        repository.list({ order: "newest", limit: RECENT_MACHINE_LIMIT }),
      ]);
      return { counts, spots, machines };
    },
    structuralSharing: shareMachinesById,
  });
}

// The two hooks below only assist typing, so a failed read gives no result instead of an error.

export function useSpotSuggestions(text) {
  const repository = useRepository();
  const { data: summaries = [] } = useQuery({
    queryKey: [MACHINES_KEY, "spots", text],
    queryFn: () => repository.listSpots({ text, limit: SPOT_SUGGESTION_LIMIT }),
    placeholderData: keepPreviousData,
  });
  return summaries.map(({ spot }) => spot);
}

/** Returns true if a machine other than `excludedId` has this `label` and `spot`. */
export function useHasDuplicate({ label, spot, excludedId }) {
  const repository = useRepository();
  const { data: duplicateCount = 0 } = useQuery({
    queryKey: [MACHINES_KEY, "duplicates", label, spot, excludedId],
    queryFn: () => repository.count({ label, spot, excludedId }),
  });
  return duplicateCount > 0;
}
