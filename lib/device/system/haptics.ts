import {
    ImpactFeedbackStyle,
    impactAsync,
    NotificationFeedbackType,
    notificationAsync,
    selectionAsync,
} from 'expo-haptics';
import type { HapticEffect } from '@/lib/services/system-services';

const PLAYERS: Record<HapticEffect, () => Promise<void>> = {
    success: () => notificationAsync(NotificationFeedbackType.Success),
    selection: () => selectionAsync(),
    impact: () => impactAsync(ImpactFeedbackStyle.Light),
};

export function playHaptic(effect: HapticEffect): void {
    PLAYERS[effect]();
}
