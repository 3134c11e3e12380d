import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Button } from '@/components/button';
import { EmptyState, EmptyStateIcon, ErrorState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { Screen, ScreenBody } from '@/components/screen';
import { HideNotice, type UndoableHide } from '@/features/hidden';
import { useTheme } from '@/theme/theme-scope';
import type { ViewerTransition } from '../hooks/use-viewer-transition';

interface ViewerMessageProps {
    /** The status of the day's query. On success, the day has no item left. */
    status: 'pending' | 'error' | 'success';
    transition: ViewerTransition;
    hiding: UndoableHide;
    onRetry(): void;
}

/** Takes the place of the pager while there is no item to show. */
export function ViewerMessage({ status, transition, hiding, onRetry }: ViewerMessageProps) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const cause = hiding.hiddenEntry ? 'hidden' : 'removed';
    return (
        <Animated.View style={{ flex: 1, opacity: transition.progress }}>
            <Screen surface="immersive">
                <View className="px-4 py-5">
                    <IconButton icon={X} label={t('common.close')} onPress={transition.close} />
                </View>
                <ScreenBody className="justify-center">
                    {status === 'pending' && (
                        <ActivityIndicator aria-label={t('viewer.loading')} color={colors.muted} />
                    )}
                    {status === 'error' && (
                        <ErrorState
                            title={t('viewer.error.title')}
                            message={t('viewer.error.message')}
                            onRetry={onRetry}
                        />
                    )}
                    {status === 'success' && (
                        <EmptyState
                            illustration={
                                <EmptyStateIcon icon={cause === 'hidden' ? EyeOff : ImageOff} />
                            }
                            title={t('viewer.empty.title')}
                            message={t(`viewer.empty.${cause}`)}
                        >
                            <Button label={t('common.done')} onPress={transition.close} />
                        </EmptyState>
                    )}
                    <HideNotice hiding={hiding} />
                </ScreenBody>
            </Screen>
        </Animated.View>
    );
}
