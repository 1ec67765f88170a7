import { customer } from '@nightjar/domain/model/customer';

export const customerColumns = customer.keyof().options;
