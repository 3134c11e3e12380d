import axios from 'axios';

const APPROVED_CHECKOUT_FORM =
    'name=Robin+Gardner&street=12+Alder+Lane&city=Portland&state=OR&zip=97201&card=approved';

/** Submits the checkout form of the dev server's store. */
export async function payInFakeStore(checkoutUrl: string): Promise<void> {
    await axios.post(checkoutUrl, APPROVED_CHECKOUT_FORM);
}

/** Acts as the printer, through the dev server's fulfilment page. */
export async function shipInFakeStore(checkoutUrl: string): Promise<void> {
    await axios.post(checkoutUrl.replace('/checkout', '/fulfilment'), 'type=order.shipped');
}
