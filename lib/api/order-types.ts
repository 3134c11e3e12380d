import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type Pieces = Schemas['Pieces'];
export type Orientation = Schemas['Orientation'];
export type Crop = Schemas['Crop'];
export type Size = Pick<Crop, 'w' | 'h'>;
export type Price = Schemas['Price'];
export type UploadTarget = Schemas['CreateUploadResponse'];
export type OrderRequest = Schemas['CreateOrderRequest'];
export type CreatedOrder = Schemas['CreateOrderResponse'];
export type ServerOrder = Schemas['Order'];
export type ServerOrderStatus = Schemas['OrderStatus'];
export type ErrorCode = Schemas['ErrorCode'];
