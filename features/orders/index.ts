export { useOrderRecovery } from './hooks/use-order-recovery';
export { ORDERS_QUERY_KEY, UPLOAD_SCOPE } from './order-queries';
export {
    findDraft,
    markAwaitingPayment,
    markUploading,
    resetInterruptedUploads,
    saveDraft,
    saveUploadKey,
} from './order-repository';
export { formatPrice } from './puzzle-order';
export { OrdersScreen } from './screens/orders-screen';
