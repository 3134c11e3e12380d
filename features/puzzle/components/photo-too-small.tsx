import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Photo } from '@/components/photo';
import { ScreenBody } from '@/components/screen';
import { getDefaultOrientation, getPrintSpec } from '../print-specs';
import type { PuzzlePhoto } from '../puzzle-photo';

export function PhotoTooSmall({ photo }: { photo: PuzzlePhoto }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { minPx } = getPrintSpec(110, getDefaultOrientation(photo.size));
    return (
        <ScreenBody>
            <EmptyState
                illustration={<Photo uri={photo.uri} className="h-36 w-36 rounded-collage" />}
                title={t('puzzle.size.tooSmall.title')}
                message={t('puzzle.size.tooSmall.message', {
                    actual: t('puzzle.pixels', { ...photo.size }),
                    required: t('puzzle.pixels', { ...minPx }),
                })}
            >
                <Button
                    label={t('puzzle.size.tooSmall.action')}
                    onPress={() => navigation.goBack()}
                />
            </EmptyState>
        </ScreenBody>
    );
}
