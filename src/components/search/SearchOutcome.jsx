import { ReadErrorView } from "@/components/common/ReadErrorView";
import { ScrollBody } from "@/components/common/ScrollBody";
import { NoMachinesView } from "@/components/machine/NoMachinesView";
import { useStatusCounts } from "@/hooks/queries/useMachineQueries";
import { getTotalCount } from "@/utils/statusCounts";
import { NoMatchView } from "./NoMatchView";
import { SearchResults } from "./SearchResults";

const hasMachines = (counts) => getTotalCount(counts) > 0;

/** The results of `list`, or the state that explains why there are none. */
export function SearchOutcome({ list, onClearFilters }) {
  const hasMachinesQuery = useStatusCounts(hasMachines);

  if (list.isError || hasMachinesQuery.isError) {
    return (
      <ScrollBody>
        <ReadErrorView />
      </ScrollBody>
    );
  }
  if (!list.page || hasMachinesQuery.isPending) return null;
  if (list.hasRows) return <SearchResults list={list} />;
  return (
    <ScrollBody>
      {hasMachinesQuery.data ? (
        <NoMatchView filter={list.page.filter} onClearFilters={onClearFilters} />
      ) : (
        <NoMachinesView />
      )}
    </ScrollBody>
  );
}
