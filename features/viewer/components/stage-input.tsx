import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getItemLabel } from '@/features/memories';
import { useStageGesture } from '../hooks/use-stage-gesture';
import type { ViewerTransition } from '../hooks/use-viewer-transition';
import type { Zoom } from '../hooks/use-zoom';
import type { ViewerPage } from '../viewer-pages';

interface StageInputProps {
    page: ViewerPage;
    previousPage: ViewerPage | undefined;
    nextPage: ViewerPage | undefined;
    transition: ViewerTransition;
    zoom: Zoom;
    isChromeVisible: boolean;
    onSelect(page: ViewerPage): void;
    onToggleChrome(): void;
    onPlayLivePhoto(): void;
    children: ReactNode;
}

/**
 * Handles the stage's gestures and offers each as an accessibility action. The whole stage is one
 * accessibility element, so focus stays on it when the page changes.
 */
export function StageInput({
    page,
    previousPage,
    nextPage,
    transition,
    zoom,
    isChromeVisible,
    onSelect,
    onToggleChrome,
    onPlayLivePhoto,
    children,
}: StageInputProps) {
    const { t } = useTranslation();
    const onLongPress = page.item.kind === 'live' ? onPlayLivePhoto : undefined;
    const gesture = useStageGesture({ transition, zoom, onTap: onToggleChrome, onLongPress });

    function selectPage(newPage: ViewerPage) {
        onSelect(newPage);
        AccessibilityInfo.announceForAccessibility(getItemLabel(t, newPage.item, newPage.section));
    }

    const actions = [
        { name: 'next', run: nextPage && (() => selectPage(nextPage)) },
        { name: 'previous', run: previousPage && (() => selectPage(previousPage)) },
        { name: zoom.isZoomed ? 'zoomOut' : 'zoomIn', run: () => zoom.toggle() },
        { name: 'playLivePhoto', run: onLongPress },
        { name: isChromeVisible ? 'hideControls' : 'showControls', run: onToggleChrome },
        { name: 'close', run: transition.close },
    ] as const;

    return (
        <GestureDetector gesture={gesture}>
            <View
                collapsable={false}
                accessible
                role="img"
                aria-label={getItemLabel(t, page.item, page.section)}
                accessibilityActions={actions
                    .filter(({ run }) => run)
                    .map(({ name }) => ({
                        name,
                        label: t(`viewer.actions.${name}`),
                    }))}
                onAccessibilityAction={({ nativeEvent }) =>
                    actions.find(({ name }) => name === nativeEvent.actionName)?.run?.()
                }
                className="absolute inset-0 items-center justify-center"
            >
                {children}
            </View>
        </GestureDetector>
    );
}
