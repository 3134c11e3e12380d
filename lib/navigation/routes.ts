import type { NavigatorScreenParams } from '@react-navigation/native';
import type { LocalDate } from '@/lib/dates/local-date';
import type { PuzzleRoutes } from './puzzle-routes';

/** A rectangle in window coordinates, in points. */
export interface WindowRect {
    x: number;
    y: number;
    width: number;
    height: number;
}

export type DrawerRoutes = {
    /** Without `date`, the screen follows the current date. */
    Today: { date?: LocalDate } | undefined;
    Streak: undefined;
    Garden: undefined;
    Orders: undefined;
    Settings: undefined;
};

export type RootRoutes = {
    Permission: undefined;
    Main: NavigatorScreenParams<DrawerRoutes>;
    /** `tileRect` is the origin of the zoom transition. */
    Viewer: { date: LocalDate; assetId: string; tileRect?: WindowRect };
    Puzzle: NavigatorScreenParams<PuzzleRoutes>;
    Subscription: undefined;
    HiddenMemories: undefined;
    Privacy: undefined;
};

declare global {
    namespace ReactNavigation {
        interface RootParamList extends RootRoutes {}
    }
}
