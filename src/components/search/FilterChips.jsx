import { View } from "react-native";
import { ChipButton } from "@/components/common/ChipButton";
import { ChipGroup } from "@/components/common/ChipGroup";
import { STATUSES } from "@/constants/machine";
import { useLocalization } from "@/contexts/LocalizationContext";

const STATUS_OPTIONS = [undefined, ...STATUSES];

/** An undefined `status` or `spot` means no filter. `onChange` receives the changed filter. */
export function FilterChips({ status, spot, onChange }) {
  const { translate } = useLocalization();
  return (
    <View>
      <ChipGroup role="radiogroup" aria-label={translate("fields.status")}>
        {STATUS_OPTIONS.map((option) => (
          <ChipButton
            key={option ?? "all"}
            role="radio"
            text={translate(option ? `status.${option}` : "search.all")}
            aria-checked={option === status}
            isSelected={option === status}
            onPress={() => onChange({ status: option })}
          />
        ))}
      </ChipGroup>
      {spot !== undefined && (
        <ChipGroup>
          <ChipButton
            text={spot}
            label={translate("search.removeSpot", { spot })}
            trailingIcon="close"
            isSelected
            onPress={() => onChange({ spot: undefined })}
          />
        </ChipGroup>
      )}
    </View>
  );
}
