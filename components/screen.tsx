import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { createContext, type ReactNode, useContext } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mergeClasses } from '@/lib/merge-classes';
import { ThemeScope, useTheme } from '@/theme/theme-scope';

/** `grouped` is the grey ground behind cards; `immersive` is black in both color schemes. */
type Surface = 'plain' | 'grouped' | 'immersive';

const SurfaceContext = createContext<Surface>('plain');

export function useSurface(): Surface {
    return useContext(SurfaceContext);
}

/** The root of a screen: background, status bar style and top safe area. */
export function Screen({
    surface = 'plain',
    children,
}: {
    surface?: Surface;
    children: ReactNode;
}) {
    const theme = useTheme();
    const insets = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const scheme = surface === 'immersive' ? 'dark' : theme.scheme;
    return (
        <ThemeScope scheme={scheme} className="flex-1">
            {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
            <View
                className={surface === 'grouped' ? 'flex-1 bg-grouped' : 'flex-1 bg-background'}
                style={{ paddingTop: insets.top }}
            >
                <SurfaceContext value={surface}>{children}</SurfaceContext>
            </View>
        </ThemeScope>
    );
}

/** The padding that keeps the end of a screen's content clear of the home indicator. */
export function useBottomPadding(): number {
    return useSafeAreaInsets().bottom + 16;
}

/** The scrolling content of a screen, inside the gutters and clear of the home indicator. */
export function ScreenBody({ children, className, ...props }: ScrollViewProps) {
    const paddingBottom = useBottomPadding();
    return (
        <ScrollView className="flex-1" contentContainerClassName="grow" tabIndex={0} {...props}>
            <View className={mergeClasses('grow px-4 pt-1', className)} style={{ paddingBottom }}>
                {children}
            </View>
        </ScrollView>
    );
}

/** Actions pinned below the scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }) {
    const paddingBottom = useBottomPadding();
    return (
        <View className="gap-2 px-4 pt-3" style={{ paddingBottom }}>
            {children}
        </View>
    );
}
