import { Screen, ScreenHeader, ScrollContent, UnavailableState } from '@/components/ui';

export function NotFoundScreen() {
  return (
    <Screen header={<ScreenHeader />}>
      <ScrollContent>
        <UnavailableState />
      </ScrollContent>
    </Screen>
  );
}
