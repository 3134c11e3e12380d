import { useNavigation } from '@react-navigation/native';
import { FlashList, type ViewToken } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useBottomPadding } from '@/components/screen';
import { AdCard } from '@/features/subscription';
import { useBloom } from '../hooks/use-bloom';
import type { YearSection } from '../media-item';
import type { DaySelection } from '../rules/day-matching';
import { BloomFooter } from './bloom-footer';
import type { OpenItem } from './collage-tile';
import { YearSectionView } from './year-section-view';

const GUTTER = 12;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };
// A year that arrives late must appear at the top, not above the scroll position.
const CONTENT_POSITION_CONFIG = { disabled: true };

type Row = YearSection | 'bloom';

function getRowKey(row: Row): string {
    return row === 'bloom' ? row : String(row.year);
}

interface DayListProps {
    selection: DaySelection;
    sections: YearSection[];
    width: number;
}

export function DayList({ selection: { date, today }, sections, width }: DayListProps) {
    const navigation = useNavigation();
    const paddingBottom = useBottomPadding();
    const isToday = date === today;
    const rows = useMemo<Row[]>(
        () => (isToday ? [...sections, 'bloom'] : sections),
        [isToday, sections]
    );
    const [lastVisibleIndex, setLastVisibleIndex] = useState(-1);
    const bloomPhase = useBloom({
        today,
        isLastSectionVisible: isToday && lastVisibleIndex >= sections.length - 1,
        isBloomVisible: isToday && lastVisibleIndex >= sections.length,
    });

    const openItem = useCallback<OpenItem>(
        (assetId, tileRect) => navigation.navigate('Viewer', { date, assetId, tileRect }),
        [date, navigation]
    );
    const updateVisibleRows = useCallback(
        ({ viewableItems }: { viewableItems: ViewToken<Row>[] }) => {
            setLastVisibleIndex(Math.max(-1, ...viewableItems.map(({ index }) => index ?? -1)));
        },
        []
    );

    function renderRow({ item: row, index }: { item: Row; index: number }) {
        if (row === 'bloom') return <BloomFooter today={today} phase={bloomPhase} />;
        const hasAd = index % 2 === 1 && index < sections.length - 1;
        return (
            <View style={{ paddingHorizontal: GUTTER }}>
                <YearSectionView section={row} width={width - 2 * GUTTER} onOpen={openItem} />
                {hasAd && <AdCard />}
            </View>
        );
    }

    return (
        <FlashList
            data={rows}
            renderItem={renderRow}
            keyExtractor={getRowKey}
            getItemType={(row) => (row === 'bloom' ? 'bloom' : 'section')}
            viewabilityConfig={VIEWABILITY_CONFIG}
            onViewableItemsChanged={updateVisibleRows}
            maintainVisibleContentPosition={CONTENT_POSITION_CONFIG}
            contentContainerStyle={{ paddingBottom }}
        />
    );
}
