import { expect, pressButton } from '../fixtures';

export async function scrollToBloom(page) {
    const bloom = page.getByRole('img', { name: /^A (seed|flower in bloom)$/ });
    await expect(async () => {
        await page.mouse.move(160, 400);
        await page.mouse.wheel(0, 2000);
        await expect(bloom).toBeInViewport({ ratio: 1, timeout: 500 });
    }).toPass();
    await page.mouse.wheel(0, 2000);
}

/** A screenshot run resizes the page, which would move the end of the list out of view. */
async function keepBloomInView(page) {
    await scrollToBloom(page);
    await page.getByTestId('bloom-caption').evaluate((caption) => {
        setInterval(() => caption.parentElement.scrollIntoView({ block: 'end' }), 100);
    });
}

export async function viewFirstItem(page) {
    await page
        .getByRole('button', { name: /^Photo, / })
        .first()
        .click();
    await pressButton(page, 'Close');
}

export const memoriesStates = [
    { name: 'today', scenario: 'default' },
    {
        name: 'today-middle',
        scenario: 'default',
        async prepare(page) {
            await page.getByRole('heading', { name: '2 years ago' }).hover();
            await page.mouse.wheel(0, 700);
        },
    },
    { name: 'today-seed', scenario: 'default', prepare: keepBloomInView },
    {
        name: 'today-bloom',
        scenario: 'default',
        async prepare(page) {
            await viewFirstItem(page);
            await keepBloomInView(page);
            await expect(page.getByTestId('bloom-caption')).toHaveCSS('opacity', '1');
        },
    },
    { name: 'today-loading', scenario: 'library-loading' },
    { name: 'today-error', scenario: 'library-error' },
    { name: 'today-empty-day', scenario: 'empty-day' },
    { name: 'today-empty-library', scenario: 'empty-library' },
    {
        name: 'today-another-day',
        scenario: 'empty-day',
        prepare: (page) => page.getByRole('button', { name: /^Earlier/ }).click(),
    },
    { name: 'today-large-library', scenario: 'large-library' },
    { name: 'drawer', scenario: 'default', prepare: (page) => pressButton(page, 'Open menu') },
];
