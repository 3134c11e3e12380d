export { ReminderSettingsGroup } from './components/reminder-settings-group';
export { useReminderSync } from './hooks/use-reminder-sync';
