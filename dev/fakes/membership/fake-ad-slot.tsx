import Coffee from 'lucide-react-native/icons/coffee';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import type { AdSlotProps } from '@/lib/services/membership-services';

export function FakeAdSlot({ Frame }: AdSlotProps) {
    return (
        <Frame>
            <View style={styles.row}>
                <View aria-hidden style={styles.artwork}>
                    <Coffee size={34} color="#FFE9CF" />
                </View>
                <View style={styles.text}>
                    <Text weight="semibold">Slow Morning Coffee</Text>
                    <Text variant="secondary" color="muted">
                        Small-batch beans, at your door the week they’re roasted.
                    </Text>
                </View>
            </View>
        </Frame>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
    artwork: {
        width: 72,
        height: 72,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 14,
        backgroundColor: '#7A4A2B',
    },
    text: { flex: 1 },
});
