import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Photo } from '@/components/photo';

const BLUR_RADIUS = 32;

/** Starts blurred, and each tap toggles the blur. */
export function BlurredThumbnail({ uri }: { uri: string }) {
    const { t } = useTranslation();
    const [isRevealed, setIsRevealed] = useState(false);
    return (
        <Pressable
            role="button"
            aria-label={t(isRevealed ? 'hidden.list.blur' : 'hidden.list.reveal')}
            onPress={() => setIsRevealed(!isRevealed)}
            className="items-center justify-center active:opacity-70"
        >
            <Photo
                uri={uri}
                blurRadius={isRevealed ? 0 : BLUR_RADIUS}
                className="h-14 w-14 rounded-thumbnail"
            />
            {!isRevealed && (
                <View className="absolute rounded-full bg-card p-1.5">
                    <Icon icon={Eye} size={16} />
                </View>
            )}
        </Pressable>
    );
}
