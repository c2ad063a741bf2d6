export type PaymentGateway = object;
