import { z } from 'zod';

export const US_STATES = (
    'AK AL AR AZ CA CO CT DC DE FL GA HI IA ID IL IN KS KY LA MA MD ME MI MN MO MS ' +
    'MT NC ND NE NH NJ NM NV NY OH OK OR PA RI SC SD TN TX UT VA VT WA WI WV WY'
).split(' ');

const requireText = (message: string) => z.string(message).trim().min(1, message);

export const checkoutFormSchema = z.object({
    name: requireText('Enter the recipient’s name.'),
    street: requireText('Enter a street address.'),
    city: requireText('Enter a city.'),
    state: z.enum(US_STATES, 'Choose a state.'),
    zip: z
        .string()
        .trim()
        .regex(/^\d{5}([- ]?\d{4})?$/, 'Enter a 5-digit ZIP code.'),
    card: z.literal('approved', 'The test card was declined. Choose the other card to continue.'),
});
