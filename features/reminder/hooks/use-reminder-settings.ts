import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDatabase } from '@/lib/database/database-context';
import { useServices } from '@/lib/services/services-context';
import {
    loadReminderSettings,
    type ReminderSettings,
    saveReminderSettings,
} from '../reminder-repository';

const SETTINGS_QUERY_KEY = ['reminder', 'settings'];
const PERMISSION_QUERY_KEY = ['system', 'notification-permission'];

export function useReminderSettings() {
    const database = useDatabase();
    return useQuery({
        queryKey: SETTINGS_QUERY_KEY,
        queryFn: () => loadReminderSettings(database),
    });
}

/** Undefined until known. Read again on each return to the foreground. */
export function useIsPermitted(): boolean | undefined {
    const { reminderScheduler } = useServices();
    return useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: reminderScheduler.getIsPermitted })
        .data;
}

/** Switching on asks for permission first; the result is `refused` and nothing changes without it. */
export function useReminderSettingsUpdate() {
    const { reminderScheduler } = useServices();
    const database = useDatabase();
    const queryClient = useQueryClient();
    return useMutation({
        async mutationFn(changes: Partial<ReminderSettings>) {
            if (changes.isEnabled && !(await reminderScheduler.requestPermission()))
                return 'refused';
            await saveReminderSettings(database, {
                ...(await loadReminderSettings(database)),
                ...changes,
            });
            return 'saved';
        },
        async onSettled() {
            await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
            await queryClient.invalidateQueries({ queryKey: SETTINGS_QUERY_KEY });
        },
    });
}
