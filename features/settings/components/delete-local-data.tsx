import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/button';
import { FeatureRow } from '@/components/feature-row';
import { ListGroup } from '@/components/list/list-group';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { useBlurEffect } from '@/lib/hooks/use-blur-effect';
import { useDeleteLocalData } from '../hooks/use-delete-local-data';

const EFFECTS = [
    { key: 'deleted', icon: Trash, iconColor: 'destructive' },
    { key: 'hidden', icon: Eye, iconColor: 'accent' },
    { key: 'kept', icon: ShieldCheck, iconColor: 'success' },
] as const;

/** The "Delete local data" row and its confirmation. */
export function DeleteLocalData() {
    const { t } = useTranslation();
    const deletion = useDeleteLocalData();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const successMessage = deletion.isSuccess ? t('settings.delete.done') : undefined;
    useAnnouncement(successMessage);
    useBlurEffect(deletion.reset);

    function openSheet() {
        deletion.reset();
        setIsSheetOpen(true);
    }
    const closeSheet = () => setIsSheetOpen(false);

    return (
        <>
            {successMessage && <Notice icon={CircleCheck} message={successMessage} />}
            <ListGroup>
                <Pressable
                    role="button"
                    onPress={openSheet}
                    className="min-h-[53px] justify-center px-4 py-2 active:bg-border"
                >
                    <Text color="destructive" className="text-center">
                        {t('settings.delete.action')}
                    </Text>
                </Pressable>
            </ListGroup>
            <Sheet isOpen={isSheetOpen} title={t('settings.delete.title')} onClose={closeSheet}>
                <View className="gap-4 px-1 pb-3">
                    {EFFECTS.map(({ key, ...iconProps }) => (
                        <FeatureRow
                            key={key}
                            {...iconProps}
                            title={t(`settings.delete.${key}.title`)}
                            message={t(`settings.delete.${key}.message`)}
                        />
                    ))}
                </View>
                {deletion.isError && (
                    <Notice isError icon={CircleAlert} message={t('settings.delete.failed')} />
                )}
                <Button
                    variant="destructive"
                    label={t('settings.delete.confirm')}
                    isLoading={deletion.isPending}
                    onPress={() => deletion.mutate(undefined, { onSuccess: closeSheet })}
                />
                <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
            </Sheet>
        </>
    );
}
