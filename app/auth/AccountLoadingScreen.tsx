import { Button } from '@/components/ui/Button';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TabHeader } from '@/components/ui/TabHeader';
import { useSession } from '@/context/SessionContext';
import { useAccount } from '@/hooks/useAccount';

/** Shown while there is a session token but no account data, cached or fetched. */
export function AccountLoadingScreen() {
  const { endSession } = useSession();
  const accountQuery = useAccount();

  return (
    <Screen header={<TabHeader overline="Signing you in" title="Porchlight" />}>
      <ScrollContent>
        <QueryFallback query={accountQuery} />
        {!accountQuery.isFetching && (
          <Button variant="text" label="Back to sign in" onPress={endSession} />
        )}
      </ScrollContent>
    </Screen>
  );
}
