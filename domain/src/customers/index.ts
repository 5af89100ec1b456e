import type { Feature } from '../core';
import { Address, Appliance, Customer } from './entities';
import {
  addAddress,
  addCustomer,
  deleteAddress,
  deleteAppliance,
  deleteCustomer,
  editCustomer,
} from './rules';

export * from './directory';
export * from './entities';
export * from './forms';
export * from './matches';
export * from './rules';
export {
  doorKey,
  isSameAddress,
  isSameName,
  nameKey,
  nationalDigits,
} from './spelling';
export * from './trade';

export const customersFeature: Feature = {
  entities: [Customer, Address, Appliance],
  rules: [
    addCustomer,
    editCustomer,
    deleteCustomer,
    addAddress,
    deleteAddress,
    deleteAppliance,
  ],
};
