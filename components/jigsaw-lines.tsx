import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const CELL_SIZE = 100;

/** One edge with its tab: relative Bézier points as `[along the edge, across the edge]`. */
const EDGE_POINTS: [number, number][] = [
    [20, 0],
    [50, -10],
    [40, 10],
    [-12, 22],
    [32, 22],
    [20, 0],
    [-10, -20],
    [20, -10],
    [40, -10],
];

/** The cuts between `stripCount` rows or columns. Tabs alternate sides, like a checkerboard. */
function buildCuts(stripCount: number, edgeCount: number, isHorizontal: boolean): string {
    const formatPoint = (along: number, across: number) =>
        isHorizontal ? `${along} ${across}` : `${across} ${along}`;
    const edges = (isHorizontal ? [1, -1] : [-1, 1]).map(
        (side) => `c${EDGE_POINTS.map(([along, across]) => formatPoint(along, across * side))}`
    );
    let path = '';
    for (let cutIndex = 1; cutIndex < stripCount; cutIndex++) {
        path += `M${formatPoint(0, cutIndex * CELL_SIZE)}`;
        for (let edgeIndex = 0; edgeIndex < edgeCount; edgeIndex++) {
            path += edges[(cutIndex + edgeIndex) % 2];
        }
    }
    return path;
}

interface JigsawLinesProps {
    columnCount: number;
    rowCount: number;
    /** The width of the parent view and of a cut, in points. */
    width: number;
    lineWidth: number;
}

/** Draws the cuts of a jigsaw puzzle over its parent view. */
export const JigsawLines = memo(function JigsawLines(props: JigsawLinesProps) {
    const { columnCount, rowCount, width, lineWidth } = props;
    const path = buildCuts(rowCount, columnCount, true) + buildCuts(columnCount, rowCount, false);
    const strokeWidth = (lineWidth * columnCount * CELL_SIZE) / width;
    const pathProps = { d: path, fill: 'none', strokeWidth };
    return (
        <View style={StyleSheet.absoluteFill}>
            <Svg
                width="100%"
                height="100%"
                viewBox={`0 0 ${columnCount * CELL_SIZE} ${rowCount * CELL_SIZE}`}
                preserveAspectRatio="none"
            >
                <Path
                    {...pathProps}
                    stroke="white"
                    strokeOpacity={0.3}
                    transform={`translate(${strokeWidth} ${strokeWidth})`}
                />
                <Path {...pathProps} stroke="black" strokeOpacity={0.42} />
            </Svg>
        </View>
    );
});
