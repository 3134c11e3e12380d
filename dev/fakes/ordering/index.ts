import type { FakeDevice } from '@/dev/fakes/fake-device';
import type { OrderingServices } from '@/lib/services/ordering-services';
import { createFakeOrderService } from './fake-order-service';
import { createFakePrintFiles } from './fake-print-files';
import { waitForState } from './wait-for-state';

export function createFakeOrderingServices(device: FakeDevice): OrderingServices {
    async function openUrl(url: string) {
        if (!device.getState().isBrowserInstalled) throw new Error(`No browser can open ${url}`);
        device.setState({ browserUrl: url });
        await waitForState(device, ({ browserUrl }) => browserUrl === null);
    }
    return {
        orderService: createFakeOrderService(device),
        printFiles: createFakePrintFiles(device),
        browser: { openCheckout: openUrl, openPage: openUrl },
    };
}
