import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDatabase } from '@/lib/database/database-context';
import { BillingError, type BillingErrorCode } from '@/lib/services/membership-services';
import { useServices } from '@/lib/services/services-context';
import { recordStatus, STORE_CHECK_QUERY_KEY } from './use-subscription';

type BillingAction = 'purchase' | 'restore';

export type BillingOutcome =
    BillingErrorCode | 'purchased' | 'restored' | 'nothingToRestore' | 'restoreFailed';

function getSuccessOutcome(action: BillingAction, isActive: boolean): BillingOutcome {
    if (action === 'purchase') return isActive ? 'purchased' : 'pending';
    return isActive ? 'restored' : 'nothingToRestore';
}

function getErrorOutcome(action: BillingAction, error: Error): BillingOutcome {
    if (error instanceof BillingError && error.code !== 'failed') return error.code;
    return action === 'purchase' ? 'failed' : 'restoreFailed';
}

/** Runs a purchase or a restore, and reports how the latest one ended. */
export function useBillingAction() {
    const { billing, playHaptic } = useServices();
    const database = useDatabase();
    const queryClient = useQueryClient();

    async function runAction(action: BillingAction): Promise<BillingOutcome> {
        const status = await billing[action]();
        // Closing the store's sheet starts a check, whose older answer would overwrite this one.
        await queryClient.cancelQueries({ queryKey: STORE_CHECK_QUERY_KEY });
        await recordStatus(queryClient, database, status);
        queryClient.setQueryData(STORE_CHECK_QUERY_KEY, status);
        if (status.active) playHaptic('success');
        return getSuccessOutcome(action, status.active);
    }

    const { mutate, data, variables, isPending, reset } = useMutation({
        mutationFn: (action: BillingAction) =>
            runAction(action).catch((error: Error) => getErrorOutcome(action, error)),
    });
    return {
        startAction: mutate,
        runningAction: isPending ? variables : null,
        outcome: data,
        clearOutcome: reset,
    };
}
