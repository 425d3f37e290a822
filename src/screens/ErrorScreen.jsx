import { ErrorView } from "@/components/common/ErrorView";
import { ScreenFrame } from "@/components/common/ScreenFrame";
import { ScrollBody } from "@/components/common/ScrollBody";
import { useHideSplashScreen } from "@/hooks/useHideSplashScreen";

export function ErrorScreen({ kind, onRetry }) {
  useHideSplashScreen(true);
  return (
    <ScreenFrame>
      <ScrollBody>
        <ErrorView kind={kind} onRetry={onRetry} />
      </ScrollBody>
    </ScreenFrame>
  );
}
