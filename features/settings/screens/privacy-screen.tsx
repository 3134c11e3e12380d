import Cloud from 'lucide-react-native/icons/cloud';
import Database from 'lucide-react-native/icons/database';
import Images from 'lucide-react-native/icons/images';
import KeyRound from 'lucide-react-native/icons/key-round';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FeatureRow } from '@/components/feature-row';
import { StackHeader } from '@/components/header';
import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list/list-group';
import { Screen, ScreenBody } from '@/components/screen';
import { Text } from '@/components/text';

const GROUPS = [
    {
        titleKey: 'staysTitle',
        iconColor: 'success',
        topics: [
            { key: 'library', icon: Images },
            { key: 'activity', icon: Database },
        ],
    },
    {
        titleKey: 'leavesTitle',
        iconColor: 'accent',
        topics: [
            { key: 'puzzle', icon: Puzzle },
            { key: 'garden', icon: Sprout },
            { key: 'share', icon: Share },
        ],
    },
    {
        titleKey: 'detailsTitle',
        iconColor: 'muted',
        topics: [
            { key: 'deviceId', icon: KeyRound },
            { key: 'ads', icon: Megaphone },
            { key: 'cloud', icon: Cloud },
        ],
    },
] as const;

export function PrivacyScreen() {
    const { t } = useTranslation();
    return (
        <Screen surface="grouped">
            <StackHeader title={t('settings.privacy.title')} />
            <ScreenBody className="gap-5">
                <View className="items-center gap-2 px-3 py-2">
                    <Icon icon={ShieldCheck} size={52} color="success" />
                    <Text role="heading" variant="section" className="text-center">
                        {t('settings.privacy.headline')}
                    </Text>
                    <Text variant="secondary" color="muted" className="text-center">
                        {t('settings.privacy.summary')}
                    </Text>
                </View>
                {GROUPS.map(({ titleKey, iconColor, topics }) => (
                    <ListGroup key={titleKey} title={t(`settings.privacy.${titleKey}`)}>
                        <View className="gap-4 p-4">
                            {topics.map(({ key, icon }) => (
                                <FeatureRow
                                    key={key}
                                    icon={icon}
                                    iconColor={iconColor}
                                    title={t(`settings.privacy.${key}.title`)}
                                    message={t(`settings.privacy.${key}.message`)}
                                />
                            ))}
                        </View>
                    </ListGroup>
                ))}
            </ScreenBody>
        </Screen>
    );
}
