import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { JigsawLines } from '@/components/jigsaw-lines';
import { Photo } from '@/components/photo';
import type { PuzzleDesign } from '@/lib/navigation/puzzle-routes';
import { getPrintSpec } from '../print-specs';

const MAX_HEIGHT = 264;
/** Small pieces get thinner cuts, which would otherwise hide the photo. */
const LINE_WIDTH_PER_PIECE_WIDTH = 0.05;
const MAX_LINE_WIDTH = 0.9;
const SHADOW = '0 8px 24px rgba(0, 0, 0, 0.22)';

/** One height for every size and orientation, so that choosing another moves nothing below. */
export function usePreviewHeight(): number {
    const window = useWindowDimensions();
    // The widest print is 27:20 and must fit between the gutters.
    return Math.min(MAX_HEIGHT, window.height * 0.3, ((window.width - 32) * 20) / 27);
}

/** The framed region of the photo, cut into the design's pieces. */
export function PuzzlePreview({ uri, design }: { uri: string; design: PuzzleDesign }) {
    const { t } = useTranslation();
    const { photoSize, pieces, orientation, crop } = design;
    const { grid } = getPrintSpec(pieces, orientation);
    const height = usePreviewHeight();
    const scale = height / crop.h;
    const width = crop.w * scale;
    const lineWidth = Math.min(MAX_LINE_WIDTH, (width / grid.w) * LINE_WIDTH_PER_PIECE_WIDTH);
    return (
        <View
            accessible
            role="img"
            aria-label={t('puzzle.preview', { pieces })}
            className="self-center rounded-thumbnail"
            style={{ width, height, boxShadow: SHADOW }}
        >
            <View className="flex-1 overflow-hidden rounded-thumbnail">
                <Photo
                    uri={uri}
                    className="absolute"
                    style={{
                        left: -crop.x * scale,
                        top: -crop.y * scale,
                        width: photoSize.w * scale,
                        height: photoSize.h * scale,
                    }}
                />
                <JigsawLines
                    columnCount={grid.w}
                    rowCount={grid.h}
                    width={width}
                    lineWidth={lineWidth}
                />
            </View>
        </View>
    );
}
