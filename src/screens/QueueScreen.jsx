import { MessageView } from "@/components/common/MessageView";
import { ScreenFrame } from "@/components/common/ScreenFrame";
import { MachineListBody } from "@/components/machine/MachineListBody";
import { QueueCard } from "@/components/machine/QueueCard";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useMachineList } from "@/hooks/queries/useMachineList";
import { useDoubleTapGuard } from "@/hooks/useDoubleTapGuard";

export function QueueScreen() {
  const { translate } = useLocalization();
  const list = useMachineList({ filter: { status: "waiting" }, order: "oldest" });
  // Marking a machine moves the next card under the finger.
  const guardTap = useDoubleTapGuard();
  const waitingCount = translate("queue.count", { count: list.page?.totalCount ?? 0 });
  return (
    <ScreenFrame>
      <MachineListBody
        list={list}
        title={translate("tabs.queue")}
        subtitle={`${waitingCount} · ${translate("queue.order")}`}
        emptyView={
          <MessageView
            title={translate("queue.emptyTitle")}
            message={translate("queue.emptyMessage")}
            symbol="check"
          />
        }
        renderRow={({ machine }) => <QueueCard machine={machine} guardTap={guardTap} />}
      />
    </ScreenFrame>
  );
}
