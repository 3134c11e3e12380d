import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { useTheme } from '@/theme/theme-scope';

interface OptionProps {
    text: string | number;
    label: string;
    isSelected: boolean;
    isDisabled?: boolean;
    onPress: () => void;
}

/** One selectable day, hour, minute or half of the day. */
export function Option({ text, label, isSelected, isDisabled = false, onPress }: OptionProps) {
    const { colors } = useTheme();
    return (
        <Pressable
            role="button"
            aria-label={label}
            accessibilityState={{ selected: isSelected }}
            disabled={isDisabled}
            onPress={onPress}
        >
            {({ pressed }) => (
                <View
                    style={[
                        styles.option,
                        pressed && { backgroundColor: colors.control },
                        isSelected && { backgroundColor: colors.foreground },
                        isDisabled && styles.disabled,
                    ]}
                >
                    <Text
                        weight={isSelected ? 'semibold' : undefined}
                        color={isSelected ? 'background' : 'foreground'}
                    >
                        {text}
                    </Text>
                </View>
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    option: { minHeight: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 14 },
    disabled: { opacity: 0.3 },
});
