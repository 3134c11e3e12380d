import type { Database } from '@/lib/database/database';

export interface ReminderSettings {
    isEnabled: boolean;
    hour: number;
    minute: number;
}

export const DEFAULT_SETTINGS: ReminderSettings = { isEnabled: false, hour: 8, minute: 30 };

export async function loadReminderSettings(database: Database): Promise<ReminderSettings> {
    const row = await database.getFirstAsync<{ isEnabled: number; hour: number; minute: number }>(
        'SELECT is_enabled AS isEnabled, hour, minute FROM reminder_settings',
        []
    );
    return row ? { ...row, isEnabled: row.isEnabled === 1 } : DEFAULT_SETTINGS;
}

export async function saveReminderSettings(
    database: Database,
    { isEnabled, hour, minute }: ReminderSettings
): Promise<void> {
    await database.runAsync(
        'REPLACE INTO reminder_settings (id, is_enabled, hour, minute) VALUES (1, ?, ?, ?)',
        [Number(isEnabled), hour, minute]
    );
}
