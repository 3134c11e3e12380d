import {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
    BottomSheetModal,
    BottomSheetModalProvider,
    BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, useContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '@/lib/hooks/use-android-back';
import { radii } from '@/theme/metrics';
import { ThemeScope, useTheme } from '@/theme/theme-scope';
import { IconButton } from './icon-button';
import { useBottomPadding } from './screen';
import { Text } from './text';

const SheetCountContext = createContext<(update: (count: number) => number) => void>(() => {});

/**
 * Renders the sheets of one stack screen and hides that screen from screen readers while one is
 * open. Each stack screen has its own host, because iOS presents modal screens above the root view.
 */
export function SheetHost({ children }: { children: ReactNode }) {
    const [sheetCount, setSheetCount] = useState(0);
    return (
        <SheetCountContext value={setSheetCount}>
            <BottomSheetModalProvider>
                <View className="flex-1" collapsable={false} aria-hidden={sheetCount > 0}>
                    {children}
                </View>
            </BottomSheetModalProvider>
        </SheetCountContext>
    );
}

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
    return <View style={[style, { borderRadius: radii.card, pointerEvents: 'none' }]} />;
}

interface SheetProps {
    isOpen: boolean;
    title: string;
    onClose: () => void;
    children: ReactNode;
}

/** A content-sized bottom sheet. `onClose` must set `isOpen` to false. */
export function Sheet({ isOpen, title, onClose, children }: SheetProps) {
    const { t } = useTranslation();
    const { scheme, colors } = useTheme();
    const insets = useSafeAreaInsets();
    const paddingBottom = useBottomPadding();
    const setSheetCount = useContext(SheetCountContext);
    const modalRef = useRef<BottomSheetModal>(null);
    useAndroidBack(isOpen, onClose);

    useEffect(() => {
        if (!isOpen) return;
        const modal = modalRef.current;
        modal?.present();
        setSheetCount((count) => count + 1);
        return () => {
            modal?.dismiss();
            setSheetCount((count) => count - 1);
        };
    }, [isOpen, setSheetCount]);

    return (
        <BottomSheetModal
            ref={modalRef}
            onDismiss={() => isOpen && onClose()}
            topInset={insets.top + 16}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            handleComponent={null}
            backdropComponent={Backdrop}
            backgroundComponent={Background}
            backgroundStyle={{ backgroundColor: colors.card }}
        >
            <BottomSheetScrollView>
                <ThemeScope
                    scheme={scheme}
                    role="dialog"
                    aria-label={title}
                    onAccessibilityEscape={onClose}
                >
                    <View className="gap-3 px-4 pt-2" style={{ paddingBottom }}>
                        <View className="h-1 w-9 self-center rounded-full bg-border" />
                        <View className="-mt-2 flex-row items-center gap-3 pl-1">
                            <Text role="heading" variant="section" className="flex-1">
                                {title}
                            </Text>
                            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
                        </View>
                        {children}
                    </View>
                </ThemeScope>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}
