import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { ScreenBody, ScreenFooter } from '@/components/screen';
import type { Pieces } from '@/lib/api/order-types';
import type { PuzzleRoutes } from '@/lib/navigation/puzzle-routes';
import { useServices } from '@/lib/services/services-context';
import { PhotoTooSmall } from '../components/photo-too-small';
import { PuzzlePreview } from '../components/puzzle-preview';
import { PuzzleStep } from '../components/puzzle-step';
import { ServiceNotice } from '../components/service-notice';
import { SizeOption } from '../components/size-option';
import { getLargestCrop } from '../crop-geometry';
import { usePrices } from '../hooks/use-prices';
import {
    getDefaultOrientation,
    getPrintablePieces,
    getPrintSpec,
    PIECE_COUNTS,
} from '../print-specs';
import type { PuzzlePhoto } from '../puzzle-photo';

/** The second row, which is visible without scrolling on the smallest phone. */
const DEFAULT_PIECES: Pieces = 252;

function SizeChoice({ photo, onNext }: { photo: PuzzlePhoto; onNext: (pieces: Pieces) => void }) {
    const { t } = useTranslation();
    const { playHaptic } = useServices();
    const { data: prices } = usePrices();
    const [chosenPieces, setChosenPieces] = useState(DEFAULT_PIECES);
    const { assetId, size: photoSize } = photo;
    const printablePieces = getPrintablePieces(photoSize);
    const pieces =
        printablePieces.find((count) => count === chosenPieces) ?? printablePieces.at(-1);
    if (!pieces) return <PhotoTooSmall photo={photo} />;

    const orientation = getDefaultOrientation(photoSize);
    const crop = getLargestCrop({ photoSize, inches: getPrintSpec(pieces, orientation).inches });

    function choosePieces(count: Pieces) {
        playHaptic('selection');
        setChosenPieces(count);
    }

    return (
        <>
            <ScreenBody className="gap-5">
                <PuzzlePreview
                    uri={photo.uri}
                    design={{ assetId, photoSize, pieces, orientation, crop }}
                />
                <View role="radiogroup" aria-label={t('puzzle.size.title')} className="gap-2">
                    {PIECE_COUNTS.map((count) => (
                        <SizeOption
                            key={count}
                            pieces={count}
                            inches={getPrintSpec(count, orientation).inches}
                            priceCents={prices?.get(count)}
                            isSelected={count === pieces}
                            isPrintable={printablePieces.includes(count)}
                            onPress={() => choosePieces(count)}
                        />
                    ))}
                </View>
            </ScreenBody>
            <ScreenFooter>
                <ServiceNotice />
                <Button label={t('puzzle.next')} onPress={() => onNext(pieces)} />
            </ScreenFooter>
        </>
    );
}

export function SizeScreen({
    route,
    navigation,
}: NativeStackScreenProps<PuzzleRoutes, 'PuzzleSize'>) {
    const { assetId } = route.params;
    return (
        <PuzzleStep step="size" assetId={assetId}>
            {(photo) => (
                <SizeChoice
                    photo={photo}
                    onNext={(pieces) => navigation.navigate('PuzzleFraming', { assetId, pieces })}
                />
            )}
        </PuzzleStep>
    );
}
