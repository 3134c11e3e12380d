export type OrderingServices = Record<never, never>;
