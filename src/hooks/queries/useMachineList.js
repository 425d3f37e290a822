import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useRepository } from "@/contexts/RepositoryContext";
import { MACHINES_KEY } from "./queryClient";

export function useMachineList({ filter = {}, order }) {
  const repository = useRepository();
  const { data, isError } = useQuery({
    queryKey: [MACHINES_KEY, "page", filter, order],
    queryFn: async () => {
      const machines = await repository.list({ filter, order });
      return { machines, totalCount: machines.length, filter };
    },
    placeholderData: keepPreviousData,
  });
  return { page: data, isError, hasRows: !isError && data?.totalCount > 0 };
}
