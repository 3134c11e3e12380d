import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { Suspense, use } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform } from 'react-native';
import { App } from '@/app/app';
import { PreviewFailure } from './preview/preview-failure';
import { PreviewFrame } from './preview/preview-frame';
import { selectScenario } from './preview/scenario-selection';
import { startPreview } from './preview/start-preview';
import { scenarios } from './scenarios';

const preview = startPreview().then(({ device, services }) => {
    // Lets the browser console and Playwright change the device while the app runs.
    Object.assign(globalThis, { fakeDevice: device });
    return services;
});

if (Platform.OS !== 'web') {
    registerDevMenuItems(
        Object.keys(scenarios).map((name) => ({
            name: `Scenario: ${name}`,
            callback: () => selectScenario(name),
        }))
    );
}

function PreviewApp() {
    return <App services={use(preview)} />;
}

registerRootComponent(() => (
    <PreviewFrame>
        <ErrorBoundary FallbackComponent={PreviewFailure}>
            <Suspense>
                <PreviewApp />
            </Suspense>
        </ErrorBoundary>
    </PreviewFrame>
));
