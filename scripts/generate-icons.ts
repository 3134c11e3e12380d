import path from 'node:path';
import sharp from 'sharp';
import {
    CENTER_RADIUS,
    FLOWER_RADIUS,
    getPetalPath,
    getPetalRings,
} from '@/components/flower/flower-geometry';
import { flowerColors, palettes } from '@/theme/colors';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icons');

const rings = getPetalRings('coral').map(({ fill, petals }) => ({
    fill,
    pathData: petals.map(getPetalPath).join(''),
}));

const flower = [
    ...rings.map(({ fill, pathData }) => `<path d="${pathData}" fill="${fill}"/>`),
    `<circle r="${FLOWER_RADIUS / 3}" fill="${flowerColors.coral.ramp[2]}"/>`,
    `<circle r="${CENTER_RADIUS}" fill="${flowerColors.coral.center}"/>`,
].join('');

// Android tints these icons and uses only their alpha channel, so the middle ring is cut out.
const silhouette = `
    <mask id="rings">
        ${rings.map(({ pathData }, index) => `<path d="${pathData}" fill="${index === 1 ? 'black' : 'white'}"/>`).join('')}
        <circle r="${CENTER_RADIUS}" fill="black"/>
    </mask>
    <circle r="${FLOWER_RADIUS}" fill="white" mask="url(#rings)"/>`;

interface Icon {
    name: string;
    shapes: string;
    size: number;
    /** The flower's diameter as a share of `size`. */
    scale: number;
    background?: string;
}

const ICONS: Icon[] = [
    {
        name: 'icon',
        shapes: flower,
        size: 1024,
        scale: 0.76,
        background: palettes.light.background,
    },
    { name: 'icon-dark', shapes: flower, size: 1024, scale: 0.76 },
    // A launcher shows at most the central 72 of an adaptive icon's 108 units.
    { name: 'adaptive-foreground', shapes: flower, size: 1024, scale: 0.5 },
    { name: 'adaptive-monochrome', shapes: silhouette, size: 1024, scale: 0.46 },
    { name: 'notification', shapes: silhouette, size: 96, scale: 0.92 },
    { name: 'splash', shapes: flower, size: 1024, scale: 1 },
];

async function renderIcon({ name, shapes, size, scale, background }: Icon): Promise<void> {
    const viewBox = [-1, -1, 2, 2].map((factor) => (factor * FLOWER_RADIUS) / scale).join(' ');
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${shapes}</svg>`;
    await sharp(Buffer.from(svg))
        .flatten(background ? { background } : false)
        .png({ compressionLevel: 9 })
        .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

Promise.all(ICONS.map(renderIcon));
