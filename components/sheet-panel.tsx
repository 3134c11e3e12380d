import BottomSheet, {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
    BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { type ColorScheme, palettes } from '@/theme/colors';
import { radii } from '@/theme/metrics';
import { ThemeScope } from '@/theme/theme-scope';
import { IconButton } from './icon-button';
import { useBottomPadding } from './screen';
import { Text } from './text';

export const SHEET_DURATION_MS = 280;
const SHEET_TIMING = { duration: SHEET_DURATION_MS, easing: Easing.out(Easing.cubic) };

function Backdrop(props: BottomSheetBackdropProps) {
    const { t } = useTranslation();
    return (
        <BottomSheetBackdrop
            {...props}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            accessibilityLabel={t('common.dismiss')}
            accessibilityHint=""
        />
    );
}

// The default background announces itself as an adjustable control.
function Background({ style }: BottomSheetBackgroundProps) {
    return <View style={[style, styles.background]} />;
}

export interface SheetPanelProps {
    isOpen: boolean;
    title: string;
    scheme: ColorScheme;
    onClose: () => void;
    children: ReactNode;
}

/** Slides in on mount and slides out when `isOpen` becomes false. It does not open again. */
export function SheetPanel({ isOpen, title, scheme, onClose, children }: SheetPanelProps) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const paddingBottom = useBottomPadding();
    const sheetRef = useRef<BottomSheet>(null);
    useAnnouncement(title);

    useEffect(() => {
        if (!isOpen) sheetRef.current?.close();
    }, [isOpen]);

    return (
        <ThemeScope
            scheme={scheme}
            aria-hidden={!isOpen}
            // A flattened view has no native counterpart to receive VoiceOver's escape gesture.
            collapsable={false}
            onAccessibilityEscape={onClose}
            style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? 'auto' : 'none' }]}
        >
            <BottomSheet
                ref={sheetRef}
                onClose={isOpen ? onClose : undefined}
                enablePanDownToClose
                animationConfigs={SHEET_TIMING}
                topInset={insets.top + 16}
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                handleComponent={null}
                backdropComponent={Backdrop}
                backgroundComponent={Background}
                backgroundStyle={{ backgroundColor: palettes[scheme].card }}
            >
                <BottomSheetScrollView>
                    <View
                        role="dialog"
                        aria-label={title}
                        className="gap-3 px-4 pt-2"
                        style={{ paddingBottom }}
                    >
                        <View className="h-1 w-9 self-center rounded-full bg-border" />
                        <View className="-mt-2 flex-row items-center gap-3 pl-1">
                            <Text role="heading" variant="section" className="flex-1">
                                {title}
                            </Text>
                            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
                        </View>
                        {children}
                    </View>
                </BottomSheetScrollView>
            </BottomSheet>
        </ThemeScope>
    );
}

const styles = StyleSheet.create({
    background: {
        borderTopLeftRadius: radii.card,
        borderTopRightRadius: radii.card,
        pointerEvents: 'none',
    },
});
