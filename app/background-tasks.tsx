import { usePetalSync } from '@/features/garden';
import { useLibrarySync } from '@/features/memories';
import { useOrderRecovery } from '@/features/orders';
import { useReminderSync } from '@/features/reminder';
import { useShareCleanup } from '@/features/viewer';
import { useNetworkSubscription } from '@/lib/hooks/use-is-online';

/** Runs the effects that outlive any screen. Their state changes re-render only this component. */
export function BackgroundTasks() {
    useNetworkSubscription();
    useLibrarySync();
    usePetalSync();
    useReminderSync();
    useOrderRecovery();
    useShareCleanup();
    return null;
}
