import { FlashList } from '@shopify/flash-list';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, EmptyStateIcon, ErrorState } from '@/components/empty-state';
import { StackHeader } from '@/components/header';
import { Screen, ScreenFooter, useBottomPadding } from '@/components/screen';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { DateRangeForm } from '../components/date-range-form';
import { HiddenEntryRow } from '../components/hidden-entry-row';
import { WriteFailureNotice } from '../components/write-failure-notice';
import { formatEntryDates } from '../format-entry-dates';
import { createHiddenFilter } from '../hidden-entry';
import { useHiddenAssetSync } from '../hooks/use-hidden-asset';
import { useHiddenEntries, useRestoreMutation } from '../hooks/use-hidden-entries';

function ListPlaceholder({ query }: { query: ReturnType<typeof useHiddenEntries> }) {
    const { t } = useTranslation();
    if (query.isPending) {
        return (
            <Skeleton
                role="progressbar"
                aria-label={t('hidden.list.loading')}
                className="mt-6 h-20"
            />
        );
    }
    if (query.isError) {
        return (
            <ErrorState
                title={t('hidden.error.title')}
                message={t('hidden.error.message')}
                onRetry={query.refetch}
            />
        );
    }
    return (
        <EmptyState
            illustration={<EmptyStateIcon icon={EyeOff} />}
            title={t('hidden.empty.title')}
            message={t('hidden.empty.message')}
        />
    );
}

export function HiddenMemoriesScreen() {
    const { t } = useTranslation();
    const paddingBottom = useBottomPadding();
    const query = useHiddenEntries();
    useHiddenAssetSync();
    const { mutate: restore, isError, isSuccess, variables } = useRestoreMutation();
    useAnnouncement(
        isSuccess ? t('hidden.list.restored', { dates: formatEntryDates(t, variables) }) : undefined
    );
    const entries = query.isSuccess ? query.data : [];
    const isHiddenByRange = createHiddenFilter(entries.filter(({ assetId }) => assetId === null));

    return (
        <Screen surface="grouped">
            <StackHeader title={t('hidden.title')} />
            <FlashList
                data={entries}
                keyExtractor={({ assetId, startDate, endDate }) => assetId ?? startDate + endDate}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 8, paddingBottom }}
                ListHeaderComponent={
                    <View className="gap-6 pb-1.5">
                        <DateRangeForm />
                        {entries.length > 0 && (
                            <Text
                                role="heading"
                                variant="caption"
                                weight="semibold"
                                color="muted"
                                className="px-3.5"
                            >
                                {t('hidden.list.title')}
                            </Text>
                        )}
                    </View>
                }
                ListEmptyComponent={<ListPlaceholder query={query} />}
                renderItem={({ item: entry }) => (
                    <HiddenEntryRow
                        entry={entry}
                        isInsideRange={
                            entry.assetId !== null &&
                            isHiddenByRange({
                                assetId: entry.assetId,
                                captureDate: entry.startDate,
                            })
                        }
                        onRestore={() => restore(entry)}
                    />
                )}
            />
            {isError && (
                <ScreenFooter>
                    <WriteFailureNotice operation="restore" onRetry={() => restore(variables)} />
                </ScreenFooter>
            )}
        </Screen>
    );
}
