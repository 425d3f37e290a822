import { useQueryClient } from "@tanstack/react-query";
import { refreshMachineQueries } from "@/hooks/queries/queryClient";
import { ErrorView } from "./ErrorView";

export function ReadErrorView() {
  const queryClient = useQueryClient();
  return <ErrorView kind="read" onRetry={() => refreshMachineQueries(queryClient)} />;
}
