import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/list/list-group';
import { ListRow, ListSwitchRow } from '@/components/list/list-row';
import { Notice } from '@/components/notice';
import { formatTime } from '@/lib/dates/format-date';
import type { LocalDate } from '@/lib/dates/local-date';
import { useServices } from '@/lib/services/services-context';
import {
    useIsPermitted,
    useReminderSettings,
    useReminderSettingsUpdate,
} from '../hooks/use-reminder-settings';
import { useReminderSchedule } from '../hooks/use-reminder-sync';
import { getTimeOnDate } from '../reminder-plan';
import { DEFAULT_SETTINGS } from '../reminder-repository';

// Every time of day exists on January 15. The year is the current one, because Hermes applies the
// current standard offset to every date while the system's picker applies the historical one.
function getPickerDate(): LocalDate {
    return `${new Date().getFullYear()}-01-15`;
}

function ReminderNotice({ update }: { update: ReturnType<typeof useReminderSettingsUpdate> }) {
    const { t } = useTranslation();
    const settings = useReminderSettings();
    const schedule = useReminderSchedule();
    const isPermitted = useIsPermitted();
    const openSettings = useMutation({ mutationFn: useServices().openSystemSettings });

    if (update.isError)
        return <Notice isError icon={CircleAlert} message={t('reminder.saveFailed')} />;
    if (isPermitted === false && (settings.data?.isEnabled || update.data === 'refused')) {
        const action = { label: t('common.openSettings'), onPress: openSettings.mutate };
        return (
            <Notice isError icon={BellOff} message={t('reminder.notPermitted')} action={action} />
        );
    }
    const failedQuery = [settings, schedule].find(({ isError }) => isError);
    if (!failedQuery) return null;
    const action = { label: t('common.retry'), onPress: failedQuery.refetch };
    return (
        <Notice isError icon={CircleAlert} message={t('reminder.scheduleFailed')} action={action} />
    );
}

/** The reminder group of the Settings screen. */
export function ReminderSettingsGroup() {
    const { t } = useTranslation();
    const { DateTimePicker } = useServices();
    const settings = useReminderSettings().data ?? DEFAULT_SETTINGS;
    const update = useReminderSettingsUpdate();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const time = getTimeOnDate(getPickerDate(), settings);

    function saveTime(newTime: Date) {
        setIsPickerOpen(false);
        update.mutate({ hour: newTime.getHours(), minute: newTime.getMinutes() });
    }

    return (
        <>
            <ListGroup
                title={t('reminder.title')}
                footer={t('reminder.footer')}
                notice={<ReminderNotice update={update} />}
            >
                <ListSwitchRow
                    icon={Bell}
                    tint="coral"
                    label={t('reminder.switch')}
                    isOn={settings.isEnabled}
                    onChange={(isEnabled) => update.mutate({ isEnabled })}
                />
                {settings.isEnabled && (
                    <ListRow
                        icon={Clock}
                        tint="gold"
                        label={t('reminder.time')}
                        value={formatTime(time)}
                        hasChevron
                        onPress={() => setIsPickerOpen(true)}
                    />
                )}
            </ListGroup>
            {isPickerOpen && (
                <DateTimePicker
                    mode="time"
                    title={t('reminder.pickerTitle')}
                    value={time}
                    onConfirm={saveTime}
                    onCancel={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}
