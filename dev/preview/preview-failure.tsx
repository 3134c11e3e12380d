import { type FallbackProps, getErrorMessage } from 'react-error-boundary';
import { StyleSheet, Text, View } from 'react-native';
import { palettes } from '@/theme/colors';

/** The browser raises this when another tab holds the SQLite files. */
const LOCKED_DATABASE_PATTERN = /NoModificationAllowedError|Access Handles|Invalid VFS state/;

/** Shown when the preview fails before the app, and so its own error screen, can start. */
export function PreviewFailure({ error }: FallbackProps) {
    const message = getErrorMessage(error) ?? String(error);
    return (
        <View role="alert" style={styles.page}>
            <Text role="heading" style={styles.title}>
                The preview could not start
            </Text>
            <Text style={styles.message}>
                {LOCKED_DATABASE_PATTERN.test(message)
                    ? 'It is open in another tab. Close that tab, then reload this one.'
                    : message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    page: {
        flex: 1,
        justifyContent: 'center',
        gap: 8,
        padding: 24,
        backgroundColor: palettes.light.background,
    },
    title: { fontSize: 22, fontWeight: '700', color: palettes.light.foreground },
    message: { fontSize: 15, color: palettes.light.muted },
});
