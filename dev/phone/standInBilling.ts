import type {Billing} from '../../app/services/device/Billing';

export const createStandInBilling = (_apiUrl: string) => ({}) as Billing;
