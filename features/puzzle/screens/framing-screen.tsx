import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { ScreenFooter } from '@/components/screen';
import { Text } from '@/components/text';
import type { Pieces } from '@/lib/api/order-types';
import type { PuzzleDesign, PuzzleRoutes } from '@/lib/navigation/puzzle-routes';
import { CropEditor } from '../components/crop-editor';
import { PuzzleStep } from '../components/puzzle-step';
import { SharpnessStatus } from '../components/sharpness-status';
import { useFraming } from '../hooks/use-framing';
import type { PuzzlePhoto } from '../puzzle-photo';

/** This screen does not scroll, so the hint stays on one line and leaves room for the controls. */
const HINT_MAX_FONT_SCALE = 1.4;

interface FramingEditorProps {
    photo: PuzzlePhoto;
    pieces: Pieces;
    onNext: (design: PuzzleDesign) => void;
}

function FramingEditor({ photo, pieces, onNext }: FramingEditorProps) {
    const { t } = useTranslation();
    const { assetId, size: photoSize } = photo;
    const framing = useFraming(photoSize, pieces);
    const { orientation, crop } = framing;
    return (
        <>
            <Text
                aria-hidden
                variant="caption"
                color="muted"
                maxFontSizeMultiplier={HINT_MAX_FONT_SCALE}
                className="px-4 text-center"
            >
                {t('puzzle.framing.hint')}
            </Text>
            <CropEditor photo={photo} framing={framing} />
            <ScreenFooter>
                <View className="flex-row items-center gap-3">
                    <IconButton
                        icon={Minus}
                        label={t('puzzle.framing.shrink')}
                        onPress={framing.shrink}
                    />
                    <SharpnessStatus framing={framing} />
                    <IconButton
                        icon={Plus}
                        label={t('puzzle.framing.enlarge')}
                        onPress={framing.enlarge}
                    />
                </View>
                <View className="flex-row gap-2.5">
                    <Button
                        variant="secondary"
                        icon={RotateCwSquare}
                        label={t('puzzle.framing.rotate')}
                        accessibilityHint={t('puzzle.framing.rotateHint')}
                        onPress={framing.rotate}
                    />
                    <Button
                        className="flex-1 px-2"
                        label={t('puzzle.next')}
                        disabled={!framing.isSharp}
                        onPress={() => onNext({ assetId, photoSize, pieces, orientation, crop })}
                    />
                </View>
            </ScreenFooter>
        </>
    );
}

export function FramingScreen({
    route,
    navigation,
}: NativeStackScreenProps<PuzzleRoutes, 'PuzzleFraming'>) {
    const { assetId, pieces } = route.params;
    return (
        <PuzzleStep step="framing" assetId={assetId}>
            {(photo) => (
                <FramingEditor
                    // An edit that changes the photo's size invalidates the crop.
                    key={`${photo.size.w}x${photo.size.h}`}
                    photo={photo}
                    pieces={pieces}
                    onNext={(design) => navigation.navigate('PuzzleReview', { design })}
                />
            )}
        </PuzzleStep>
    );
}
