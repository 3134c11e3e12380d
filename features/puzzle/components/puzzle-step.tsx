import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState, EmptyStateIcon, ErrorState } from '@/components/empty-state';
import { StackHeader } from '@/components/header';
import { Screen, ScreenBody } from '@/components/screen';
import { Skeleton } from '@/components/skeleton';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { usePuzzlePhoto } from '../hooks/use-puzzle-photo';
import type { PuzzlePhoto } from '../puzzle-photo';
import { usePreviewHeight } from './puzzle-preview';

const STEPS = ['size', 'framing', 'review'] as const;

function MissingPhoto() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const title = t('puzzle.failures.photoMissing.title');
    useAnnouncement(title);
    return (
        <EmptyState
            illustration={<EmptyStateIcon icon={ImageOff} />}
            title={title}
            message={t('puzzle.failures.photoMissing.message')}
        >
            <Button label={t('common.close')} onPress={() => navigation.getParent()?.goBack()} />
        </EmptyState>
    );
}

function LoadingPhoto() {
    const { t } = useTranslation();
    const height = usePreviewHeight();
    return (
        <View accessible role="progressbar" aria-label={t('puzzle.loading')} className="gap-5">
            <Skeleton className="mx-4" style={{ height }} />
            <Skeleton className="h-52" />
        </View>
    );
}

interface PuzzleStepProps {
    step: (typeof STEPS)[number];
    assetId: string;
    children: (photo: PuzzlePhoto) => ReactNode;
}

/** The frame of each step: its header, and the states in which there is no photo to show. */
export function PuzzleStep({ step, assetId, children }: PuzzleStepProps) {
    const { t } = useTranslation();
    const { data: photo, isError, refetch } = usePuzzlePhoto(assetId);
    return (
        <Screen surface={step === 'framing' ? 'immersive' : 'grouped'}>
            <StackHeader
                title={t(`puzzle.${step}.title`)}
                detail={t('puzzle.step', { step: STEPS.indexOf(step) + 1, total: STEPS.length })}
            />
            {photo ? (
                children(photo)
            ) : (
                <ScreenBody>
                    {photo === null && <MissingPhoto />}
                    {photo === undefined && !isError && <LoadingPhoto />}
                    {photo === undefined && isError && (
                        <ErrorState
                            title={t('puzzle.loadFailed.title')}
                            message={t('puzzle.loadFailed.message')}
                            onRetry={refetch}
                        />
                    )}
                </ScreenBody>
            )}
        </Screen>
    );
}
