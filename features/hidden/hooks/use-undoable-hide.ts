import type { HiddenEntry } from '../hidden-entry';
import { useHideMutation, useRestoreMutation } from './use-hidden-entries';

export type UndoableHide = ReturnType<typeof useUndoableHide>;

/** Hides an entry and remembers the outcome, for `HideNotice`, until `dismiss` or the next hide. */
export function useUndoableHide() {
    const hideMutation = useHideMutation();
    const restoreMutation = useRestoreMutation();
    const isHidden = hideMutation.isSuccess && !restoreMutation.isSuccess;

    function dismiss() {
        if (hideMutation.isIdle) return;
        hideMutation.reset();
        restoreMutation.reset();
    }

    return {
        hiddenEntry: isHidden ? hideMutation.variables : null,
        failedEntry: hideMutation.isError ? hideMutation.variables : null,
        hasUndoFailed: restoreMutation.isError,
        hide(entry: HiddenEntry) {
            dismiss();
            hideMutation.mutate(entry);
        },
        undo: (entry: HiddenEntry) => restoreMutation.mutate(entry),
        dismiss,
    };
}
