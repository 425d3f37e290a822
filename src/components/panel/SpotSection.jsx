import { CardSegment } from "@/components/common/CardSegment";
import { SectionTitle } from "@/components/common/SectionTitle";
import { useLocalization } from "@/contexts/LocalizationContext";
import { SpotRow } from "./SpotRow";

// With a single spot, the section would repeat the counters.
const MIN_SPOT_COUNT = 2;

export function SpotSection({ summaries, onSelect }) {
  const { translate } = useLocalization();
  if (summaries.length < MIN_SPOT_COUNT) return null;
  return (
    <>
      <SectionTitle>{translate("panel.bySpot")}</SectionTitle>
      {summaries.map((summary, index) => (
        <CardSegment key={summary.spot} isFirst={index === 0} isLast={summary === summaries.at(-1)}>
          <SpotRow summary={summary} onPress={() => onSelect(summary.spot)} />
        </CardSegment>
      ))}
    </>
  );
}
