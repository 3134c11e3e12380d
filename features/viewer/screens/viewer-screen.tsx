import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useUndoableHide } from '@/features/hidden';
import type { RootRoutes } from '@/lib/navigation/routes';
import { ThemeScope } from '@/theme/theme-scope';
import { ViewerContent } from '../components/viewer-content';
import { ViewerMessage } from '../components/viewer-message';
import { useViewerPages } from '../hooks/use-viewer-pages';
import { useViewerTransition } from '../hooks/use-viewer-transition';
import { useWindowRect } from '../hooks/use-window-rect';

export function ViewerScreen({ route: { params } }: NativeStackScreenProps<RootRoutes, 'Viewer'>) {
    const { pages, index, page, selectPage, status, refetch } = useViewerPages(
        params.date,
        params.assetId
    );
    const { ref, onLayout, rect } = useWindowRect();
    const transition = useViewerTransition(rect);
    const hiding = useUndoableHide();
    const isFocused = useIsFocused();

    return (
        <ThemeScope
            scheme="dark"
            className="flex-1"
            // A flattened view has no native counterpart to receive VoiceOver's escape gesture.
            collapsable={false}
            onAccessibilityEscape={transition.close}
        >
            {isFocused && <StatusBar style="light" />}
            <View ref={ref} onLayout={onLayout} className="flex-1 overflow-hidden">
                <Animated.View
                    style={[StyleSheet.absoluteFill, { opacity: transition.backdropOpacity }]}
                >
                    <View className="flex-1 bg-background" />
                </Animated.View>
                {page ? (
                    <ViewerContent
                        params={params}
                        pages={pages}
                        page={page}
                        index={index}
                        transition={transition}
                        hiding={hiding}
                        onSelect={(newPage) => {
                            selectPage(newPage);
                            hiding.dismiss();
                        }}
                    />
                ) : (
                    <ViewerMessage
                        status={status}
                        transition={transition}
                        hiding={hiding}
                        onRetry={refetch}
                    />
                )}
            </View>
        </ThemeScope>
    );
}
