import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Puzzle from 'lucide-react-native/icons/puzzle';
import { useTranslation } from 'react-i18next';
import { SheetAction } from '@/components/sheet-action';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { useServices } from '@/lib/services/services-context';
import { useOrderingAvailability } from '../hooks/use-ordering-availability';
import { pricesQuery } from '../hooks/use-prices';

interface PuzzleMenuEntryProps {
    assetId: string;
    /** Called just before the ordering screens open. */
    onNavigate: () => void;
}

/** Starts an order. Pressing it is the app's first contact with the order service. */
export function PuzzleMenuEntry({ assetId, onNavigate }: PuzzleMenuEntryProps) {
    const { t } = useTranslation();
    const { orderService } = useServices();
    const queryClient = useQueryClient();
    const navigation = useNavigation();
    const { isRegionSupported, isOnline } = useOrderingAvailability();
    const serviceCheck = useMutation({
        mutationFn: () => queryClient.fetchQuery({ ...pricesQuery(orderService), staleTime: 0 }),
    });
    const { isError, isPending } = serviceCheck;
    const label = t(isError ? 'puzzle.failures.serviceUnavailable.title' : 'puzzle.entry.label');
    useAnnouncement(isError ? label : undefined);

    function openSizeScreen() {
        onNavigate();
        navigation.navigate('Puzzle', { screen: 'PuzzleSize', params: { assetId } });
    }

    if (!isRegionSupported || !isOnline) return null;
    return (
        <SheetAction
            icon={isError ? CircleAlert : Puzzle}
            label={label}
            description={t(isError ? 'puzzle.entry.retry' : 'puzzle.entry.description')}
            isLoading={isPending}
            onPress={() => serviceCheck.mutate(undefined, { onSuccess: openSizeScreen })}
        />
    );
}
