/** The garden by day and by night. Gradients and hills are listed from top to bottom. */
export const gardenColors = {
    light: {
        sky: ['#CBE5FB', '#FFF1DE'],
        sun: '#FFD36B',
        halo: '#FFE9B0',
        cloud: '#FFFFFF',
        mountains: ['#D9DFF0', '#CFDFDF'],
        hills: ['#D3E9CB', '#BEE2AE', '#A3D597', '#C4E6B0'],
        tree: '#A5CFA4',
        fence: '#FFFBF0',
        grass: '#7DBE7F',
        soil: '#9C7250',
        seed: '#F6DDB0',
    },
    dark: {
        sky: ['#0D1533', '#3B3566'],
        sun: '#F6F0D5',
        halo: '#262C55',
        cloud: '#C9CDF2',
        mountains: ['#232751', '#1F2C4B'],
        hills: ['#21384A', '#1A3D3E', '#14332F', '#1B4034'],
        tree: '#182C3C',
        fence: '#3F5668',
        grass: '#2C6249',
        soil: '#54402F',
        seed: '#E3C48E',
    },
} as const;
