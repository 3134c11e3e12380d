import { View } from 'react-native';
import { Flower } from '@/components/flower/flower';
import { JigsawLines } from '@/components/jigsaw-lines';
import { flowerColors } from '@/theme/colors';

const SIZE = 156;

/** The flower as a nine-piece puzzle. */
export function PuzzleIllustration() {
    return (
        <View
            aria-hidden
            className="-rotate-6 mb-3 items-center justify-center overflow-hidden rounded-collage"
            style={{ width: SIZE, height: SIZE, backgroundColor: flowerColors.gold.ramp[2] }}
        >
            <Flower size={SIZE * 0.8} />
            <JigsawLines columnCount={3} rowCount={3} width={SIZE} lineWidth={1.4} />
        </View>
    );
}
