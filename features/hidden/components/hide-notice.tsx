import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import type { HiddenEntry } from '../hidden-entry';
import type { UndoableHide } from '../hooks/use-undoable-hide';
import { WriteFailureNotice } from './write-failure-notice';

function UndoNotice({ entry, onUndo }: { entry: HiddenEntry; onUndo(): void }) {
    const { t } = useTranslation();
    const message = t(`hidden.notice.${entry.assetId === null ? 'day' : 'item'}Hidden`);
    useAnnouncement(message);
    return (
        <Notice
            icon={EyeOff}
            message={message}
            action={{ label: t('hidden.notice.undo'), onPress: onUndo }}
        />
    );
}

/** The outcome of the last hide. It has no timeout, so a screen reader can always reach Undo. */
export function HideNotice({ hiding }: { hiding: UndoableHide }) {
    const { hiddenEntry, failedEntry, hasUndoFailed, hide, undo } = hiding;
    if (failedEntry) {
        return <WriteFailureNotice operation="hide" onRetry={() => hide(failedEntry)} />;
    }
    if (!hiddenEntry) return null;
    return hasUndoFailed ? (
        <WriteFailureNotice operation="restore" onRetry={() => undo(hiddenEntry)} />
    ) : (
        <UndoNotice entry={hiddenEntry} onUndo={() => undo(hiddenEntry)} />
    );
}
