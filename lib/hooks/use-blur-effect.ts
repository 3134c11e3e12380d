import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Calls `onBlur` whenever the screen loses focus. A drawer screen stays mounted afterwards. */
export function useBlurEffect(onBlur: () => void): void {
    const navigation = useNavigation();
    useEffect(() => navigation.addListener('blur', onBlur), [navigation, onBlur]);
}
