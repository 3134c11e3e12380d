import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '@/components/sheet';
import { type HiddenEntry, HideMenuEntries } from '@/features/hidden';
import { PuzzleMenuEntry } from '@/features/puzzle';
import type { ViewerPage } from '../viewer-pages';

interface ViewerMenuProps {
    page: ViewerPage;
    isOpen: boolean;
    onClose(): void;
    onHide(entry: HiddenEntry): void;
}

export function ViewerMenu({ page: { item, section }, isOpen, onClose, onHide }: ViewerMenuProps) {
    const { t } = useTranslation();
    return (
        <Sheet isOpen={isOpen} title={t(`viewer.menuTitle.${item.kind}`)} onClose={onClose}>
            <View className="gap-2">
                {item.kind !== 'video' && (
                    <PuzzleMenuEntry assetId={item.assetId} onNavigate={onClose} />
                )}
                <HideMenuEntries
                    item={item}
                    dayItems={section.items}
                    onHide={(entry) => {
                        onClose();
                        onHide(entry);
                    }}
                />
            </View>
        </Sheet>
    );
}
