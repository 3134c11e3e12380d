import Ban from 'lucide-react-native/icons/ban';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { formatPrice } from '@/features/orders';
import type { Pieces, Size } from '@/lib/api/order-types';
import { mergeClasses } from '@/lib/merge-classes';

const APPEARANCES = {
    selected: { icon: CircleCheck, color: 'background', detailColor: 'background' },
    available: { icon: Circle, color: 'foreground', detailColor: 'muted' },
    disabled: { icon: Ban, color: 'muted', detailColor: 'muted' },
} as const;

interface SizeOptionProps {
    pieces: Pieces;
    inches: Size;
    priceCents: number | undefined;
    isSelected: boolean;
    isPrintable: boolean;
    onPress: () => void;
}

export function SizeOption(props: SizeOptionProps) {
    const { pieces, inches, priceCents, isSelected, isPrintable, onPress } = props;
    const { t } = useTranslation();
    const enabledState = isSelected ? 'selected' : 'available';
    const { icon, color, detailColor } = APPEARANCES[isPrintable ? enabledState : 'disabled'];
    return (
        <Pressable
            role="radio"
            aria-checked={isSelected}
            disabled={!isPrintable}
            onPress={onPress}
            className={mergeClasses(
                'min-h-[66px] flex-row items-center gap-3.5 rounded-card px-4 py-2.5 active:opacity-70',
                isSelected ? 'bg-foreground' : 'bg-card'
            )}
        >
            <Icon icon={icon} size={24} color={detailColor} />
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
                <View className="shrink">
                    <Text weight="semibold" color={color}>
                        {t('puzzle.pieces', { pieces })}
                    </Text>
                    <Text variant="caption" color={detailColor}>
                        {isPrintable
                            ? t('puzzle.inches', { ...inches })
                            : t('puzzle.size.resolutionTooLow')}
                    </Text>
                </View>
                {isPrintable && priceCents !== undefined && (
                    <Text weight="semibold" color={color}>
                        {formatPrice(priceCents)}
                    </Text>
                )}
            </View>
        </Pressable>
    );
}
