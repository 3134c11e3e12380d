import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Screen, ScreenBody, ScreenFooter } from '@/components/screen';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { useServices } from '@/lib/services/services-context';
import { Assurances } from '../components/assurances';
import { PhotoFan } from '../components/photo-fan';
import { usePhotoAccess } from '../hooks/use-photo-access';
import { useRequestAccess } from '../hooks/use-request-access';

/** Asks for access. After a denial or a revocation, only the system settings can grant it. */
export function PermissionScreen() {
    const { t } = useTranslation();
    const { openSystemSettings } = useServices();
    const isDenied = usePhotoAccess() === 'denied';
    const requestAccess = useRequestAccess();
    const openSettings = useMutation({ mutationFn: () => openSystemSettings() });
    const action = isDenied ? openSettings : requestAccess;
    const variant = isDenied ? 'denied' : 'intro';
    useAnnouncement(isDenied ? t('permission.denied.title') : undefined);

    return (
        <Screen surface="immersive">
            <ScreenBody className="items-center justify-center pt-4">
                <PhotoFan isLocked={isDenied} />
                <Text role="heading" variant="title" className="mt-5 max-w-80 text-center">
                    {t(`permission.${variant}.title`)}
                </Text>
                <Text color="muted" className="mt-3 mb-6 px-2 text-center">
                    {t(`permission.${variant}.message`)}
                </Text>
                <Assurances />
            </ScreenBody>
            <ScreenFooter>
                {action.isError && (
                    <Notice icon={CircleAlert} isError message={t(`permission.${variant}.error`)} />
                )}
                <Button
                    label={t(isDenied ? 'common.openSettings' : 'permission.allowAccess')}
                    isLoading={action.isPending}
                    onPress={() => action.mutate()}
                />
            </ScreenFooter>
        </Screen>
    );
}
