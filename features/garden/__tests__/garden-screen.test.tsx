import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { createGarden } from '@/dev/fakes/membership/fake-garden-service';
import { ApiError } from '@/lib/api/api-error';
import { ACTIVE_STATUS, buildThreeYears, renderSubscriberApp, restartApp } from '@/test/membership';
import {
    advanceTime,
    openDrawerScreen,
    pressButton,
    renderApp,
    updateDevice,
} from '@/test/render-app';

async function renderGarden(options = {}) {
    const app = await renderSubscriberApp(options);
    await openDrawerScreen('Garden');
    return app;
}

function serveGarden(garden) {
    return { gardenService: { grantPetal: async () => {}, getGarden: async () => garden } };
}

function getPlantTransforms() {
    return screen.UNSAFE_root.findAll(
        ({ type, props }) =>
            type === 'View' &&
            props.jestAnimatedStyle &&
            props.jestInlineStyle?.[0]?.transformOrigin
    ).map((plant) => getAnimatedStyle(plant).transform);
}

test('a free user sees a teaser that leads to Subscription', async () => {
    await renderApp();
    await openDrawerScreen('Garden');

    await pressButton('Get Perennial Plus');

    expect(screen.getByRole('heading', { name: 'Perennial Plus' })).toBeOnTheScreen();
});

test('a former subscriber is told that the garden is kept', async () => {
    await renderGarden({ state: { storeSubscription: { ...ACTIVE_STATUS, active: false } } });

    expect(screen.getByRole('heading', { name: 'Your garden is waiting' })).toBeOnTheScreen();
});

test.each([
    [0, 'Your garden, with seeds in the soil and no plants yet', 0, /first petal sprouts a seed/],
    [1, 'Your garden, with no flowers in bloom yet and 1 plant still growing', 1, /^6 more petals/],
    [70, 'Your garden, with 10 flowers in bloom', 7, /^A new flower has opened/],
    [2001, 'Your garden, with 285 flowers in bloom and 1 plant still growing', 6, /^1 more petal /],
])(
    'a garden of %i petals is described with its progress',
    async (petals, description, progress, text) => {
        await renderGarden({ services: serveGarden(createGarden(petals)) });

        expect(screen.getByRole('img', { name: description })).toBeOnTheScreen();
        expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: progress, max: 7 });
        expect(screen.getByText(text)).toBeOnTheScreen();
    }
);

test('ten years of petals draw no more shapes than one year', async () => {
    const shapeCounts = [];
    for (const petals of [364, 3647]) {
        const { unmount } = await renderGarden({ services: serveGarden(createGarden(petals)) });
        shapeCounts.push(screen.UNSAFE_getAllByType(Path).length);
        unmount();
    }

    expect(shapeCounts[1]).toBe(shapeCounts[0]);
});

test('a plant of an unknown kind and stage is drawn', async () => {
    const plants = [{ id: 'sibling-1', kind: 'constructor', stage: 9 }];

    await renderGarden({ services: serveGarden({ petals: 7, plants }) });

    expect(getPlantTransforms()).toHaveLength(1);
});

test.each([
    { isMotionReduced: false, isMoving: true },
    { isMotionReduced: true, isMoving: false },
])(
    'with reduce motion $isMotionReduced, plant movement is $isMoving',
    async ({ isMotionReduced, isMoving }) => {
        await renderGarden({ isMotionReduced });
        const initialTransforms = JSON.stringify(getPlantTransforms());

        await advanceTime(1000);

        expect(JSON.stringify(getPlantTransforms()) !== initialTransforms).toBe(isMoving);
    }
);

test('a sent petal is confirmed', async () => {
    await renderGarden();

    expect(screen.getByText('Today’s petal is in')).toBeOnTheScreen();
});

test('a petal that is sent during the first read of the queue is confirmed', async () => {
    const { device, database, services } = await renderGarden({ state: { isOnline: false } });
    const { getFirstAsync } = database;
    database.getFirstAsync = async (source, params) => {
        const row = await getFirstAsync(source, params);
        return new Promise((resolve) => setTimeout(resolve, 3000, row));
    };
    const grantPetal = jest.spyOn(services.gardenService, 'grantPetal');
    grantPetal.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 2000)));

    await updateDevice(device, { isOnline: true });
    await advanceTime(10_000);

    expect(screen.getByText('Today’s petal is in')).toBeOnTheScreen();
});

test('an unearned petal leads to Today', async () => {
    await renderGarden({ state: { assets: buildThreeYears() } });

    await pressButton('See today’s memories');

    expect(screen.getByRole('button', { name: /^Photo, 2 years ago/ })).toBeOnTheScreen();
});

test('a refused petal points to the clock', async () => {
    const { gardenService } = serveGarden(createGarden(3));
    gardenService.grantPetal = () => Promise.reject(new ApiError(422, 'date_out_of_range'));

    await renderGarden({ services: { gardenService } });

    expect(screen.getByText('Check that your phone’s date is right.')).toBeOnTheScreen();
});

describe('with a cached garden', () => {
    async function reopenGarden(state, options = {}) {
        const app = await renderSubscriberApp({ state: { petalDates: ['2027-01-09'] } });
        await updateDevice(app.device, state);
        await restartApp(app, { now: '2027-01-12T09:00', ...options });
        await openDrawerScreen('Garden');
        return app;
    }

    test('offline, the copy shows with its age and the waiting petal', async () => {
        await reopenGarden({ isOnline: false });

        expect(screen.getByRole('heading', { name: '2 petals' })).toBeOnTheScreen();
        expect(screen.getByText('Offline. Updated 2 days ago.')).toBeOnTheScreen();
        expect(screen.getByText('Today’s petal is waiting to be sent')).toBeOnTheScreen();
    });

    test('reconnecting adds the waiting petal to the open screen', async () => {
        const { device } = await reopenGarden({ isOnline: false });

        await updateDevice(device, { isOnline: true });

        expect(screen.getByRole('heading', { name: '3 petals' })).toBeOnTheScreen();
    });

    test('a rejected response keeps the copy', async () => {
        const { gardenService } = serveGarden(null);
        gardenService.getGarden = () => Promise.reject(new Error('Invalid type: Expected number'));

        await reopenGarden({}, { services: { gardenService } });

        expect(screen.getByRole('heading', { name: '2 petals' })).toBeOnTheScreen();
        expect(screen.getByText('Couldn’t refresh. Updated 2 days ago.')).toBeOnTheScreen();
    });

    test('a clock that was set back gives the copy no negative age', async () => {
        await reopenGarden({ isOnline: false }, { now: '2027-01-05T09:00' });

        expect(screen.getByText('Offline. Updated just now.')).toBeOnTheScreen();
    });
});

test('offline without a cached copy, the screen says that petals are kept', async () => {
    await renderGarden({ state: { isOnline: false } });

    expect(screen.getByText(/Petals you earn until then are saved/)).toBeOnTheScreen();
});

test('after a failed first load, Retry shows the garden', async () => {
    const { device } = await renderGarden({ state: { isServerReachable: false } });
    await updateDevice(device, { isServerReachable: true });

    await pressButton('Retry');

    expect(screen.getByRole('img', { name: /^Your garden/ })).toBeOnTheScreen();
});

test('the garden shows even when it cannot be cached', async () => {
    const { database } = await renderSubscriberApp({ state: { assets: buildThreeYears() } });
    database.failurePattern = /garden_cache/;

    await openDrawerScreen('Garden');

    expect(screen.getByRole('heading', { name: '0 petals' })).toBeOnTheScreen();
});
