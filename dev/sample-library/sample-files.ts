/** Pixel sizes are those of the files, so that crops and exports are exact. */
export const sampleFiles = {
    'autumn-mountain': { module: require('./autumn-mountain.jpg'), width: 1920, height: 1278 },
    'beach-ropes': { module: require('./beach-ropes.jpg'), width: 2400, height: 1350 },
    'bridge-at-night': { module: require('./bridge-at-night.jpg'), width: 1302, height: 953 },
    'citrus-slices': { module: require('./citrus-slices.jpg'), width: 1350, height: 890 },
    'city-train': { module: require('./city-train.jpg'), width: 1280, height: 960 },
    dandelions: { module: require('./dandelions.jpg'), width: 2241, height: 2988 },
    'dog-at-home': { module: require('./dog-at-home.jpg'), width: 4000, height: 3000 },
    'dog-clip': { module: require('./dog-clip.jpg'), width: 1280, height: 720 },
    'dogs-at-window': { module: require('./dogs-at-window.jpg'), width: 2056, height: 3088 },
    'dogs-in-park': { module: require('./dogs-in-park.jpg'), width: 2800, height: 2100 },
    'dogs-on-roots': { module: require('./dogs-on-roots.jpg'), width: 1024, height: 768 },
    'fig-in-bowl': { module: require('./fig-in-bowl.jpg'), width: 1800, height: 1218 },
    'forest-stream': { module: require('./forest-stream.jpg'), width: 1200, height: 1600 },
    'holiday-dinner': { module: require('./holiday-dinner.jpg'), width: 2000, height: 1500 },
    'honey-bee': { module: require('./honey-bee.jpg'), width: 1620, height: 1280 },
    'mountain-trail': { module: require('./mountain-trail.jpg'), width: 2000, height: 1500 },
    nuthatch: { module: require('./nuthatch.jpg'), width: 5600, height: 3150 },
    paintbrushes: { module: require('./paintbrushes.jpg'), width: 1365, height: 1074 },
    'summit-sunset': { module: require('./summit-sunset.jpg'), width: 4272, height: 2848 },
    'wine-cellar': { module: require('./wine-cellar.jpg'), width: 1707, height: 2558 },
} satisfies Record<string, { module: number; width: number; height: number }>;

export const sampleVideoModule: number = require('./dog-clip.mp4');
