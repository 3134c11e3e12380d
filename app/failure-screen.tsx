import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorState } from '@/components/empty-state';
import { ScreenBody } from '@/components/screen';

interface FailureScreenProps {
    cause: 'crash' | 'startupError';
    onRetry: () => void;
}

/** Replaces the whole app, so it renders without navigation or the database. */
export function FailureScreen({ cause, onRetry }: FailureScreenProps) {
    const { t } = useTranslation();
    return (
        <View className="flex-1 bg-background">
            <ScreenBody>
                <ErrorState
                    title={t(`common.${cause}.title`)}
                    message={t(`common.${cause}.message`)}
                    onRetry={onRetry}
                />
            </ScreenBody>
        </View>
    );
}

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
    return <FailureScreen cause="crash" onRetry={resetErrorBoundary} />;
}
