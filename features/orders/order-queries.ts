export const ORDERS_QUERY_KEY = ['orders', 'stored'];

/** Mutations in this scope run one at a time: they share the export directory and its memory. */
export const UPLOAD_SCOPE = { id: 'puzzle-upload' };
