export interface PaymentEvents {}
