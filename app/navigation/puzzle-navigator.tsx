import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FramingScreen, ReviewScreen, SizeScreen } from '@/features/puzzle';
import { useReduceMotion } from '@/lib/hooks/use-reduce-motion';
import type { PuzzleRoutes } from '@/lib/navigation/puzzle-routes';

const Stack = createNativeStackNavigator<PuzzleRoutes>();

export function PuzzleNavigator() {
    const isMotionReduced = useReduceMotion();
    return (
        <Stack.Navigator
            screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        >
            <Stack.Screen name="PuzzleSize" component={SizeScreen} />
            <Stack.Screen
                name="PuzzleFraming"
                component={FramingScreen}
                // The iOS back swipe would compete with dragging the crop box.
                options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="PuzzleReview" component={ReviewScreen} />
        </Stack.Navigator>
    );
}
