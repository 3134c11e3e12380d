import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';

interface WriteFailureNoticeProps {
    operation: 'hide' | 'restore';
    onRetry(): void;
}

export function WriteFailureNotice({ operation, onRetry }: WriteFailureNoticeProps) {
    const { t } = useTranslation();
    return (
        <Notice
            isError
            icon={CircleAlert}
            message={t(`hidden.notice.${operation}Failed`)}
            action={{ label: t('common.retry'), onPress: onRetry }}
        />
    );
}
