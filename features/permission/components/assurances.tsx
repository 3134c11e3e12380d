import Lock from 'lucide-react-native/icons/lock';
import Plane from 'lucide-react-native/icons/plane';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';

const ASSURANCES = [
    { name: 'private', icon: Lock },
    { name: 'noAccount', icon: UserRoundX },
    { name: 'offline', icon: Plane },
] as const;

export function Assurances() {
    const { t } = useTranslation();
    return (
        <View className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
            {ASSURANCES.map(({ name, icon }) => (
                <View key={name} className="flex-row items-center gap-1">
                    <Icon icon={icon} size={14} color="muted" />
                    <Text variant="caption" color="muted">
                        {t(`permission.assurances.${name}`)}
                    </Text>
                </View>
            ))}
        </View>
    );
}
