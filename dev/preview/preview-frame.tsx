import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { scenarios } from '@/dev/scenarios';
import { palettes } from '@/theme/colors';
import { selectScenario } from './scenario-selection';

const MIN_FRAMED_WIDTH = 760;

/** On a wide window, shows the app at phone size beside the scenario links. */
export function PreviewFrame({ children }: { children: ReactNode }) {
    const isFramed = useWindowDimensions().width >= MIN_FRAMED_WIDTH;
    return (
        <View style={isFramed ? styles.page : styles.fill}>
            <View style={isFramed ? styles.phone : styles.fill}>{children}</View>
            {isFramed && (
                <ScrollView style={styles.links} role="navigation" aria-label="Scenarios">
                    <Text style={styles.heading}>Scenarios</Text>
                    {Object.keys(scenarios).map((name) => (
                        <Pressable key={name} role="link" onPress={() => selectScenario(name)}>
                            <Text style={styles.link}>{name}</Text>
                        </Pressable>
                    ))}
                </ScrollView>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1, overflow: 'hidden' },
    page: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 48,
        padding: 16,
        backgroundColor: palettes.dark.border,
    },
    phone: { width: 390, height: '100%', maxHeight: 844, borderRadius: 16, overflow: 'hidden' },
    links: { flexGrow: 0, maxHeight: '100%' },
    heading: {
        marginBottom: 8,
        fontWeight: '700',
        fontSize: 17,
        color: palettes.dark.foreground,
    },
    link: {
        paddingVertical: 4,

        fontSize: 14,
        color: palettes.dark.muted,
    },
});
