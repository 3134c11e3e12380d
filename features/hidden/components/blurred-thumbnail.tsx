import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Photo } from '@/components/photo';

const BLUR_RADIUS = 24;

/** Starts blurred, and each tap toggles the blur. */
export function BlurredThumbnail({ uri }: { uri: string }) {
    const { t } = useTranslation();
    const [isRevealed, setIsRevealed] = useState(false);
    return (
        <Pressable
            role="button"
            aria-label={t(isRevealed ? 'hidden.list.blur' : 'hidden.list.reveal')}
            onPress={() => setIsRevealed(!isRevealed)}
            className="active:opacity-70"
        >
            <Photo
                uri={uri}
                blurRadius={isRevealed ? 0 : BLUR_RADIUS}
                className="h-14 w-14 rounded-thumbnail"
            />
        </Pressable>
    );
}
