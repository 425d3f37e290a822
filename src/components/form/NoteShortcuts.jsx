import { ChipButton } from "@/components/common/ChipButton";
import { ChipGroup } from "@/components/common/ChipGroup";
import { useLocalization } from "@/contexts/LocalizationContext";

const SHORTCUT_KEYS = ["next", "coinJam", "outOfOrder"];

export function NoteShortcuts({ onSelect }) {
  const { translate } = useLocalization();
  return (
    <ChipGroup>
      {SHORTCUT_KEYS.map((key) => {
        const shortcut = translate(`form.noteShortcuts.${key}`);
        return <ChipButton key={key} text={shortcut.trim()} onPress={() => onSelect(shortcut)} />;
      })}
    </ChipGroup>
  );
}
