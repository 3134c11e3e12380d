import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme-scope';

interface IconProps {
    icon: LucideIcon;
    size?: number;
    color?: ColorName;
}

/** A decorative icon in a theme color. The surrounding control carries the label. */
export function Icon({ icon: Glyph, size = 20, color = 'foreground' }: IconProps) {
    const { colors } = useTheme();
    return (
        <View aria-hidden>
            <Glyph size={size} color={colors[color]} />
        </View>
    );
}
