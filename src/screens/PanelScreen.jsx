import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { ReadErrorView } from "@/components/common/ReadErrorView";
import { ScreenFrame } from "@/components/common/ScreenFrame";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { ScrollBody } from "@/components/common/ScrollBody";
import { AddMachineButton } from "@/components/machine/AddMachineButton";
import { NoMachinesView } from "@/components/machine/NoMachinesView";
import { RecentSection } from "@/components/panel/RecentSection";
import { SpotSection } from "@/components/panel/SpotSection";
import { StatusCounters } from "@/components/panel/StatusCounters";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePanelSummary } from "@/hooks/queries/useMachineQueries";
import { useHideSplashScreen } from "@/hooks/useHideSplashScreen";
import { getTotalCount } from "@/utils/statusCounts";

function PanelContent({ summary: { counts, spots, machines }, onSearch }) {
  const { translate } = useLocalization();
  const totalCount = getTotalCount(counts);
  const hasMachines = totalCount > 0;
  return (
    <>
      <ScreenHeader
        title={translate("appName")}
        subtitle={
          hasMachines
            ? translate("panel.summary", { free: counts.free, count: totalCount })
            : translate("panel.tagline")
        }
        action={hasMachines && <AddMachineButton />}
      />
      <StatusCounters counts={counts} onSelect={(status) => onSearch({ status })} />
      <SpotSection summaries={spots} onSelect={(spot) => onSearch({ spot })} />
      {hasMachines ? <RecentSection machines={machines} /> : <NoMachinesView />}
    </>
  );
}

export function PanelScreen({ navigation }) {
  const { data: summary, isPending, isError, isSuccess } = usePanelSummary();
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  useHideSplashScreen(!isPending);
  // `navigate` replaces the params, which clears every other filter of Search.
  const openSearch = (filter) => navigation.navigate("Search", filter);
  return (
    <ScreenFrame>
      <ScrollBody ref={scrollRef}>
        {isError && <ReadErrorView />}
        {isSuccess && <PanelContent summary={summary} onSearch={openSearch} />}
      </ScrollBody>
    </ScreenFrame>
  );
}
