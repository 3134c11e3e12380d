import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { PuzzleIllustration } from './puzzle-illustration';

/** `isServerListEmpty` is true once a refresh has found no order either. */
export function NoOrders({ isServerListEmpty }: { isServerListEmpty: boolean }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const hint = t(isServerListEmpty ? 'orders.empty.noneFound' : 'orders.empty.restoreHint');
    useAnnouncement(isServerListEmpty ? hint : undefined);
    return (
        <EmptyState
            illustration={<PuzzleIllustration />}
            title={t('orders.empty.title')}
            message={t('orders.empty.message')}
        >
            <Button
                label={t('orders.empty.action')}
                onPress={() => navigation.navigate('Main', { screen: 'Today' })}
            />
            <Text variant="caption" color="muted" className="mt-2 text-center">
                {hint}
            </Text>
        </EmptyState>
    );
}
