import type { ComponentType } from 'react';
import type { Database } from '@/lib/database/database';

export type Unsubscribe = () => void;

export interface Network {
    getIsOnline(): Promise<boolean>;
    subscribe(onChange: (isOnline: boolean) => void): Unsubscribe;
}

export interface DeepLinks {
    getInitialUrl(): Promise<string | null>;
    subscribe(onUrl: (url: string) => void): Unsubscribe;
}

export type HapticEffect = 'success' | 'selection' | 'impact';

export interface DateTimePickerProps {
    mode: 'date' | 'time';
    title: string;
    value: Date;
    minimumDate?: Date;
    maximumDate?: Date;
    onConfirm(value: Date): void;
    onCancel(): void;
}

export interface SystemServices {
    appVersion: string;
    openDatabase(): Promise<Database>;
    network: Network;
    deepLinks: DeepLinks;
    /** The ISO 3166-1 alpha-2 region of the device, or null when it has none. */
    getRegionCode(): string | null;
    getDeviceId(): Promise<string>;
    createUuid(): string;
    playHaptic(effect: HapticEffect): void;
    openSystemSettings(): Promise<void>;
    hideSplashScreen(): void;
    /** A modal picker that is open for as long as it is mounted. */
    DateTimePicker: ComponentType<DateTimePickerProps>;
}
