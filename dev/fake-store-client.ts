import axios from 'axios';

const APPROVED_CHECKOUT_FORM =
    'name=Robin+Gardner&street=12+Alder+Lane&city=Portland&state=OR&zip=97201&card=approved';

export type FulfilmentEvent = 'printing' | 'shipped' | 'delivered' | 'rejected';

/** Submits the checkout form of the dev server's store. */
export async function payInFakeStore(checkoutUrl: string): Promise<void> {
    await axios.post(checkoutUrl, APPROVED_CHECKOUT_FORM);
}

/** Acts as the printer or the carrier, through the dev server's fulfilment page. */
export async function fulfilInFakeStore(checkoutUrl: string, event: FulfilmentEvent) {
    await axios.post(checkoutUrl.replace('/checkout', '/fulfilment'), `type=order.${event}`);
}
