import {
    createContext,
    type Dispatch,
    type ReactNode,
    type SetStateAction,
    useContext,
    useEffect,
    useState,
} from 'react';
import { View } from 'react-native';
import { useAndroidBack } from '@/lib/hooks/use-android-back';
import { useTheme } from '@/theme/theme-scope';
import { SHEET_DURATION_MS, SheetPanel, type SheetPanelProps } from './sheet-panel';

/** `openCount` differs for each opening, so that each one gets a new panel. */
type HostedSheet = SheetPanelProps & { openCount: number };

const SheetHostContext = createContext<Dispatch<SetStateAction<HostedSheet | null>>>(() => {});

/**
 * Renders one sheet at a time above a stack screen, and meanwhile hides that screen from screen
 * readers. Each stack screen has its own host, because iOS presents modal screens above the root.
 */
export function SheetHost({ children }: { children: ReactNode }) {
    const [sheet, setSheet] = useState<HostedSheet | null>(null);
    const isClosing = sheet?.isOpen === false;

    // A closing sheet keeps its last content, also when its owner has unmounted.
    useEffect(() => {
        if (!isClosing) return;
        const timer = setTimeout(() => setSheet(null), SHEET_DURATION_MS);
        return () => clearTimeout(timer);
    }, [isClosing]);

    return (
        <SheetHostContext value={setSheet}>
            <View className="flex-1" collapsable={false} aria-hidden={sheet?.isOpen === true}>
                {children}
            </View>
            {sheet && <SheetPanel key={sheet.openCount} {...sheet} />}
        </SheetHostContext>
    );
}

/** A content-sized bottom sheet. `onClose` must set `isOpen` to false or unmount the sheet. */
export function Sheet({ isOpen, title, onClose, children }: Omit<SheetPanelProps, 'scheme'>) {
    const { scheme } = useTheme();
    const setSheet = useContext(SheetHostContext);
    useAndroidBack(isOpen, onClose);

    useEffect(() => {
        if (!isOpen) return;
        setSheet((previous) => {
            const openCount = (previous?.openCount ?? 0) + (previous?.isOpen ? 0 : 1);
            return { isOpen, title, onClose, children, scheme, openCount };
        });
    }, [isOpen, title, onClose, children, scheme, setSheet]);

    useEffect(() => {
        if (!isOpen) return;
        return () => setSheet((previous) => previous && { ...previous, isOpen: false });
    }, [isOpen, setSheet]);

    return null;
}
